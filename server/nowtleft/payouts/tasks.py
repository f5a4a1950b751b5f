from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from nowtleft.clock import get_now
from nowtleft.database import db, transaction
from nowtleft.jobs import enqueue_task, periodic_job
from nowtleft.payouts.accounts import refresh_payout_status
from nowtleft.vendors.models import Vendor

CATCH_UP_PERIOD = timedelta(days=7)
"""The provider's checks can finish days after the vendor leaves its page."""


@periodic_job(timedelta(minutes=15))
def refresh_recent_payout_accounts() -> None:
    """Catch up on account webhooks that never arrived."""
    is_recent = Vendor.payout_link_created_at > get_now() - CATCH_UP_PERIOD
    with transaction():
        for vendor_id in db.session.scalars(select(Vendor.id).where(is_recent)):
            enqueue_task(refresh_payout_account, str(vendor_id))


@shared_task
def refresh_payout_account(vendor_id: str) -> None:
    vendor = db.session.get_one(Vendor, UUID(vendor_id))
    if vendor.payout_account_id:
        refresh_payout_status(vendor)
