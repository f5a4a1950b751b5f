"""The signed-in vendor's own account, which spans the other packages."""

from typing import Any

from flask_smorest import Blueprint

from nowtleft.account import deletion
from nowtleft.account.deletion_blockers import DeletionCheck, check_deletion
from nowtleft.account.schemas import DeletionCheckSchema
from nowtleft.auth.guards import get_current_vendor, limit_attempts_per_ip, vendor_required
from nowtleft.auth.reauthentication import reauthenticate
from nowtleft.auth.schemas import ReauthenticationSchema
from nowtleft.database import transaction
from nowtleft.payouts.accounts import is_onboarding, refresh_payout_status
from nowtleft.vendors.models import Vendor
from nowtleft.vendors.schemas import VendorSchema, VendorUpdateSchema
from nowtleft.vendors.service import lock_existing_vendor
from nowtleft.verification.changes import update_profile, withdraw_change

blueprint = Blueprint("account", __name__)


@blueprint.get("/me")
@vendor_required
@blueprint.response(200, VendorSchema)
def get_me() -> Vendor:
    """Get the signed-in vendor"""
    vendor = get_current_vendor()
    # The app can return from the provider's page before the provider's webhook arrives.
    if is_onboarding(vendor):
        refresh_payout_status(vendor)
    return vendor


@blueprint.patch("/me")
@vendor_required
@blueprint.arguments(VendorUpdateSchema(partial=True))
@blueprint.response(200, VendorSchema)
@transaction()
def update_me(body: dict[str, Any]) -> Vendor:
    """Change the profile or the notification switches

    New address or hygiene details become pendingChange until a reviewer approves them.
    """
    vendor = lock_existing_vendor(get_current_vendor().id)
    update_profile(vendor, body)
    return vendor


@blueprint.delete("/me/pending-change")
@vendor_required
@blueprint.response(200, VendorSchema)
@transaction()
def withdraw_pending_change() -> Vendor:
    """Withdraw a change that awaits review, or dismiss a rejected one"""
    vendor = lock_existing_vendor(get_current_vendor().id)
    withdraw_change(vendor)
    return vendor


@blueprint.get("/me/deletion")
@vendor_required
@blueprint.response(200, DeletionCheckSchema)
def get_deletion_check() -> DeletionCheck:
    """Get the reasons, if any, why the account cannot be deleted now"""
    return check_deletion(get_current_vendor().id)


@blueprint.delete("/me")
@limit_attempts_per_ip
@vendor_required
@blueprint.arguments(ReauthenticationSchema())
@blueprint.response(204)
def delete_me(body: dict[str, Any]) -> None:
    """Delete the account

    It needs currentPassword or code. A 409 has the code and message of the first blocker.
    """
    vendor = get_current_vendor()
    proof = reauthenticate(vendor, **body)
    with transaction():
        deletion.delete_account(lock_existing_vendor(vendor.id), proof)
