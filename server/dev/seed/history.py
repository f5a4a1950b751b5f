"""Seeds finished weeks of trading in bulk, because the services would take too long."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta
from random import Random

from dev.seed.days import DELIVERY_FEE_PENCE, RIDER_ID, get_evening_period
from dev.seed.kitchens import Kitchen
from nowtleft.clock import get_today, get_week_start
from nowtleft.database import db
from nowtleft.dishes.models import Dish
from nowtleft.listings.models import Listing, ListingFulfilment, ListingStatus
from nowtleft.money import calculate_default_price
from nowtleft.orders.models import (
    AlertStatus,
    Order,
    OrderEventType,
    OrderFulfilment,
    OrderStatus,
    RiderStatus,
)
from nowtleft.orders.placement import OrderRequest, create_order_values
from nowtleft.orders.transitions import end_order

WEEK_COUNT = 6
LISTING_COUNTS = (1, 2, 2, 2, 3, 3, 2)
"""The number of dishes listed on each weekday, from Monday."""
SOLD_OUT_RATE = 0.55
DELIVERY_RATE = 0.25
NO_SHOW_RATE = 0.04


def list_history_week_starts() -> list[date]:
    this_week_start = get_week_start(get_today())
    return [this_week_start - timedelta(weeks=count) for count in range(WEEK_COUNT, 0, -1)]


def seed_history(kitchen: Kitchen) -> None:
    """Stop before yesterday, which seed_days fills."""
    first_day = list_history_week_starts()[0]
    random = Random(kitchen.vendor.email)
    listings = []
    for day_index in range((get_today() - first_day).days - 1):
        day = first_day + timedelta(days=day_index)
        best_seller, *other_dishes = kitchen.dishes
        other_count = min(LISTING_COUNTS[day.weekday()] - 1, len(other_dishes))
        for dish in [best_seller, *random.sample(other_dishes, other_count)]:
            listings.append(create_listing(dish, day, random))
            dish.listing_count += 1
    db.session.add_all(listings)
    db.session.flush()
    for listing in listings:
        db.session.add_all(create_finished_orders(listing, random))
    db.session.flush()


def create_listing(dish: Dish, day: date, random: Random) -> Listing:
    period = get_evening_period(day)
    quantity = random.randint(4, 8)
    unsold_count = 0 if random.random() < SOLD_OUT_RATE else random.randint(1, 3)
    return Listing(
        vendor_id=dish.vendor_id,
        dish=dish,
        menu_price_pence=dish.menu_price_pence,
        price_pence=calculate_default_price(dish.menu_price_pence),
        quantity=quantity,
        sold_count=quantity - unsold_count,
        window_start=period.start,
        window_end=period.window_end,
        fulfilment=ListingFulfilment.BOTH,
        description=dish.default_description,
        status=ListingStatus.ENDED,
        created_at=period.start,
    )


def create_finished_orders(listing: Listing, random: Random) -> Iterator[Order]:
    remaining_count = listing.sold_count
    while remaining_count:
        order_quantity = min(random.choice((1, 1, 2, 2, 3)), remaining_count)
        placed_at = listing.window_start + timedelta(minutes=random.uniform(0, 55))
        order = create_order(listing, order_quantity, placed_at, random)
        finish_order(order, random)
        yield order
        remaining_count -= order_quantity


def create_order(listing: Listing, quantity: int, placed_at: datetime, random: Random) -> Order:
    customer_initial = random.choice("ABCDEHJKLMNPRST")
    request = OrderRequest(listing.id, quantity, OrderFulfilment.COLLECT, customer_initial)
    return Order(
        **create_order_values(request, listing, placed_at),
        pickup_code=f"{random.randrange(10_000):04}",
        placement_alert=AlertStatus.SEEN,
    )


def finish_order(order: Order, random: Random) -> None:
    order.ready_at = order.created_at + timedelta(minutes=random.randint(2, 10))
    order.add_event(OrderEventType.READY, order.ready_at)
    if random.random() < NO_SHOW_RATE:
        status, ended_at = OrderStatus.NO_SHOW, order.no_show_deadline
    else:
        status = OrderStatus.COLLECTED
        ended_at = order.ready_at + timedelta(minutes=random.randint(5, 25))
        if random.random() < DELIVERY_RATE:
            order.fulfilment, order.delivery_fee_pence = (
                OrderFulfilment.DELIVERY,
                DELIVERY_FEE_PENCE,
            )
            order.rider_id, order.rider_status = RIDER_ID, RiderStatus.PICKED_UP
            order.rider_status_at = ended_at
    end_order(order, status, ended_at)
    order.payable_at = order.updated_at = ended_at
