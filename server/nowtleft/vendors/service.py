from typing import Any
from uuid import UUID

from sqlalchemy import select

from nowtleft.database import db
from nowtleft.errors import UnauthenticatedError
from nowtleft.realtime.events import publish_to_vendor
from nowtleft.vendors.models import Vendor
from nowtleft.vendors.schemas import VendorSchema
from nowtleft.vendors.signals import vendor_changed

MARKETPLACE_ATTRIBUTES = {
    "business_name",
    "phone",
    "address",
    "postcode",
    "city",
    "cuisine",
    "lat",
    "lng",
    "hygiene_rating",
    "verification_status",
    "payout_status",
}
"""The attributes that customers see, or that decide whether they see the vendor."""

vendor_schema = VendorSchema()


def find_vendor_by_email(email: str) -> Vendor | None:
    return db.session.scalar(select(Vendor).where(Vendor.email == email))


def lock_vendor(vendor_id: UUID) -> Vendor:
    """Reload the vendor under a row lock that does not block inserts of rows referencing it."""
    return db.session.get_one(
        Vendor, vendor_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_existing_vendor(vendor_id: UUID) -> Vendor:
    """Lock the vendor for its own request, which a concurrent deletion may have overtaken."""
    vendor = lock_vendor(vendor_id)
    if vendor.deleted_at:
        raise UnauthenticatedError
    return vendor


def update_vendor(vendor: Vendor, **values: Any) -> None:
    """Set attributes of a locked vendor, and notify its phones and the higher packages."""
    previous_coordinates = vendor.coordinates
    changed_names = {name for name, value in values.items() if getattr(vendor, name) != value}
    for name in changed_names:
        setattr(vendor, name, values[name])
    if changed_names & MARKETPLACE_ATTRIBUTES:
        vendor_changed.send(vendor, previous_coordinates=previous_coordinates)
    publish_to_vendor(vendor.id, "vendor:update", vendor_schema.dump(vendor))
