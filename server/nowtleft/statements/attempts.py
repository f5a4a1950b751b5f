"""Pays statements. An attempt commits before it is sent, and settles under its vendor's lock."""

import logging
from collections.abc import Sequence
from uuid import UUID, uuid4, uuid5

from celery import shared_task
from sqlalchemy import func, select

from nowtleft.clock import get_now
from nowtleft.database import db, transaction
from nowtleft.jobs import enqueue_task
from nowtleft.payouts.provider import (
    Payout,
    PayoutOutcome,
    ProviderRefusalError,
    ProviderUnavailableError,
)
from nowtleft.payouts.signals import bank_details_updated, payout_status_reported
from nowtleft.services import get_services
from nowtleft.statements.models import IS_PENDING, IS_UNPAID, PayoutAttempt, PayoutState, Statement
from nowtleft.statements.notifications import email_payout_failure, publish_statement
from nowtleft.vendors.models import Vendor
from nowtleft.vendors.service import lock_vendor

STATUSES_BY_OUTCOME = {
    PayoutOutcome.PENDING: PayoutState.PENDING,
    PayoutOutcome.PAID: PayoutState.PAID,
    PayoutOutcome.FAILED: PayoutState.FAILED,
    PayoutOutcome.RETURNED: PayoutState.FAILED,
}

logger = logging.getLogger(__name__)


def derive_idempotency_key(statement: Statement) -> str:
    """The key is not random, so that a database restored from a backup repeats it."""
    earlier_attempt_count = db.session.scalar(
        select(func.count()).select_from(PayoutAttempt).where(PayoutAttempt.statement == statement)
    )
    return str(uuid5(statement.vendor_id, f"{statement.period_start}/{earlier_attempt_count}"))


def start_attempt(vendor: Vendor, statement: Statement) -> PayoutAttempt:
    idempotency_key = derive_idempotency_key(statement)
    attempt = PayoutAttempt(
        id=uuid4(),
        statement=statement,
        idempotency_key=idempotency_key,
        bank_details_version=vendor.bank_details_version,
        created_at=get_now(),
    )
    db.session.add(attempt)
    statement.status = PayoutState.PENDING
    statement.failure_reason = None
    return attempt


def resend_payout(vendor: Vendor, statement: Statement) -> None:
    enqueue_task(send_payout, str(start_attempt(vendor, statement).id))
    publish_statement(statement)


def list_pending_attempt_ids() -> Sequence[UUID]:
    """The least recently sent come first, so that a run which is cut short starves none."""
    return db.session.scalars(
        select(PayoutAttempt.id).where(IS_PENDING).order_by(PayoutAttempt.sent_at.nulls_first())
    ).all()


@shared_task
def send_payout(attempt_id: str) -> None:
    send_attempt(UUID(attempt_id))


def send_attempt(attempt_id: UUID) -> None:
    """Repeating this pays nothing more, and fetches an outcome whose webhook never arrived."""
    with transaction():
        attempt = db.session.get_one(PayoutAttempt, attempt_id, populate_existing=True)
        if attempt.status != PayoutState.PENDING:
            return
        attempt.sent_at = get_now()
        account_id = db.session.get_one(Vendor, attempt.statement.vendor_id).payout_account_id
    try:
        payout = request_payout(account_id, attempt)
    except ProviderUnavailableError as error:
        logger.warning("outcome of attempt_id=%s is unknown: %s", attempt_id, error)
    except ProviderRefusalError as error:
        with transaction():
            record_outcome(attempt, PayoutOutcome.FAILED, failure_reason=str(error))
    else:
        with transaction():
            record_outcome(attempt, payout.status, payout.id, payout.failure_reason)


def request_payout(account_id: str | None, attempt: PayoutAttempt) -> Payout:
    if account_id is None:
        raise ProviderRefusalError("No bank details have been added.")
    statement = attempt.statement
    return get_services().payout_provider.create_payout(
        account_id, statement.net_pence, statement.reference, attempt.idempotency_key
    )


def record_outcome(
    attempt: PayoutAttempt,
    outcome: PayoutOutcome,
    provider_payout_id: str | None = None,
    failure_reason: str | None = None,
) -> None:
    """The first outcome stands, from a response or a webhook, unless a return follows PAID."""
    statement = attempt.statement
    vendor = lock_vendor(statement.vendor_id)
    db.session.refresh(statement)
    db.session.refresh(attempt)
    status = STATUSES_BY_OUTCOME[outcome]
    is_return = outcome == PayoutOutcome.RETURNED and attempt.status == PayoutState.PAID
    if attempt.status != PayoutState.PENDING and not is_return:
        if status not in (PayoutState.PENDING, attempt.status):
            logger.error("attempt_id=%s is %s but reported %s", attempt.id, attempt.status, outcome)
        return

    attempt.provider_payout_id = provider_payout_id
    attempt.status = statement.status = status
    if status == PayoutState.PAID:
        statement.paid_at = get_now()
        publish_statement(statement)
    elif status == PayoutState.FAILED:
        record_failure(vendor, attempt, failure_reason)


def record_failure(vendor: Vendor, attempt: PayoutAttempt, failure_reason: str | None) -> None:
    statement = attempt.statement
    statement.paid_at = None
    attempt.failure_reason = statement.failure_reason = failure_reason
    if vendor.deleted_at:
        logger.error("statement_id=%s is owed to deleted vendor_id=%s", statement.id, vendor.id)
    elif vendor.bank_details_version > attempt.bank_details_version:
        # The update came before the failure, so no later signal would resend the payout.
        resend_payout(vendor, statement)
    else:
        email_payout_failure(vendor, statement)
        publish_statement(statement)


@payout_status_reported.connect
def record_payout_report(payout: Payout) -> None:
    attempt = db.session.scalar(
        select(PayoutAttempt).where(PayoutAttempt.idempotency_key == payout.idempotency_key)
    )
    if attempt:
        record_outcome(attempt, payout.status, payout.id, payout.failure_reason)


@bank_details_updated.connect
def resend_failed_payouts(vendor: Vendor) -> None:
    statements = db.session.scalars(
        select(Statement)
        .where(Statement.vendor_id == vendor.id, IS_UNPAID, Statement.status == PayoutState.FAILED)
        .execution_options(populate_existing=True)
    ).all()
    for statement in statements:
        resend_payout(vendor, statement)
