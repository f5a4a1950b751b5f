from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from nowtleft.database import Model, create_enum_type
from nowtleft.dishes.models import Allergen, Category
from nowtleft.listings import models as listing_models  # noqa: F401
from nowtleft.live_sessions import models as live_session_models  # noqa: F401


class OrderFulfilment(StrEnum):
    COLLECT = "collect"
    DELIVERY = "delivery"


class OrderStatus(StrEnum):
    PLACED = "placed"
    READY = "ready"
    COLLECTED = "collected"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


OPEN_STATUSES = (OrderStatus.PLACED, OrderStatus.READY)


class OrderSource(StrEnum):
    APP = "app"
    LIVE_LINK = "live_link"


class Order(Model):
    """Dish details and amounts are copies, so that a later edit does not rewrite history."""

    __tablename__ = "orders"
    __table_args__ = (
        CheckConstraint(
            "item_total_pence = platform_fee_pence + vendor_net_pence", name="amounts_balance"
        ),
        Index(
            "uq_orders_open_pickup_code",
            "vendor_id",
            "pickup_code",
            unique=True,
            postgresql_where=text("status IN ('placed', 'ready')"),
        ),
    )

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"), index=True)
    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id"))
    dish_id: Mapped[UUID] = mapped_column(ForeignKey("dishes.id"))
    dish_name: Mapped[str]
    dish_category: Mapped[Category]
    allergens: Mapped[list[Allergen]] = mapped_column(ARRAY(create_enum_type(Allergen)))
    co2_per_portion_kg: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    quantity: Mapped[int]
    unit_price_pence: Mapped[int]
    item_total_pence: Mapped[int]
    platform_fee_pence: Mapped[int]
    vendor_net_pence: Mapped[int]
    delivery_fee_pence: Mapped[int] = mapped_column(default=0)
    fulfilment: Mapped[OrderFulfilment]
    customer_initial: Mapped[str]
    pickup_code: Mapped[str]
    collect_by: Mapped[datetime]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PLACED)
    source: Mapped[OrderSource] = mapped_column(default=OrderSource.APP)
    idempotency_key: Mapped[str | None] = mapped_column(unique=True)
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    payable_at: Mapped[datetime | None]
    """When the order was collected or became a paid no-show. It is written once."""
