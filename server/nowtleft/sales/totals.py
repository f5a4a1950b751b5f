"""Sales totals. An order counts on the London date of its payable_at, as it does on a statement."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Date, Select, bindparam, cast, func, select, true

from nowtleft.api.pagination import Page, decode_cursor, encode_cursor
from nowtleft.clock import (
    DAY,
    LONDON,
    WEEK,
    get_day_end,
    get_day_start,
    get_london_date,
    get_today,
    get_week_start,
)
from nowtleft.database import db
from nowtleft.orders.models import Order, OrderStatus

IS_COLLECTED = Order.status == OrderStatus.COLLECTED
ITEMS_SOLD = func.coalesce(func.sum(Order.quantity).filter(IS_COLLECTED), 0)
CO2_SAVED_KG = func.coalesce(
    func.sum(Order.quantity * Order.co2_per_portion_kg).filter(IS_COLLECTED), 0
)
IS_VENDOR_ORDER = Order.vendor_id == bindparam("vendor_id")

EARLIEST_CURSOR_DATE = date(2000, 1, 1)
"""Subtracting weeks from a cursor near date.min would overflow."""


def select_period_totals(period: Literal["day", "week"]) -> Select[*tuple[Any, ...]]:
    """Select the start date and the amounts of Totals for each period that has a sale."""
    start_date = cast(func.date_trunc(period, func.timezone(LONDON.key, Order.payable_at)), Date)
    return (
        select(
            start_date,
            func.sum(Order.item_total_pence),
            func.sum(Order.platform_fee_pence),
            ITEMS_SOLD,
            CO2_SAVED_KG,
        )
        .where(
            IS_VENDOR_ORDER,
            Order.payable_at >= bindparam("start"),
            Order.payable_at < bindparam("end"),
        )
        .group_by(start_date)
    )


SELECT_DAILY_TOTALS = select_period_totals("day")

FIRST_SALE = select(func.min(Order.payable_at).label("sold_at")).where(IS_VENDOR_ORDER).subquery()
WEEKLY_TOTALS = select_period_totals("week").subquery()
SELECT_FIRST_SALE_AND_WEEKLY_TOTALS = select(FIRST_SALE, WEEKLY_TOTALS).select_from(
    FIRST_SALE.outerjoin(WEEKLY_TOTALS, true())
)
"""The outer join returns the first sale even if no week in the range has a sale."""


@dataclass(frozen=True)
class Totals:
    """The sales from start_date to end_date inclusive."""

    start_date: date
    end_date: date
    gross_pence: int = 0
    fee_pence: int = 0
    items_sold: int = 0
    co2_saved_kg: Decimal = Decimal(0)

    @property
    def net_pence(self) -> int:
        return self.gross_pence - self.fee_pence


@dataclass(frozen=True)
class SalesSummary:
    today: Totals
    week: Totals
    daily_totals: list[Totals]


def fetch_daily_totals(vendor_id: UUID, start_date: date, end_date: date) -> list[Totals]:
    """Return one entry for every date of the inclusive range, oldest first."""
    parameters = {
        "vendor_id": vendor_id,
        "start": get_day_start(start_date),
        "end": get_day_end(end_date),
    }
    rows = db.session.execute(SELECT_DAILY_TOTALS, parameters)
    amounts_by_date = {day: amounts for day, *amounts in rows}
    days = (start_date + DAY * index for index in range((end_date - start_date).days + 1))
    return [Totals(day, day, *amounts_by_date.get(day, ())) for day in days]


def sum_week(week_start: date, daily_totals: Iterable[Totals]) -> Totals:
    week_end = week_start + WEEK - DAY
    days = [totals for totals in daily_totals if week_start <= totals.start_date <= week_end]
    return Totals(
        week_start,
        week_end,
        gross_pence=sum(totals.gross_pence for totals in days),
        fee_pence=sum(totals.fee_pence for totals in days),
        items_sold=sum(totals.items_sold for totals in days),
        co2_saved_kg=sum((totals.co2_saved_kg for totals in days), Decimal(0)),
    )


def get_sales_summary(vendor_id: UUID, day: date) -> SalesSummary:
    """Return the totals of day, of its week up to day, and of the 7 days that end on day."""
    daily_totals = fetch_daily_totals(vendor_id, day - WEEK + DAY, day)
    return SalesSummary(daily_totals[-1], sum_week(get_week_start(day), daily_totals), daily_totals)


def list_past_weeks(vendor_id: UUID, limit: int, cursor: str | None) -> Page[Totals]:
    """List every finished week back to the week of the first sale, latest first."""
    before_date = get_today()
    if cursor:
        before_date = max(EARLIEST_CURSOR_DATE, min(decode_cursor(cursor, [date])[0], before_date))
    week_starts = [get_week_start(before_date) - WEEK * (index + 1) for index in range(limit)]
    parameters = {
        "vendor_id": vendor_id,
        "start": get_day_start(week_starts[-1]),
        "end": get_day_start(week_starts[0] + WEEK),
    }
    rows = db.session.execute(SELECT_FIRST_SALE_AND_WEEKLY_TOTALS, parameters).all()
    if rows[0].sold_at is None:
        return Page([])

    first_week_start = get_week_start(get_london_date(rows[0].sold_at))
    amounts_by_week = {week_start: amounts for _, week_start, *amounts in rows}
    weeks = [
        Totals(week_start, week_start + WEEK - DAY, *amounts_by_week.get(week_start, ()))
        for week_start in week_starts
        if week_start >= first_week_start
    ]
    has_earlier_week = first_week_start < week_starts[-1]
    return Page(weeks, encode_cursor([week_starts[-1]]) if has_earlier_week else None)
