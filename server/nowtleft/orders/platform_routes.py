from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from nowtleft.api.idempotency import IdempotencyHeaderSchema
from nowtleft.api.pagination import Page
from nowtleft.database import transaction
from nowtleft.orders import arrivals, placement, queries
from nowtleft.orders.access import get_platform_access, lock_platform_order
from nowtleft.orders.models import Order
from nowtleft.orders.schemas import (
    PlaceOrderRequestSchema,
    PlatformOrderPageSchema,
    PlatformOrderSchema,
    PlatformOrdersQuerySchema,
    RiderRequestSchema,
)
from nowtleft.platform_keys.guards import platform_key_required
from nowtleft.platform_keys.models import Scope

blueprint = Blueprint("platform_orders", __name__, url_prefix="/platform/orders")


@blueprint.post("")
@platform_key_required(Scope.CUSTOMER)
@blueprint.arguments(PlaceOrderRequestSchema())
@blueprint.arguments(IdempotencyHeaderSchema(), location="headers")
@blueprint.response(201, PlatformOrderSchema)
@transaction()
def place_order(body: dict[str, Any], headers: dict[str, Any]) -> Order:
    """Place an order that the customer has paid for"""
    body["idempotency_key"] = headers["idempotency_key"] or body.get("idempotency_key")
    return placement.place_order(placement.OrderRequest(**body))


@blueprint.get("")
@platform_key_required(Scope.CUSTOMER, Scope.RIDER)
@blueprint.arguments(PlatformOrdersQuerySchema(), location="query")
@blueprint.response(200, PlatformOrderPageSchema)
def list_updated_orders(query: dict[str, Any]) -> Page[Order]:
    """List orders by updatedAt, oldest first, to catch up on missed events"""
    return queries.list_updated_orders(get_platform_access(), **query)


@blueprint.get("/<uuid:order_id>")
@platform_key_required(Scope.CUSTOMER, Scope.RIDER)
@blueprint.response(200, PlatformOrderSchema)
def get_order(order_id: UUID) -> Order:
    """Get an order"""
    return queries.get_order(order_id, get_platform_access())


@blueprint.post("/<uuid:order_id>/arrival")
@platform_key_required(Scope.CUSTOMER)
@blueprint.response(200, PlatformOrderSchema)
@transaction()
def record_customer_arrival(order_id: UUID) -> Order:
    """Tell the vendor that the customer has arrived"""
    return arrivals.record_customer_arrival(lock_platform_order(order_id))


@blueprint.post("/<uuid:order_id>/rider")
@platform_key_required(Scope.RIDER)
@blueprint.arguments(RiderRequestSchema())
@blueprint.response(200, PlatformOrderSchema)
@transaction()
def update_rider(body: dict[str, Any], order_id: UUID) -> Order:
    """Report the rider's status. picked_up collects the order"""
    return arrivals.update_rider(lock_platform_order(order_id), **body)
