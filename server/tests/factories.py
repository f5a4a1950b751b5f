"""Each factory commits one row. Keyword arguments override the model's attributes."""

from datetime import timedelta
from itertools import count

from dev.vendors import create_trading_vendor
from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.dishes.models import Allergen, Category, Dish
from nowtleft.listings.models import Listing, ListingFulfilment
from nowtleft.orders.models import Order, OrderFulfilment
from nowtleft.orders.placement import OrderRequest, create_order_values

pickup_code_counter = count()


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def reload_row(row):
    db.session.refresh(row)
    return row


def create_vendor(**overrides):
    return save_row(create_trading_vendor(**overrides))


def create_dish(vendor, **overrides):
    defaults = {
        "vendor_id": vendor.id,
        "name": "Katsu curry",
        "category": Category.MAIN,
        "dietary_tags": [],
        "allergens": [Allergen.GLUTEN],
        "menu_price_pence": 900,
        "created_at": get_now(),
    }
    return save_row(Dish(**defaults | overrides))


def create_listing(vendor, dish=None, **overrides):
    dish = dish or create_dish(vendor)
    defaults = {
        "vendor": vendor,
        "dish": dish,
        "menu_price_pence": dish.menu_price_pence,
        "price_pence": 450,
        "quantity": 5,
        "window_start": get_now(),
        "window_end": get_now() + timedelta(hours=1),
        "fulfilment": ListingFulfilment.BOTH,
        "created_at": get_now(),
    }
    return save_row(Listing(**defaults | overrides))


def create_order(listing, quantity=1, **overrides):
    """Insert an order without changing the listing's sold_count."""
    request = OrderRequest(listing.id, quantity, OrderFulfilment.COLLECT, "S")
    defaults = create_order_values(request, listing, get_now())
    defaults["pickup_code"] = f"{next(pickup_code_counter) % 10_000:04}"
    return save_row(Order(**defaults | overrides))
