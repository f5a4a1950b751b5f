from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Index,
    Numeric,
    UniqueConstraint,
    and_,
    false,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, composite, mapped_column, relationship

from nowtleft.clock import get_now
from nowtleft.config import RefundPolicy
from nowtleft.database import Model, create_enum_type
from nowtleft.dishes.models import Allergen, Category, Dish

NO_SHOW_DELAY = timedelta(minutes=30)
CHAT_CLOSE_DELAY = timedelta(hours=24)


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


class OrderAction(StrEnum):
    READY = "ready"
    COLLECTED = "collected"
    CANCEL = "cancel"


ALLOWED_ACTIONS = {
    OrderStatus.PLACED: [OrderAction.READY, OrderAction.CANCEL],
    OrderStatus.READY: [OrderAction.COLLECTED],
}


class OrderSource(StrEnum):
    APP = "app"
    LIVE_LINK = "live_link"


class RiderStatus(StrEnum):
    """The members are in the order in which a rider progresses."""

    UNASSIGNED = "unassigned"
    ASSIGNED = "assigned"
    ARRIVED = "arrived"
    PICKED_UP = "picked_up"


class AlertStatus(StrEnum):
    UNSEEN = "unseen"
    EMAILED = "emailed"
    SEEN = "seen"


class SenderRole(StrEnum):
    VENDOR = "vendor"
    CUSTOMER = "customer"
    RIDER = "rider"


class OrderEventType(StrEnum):
    PLACED = "placed"
    READY = "ready"
    CUSTOMER_ARRIVED = "customer_arrived"
    RIDER_ASSIGNED = "rider_assigned"
    RIDER_UNASSIGNED = "rider_unassigned"
    RIDER_ARRIVED = "rider_arrived"
    COLLECTED = "collected"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"
    NO_SHOW_CORRECTED = "no_show_corrected"


@dataclass(frozen=True)
class TimelineEntry:
    type: OrderEventType
    occurred_at: datetime


@dataclass(frozen=True)
class MessagePreview:
    id: UUID
    sender_role: SenderRole
    body: str
    sent_at: datetime


class OrderEvent(Model):
    """Something that happened to an order after its placement. Rows are only ever inserted."""

    __tablename__ = "order_events"
    __table_args__ = (UniqueConstraint("order_id", "sequence"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    sequence: Mapped[int]
    type: Mapped[OrderEventType]
    occurred_at: Mapped[datetime]


class Order(Model):
    """Dish details and amounts are copies, so that a later edit does not rewrite history."""

    __tablename__ = "orders"
    __table_args__ = (
        CheckConstraint(
            "item_total_pence = platform_fee_pence + vendor_net_pence", name="amounts_balance"
        ),
        UniqueConstraint("listing_id", "idempotency_key"),
        Index(
            "uq_orders_open_pickup_code",
            "vendor_id",
            "pickup_code",
            unique=True,
            postgresql_where=text("status IN ('placed', 'ready')"),
        ),
        Index(None, "vendor_id", "ended_at", "id", postgresql_where=text("ended_at IS NOT NULL")),
        Index(None, "updated_at", "id"),
        Index(None, "vendor_id", "payable_at", postgresql_where=text("payable_at IS NOT NULL")),
        Index(
            "ix_orders_awaiting_statement",
            "vendor_id",
            "payable_at",
            postgresql_where=text("payable_at IS NOT NULL AND NOT is_on_statement"),
        ),
    )

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id"))
    dish_id: Mapped[UUID] = mapped_column(ForeignKey("dishes.id"), index=True)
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
    refund_policy: Mapped[RefundPolicy] = mapped_column(default=RefundPolicy.UNLESS_READY)
    fulfilment: Mapped[OrderFulfilment]
    customer_initial: Mapped[str]
    pickup_code: Mapped[str]
    collect_by: Mapped[datetime]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PLACED)
    source: Mapped[OrderSource] = mapped_column(default=OrderSource.APP)
    cancel_reason: Mapped[str | None]
    idempotency_key: Mapped[str | None]
    version: Mapped[int] = mapped_column(default=1)

    created_at: Mapped[datetime]
    updated_at: Mapped[datetime] = mapped_column(default=get_now)
    """When the order last changed in a way that the platform can see."""
    ready_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    payable_at: Mapped[datetime | None]
    """When the order was collected or became a paid no-show. It is written once."""
    is_on_statement: Mapped[bool] = mapped_column(server_default=false())
    no_show_corrected_at: Mapped[datetime | None]

    rider_id: Mapped[str | None]
    rider_status: Mapped[RiderStatus | None]
    rider_status_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    """When the customer of a collection, or the current rider of a delivery, arrived."""
    placement_alert: Mapped[AlertStatus] = mapped_column(default=AlertStatus.UNSEEN)
    arrival_alert: Mapped[AlertStatus | None]

    message_count: Mapped[int] = mapped_column(default=0)
    unread_message_count: Mapped[int] = mapped_column(default=0)
    last_incoming_message: Mapped[MessagePreview | None] = composite(
        MessagePreview,
        mapped_column("last_message_id", nullable=True),
        mapped_column("last_message_sender_role", nullable=True),
        mapped_column("last_message_body", nullable=True),
        mapped_column("last_message_sent_at", nullable=True),
        return_none_on=lambda message_id, *_: message_id is None,
    )

    dish: Mapped[Dish] = relationship()
    events: Mapped[list[OrderEvent]] = relationship(order_by=OrderEvent.sequence)

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES

    @property
    def is_delivery(self) -> bool:
        return self.fulfilment == OrderFulfilment.DELIVERY

    @property
    def allowed_actions(self) -> list[OrderAction]:
        return ALLOWED_ACTIONS.get(self.status, [])

    @property
    def no_show_deadline(self) -> datetime:
        return self.collect_by + NO_SHOW_DELAY

    @property
    def chat_closes_at(self) -> datetime | None:
        return self.ended_at + CHAT_CLOSE_DELAY if self.ended_at else None

    @property
    def customer_arrived_at(self) -> datetime | None:
        return None if self.is_delivery else self.arrived_at

    @property
    def is_placement_unseen(self) -> bool:
        return self.placement_alert != AlertStatus.SEEN

    @property
    def is_arrival_unseen(self) -> bool:
        return self.arrival_alert not in (None, AlertStatus.SEEN)

    @property
    def is_refund_due(self) -> bool:
        if self.status != OrderStatus.NO_SHOW:
            return self.status == OrderStatus.CANCELLED
        if self.refund_policy == RefundPolicy.UNLESS_READY:
            return self.ready_at is None
        return self.refund_policy == RefundPolicy.ALWAYS

    @property
    def timeline(self) -> list[TimelineEntry]:
        """Sorted by time, because a replayed action is recorded later than it occurred."""
        entries = [TimelineEntry(event.type, event.occurred_at) for event in self.events]
        entries.sort(key=lambda entry: entry.occurred_at)
        return [TimelineEntry(OrderEventType.PLACED, self.created_at), *entries]

    def add_event(self, event_type: OrderEventType, occurred_at: datetime) -> None:
        sequence = len(self.events) + 1
        self.events.append(OrderEvent(sequence=sequence, type=event_type, occurred_at=occurred_at))


IS_OPEN = Order.status.in_([literal_column(f"'{status}'") for status in OPEN_STATUSES])
"""The literals are inlined so that prepared statements can use the partial index."""

HAS_ENDED = Order.ended_at.is_not(None)
"""Every index on vendor_id is partial. This condition selects the one over past orders."""
IS_AWAITING_STATEMENT = and_(Order.payable_at.is_not(None), ~Order.is_on_statement)
