"""Places an order. Constraints detect a repeat or a used pickup code, so no query checks first."""

import secrets
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm.attributes import set_committed_value

from nowtleft.clock import get_now
from nowtleft.config import get_config
from nowtleft.database import db
from nowtleft.errors import ApiError, ConflictError, FieldError
from nowtleft.listings.lifecycle import lock_listing_with_vendor
from nowtleft.listings.models import Listing, ListingFulfilment
from nowtleft.listings.stock import require_stock, reserve_stock
from nowtleft.live_sessions.service import count_live_order
from nowtleft.money import calculate_platform_fee
from nowtleft.orders.models import IS_OPEN, Order, OrderFulfilment, OrderSource, RiderStatus
from nowtleft.orders.publishing import publish_platform_order, publish_vendor_order
from nowtleft.orders.queries import SELECT_ORDERS

PICKUP_CODES = [f"{number:04}" for number in range(10_000)]

INSERT_UNLESS_CONFLICTING = (
    insert(Order).on_conflict_do_nothing().returning(Order).execution_options(dml_strategy="orm")
)
"""The default strategy is for bulk inserts, and rebuilds the statement on every call."""


@dataclass(frozen=True)
class OrderRequest:
    listing_id: UUID
    quantity: int
    fulfilment: OrderFulfilment
    customer_initial: str
    expected_price_pence: int | None = None
    delivery_fee_pence: int | None = None
    live_token: str | None = None
    idempotency_key: str | None = None


def place_order(request: OrderRequest) -> Order:
    """Return the new order, or the first one if request repeats its idempotency_key.

    A repeat waits for the listing's lock, so it always sees the first request's outcome.
    """
    listing = lock_listing_with_vendor(request.listing_id)
    now = get_now()
    try:
        validate_request(request, listing, now)
    except ApiError:
        if first_order := find_first_order(request):
            return first_order
        raise

    values = create_order_values(request, listing, now)
    pickup_code = secrets.choice(PICKUP_CODES)
    while (order := insert_order(values, pickup_code)) is None:
        if first_order := find_first_order(request):
            return first_order
        pickup_code = choose_unused_pickup_code(listing.vendor_id)

    publish_vendor_order(order, "order:new")
    if request.live_token:
        count_live_order(request.live_token, listing)
    reserve_stock(listing, request.quantity)
    publish_platform_order(order, "order:new")
    return order


def validate_request(request: OrderRequest, listing: Listing, now: datetime) -> None:
    require_stock(listing, request.quantity, now)
    if listing.fulfilment not in (ListingFulfilment.BOTH, request.fulfilment.value):
        raise FieldError("fulfilment", f"The listing offers only fulfilment={listing.fulfilment}.")
    if request.expected_price_pence not in (None, listing.price_pence):
        raise ConflictError(
            "price_changed",
            f"expectedPricePence={request.expected_price_pence} differs from "
            f"pricePence={listing.price_pence}.",
        )


def find_first_order(request: OrderRequest) -> Order | None:
    if request.idempotency_key is None:
        return None
    return db.session.scalar(
        SELECT_ORDERS.where(
            Order.listing_id == request.listing_id, Order.idempotency_key == request.idempotency_key
        )
    )


def create_order_values(request: OrderRequest, listing: Listing, now: datetime) -> dict[str, Any]:
    item_total_pence = listing.price_pence * request.quantity
    platform_fee_pence = calculate_platform_fee(item_total_pence)
    is_delivery = request.fulfilment == OrderFulfilment.DELIVERY
    return {
        "listing_id": listing.id,
        "vendor_id": listing.vendor_id,
        "dish_id": listing.dish_id,
        "dish_name": listing.dish.name,
        "dish_category": listing.dish.category,
        "allergens": listing.dish.allergens,
        "co2_per_portion_kg": listing.dish.co2_per_portion_kg,
        "quantity": request.quantity,
        "unit_price_pence": listing.price_pence,
        "item_total_pence": item_total_pence,
        "platform_fee_pence": platform_fee_pence,
        "vendor_net_pence": item_total_pence - platform_fee_pence,
        "delivery_fee_pence": request.delivery_fee_pence or 0,
        "refund_policy": get_config().no_show_refund_policy,
        "fulfilment": request.fulfilment,
        "rider_status": RiderStatus.UNASSIGNED if is_delivery else None,
        "customer_initial": request.customer_initial.upper(),
        "collect_by": listing.window_end,
        "source": OrderSource.LIVE_LINK if request.live_token else OrderSource.APP,
        "idempotency_key": request.idempotency_key,
        "created_at": now,
        "updated_at": now,
    }


def insert_order(values: dict[str, Any], pickup_code: str) -> Order | None:
    """Return None if the idempotency key or pickup_code is already in use."""
    order = db.session.scalar(INSERT_UNLESS_CONFLICTING, values | {"pickup_code": pickup_code})
    if order is not None:
        # A new order has no events, so serialising it need not query for them.
        set_committed_value(order, "events", [])
    return order


def choose_unused_pickup_code(vendor_id: UUID) -> str:
    used_codes = db.session.scalars(
        select(Order.pickup_code).where(Order.vendor_id == vendor_id, IS_OPEN)
    )
    unused_codes = list(set(PICKUP_CODES).difference(used_codes))
    if not unused_codes:
        raise ConflictError("too_many_open_orders", f"vendorId={vendor_id} has no unused code.")
    return secrets.choice(unused_codes)
