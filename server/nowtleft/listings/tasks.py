from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from nowtleft.clock import get_now
from nowtleft.database import db, transaction
from nowtleft.jobs import periodic_job, process_each
from nowtleft.listings.lifecycle import end_listing, lock_listing
from nowtleft.listings.models import IS_UNENDED, Listing


@transaction()
def end_expired_listing(listing_id: UUID) -> None:
    end_listing(lock_listing(listing_id))


@periodic_job(timedelta(seconds=15))
def end_expired_listings() -> None:
    """End each listing in its own transaction, so that no lock is held for long."""
    statement = select(Listing.id).where(IS_UNENDED, Listing.window_end <= get_now())
    process_each(end_expired_listing, db.session.scalars(statement).all())
