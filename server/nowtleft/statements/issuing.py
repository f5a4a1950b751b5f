"""Puts every payable order on exactly one weekly statement."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select

from nowtleft.clock import DAY, WEEK, get_day_start, get_now, get_week_start
from nowtleft.database import db
from nowtleft.orders.models import IS_AWAITING_STATEMENT, Order, OrderStatus
from nowtleft.statements.attempts import start_attempt
from nowtleft.statements.models import PayoutState, Statement, StatementLine
from nowtleft.statements.notifications import email_statement, publish_statement
from nowtleft.vendors.models import IS_APPROVED, Vendor
from nowtleft.vendors.service import lock_vendor


def get_last_period_start(today: date) -> date:
    return get_week_start(today) - WEEK


def get_includable_condition(period_start: date) -> ColumnElement[bool]:
    """Match the orders for a statement. There is no lower bound, so that late ones are included."""
    return and_(IS_AWAITING_STATEMENT, Order.payable_at < get_day_start(period_start + WEEK))


def get_due_condition(period_start: date) -> ColumnElement[bool]:
    """Match the vendors that should have a statement for the period and do not."""
    has_statement = exists().where(
        Statement.vendor_id == Vendor.id, Statement.period_start == period_start
    )
    has_orders = exists().where(
        Order.vendor_id == Vendor.id, get_includable_condition(period_start)
    )
    is_trading = and_(IS_APPROVED, Vendor.created_at < get_day_start(period_start + WEEK))
    return and_(Vendor.deleted_at.is_(None), ~has_statement, or_(is_trading, has_orders))


def list_due_vendor_ids(period_start: date) -> Sequence[UUID]:
    return db.session.scalars(select(Vendor.id).where(get_due_condition(period_start))).all()


def is_statement_due(vendor_id: UUID, period_start: date) -> bool:
    is_due = exists().where(Vendor.id == vendor_id, get_due_condition(period_start))
    return bool(db.session.scalar(select(is_due)))


def claim_orders(vendor_id: UUID, period_start: date) -> Sequence[Order]:
    """An order whose transaction has not committed yet is left for the next statement."""
    orders = db.session.scalars(
        select(Order)
        .where(Order.vendor_id == vendor_id, get_includable_condition(period_start))
        .order_by(Order.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    for order in orders:
        order.is_on_statement = True
    return orders


def create_line(order: Order) -> StatementLine:
    return StatementLine(
        order_id=order.id,
        payable_at=order.payable_at,
        dish_name=order.dish_name,
        dish_category=order.dish_category,
        fulfilment=order.fulfilment,
        quantity=order.quantity,
        unit_price_pence=order.unit_price_pence,
        gross_pence=order.item_total_pence,
        fee_pence=order.platform_fee_pence,
        net_pence=order.vendor_net_pence,
        is_no_show=order.status == OrderStatus.NO_SHOW,
    )


def issue_statement(vendor_id: UUID, period_start: date) -> Statement | None:
    """Issue the statement if it is due. The vendor's lock serialises concurrent calls."""
    vendor = lock_vendor(vendor_id)
    if not is_statement_due(vendor_id, period_start):
        return None
    lines = [create_line(order) for order in claim_orders(vendor_id, period_start)]
    statement = Statement(
        vendor_id=vendor_id,
        period_start=period_start,
        period_end=period_start + WEEK - DAY,
        lines=lines,
        order_count=len(lines),
        gross_pence=sum(line.gross_pence for line in lines),
        fee_pence=sum(line.fee_pence for line in lines),
        net_pence=sum(line.net_pence for line in lines),
        status=PayoutState.PAID,
        created_at=get_now(),
    )
    db.session.add(statement)
    if statement.net_pence:
        start_attempt(vendor, statement)
        email_statement(vendor, statement)
    db.session.flush()
    publish_statement(statement)
    return statement
