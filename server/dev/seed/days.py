"""Seeds yesterday and today by running the real services on a clock set to the past."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta

from flask import current_app
from sqlalchemy import exists, select

from dev.seed.kitchens import Kitchen
from dev.seed.plans import BUSY_DAY, FINISHED_DAY, QUIET_DAY, ListingPlan, OrderPlan, Stage
from nowtleft import clock
from nowtleft.chat import service as chat
from nowtleft.database import db
from nowtleft.listings.models import Listing
from nowtleft.listings.posting import post_batch
from nowtleft.orders import transitions
from nowtleft.orders.alerts import set_alerts_seen
from nowtleft.orders.arrivals import record_customer_arrival, update_rider
from nowtleft.orders.models import Order, OrderFulfilment, RiderStatus, SenderRole
from nowtleft.orders.placement import OrderRequest, place_order
from nowtleft.orders.queries import get_vendor_access
from nowtleft.services import get_services

ELAPSED_DURATION = timedelta(minutes=60)
REMAINING_DURATION = timedelta(hours=2)
WINDOW_STEP = timedelta(minutes=30)
YESTERDAY_WINDOW = (time(19, 30), time(21, 0))
DELIVERY_FEE_PENCE = 300
RIDER_ID = "rider-17"


@dataclass(frozen=True)
class SalesPeriod:
    """Listings run from start to window_end. Their orders happen from start to activity_end."""

    start: datetime
    activity_end: datetime
    window_end: datetime

    def get_instant(self, fraction: float) -> datetime:
        return self.start + (self.activity_end - self.start) * fraction


@contextmanager
def freeze_clock(instant: datetime) -> Iterator[None]:
    """Replace the clock of this process only, unlike the shared development clock."""
    services = get_services()
    current_app.extensions["services"] = replace(services, get_now=lambda: instant)
    try:
        yield
    finally:
        current_app.extensions["services"] = services


def get_current_period(now: datetime) -> SalesPeriod:
    """Near midnight the period shrinks, because a window must stay within its day."""
    today = clock.get_london_date(now)
    day_start, latest_end = clock.get_day_start(today), clock.get_latest_window_end(today)
    step_start = now - (now - day_start) % WINDOW_STEP
    start = max(step_start - ELAPSED_DURATION, day_start)
    window_end = min(step_start + REMAINING_DURATION, latest_end)
    return SalesPeriod(start, min(now, window_end), window_end)


def get_evening_period(day: date) -> SalesPeriod:
    start, end = (clock.convert_london_to_utc(day, bound) for bound in YESTERDAY_WINDOW)
    return SalesPeriod(start, end, end)


def seed_days(kitchens: list[Kitchen]) -> None:
    now = clock.get_now()
    yesterday = clock.get_london_date(now) - timedelta(days=1)
    for kitchen in kitchens:
        if kitchen.vendor.listing_blocker is None and kitchen.dishes:
            # Open orders are left only where someone can sign in and handle them.
            today_plans = BUSY_DAY if kitchen.vendor.password_hash else QUIET_DAY
            seed_period(kitchen, get_evening_period(yesterday), FINISHED_DAY)
            seed_period(kitchen, get_current_period(now), today_plans)


def seed_period(kitchen: Kitchen, period: SalesPeriod, plans: list[ListingPlan]) -> None:
    key = f"seed:{clock.get_london_date(period.start)}"
    is_seeded = exists().where(
        Listing.vendor_id == kitchen.vendor.id, Listing.idempotency_key == key
    )
    if db.session.scalar(select(is_seeded)):
        return
    drafts = [
        {
            "dish_id": dish.id,
            "quantity": plan.quantity,
            "fulfilment": plan.fulfilment,
            "window_end": period.window_end,
        }
        for dish, plan in zip(kitchen.dishes, plans, strict=False)
    ]
    with freeze_clock(period.start):
        listings = post_batch(kitchen.vendor.id, drafts, key)
    for listing_index, (listing, plan) in enumerate(zip(listings, plans, strict=False)):
        for order_index, order_plan in enumerate(plan.orders):
            placed_fraction = 0.1 + 0.25 * order_index + 0.06 * listing_index
            order_period = replace(period, start=period.get_instant(placed_fraction))
            seed_order(listing, order_plan, order_period)


def seed_order(listing: Listing, plan: OrderPlan, period: SalesPeriod) -> None:
    request = OrderRequest(
        listing_id=listing.id,
        quantity=plan.quantity,
        fulfilment=OrderFulfilment.DELIVERY if plan.is_delivery else OrderFulfilment.COLLECT,
        customer_initial=plan.customer_initial,
        delivery_fee_pence=DELIVERY_FEE_PENCE if plan.is_delivery else 0,
    )
    with freeze_clock(period.start):
        order = place_order(request)
    for index, (sender_role, body) in enumerate(plan.messages, start=1):
        with freeze_clock(period.get_instant(0.8 * index / len(plan.messages))):
            seed_message(order, sender_role, body)
    advance_order(order, plan.stage, period)
    set_alerts_seen(order, period.activity_end)


def seed_message(order: Order, sender_role: SenderRole, body: str) -> None:
    client_id = f"seed:{order.message_count}"
    chat.mark_messages_read(order, sender_role)
    if sender_role == SenderRole.VENDOR:
        chat.send_vendor_message(order, client_id, body)
    else:
        chat.send_platform_message(order, sender_role, client_id, body)


def advance_order(order: Order, stage: Stage, period: SalesPeriod) -> None:
    if stage == Stage.CANCELLED:
        with freeze_clock(period.get_instant(0.05)):
            access = get_vendor_access(order.vendor_id)
            transitions.cancel_order(order.id, access, "Customer asked to cancel")
    if stage == Stage.ARRIVED:
        with freeze_clock(period.get_instant(0.97)):
            record_customer_arrival(order)
    if stage in (Stage.READY, Stage.COLLECTED):
        with freeze_clock(period.get_instant(0.2)):
            transitions.mark_ready(order)
        if order.is_delivery:
            with freeze_clock(period.get_instant(0.3)):
                update_rider(order, RiderStatus.ASSIGNED, RIDER_ID)
    if stage == Stage.COLLECTED:
        with freeze_clock(period.get_instant(0.5)):
            if order.is_delivery:
                update_rider(order, RiderStatus.PICKED_UP, RIDER_ID)
            else:
                transitions.mark_collected(order, order.pickup_code)
