from typing import Any

from flask_smorest import Blueprint

from nowtleft.api.pagination import Page, slice_page
from nowtleft.auth.guards import get_current_vendor, vendor_required
from nowtleft.clock import get_today
from nowtleft.sales import dishes, totals
from nowtleft.sales.schemas import (
    DishSalesPageSchema,
    DishSalesQuerySchema,
    SalesQuerySchema,
    SalesSchema,
    WeekPageSchema,
    WeeksQuerySchema,
)

blueprint = Blueprint("sales", __name__, url_prefix="/sales")


@blueprint.get("")
@vendor_required
@blueprint.arguments(SalesQuerySchema(), location="query")
@blueprint.response(200, SalesSchema)
def get_sales(query: dict[str, Any]) -> totals.SalesSummary:
    """Get the totals of today, this week and each of the last 7 days"""
    return totals.get_sales_summary(get_current_vendor().id, query.get("date") or get_today())


@blueprint.get("/weeks")
@vendor_required
@blueprint.arguments(WeeksQuerySchema(), location="query")
@blueprint.response(200, WeekPageSchema)
def list_past_weeks(query: dict[str, Any]) -> Page[totals.Totals]:
    """List the totals of each finished week since the first sale, latest first"""
    return totals.list_past_weeks(get_current_vendor().id, **query)


@blueprint.get("/dishes")
@vendor_required
@blueprint.arguments(DishSalesQuerySchema(), location="query")
@blueprint.response(200, DishSalesPageSchema)
def list_dish_sales(query: dict[str, Any]) -> Page[dishes.DishSales]:
    """List the portions sold and unsold of each dish in a range of dates"""
    items = dishes.list_dish_sales(get_current_vendor().id, query["start_date"], query["end_date"])
    return slice_page(items, query["limit"], query["cursor"])
