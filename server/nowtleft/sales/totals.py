"""Sales totals. An order counts on the London date of its payable_at, as it does on a statement."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Date, bindparam, cast, func, select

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
PAYABLE_DATE = cast(func.timezone(LONDON.key, Order.payable_at), Date)

SELECT_DAILY_TOTALS = (
    select(
        PAYABLE_DATE,
        func.sum(Order.item_total_pence),
        func.sum(Order.platform_fee_pence),
        ITEMS_SOLD,
        func.coalesce(func.sum(Order.quantity * Order.co2_per_portion_kg).filter(IS_COLLECTED), 0),
    )
    .where(
        Order.vendor_id == bindparam("vendor_id"),
        Order.payable_at >= bindparam("start"),
        Order.payable_at < bindparam("end"),
    )
    .group_by(PAYABLE_DATE)
)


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
    first_sale_at = db.session.scalar(
        select(func.min(Order.payable_at)).where(Order.vendor_id == vendor_id)
    )
    if first_sale_at is None:
        return Page([])
    before_date = min(decode_cursor(cursor, [date])[0], get_today()) if cursor else get_today()
    end_week_start = get_week_start(before_date)
    week_count = (end_week_start - get_week_start(get_london_date(first_sale_at))) // WEEK
    if week_count <= 0:
        return Page([])

    week_starts = [end_week_start - WEEK * (index + 1) for index in range(min(week_count, limit))]
    daily_totals = fetch_daily_totals(vendor_id, week_starts[-1], end_week_start - DAY)
    return Page(
        [sum_week(week_start, daily_totals) for week_start in week_starts],
        encode_cursor([week_starts[-1]]) if week_count > limit else None,
    )
