from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from nowtleft.api.pagination import Page, PageQuerySchema
from nowtleft.auth.guards import get_current_vendor, vendor_required
from nowtleft.database import transaction
from nowtleft.orders import alerts, queries, transitions
from nowtleft.orders.access import get_current_vendor_access
from nowtleft.orders.models import Order
from nowtleft.orders.schemas import (
    CancelRequestSchema,
    CollectedRequestSchema,
    CurrentOrdersQuerySchema,
    OrderPageSchema,
    OrderSchema,
    ReadyRequestSchema,
    SeenRequestSchema,
)

blueprint = Blueprint("orders", __name__, url_prefix="/orders")


@blueprint.get("")
@vendor_required
@blueprint.arguments(CurrentOrdersQuerySchema(), location="query")
@blueprint.response(200, OrderPageSchema)
def list_current_orders(query: dict[str, Any]) -> Page[Order]:
    """List the orders that are open, ended today or have an unread open chat, newest first"""
    return queries.list_current_orders(get_current_vendor().id, **query)


@blueprint.get("/history")
@vendor_required
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, OrderPageSchema)
def list_past_orders(query: dict[str, Any]) -> Page[Order]:
    """List the orders that ended before today, latest first"""
    return queries.list_past_orders(get_current_vendor().id, **query)


@blueprint.post("/seen")
@vendor_required
@blueprint.arguments(SeenRequestSchema())
@blueprint.response(204)
@transaction()
def mark_orders_seen(body: dict[str, Any]) -> None:
    """Report that someone has seen these orders, and their arrivals up to arrivedAt"""
    arrival_times = {item["id"]: item.get("arrived_at") for item in body["items"]}
    alerts.mark_orders_seen(get_current_vendor_access(), arrival_times)


@blueprint.get("/<uuid:order_id>")
@vendor_required
@blueprint.response(200, OrderSchema)
def get_order(order_id: UUID) -> Order:
    """Get an order"""
    return queries.get_order(order_id, get_current_vendor_access())


@blueprint.post("/<uuid:order_id>/ready")
@vendor_required
@blueprint.arguments(ReadyRequestSchema(), required=False)
@blueprint.response(200, OrderSchema)
@transaction()
def mark_ready(body: dict[str, Any], order_id: UUID) -> Order:
    """Mark an order ready"""
    order = queries.lock_order(order_id, get_current_vendor_access())
    return transitions.mark_ready(order, **body)


@blueprint.post("/<uuid:order_id>/collected")
@vendor_required
@blueprint.arguments(CollectedRequestSchema(), required=False)
@blueprint.response(200, OrderSchema)
@transaction()
def mark_collected(body: dict[str, Any], order_id: UUID) -> Order:
    """Mark a ready order collected. A collection needs its pickupCode"""
    order = queries.lock_order(order_id, get_current_vendor_access())
    return transitions.mark_collected(order, **body)


@blueprint.post("/<uuid:order_id>/cancel")
@vendor_required
@blueprint.arguments(CancelRequestSchema())
@blueprint.response(200, OrderSchema)
@transaction()
def cancel_order(body: dict[str, Any], order_id: UUID) -> Order:
    """Cancel a placed order and restore its quantity to the listing"""
    return transitions.cancel_order(order_id, get_current_vendor_access(), **body)
