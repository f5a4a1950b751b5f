"""Posting one listing or a batch."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.dishes.models import Dish
from nowtleft.dishes.service import lock_dish, lock_dishes
from nowtleft.listings import rules
from nowtleft.listings.lifecycle import publish_listing
from nowtleft.listings.models import Listing
from nowtleft.listings.usage import record_dish_usage
from nowtleft.money import calculate_default_price
from nowtleft.vendors.service import lock_vendor

Draft = dict[str, Any]
"""The output of ListingDraftSchema."""


def post_listing(vendor_id: UUID, draft: Draft, idempotency_key: str | None) -> Listing:
    if posted_listings := start_post(vendor_id, idempotency_key):
        return posted_listings[0]
    now = get_now()
    listing = build_listing(lock_dish(vendor_id, draft["dish_id"]), draft, now)
    rules.raise_field_errors(find_listing_errors(listing, now))
    return save_listings([listing], idempotency_key)[0]


def post_batch(
    vendor_id: UUID, drafts: list[Draft], idempotency_key: str | None
) -> Sequence[Listing]:
    """Post every draft, or none and report the errors of each."""
    if posted_listings := start_post(vendor_id, idempotency_key):
        return posted_listings
    now = get_now()
    dishes = lock_dishes(vendor_id, [draft["dish_id"] for draft in drafts])
    listings = []
    errors: dict[str, str | None] = {}
    for index, draft in enumerate(drafts):
        if dish := dishes.get(draft["dish_id"]):
            listings.append(build_listing(dish, draft, now))
            draft_errors = find_listing_errors(listings[-1], now)
        else:
            draft_errors = {"dishId": "This dish is no longer on your menu."}
        errors |= {f"items.{index}.{name}": message for name, message in draft_errors.items()}
    rules.raise_field_errors(errors)
    return save_listings(listings, idempotency_key)


def start_post(vendor_id: UUID, idempotency_key: str | None) -> Sequence[Listing]:
    """Lock the vendor, and return what idempotency_key has already posted or check eligibility."""
    vendor = lock_vendor(vendor_id)
    if idempotency_key:
        statement = select(Listing).filter_by(vendor_id=vendor_id, idempotency_key=idempotency_key)
        if listings := db.session.scalars(statement.order_by(Listing.batch_index)).all():
            return listings
    rules.validate_eligibility(vendor)
    return []


def build_listing(dish: Dish, draft: Draft, now: datetime) -> Listing:
    defaults = {
        "price_pence": calculate_default_price(dish.menu_price_pence),
        "window_start": now,
        "description": dish.default_description,
    }
    return Listing(
        vendor_id=dish.vendor_id,
        dish=dish,
        dish_version=dish.version,
        menu_price_pence=dish.menu_price_pence,
        created_at=now,
        **defaults | draft,
    )


def find_listing_errors(listing: Listing, now: datetime) -> dict[str, str | None]:
    return {
        "pricePence": rules.find_price_error(listing.price_pence, listing.menu_price_pence),
        "windowStart": rules.find_window_start_error(listing.window_start, now),
        "windowEnd": rules.find_window_end_error(listing.window_start, listing.window_end, now),
    }


def save_listings(listings: list[Listing], idempotency_key: str | None) -> list[Listing]:
    for index, listing in enumerate(listings):
        listing.idempotency_key = idempotency_key
        listing.batch_index = index
    db.session.add_all(listings)
    db.session.flush()
    for listing in listings:
        publish_listing(listing)
    for listing in listings:
        record_dish_usage(listing)
    return listings
