"""Profile edits. An approved vendor's address, hygiene details and photos need a new review."""

from typing import Any

from nowtleft.clock import get_now
from nowtleft.errors import ConflictError
from nowtleft.vendors.cities import parse_postcode
from nowtleft.vendors.models import REVIEWED_ATTRIBUTES, PendingChange, Vendor
from nowtleft.vendors.service import update_vendor
from nowtleft.verification.photos import has_photo_changes, restore_approved_photos


def get_reviewed_values(source: Vendor | PendingChange) -> dict[str, Any]:
    return {name: getattr(source, name) for name in REVIEWED_ATTRIBUTES}


def update_profile(vendor: Vendor, values: dict[str, Any]) -> None:
    """Apply values to a locked vendor, holding those of REVIEWED_ATTRIBUTES for review."""
    reviewed_values = {name: values[name] for name in REVIEWED_ATTRIBUTES if name in values}
    other_values = {name: values[name] for name in values.keys() - reviewed_values.keys()}
    if vendor.is_approved:
        if reviewed_values:
            request_change(vendor, reviewed_values)
    elif any(getattr(vendor, name) != value for name, value in reviewed_values.items()):
        raise ConflictError(
            "submission_required",
            "To change your address or hygiene details, send them in with your kitchen photos.",
        )
    update_vendor(vendor, **other_values)


def request_change(vendor: Vendor, reviewed_values: dict[str, Any]) -> None:
    """Merge reviewed_values into the pending change. One that changes nothing is withdrawn."""
    values = get_reviewed_values(vendor.pending_change or vendor) | reviewed_values
    values["postcode"] = parse_postcode(values["postcode"], values["city"])
    if values == get_reviewed_values(vendor) and not has_photo_changes(vendor.id):
        vendor.pending_change = None
        return
    change = vendor.pending_change or PendingChange()
    for name, value in values.items():
        setattr(change, name, value)
    change.rejection_reason = None
    vendor.pending_change = change
    vendor.submitted_at = get_now()


def withdraw_change(vendor: Vendor) -> None:
    """Return a locked vendor to its approved details and photos."""
    if vendor.pending_change:
        restore_approved_photos(vendor.id)
        update_vendor(vendor, pending_change=None)
