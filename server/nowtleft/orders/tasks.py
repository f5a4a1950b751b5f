"""Periodic jobs. Each vendor has its own transaction, so that row locks are held briefly."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, select

from nowtleft.clock import get_now
from nowtleft.database import db, transaction
from nowtleft.jobs import periodic_job, process_each
from nowtleft.orders.alerts import (
    UNSEEN_EMAIL_DELAY,
    email_overdue_alerts,
    get_overdue_alert_condition,
)
from nowtleft.orders.models import IS_OPEN, NO_SHOW_DELAY, Order
from nowtleft.orders.queries import lock_orders
from nowtleft.orders.transitions import mark_no_show
from nowtleft.vendors.models import Vendor


@periodic_job(timedelta(seconds=30))
def mark_no_shows() -> None:
    is_overdue = and_(IS_OPEN, Order.collect_by <= get_now() - NO_SHOW_DELAY)
    statement = select(Order.vendor_id).where(is_overdue).distinct()

    @transaction()
    def mark_vendor_no_shows(vendor_id: UUID) -> None:
        for order in lock_orders(Order.vendor_id == vendor_id, is_overdue):
            mark_no_show(order)

    process_each(mark_vendor_no_shows, db.session.scalars(statement).all())


@periodic_job(timedelta(seconds=15))
def email_unseen_alerts() -> None:
    cutoff = get_now() - UNSEEN_EMAIL_DELAY
    vendor_ids = select(Order.vendor_id).where(get_overdue_alert_condition(cutoff))
    statement = select(Vendor.id).where(Vendor.id.in_(vendor_ids), Vendor.notify_unseen_by_email)

    @transaction()
    def email_vendor_alerts(vendor_id: UUID) -> None:
        email_overdue_alerts(db.session.get_one(Vendor, vendor_id), cutoff)

    process_each(email_vendor_alerts, db.session.scalars(statement).all())
