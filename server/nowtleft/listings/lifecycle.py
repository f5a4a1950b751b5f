"""Locking a listing, recording a change to it, and ending it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.orm import aliased, joinedload, selectinload

from nowtleft.database import db
from nowtleft.errors import NotFoundError
from nowtleft.listings.models import IS_UNENDED, Listing, ListingStatus
from nowtleft.listings.schemas import ListingSchema
from nowtleft.listings.signals import listing_changed
from nowtleft.realtime.events import publish_to_vendor

SELECT_FOR_UPDATE = (
    select(Listing)
    .with_for_update(of=Listing, key_share=True)
    .execution_options(populate_existing=True)
)
SELECT_FOR_UPDATE_BY_ID = SELECT_FOR_UPDATE.where(Listing.id == bindparam("listing_id"))
RELOAD_VENDOR = selectinload(Listing.vendor)
"""A request loads its vendor before the lock, and the marketplace must not get that old copy."""
SELECT_FOR_UPDATE_RELOADING_VENDOR = SELECT_FOR_UPDATE_BY_ID.options(RELOAD_VENDOR)

UNLOCKED_LISTING = aliased(Listing)
SELECT_FOR_UPDATE_WITH_VENDOR = (
    SELECT_FOR_UPDATE_BY_ID.options(joinedload(Listing.vendor, innerjoin=True))
    .join(UNLOCKED_LISTING, UNLOCKED_LISTING.id == Listing.id)
    .add_columns(UNLOCKED_LISTING.version.label("version_before_lock"))
)

listing_schema = ListingSchema()


def refresh_stale_dish(listing: Listing) -> None:
    """After waiting for a row lock, PostgreSQL rereads the locked row but not the joined one."""
    if listing.dish_version > listing.dish.version:
        db.session.refresh(listing.dish)


def lock_listing(listing_id: UUID, vendor_id: UUID | None = None) -> Listing:
    """Reload the listing, dish and vendor under a row lock. If given, vendor_id must own it."""
    listing = db.session.scalar(SELECT_FOR_UPDATE_RELOADING_VENDOR, {"listing_id": listing_id})
    if listing is None or vendor_id not in (None, listing.vendor_id):
        raise NotFoundError("listing")
    refresh_stale_dish(listing)
    return listing


def lock_listing_with_vendor(listing_id: UUID) -> Listing:
    """Like lock_listing, and it saves the query for listing.vendor unless it had to wait.

    A change to a vendor versions its listings, so an unchanged version proves the vendor current.
    """
    row = db.session.execute(SELECT_FOR_UPDATE_WITH_VENDOR, {"listing_id": listing_id}).first()
    if row is None:
        raise NotFoundError("listing")
    listing: Listing = row.Listing
    if listing.version > row.version_before_lock:
        refresh_stale_dish(listing)
        db.session.expire(listing.vendor)
    return listing


def lock_unended_listings(*conditions: ColumnElement[bool]) -> Sequence[Listing]:
    """Lock the matching live and sold-out listings, in id order so that callers cannot deadlock."""
    listings = db.session.scalars(
        SELECT_FOR_UPDATE.options(RELOAD_VENDOR).where(IS_UNENDED, *conditions).order_by(Listing.id)
    ).all()
    for listing in listings:
        refresh_stale_dish(listing)
    return listings


def publish_listing(listing: Listing) -> None:
    listing_changed.send(listing)
    publish_to_vendor(listing.vendor_id, "listing:update", listing_schema.dump(listing))


def record_listing_change(listing: Listing) -> None:
    """Set the status and version of a locked listing that has changed, and publish it."""
    if listing.status != ListingStatus.ENDED:
        listing.status = ListingStatus.LIVE if listing.available_count else ListingStatus.SOLD_OUT
    listing.version += 1
    publish_listing(listing)


def end_listing(listing: Listing) -> None:
    """End a locked listing. It has no effect on one that has already ended."""
    if listing.status != ListingStatus.ENDED:
        listing.status = ListingStatus.ENDED
        record_listing_change(listing)
