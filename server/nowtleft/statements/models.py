from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, literal, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from nowtleft.clock import get_london_date
from nowtleft.database import Model
from nowtleft.dishes.models import Category
from nowtleft.orders.models import OrderFulfilment


class PayoutState(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"


class StatementLine(Model):
    """A copy of an order as it was when the statement was issued. Rows are only ever inserted."""

    __tablename__ = "statement_lines"

    statement_id: Mapped[UUID] = mapped_column(ForeignKey("statements.id"), index=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    payable_at: Mapped[datetime]
    dish_name: Mapped[str]
    dish_category: Mapped[Category]
    fulfilment: Mapped[OrderFulfilment]
    quantity: Mapped[int]
    unit_price_pence: Mapped[int]
    gross_pence: Mapped[int]
    fee_pence: Mapped[int]
    net_pence: Mapped[int]
    is_no_show: Mapped[bool]

    statement: Mapped["Statement"] = relationship(back_populates="lines")

    @property
    def is_late(self) -> bool:
        return get_london_date(self.payable_at) < self.statement.period_start


class Statement(Model):
    """One vendor's week. status is that of the latest payout attempt, or PAID if nothing is due."""

    __tablename__ = "statements"
    __table_args__ = (
        CheckConstraint("gross_pence = fee_pence + net_pence", name="amounts_balance"),
        UniqueConstraint("vendor_id", "period_start"),
        Index(None, "period_start", "vendor_id"),
        Index("ix_statements_unpaid", "vendor_id", postgresql_where=text("status <> 'paid'")),
    )

    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id"))
    period_start: Mapped[date]
    period_end: Mapped[date]
    order_count: Mapped[int]
    gross_pence: Mapped[int]
    fee_pence: Mapped[int]
    net_pence: Mapped[int]
    status: Mapped[PayoutState]
    paid_at: Mapped[datetime | None]
    failure_reason: Mapped[str | None]
    created_at: Mapped[datetime]

    lines: Mapped[list[StatementLine]] = relationship(
        back_populates="statement", order_by=(StatementLine.payable_at, StatementLine.order_id)
    )

    @property
    def reference(self) -> str:
        """The payment reference, within the 18 characters that UK bank transfers carry."""
        return f"NL-{self.period_end:%y%m%d}-{self.vendor_id.hex[:6].upper()}"


class PayoutAttempt(Model):
    """One payout request, which is repeated with the same key until its outcome is known."""

    __tablename__ = "payout_attempts"
    __table_args__ = (
        Index(
            "uq_payout_attempts_unfailed",
            "statement_id",
            unique=True,
            postgresql_where=text("status <> 'failed'"),
        ),
        Index("ix_payout_attempts_pending", "sent_at", postgresql_where=text("status = 'pending'")),
    )

    statement_id: Mapped[UUID] = mapped_column(ForeignKey("statements.id"))
    idempotency_key: Mapped[str] = mapped_column(unique=True)
    bank_details_version: Mapped[int]
    """The vendor's bank_details_version when the attempt was created."""
    status: Mapped[PayoutState] = mapped_column(default=PayoutState.PENDING)
    provider_payout_id: Mapped[str | None]
    failure_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    """When the request was last sent."""

    statement: Mapped[Statement] = relationship(lazy="joined", innerjoin=True)


# The literals are inlined so that prepared statements can use the partial indexes.
IS_UNPAID = Statement.status != literal(PayoutState.PAID.value, literal_execute=True)
IS_PENDING = PayoutAttempt.status == literal(PayoutState.PENDING.value, literal_execute=True)
