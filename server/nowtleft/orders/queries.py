"""Reads and row locks. Each loads everything that the order schemas need."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import joinedload, selectinload

from nowtleft.api.pagination import Page, fetch_page
from nowtleft.clock import get_day_start, get_london_date, get_now, get_today
from nowtleft.database import db
from nowtleft.errors import NotFoundError
from nowtleft.orders.models import CHAT_CLOSE_DELAY, IS_OPEN, Order

SELECT_ORDERS = select(Order).options(
    joinedload(Order.dish, innerjoin=True), selectinload(Order.events)
)
SELECT_FOR_UPDATE = (
    select(Order)
    .options(selectinload(Order.dish), selectinload(Order.events))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
"""The dish has its own query, because PostgreSQL does not reread a joined row after a lock wait."""

Access = ColumnElement[bool]
"""A condition that matches the orders which the caller may read and change."""


def get_vendor_access(vendor_id: UUID) -> Access:
    return Order.vendor_id == vendor_id


def require_order(order: Order | None) -> Order:
    if order is None:
        raise NotFoundError("order")
    return order


def get_order(order_id: UUID, access: Access) -> Order:
    return require_order(db.session.scalar(SELECT_ORDERS.where(Order.id == order_id, access)))


def lock_order(order_id: UUID, access: Access) -> Order:
    return require_order(db.session.scalar(SELECT_FOR_UPDATE.where(Order.id == order_id, access)))


def lock_orders(*conditions: ColumnElement[bool]) -> Sequence[Order]:
    """Lock the matching orders in id order, so that two callers cannot deadlock."""
    return db.session.scalars(SELECT_FOR_UPDATE.where(*conditions).order_by(Order.id)).all()


def list_current_orders(vendor_id: UUID, limit: int, cursor: str | None) -> Page[Order]:
    """The sort key never changes, so an order that ends between two pages is not skipped."""
    now = get_now()
    has_ended_today = Order.ended_at >= get_day_start(get_london_date(now))
    is_awaiting_reply = and_(
        Order.ended_at > now - CHAT_CLOSE_DELAY, Order.unread_message_count > 0
    )
    statement = SELECT_ORDERS.where(
        get_vendor_access(vendor_id), or_(IS_OPEN, has_ended_today, is_awaiting_reply)
    )
    return fetch_page(statement, [Order.created_at, Order.id], limit, cursor, is_descending=True)


def list_past_orders(vendor_id: UUID, limit: int, cursor: str | None) -> Page[Order]:
    statement = SELECT_ORDERS.where(
        get_vendor_access(vendor_id), Order.ended_at < get_day_start(get_today())
    )
    return fetch_page(statement, [Order.ended_at, Order.id], limit, cursor, is_descending=True)


def list_updated_orders(
    access: Access, updated_since: datetime | None, limit: int, cursor: str | None
) -> Page[Order]:
    statement = SELECT_ORDERS.where(access)
    if updated_since:
        statement = statement.where(Order.updated_at >= updated_since)
    return fetch_page(statement, [Order.updated_at, Order.id], limit, cursor)
