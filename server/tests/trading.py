"""Arranges finished orders through the API."""

from nowtleft.orders.tasks import mark_no_shows
from tests.order_actions import place_order, post_collected, post_ready


def place_ready_order(vendor_client, listing, **overrides):
    order = place_order(listing, **overrides)
    assert post_ready(vendor_client, order).status_code == 200
    return order


def sell_order(vendor_client, listing, **overrides):
    """Place an order and collect it now."""
    response = post_collected(vendor_client, place_ready_order(vendor_client, listing, **overrides))
    assert response.status_code == 200, response.json
    return response.json


def expire_open_orders(clock):
    """Pass the no-show deadline of a listing from create_listing."""
    clock.advance(hours=2)
    mark_no_shows()


def get_amounts(resource):
    return resource["grossPence"], resource["feePence"], resource["netPence"]
