from datetime import timedelta

from sqlalchemy import select

from nowtleft.clock import get_now
from nowtleft.database import db, transaction
from nowtleft.jobs import periodic_job
from nowtleft.listings.lifecycle import end_listing, lock_listing
from nowtleft.listings.models import IS_UNENDED, Listing


@periodic_job(timedelta(seconds=15))
def end_expired_listings() -> None:
    """End each listing in its own transaction, so that no lock is held for long."""
    statement = select(Listing.id).where(IS_UNENDED, Listing.window_end <= get_now())
    for listing_id in db.session.scalars(statement).all():
        with transaction():
            end_listing(lock_listing(listing_id))
