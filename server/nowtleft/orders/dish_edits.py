"""Carries an edit of a dish to its open orders."""

from nowtleft.dishes.models import Dish
from nowtleft.listings.signals import listed_dish_changed
from nowtleft.orders.models import IS_OPEN, Order
from nowtleft.orders.publishing import record_order_change, record_vendor_change
from nowtleft.orders.queries import lock_orders


@listed_dish_changed.connect
def update_open_orders(dish: Dish) -> None:
    for order in lock_orders(Order.vendor_id == dish.vendor_id, IS_OPEN, Order.dish_id == dish.id):
        if set(order.allergens) == set(dish.allergens):
            # The order shows the dish's current photo, which the edit may have replaced.
            record_vendor_change(order)
        else:
            order.allergens = dish.allergens
            record_order_change(order)
