"""How much of each dish was sold, and how much was left when its listings ended."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, or_, select

from nowtleft.clock import get_day_end, get_day_start, get_now
from nowtleft.database import db
from nowtleft.dishes.models import Dish
from nowtleft.listings.models import Listing, ListingStatus
from nowtleft.orders.models import Order
from nowtleft.sales.totals import ITEMS_SOLD


@dataclass(frozen=True)
class DishSales:
    dish: Dish
    items_sold: int
    items_unsold: int
    net_pence: int


def list_dish_sales(vendor_id: UUID, start_date: date, end_date: date) -> list[DishSales]:
    """List the dishes with a sale or unsold portions in the inclusive range, best seller first."""
    start, end = get_day_start(start_date), get_day_end(end_date)
    sold = (
        select(
            Order.dish_id,
            ITEMS_SOLD.label("item_count"),
            func.sum(Order.vendor_net_pence).label("net_pence"),
        )
        .where(Order.vendor_id == vendor_id, Order.payable_at >= start, Order.payable_at < end)
        .group_by(Order.dish_id)
        .subquery()
    )
    unsold = (
        select(Listing.dish_id, func.sum(Listing.quantity - Listing.sold_count).label("item_count"))
        .where(
            Listing.vendor_id == vendor_id,
            Listing.window_end >= start,
            Listing.window_end < end,
            or_(Listing.status == ListingStatus.ENDED, Listing.window_end <= get_now()),
            Listing.sold_count < Listing.quantity,
            ~Listing.has_run_out,
        )
        .group_by(Listing.dish_id)
        .subquery()
    )
    items_sold = func.coalesce(sold.c.item_count, 0)
    statement = (
        select(
            Dish,
            items_sold,
            func.coalesce(unsold.c.item_count, 0),
            func.coalesce(sold.c.net_pence, 0),
        )
        .select_from(sold.outerjoin(unsold, sold.c.dish_id == unsold.c.dish_id, full=True))
        .join(Dish, Dish.id == func.coalesce(sold.c.dish_id, unsold.c.dish_id))
        .order_by(items_sold.desc(), Dish.name, Dish.id)
    )
    return [DishSales(*row) for row in db.session.execute(statement)]
