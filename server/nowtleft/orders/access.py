"""The orders that the caller of the current request may read and change."""

from flask import g
from sqlalchemy import true

from nowtleft.auth.guards import get_current_vendor
from nowtleft.orders.models import Order, OrderFulfilment
from nowtleft.orders.queries import Access, get_vendor_access
from nowtleft.platform_keys.models import Scope


def get_current_vendor_access() -> Access:
    return get_vendor_access(get_current_vendor().id)


def get_platform_access() -> Access:
    """A key without the customer scope sees only delivery orders."""
    if Scope.CUSTOMER in g.platform_scopes:
        return true()
    return Order.fulfilment == OrderFulfilment.DELIVERY
