from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from nowtleft.database import Model
from nowtleft.geography import Coordinates
from nowtleft.vendors.cities import CityName

REVIEWED_ATTRIBUTES = ("address", "postcode", "city", "hygiene_rating", "hygiene_register_id")


class VerificationStatus(StrEnum):
    UNSUBMITTED = "unsubmitted"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class PayoutStatus(StrEnum):
    NONE = "none"
    INCOMPLETE = "incomplete"
    ACTIVE = "active"


class ListingBlocker(StrEnum):
    VERIFICATION_REQUIRED = "verification_required"
    PAYOUT_REQUIRED = "payout_required"


class PendingChange(Model):
    """An approved vendor's new REVIEWED_ATTRIBUTES. Approval moves them to the vendor."""

    __tablename__ = "pending_changes"

    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id"), unique=True)
    address: Mapped[str]
    postcode: Mapped[str]
    city: Mapped[CityName]
    hygiene_rating: Mapped[int]
    hygiene_register_id: Mapped[str]
    rejection_reason: Mapped[str | None]

    @property
    def status(self) -> VerificationStatus:
        return VerificationStatus.REJECTED if self.rejection_reason else VerificationStatus.PENDING


class Vendor(Model):
    """A food business. Its profile is null until it submits verification."""

    __tablename__ = "vendors"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    business_name: Mapped[str | None]
    phone: Mapped[str | None]
    address: Mapped[str | None]
    postcode: Mapped[str | None]
    city: Mapped[CityName | None]
    cuisine: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    hygiene_rating: Mapped[int | None]
    hygiene_register_id: Mapped[str | None]
    verification_status: Mapped[VerificationStatus] = mapped_column(
        default=VerificationStatus.UNSUBMITTED
    )
    rejection_reason: Mapped[str | None]
    submitted_at: Mapped[datetime | None]
    submission_key: Mapped[str | None]
    reviewed_at: Mapped[datetime | None]
    payout_account_id: Mapped[str | None] = mapped_column(unique=True)
    payout_status: Mapped[PayoutStatus] = mapped_column(default=PayoutStatus.NONE)
    has_activated_payouts: Mapped[bool] = mapped_column(default=False)
    payout_account_version: Mapped[int] = mapped_column(default=0)
    bank_details_version: Mapped[int] = mapped_column(default=0)
    payout_link_created_at: Mapped[datetime | None]
    notify_new_orders: Mapped[bool] = mapped_column(default=True)
    notify_arrivals: Mapped[bool] = mapped_column(default=True)
    notify_messages: Mapped[bool] = mapped_column(default=True)
    notify_sound: Mapped[bool] = mapped_column(default=True)
    notify_unseen_by_email: Mapped[bool] = mapped_column(default=True)
    notify_statements_by_email: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    """A deleted vendor keeps its row, without personal data, as the owner of its tax records."""

    pending_change: Mapped[PendingChange | None] = relationship(cascade="all, delete-orphan")

    @property
    def coordinates(self) -> Coordinates | None:
        return None if self.lat is None or self.lng is None else Coordinates(self.lat, self.lng)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def is_approved(self) -> bool:
        return self.verification_status == VerificationStatus.APPROVED

    @property
    def listing_blocker(self) -> ListingBlocker | None:
        """The first step that the vendor must complete before posting a listing."""
        if not self.is_approved:
            return ListingBlocker.VERIFICATION_REQUIRED
        if self.payout_status != PayoutStatus.ACTIVE:
            return ListingBlocker.PAYOUT_REQUIRED
        return None


IS_APPROVED = Vendor.verification_status == VerificationStatus.APPROVED
VENDOR_POSITION = func.point(Vendor.lng, Vendor.lat)

Index("ix_vendors_position", VENDOR_POSITION, postgresql_using="gist")
