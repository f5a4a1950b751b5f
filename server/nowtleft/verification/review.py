"""The reviewer's queue and decisions, for first applications and for later changes."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from nowtleft.api.pagination import Page, fetch_page
from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.errors import ConflictError, NotFoundError
from nowtleft.geography import Coordinates
from nowtleft.mail.outbox import queue_email
from nowtleft.vendors.cities import is_edge_postcode, validate_coordinates
from nowtleft.vendors.models import PendingChange, Vendor, VerificationStatus
from nowtleft.vendors.service import lock_vendor, update_vendor
from nowtleft.verification import emails
from nowtleft.verification.changes import get_reviewed_values
from nowtleft.verification.models import VerificationPhoto
from nowtleft.verification.photos import approve_submitted_photos, list_submitted_photos


@dataclass(frozen=True)
class PendingReview:
    vendor: Vendor
    photos: list[VerificationPhoto]

    @property
    def submitted_details(self) -> Vendor | PendingChange:
        return self.vendor.pending_change or self.vendor

    @property
    def approved_details(self) -> Vendor | None:
        return self.vendor if self.vendor.pending_change else None

    @property
    def is_edge_district(self) -> bool:
        values = get_reviewed_values(self.submitted_details)
        return is_edge_postcode(values["postcode"], values["city"])


def list_pending_reviews(limit: int, cursor: str | None) -> Page[PendingReview]:
    """Return the submissions that await a decision, oldest first."""
    statement = (
        select(Vendor)
        .where(
            (Vendor.verification_status == VerificationStatus.PENDING)
            | Vendor.pending_change.has(PendingChange.rejection_reason.is_(None))
        )
        .options(selectinload(Vendor.pending_change))
    )
    page = fetch_page(statement, [Vendor.submitted_at, Vendor.id], limit, cursor)
    reviews = {vendor.id: PendingReview(vendor, []) for vendor in page.items}
    for photo in list_submitted_photos(*reviews):
        reviews[photo.vendor_id].photos.append(photo)
    return Page(list(reviews.values()), page.next_cursor)


def approve_vendor(
    vendor_id: UUID, lat: float, lng: float, submitted_at: datetime | None = None
) -> Vendor:
    vendor = lock_vendor_for_review(vendor_id, submitted_at)
    change = vendor.pending_change
    if vendor.is_approved and not change and (vendor.lat, vendor.lng) == (lat, lng):
        return vendor
    require_pending_submission(vendor)
    values = get_reviewed_values(change or vendor)
    validate_coordinates(Coordinates(lat, lng), values["city"])
    approve_submitted_photos(vendor.id)
    update_vendor(
        vendor,
        **values,
        lat=lat,
        lng=lng,
        verification_status=VerificationStatus.APPROVED,
        pending_change=None,
        reviewed_at=get_now(),
    )
    create_email = emails.create_change_approval_email if change else emails.create_approval_email
    queue_email(vendor.email, create_email(vendor))
    return vendor


def reject_vendor(vendor_id: UUID, reason: str, submitted_at: datetime | None = None) -> Vendor:
    vendor = lock_vendor_for_review(vendor_id, submitted_at)
    change = vendor.pending_change
    if (change or vendor).rejection_reason == reason:
        return vendor
    require_pending_submission(vendor)
    if change:
        change.rejection_reason = reason
        update_vendor(vendor, reviewed_at=get_now())
        queue_email(vendor.email, emails.create_change_rejection_email(reason))
    else:
        update_vendor(
            vendor,
            verification_status=VerificationStatus.REJECTED,
            rejection_reason=reason,
            reviewed_at=get_now(),
        )
        queue_email(vendor.email, emails.create_rejection_email(vendor, reason))
    return vendor


def lock_vendor_for_review(vendor_id: UUID, submitted_at: datetime | None) -> Vendor:
    """submitted_at, when given, identifies the submission that the reviewer looked at."""
    if db.session.get(Vendor, vendor_id) is None:
        raise NotFoundError("vendor")
    vendor = lock_vendor(vendor_id)
    if submitted_at and submitted_at != vendor.submitted_at:
        raise ConflictError(
            "submission_changed",
            f"vendor_id={vendor_id} has resubmitted since submittedAt={submitted_at.isoformat()}.",
        )
    return vendor


def require_pending_submission(vendor: Vendor) -> None:
    status = vendor.pending_change.status if vendor.pending_change else vendor.verification_status
    if status != VerificationStatus.PENDING:
        raise ConflictError(
            "not_pending", f"vendor_id={vendor.id} has no pending submission: status={status}."
        )
