"""Tracks whether anyone has seen an order and its arrival, and emails those that nobody has."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_

from nowtleft.clock import format_london_time
from nowtleft.mail.outbox import Email, queue_email
from nowtleft.orders.models import IS_OPEN, AlertStatus, Order
from nowtleft.orders.publishing import record_vendor_change
from nowtleft.orders.queries import Access, lock_orders
from nowtleft.vendors.models import Vendor

UNSEEN_EMAIL_DELAY = timedelta(minutes=2)


def set_alerts_seen(order: Order, seen_until: datetime | None) -> bool:
    """Mark the placement seen, and an arrival up to seen_until. Return whether either changed."""
    has_changed = order.is_placement_unseen
    order.placement_alert = AlertStatus.SEEN
    if order.arrived_at and seen_until and order.arrived_at <= seen_until:
        has_changed |= order.is_arrival_unseen
        order.arrival_alert = AlertStatus.SEEN
    return has_changed


def mark_orders_seen(access: Access, arrival_times: Mapping[UUID, datetime | None]) -> None:
    """arrival_times maps each order's id to the arrived_at that the phone showed."""
    for order in lock_orders(access, Order.id.in_(arrival_times)):
        if set_alerts_seen(order, arrival_times[order.id]):
            record_vendor_change(order)


def get_overdue_alert_condition(cutoff: datetime) -> ColumnElement[bool]:
    is_placement_overdue = and_(
        Order.placement_alert == AlertStatus.UNSEEN, Order.created_at <= cutoff
    )
    is_arrival_overdue = and_(Order.arrival_alert == AlertStatus.UNSEEN, Order.arrived_at <= cutoff)
    return and_(IS_OPEN, or_(is_placement_overdue, is_arrival_overdue))


def email_overdue_alerts(vendor: Vendor, cutoff: datetime) -> None:
    """Send one email about everything that is unseen on the vendor's overdue orders."""
    orders = lock_orders(Order.vendor_id == vendor.id, get_overdue_alert_condition(cutoff))
    if not orders:
        return
    queue_email(vendor.email, create_alert_email(orders))
    for order in orders:
        if order.placement_alert == AlertStatus.UNSEEN:
            order.placement_alert = AlertStatus.EMAILED
        if order.arrival_alert == AlertStatus.UNSEEN:
            order.arrival_alert = AlertStatus.EMAILED


def describe_alert(order: Order) -> str:
    items = f"{order.quantity} × {order.dish_name}"
    if order.arrival_alert != AlertStatus.UNSEEN:
        return f"New order: {items}, to be collected by {format_london_time(order.collect_by)}"
    visitor = "A rider" if order.is_delivery else f"Customer {order.customer_initial}"
    return f"{visitor} has arrived for {items}"


def create_alert_email(orders: Sequence[Order]) -> Email:
    alerts = [describe_alert(order) for order in sorted(orders, key=lambda order: order.created_at)]
    is_single = len(alerts) == 1
    return Email(
        subject=alerts[0] if is_single else f"{len(alerts)} orders are waiting for you",
        heading="An order is waiting" if is_single else "Orders are waiting",
        paragraphs=[
            *(f"{alert}." for alert in alerts),
            "Open Nowtleft, and keep it open while you're taking orders so you hear the next one.",
        ],
        footnote="You can turn these emails off in Nowtleft, under More, then Notifications.",
    )
