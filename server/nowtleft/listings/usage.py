from datetime import timedelta
from math import ceil

from nowtleft.dishes.service import record_dish_change
from nowtleft.listings.models import Listing


def record_dish_usage(listing: Listing) -> None:
    """Store a new listing's values on its locked dish, as the defaults for the next one."""
    dish = listing.dish
    dish.listing_count += 1
    dish.last_quantity = listing.quantity
    dish.last_price_pence = listing.price_pence
    dish.last_fulfilment = listing.fulfilment
    # A window that starts now starts mid-minute, so "one hour" is a few seconds short.
    duration = listing.window_end - listing.window_start
    dish.last_duration_minutes = ceil(duration / timedelta(minutes=1))
    record_dish_change(dish)
