"""Reading and editing a vendor's listings."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert

from nowtleft.api.pagination import Page, fetch_page
from nowtleft.clock import get_day_end, get_day_start, get_now, get_today
from nowtleft.database import db
from nowtleft.errors import ConflictError, NotFoundError
from nowtleft.listings import rules
from nowtleft.listings.lifecycle import lock_listing, record_listing_change
from nowtleft.listings.models import Listing, ListingEdit


def fetch_listing_page(
    vendor_id: UUID, condition: ColumnElement[bool], limit: int, cursor: str | None
) -> Page[Listing]:
    statement = select(Listing).where(Listing.vendor_id == vendor_id, condition)
    sort_columns = [Listing.window_end, Listing.id]
    return fetch_page(statement, sort_columns, limit, cursor, is_descending=True)


def list_day_listings(
    vendor_id: UUID, day: date | None, limit: int, cursor: str | None
) -> Page[Listing]:
    day = day or get_today()
    is_on_day = (Listing.window_end >= get_day_start(day)) & (Listing.window_end < get_day_end(day))
    return fetch_listing_page(vendor_id, is_on_day, limit, cursor)


def list_past_listings(vendor_id: UUID, limit: int, cursor: str | None) -> Page[Listing]:
    is_before_today = Listing.window_end < get_day_start(get_today())
    return fetch_listing_page(vendor_id, is_before_today, limit, cursor)


def get_listing(vendor_id: UUID, listing_id: UUID) -> Listing:
    listing = db.session.get(Listing, listing_id)
    if listing is None or listing.vendor_id != vendor_id:
        raise NotFoundError("listing")
    return listing


def claim_idempotency_key(listing: Listing, idempotency_key: str) -> bool:
    """Return False if an earlier edit of the listing used idempotency_key."""
    statement = (
        insert(ListingEdit)
        .values(listing_id=listing.id, idempotency_key=idempotency_key)
        .on_conflict_do_nothing()
        .returning(ListingEdit.id)
    )
    return db.session.scalar(statement) is not None


def update_listing(
    vendor_id: UUID, listing_id: UUID, values: dict[str, Any], idempotency_key: str | None
) -> Listing:
    listing = lock_listing(listing_id, vendor_id)
    if idempotency_key and not claim_idempotency_key(listing, idempotency_key):
        return listing
    if listing.has_ended(get_now()):
        raise ConflictError("listing_ended", "This listing has ended, so it can't be changed.")
    quantity = values.get("quantity", listing.quantity + values.get("quantity_change", 0))
    price_pence = values.get("price_pence", listing.price_pence)
    rules.raise_field_errors(
        {
            "quantity": rules.find_quantity_error(quantity, listing.sold_count),
            "pricePence": rules.find_price_error(price_pence, listing.menu_price_pence),
        }
    )
    listing.quantity = quantity
    listing.price_pence = price_pence
    listing.description = values.get("description", listing.description)
    record_listing_change(listing)
    return listing
