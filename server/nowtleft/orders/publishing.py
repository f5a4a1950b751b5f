"""Sends an order's events to its vendor and to the platform."""

from typing import Any

from nowtleft.clock import get_now
from nowtleft.orders.models import Order
from nowtleft.orders.schemas import OrderSchema, PlatformOrderSchema
from nowtleft.platform_keys.models import Scope
from nowtleft.platform_keys.sockets import publish_to_platform
from nowtleft.realtime.events import publish_to_vendor

order_schema = OrderSchema()
platform_order_schema = PlatformOrderSchema()


def publish_to_order_platforms(order: Order, event: str, payload: Any) -> None:
    scopes = [Scope.CUSTOMER, Scope.RIDER] if order.is_delivery else [Scope.CUSTOMER]
    publish_to_platform(scopes, event, payload)


def publish_vendor_order(order: Order, event: str) -> None:
    publish_to_vendor(order.vendor_id, event, order_schema.dump(order))


def publish_platform_order(order: Order, event: str) -> None:
    publish_to_order_platforms(order, event, platform_order_schema.dump(order))


def record_vendor_change(order: Order) -> None:
    """Version and publish a change to a locked order that only the vendor can see."""
    order.version += 1
    publish_vendor_order(order, "order:update")


def record_order_change(order: Order) -> None:
    """Version a change to a locked order, and publish it to the vendor and the platform."""
    order.updated_at = get_now()
    record_vendor_change(order)
    publish_platform_order(order, "order:update")
