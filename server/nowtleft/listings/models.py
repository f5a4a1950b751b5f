from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, literal, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from nowtleft.database import Model
from nowtleft.dishes.models import Dish
from nowtleft.dishes.models import ListingFulfilment as ListingFulfilment
from nowtleft.vendors.models import Vendor


class ListingStatus(StrEnum):
    LIVE = "live"
    SOLD_OUT = "sold_out"
    ENDED = "ended"


class Listing(Model):
    __tablename__ = "listings"
    __table_args__ = (
        CheckConstraint("sold_count BETWEEN 0 AND quantity", name="sold_count_within_quantity"),
        UniqueConstraint("vendor_id", "idempotency_key", "batch_index"),
        Index(None, "vendor_id", "window_end", "id"),
        Index(
            "ix_listings_unended_by_vendor",
            "vendor_id",
            "window_end",
            postgresql_where=text("status <> 'ended'"),
        ),
        Index("ix_listings_unended", "window_end", postgresql_where=text("status <> 'ended'")),
    )

    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id"))
    dish_id: Mapped[UUID] = mapped_column(ForeignKey("dishes.id"), index=True)
    dish_version: Mapped[int] = mapped_column(default=1)
    """The latest version of the dish that was published with this listing."""
    menu_price_pence: Mapped[int]
    """The dish's menu price at posting. It sets the price bounds and the struck-through price."""
    price_pence: Mapped[int]
    quantity: Mapped[int]
    sold_count: Mapped[int] = mapped_column(default=0)
    window_start: Mapped[datetime]
    window_end: Mapped[datetime]
    fulfilment: Mapped[ListingFulfilment]
    description: Mapped[str] = mapped_column(default="")
    status: Mapped[ListingStatus] = mapped_column(default=ListingStatus.LIVE)
    live_mode_featured: Mapped[bool] = mapped_column(default=False)
    has_run_out: Mapped[bool] = mapped_column(server_default=text("false"))
    """The vendor cancelled an order for lack of food, so available_count is not waste."""
    idempotency_key: Mapped[str | None]
    batch_index: Mapped[int] = mapped_column(default=0)
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]

    vendor: Mapped[Vendor] = relationship()
    dish: Mapped[Dish] = relationship(lazy="joined", innerjoin=True)

    @property
    def available_count(self) -> int:
        return self.quantity - self.sold_count

    def has_ended(self, now: datetime) -> bool:
        """A listing ends at window_end even if the expiry job has not yet set its status."""
        return self.status == ListingStatus.ENDED or self.window_end <= now


class ListingEdit(Model):
    """The idempotency key of an applied edit, so that a retry does not apply it again."""

    __tablename__ = "listing_edits"
    __table_args__ = (UniqueConstraint("listing_id", "idempotency_key"),)

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id", ondelete="CASCADE"))
    idempotency_key: Mapped[str]


IS_UNENDED = Listing.status != literal(ListingStatus.ENDED.value, literal_execute=True)
"""The literal is inlined so that prepared statements can use the partial index."""
