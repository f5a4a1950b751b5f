from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.orm import selectinload

from nowtleft.api.pagination import Page, fetch_page
from nowtleft.clock import WEEK, get_today, get_week_start
from nowtleft.database import db
from nowtleft.errors import NotFoundError
from nowtleft.orders.models import IS_AWAITING_STATEMENT, Order
from nowtleft.statements.issuing import (
    get_includable_condition,
    get_last_period_start,
    is_statement_due,
)
from nowtleft.statements.models import IS_UNPAID, PayoutState, Statement


@dataclass(frozen=True)
class Balance:
    next_statement_date: date
    upcoming_pence: int
    pending_pence: int
    failed_pence: int


def list_statements(vendor_id: UUID, limit: int, cursor: str | None) -> Page[Statement]:
    query = select(Statement).where(Statement.vendor_id == vendor_id)
    return fetch_page(query, [Statement.period_start], limit, cursor, is_descending=True)


def get_statement(vendor_id: UUID, statement_id: UUID) -> Statement:
    statement = db.session.scalar(
        select(Statement)
        .where(Statement.id == statement_id, Statement.vendor_id == vendor_id)
        .options(selectinload(Statement.lines))
    )
    if statement is None:
        raise NotFoundError("statement")
    return statement


def sum_order_net(vendor_id: UUID, condition: ColumnElement[bool]) -> ScalarSelect[int]:
    total = func.coalesce(func.sum(Order.vendor_net_pence), 0)
    query = select(total).where(Order.vendor_id == vendor_id, condition)
    return query.correlate(None).scalar_subquery()


def sum_unpaid_statements(vendor_id: UUID, *conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    total = func.coalesce(func.sum(Statement.net_pence), 0)
    query = select(total).where(Statement.vendor_id == vendor_id, IS_UNPAID, *conditions)
    return query.scalar_subquery()


def sum_unpaid_balance(vendor_id: UUID) -> ColumnElement[int]:
    """Return an expression for the net of the payable orders that are on no paid statement."""
    return sum_order_net(vendor_id, IS_AWAITING_STATEMENT) + sum_unpaid_statements(vendor_id)


def get_balance(vendor_id: UUID) -> Balance:
    """The next statement is last week's if the job has not issued it yet and it has any orders."""
    today = get_today()
    period_start = get_last_period_start(today)
    overdue_pence, upcoming_pence, pending_pence, failed_pence = db.session.execute(
        select(
            sum_order_net(vendor_id, get_includable_condition(period_start)),
            sum_order_net(vendor_id, IS_AWAITING_STATEMENT),
            sum_unpaid_statements(vendor_id, Statement.status == PayoutState.PENDING),
            sum_unpaid_statements(vendor_id, Statement.status == PayoutState.FAILED),
        )
    ).one()
    if overdue_pence and is_statement_due(vendor_id, period_start):
        return Balance(today, overdue_pence, pending_pence, failed_pence)
    return Balance(get_week_start(today) + WEEK, upcoming_pence, pending_pence, failed_pence)
