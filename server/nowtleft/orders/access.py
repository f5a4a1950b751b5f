"""The orders that the caller of the current request may read and change."""

from uuid import UUID

from flask import g
from sqlalchemy import true

from nowtleft.auth.guards import get_current_vendor
from nowtleft.database import db
from nowtleft.errors import ConflictError
from nowtleft.orders.models import Order, OrderFulfilment
from nowtleft.orders.queries import Access, get_vendor_access, lock_order
from nowtleft.platform_keys.models import Scope
from nowtleft.vendors.models import Vendor


def get_current_vendor_access() -> Access:
    return get_vendor_access(get_current_vendor().id)


def get_platform_access() -> Access:
    """A key without the customer scope sees only delivery orders."""
    if Scope.CUSTOMER in g.platform_scopes:
        return true()
    return Order.fulfilment == OrderFulfilment.DELIVERY


def lock_platform_order(order_id: UUID) -> Order:
    """Lock an order for a platform's change. A deleted vendor gains no message or balance."""
    order = lock_order(order_id, get_platform_access())
    if not order.is_open and db.session.get_one(Vendor, order.vendor_id).deleted_at:
        raise ConflictError("vendor_deleted", f"vendorId={order.vendor_id} deleted its account.")
    return order
