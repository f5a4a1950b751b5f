"""The rules for editing and deleting a dish that depend on its listings."""

from uuid import UUID

from sqlalchemy import exists, select

from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.dishes.models import Dish
from nowtleft.dishes.service import lock_dish, remove_dish
from nowtleft.dishes.signals import dish_changed
from nowtleft.errors import ConflictError
from nowtleft.listings.lifecycle import lock_unended_listings, record_listing_change
from nowtleft.listings.models import Listing
from nowtleft.listings.signals import listed_dish_changed


@dish_changed.connect
def republish_dish_listings(dish: Dish) -> None:
    for listing in lock_unended_listings(Listing.dish_id == dish.id):
        listing.dish_version = dish.version
        record_listing_change(listing)
    listed_dish_changed.send(dish)


def delete_dish(vendor_id: UUID, dish_id: UUID) -> None:
    dish = lock_dish(vendor_id, dish_id)
    lists_dish = Listing.dish_id == dish.id
    if lock_unended_listings(lists_dish, Listing.window_end > get_now()):
        raise ConflictError(
            "dish_listed", "This dish is listed right now. End the listing, then delete the dish."
        )
    is_referenced = db.session.scalars(select(exists().where(lists_dish))).one()
    remove_dish(dish, is_referenced=is_referenced)
