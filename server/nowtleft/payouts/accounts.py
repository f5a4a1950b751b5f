"""Keeps a vendor's payout status in step with its account at the provider.

No database connection is held during a call to the provider, so the functions that make one open
their own transaction afterwards.
"""

import logging
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select

from nowtleft.auth.reauthentication import IdentityProof, reauthenticate
from nowtleft.clock import get_now
from nowtleft.config import get_config
from nowtleft.database import db, release_connection, transaction
from nowtleft.errors import UnavailableError
from nowtleft.mail.outbox import Email, queue_email
from nowtleft.payouts.provider import PayoutAccount, ProviderError
from nowtleft.payouts.signals import bank_details_updated
from nowtleft.services import get_services
from nowtleft.vendors.models import PayoutStatus, Vendor
from nowtleft.vendors.service import lock_existing_vendor, lock_vendor, update_vendor

RETURN_PATH = "/payouts/return"
ONBOARDING_DURATION = timedelta(hours=1)
"""How long after getting a link a vendor may still be on the provider's page."""

BANK_DETAILS_CHANGED_EMAIL = Email(
    subject="Your Nowtleft bank details were changed",
    heading="Your bank details were changed",
    paragraphs=["Your payouts now go to the account you gave our payout partner."],
    footnote="If this wasn't you, reset your password and check your bank details in the app now.",
)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class OnboardingLink:
    url: str
    return_url: str


def create_onboarding_link(vendor: Vendor, credentials: dict[str, str]) -> OnboardingLink:
    provider = get_services().payout_provider
    return_url = get_config().public_url + RETURN_PATH
    try:
        # The account may have become active since its last report, which needs reauthentication.
        account = synchronize_account(vendor)
        is_protected = vendor.has_activated_payouts
        proof = reauthenticate(vendor, **credentials) if is_protected else IdentityProof()
        url = provider.create_onboarding_link(account.id, return_url)
    except ProviderError as error:
        logger.warning("no onboarding link for vendor_id=%s: %s", vendor.id, error)
        raise UnavailableError(
            "payout_provider_unavailable",
            "We can't reach our payout partner right now. Please try again in a few minutes.",
        ) from error
    with transaction():
        lock_existing_vendor(vendor.id).payout_link_created_at = get_now()
        proof.consume()
    return OnboardingLink(url, return_url)


def synchronize_account(vendor: Vendor) -> PayoutAccount:
    """Fetch the vendor's account, or create it if there is none, and store its state."""
    provider = get_services().payout_provider
    release_connection()
    if vendor.payout_account_id:
        account = provider.get_account_status(vendor.payout_account_id)
    else:
        account = provider.create_account(vendor.id, vendor.email)
    with transaction():
        apply_account_state(lock_vendor(vendor.id), account)
    return account


def refresh_payout_status(vendor: Vendor) -> None:
    """Keep the stored status if the provider fails."""
    try:
        synchronize_account(vendor)
    except ProviderError as error:
        logger.warning("payout status of vendor_id=%s not refreshed: %s", vendor.id, error)


def is_onboarding(vendor: Vendor) -> bool:
    link_created_at = vendor.payout_link_created_at
    return link_created_at is not None and link_created_at > get_now() - ONBOARDING_DURATION


def record_account_report(account: PayoutAccount) -> None:
    """Store the state that a webhook reports. An unknown account is ignored."""
    vendor_id = db.session.scalar(select(Vendor.id).where(Vendor.payout_account_id == account.id))
    if vendor_id:
        apply_account_state(lock_vendor(vendor_id), account)


def apply_account_state(vendor: Vendor, account: PayoutAccount) -> None:
    """Update a locked vendor, unless it already has this or a later version of the account."""
    if vendor.deleted_at or account.version <= vendor.payout_account_version:
        return
    status = PayoutStatus(account.status)
    is_active = status == PayoutStatus.ACTIVE
    had_activated_payouts = vendor.has_activated_payouts
    update_vendor(
        vendor,
        payout_account_id=account.id,
        payout_account_version=account.version,
        payout_status=status,
        has_activated_payouts=had_activated_payouts or is_active,
    )
    if is_active and account.bank_details_version > vendor.bank_details_version:
        vendor.bank_details_version = account.bank_details_version
        bank_details_updated.send(vendor)
        if had_activated_payouts:
            queue_email(vendor.email, BANK_DETAILS_CHANGED_EMAIL)
