"""Issues the statements of the seeded weeks, and gives each payout an outcome."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import exists, select

from dev.payout_provider import state
from dev.payout_provider.api import FAILURE_REASON
from dev.seed.days import freeze_clock
from dev.seed.history import list_history_week_starts
from nowtleft.clock import WEEK, get_day_start, get_now
from nowtleft.database import db
from nowtleft.payouts.provider import PayoutOutcome
from nowtleft.statements.attempts import record_outcome
from nowtleft.statements.issuing import issue_statement
from nowtleft.statements.models import PayoutAttempt, Statement
from nowtleft.vendors.models import Vendor

ISSUE_DELAY = timedelta(minutes=5)


def has_statements(vendor: Vendor) -> bool:
    return bool(db.session.scalar(select(exists().where(Statement.vendor_id == vendor.id))))


def seed_statements(vendor: Vendor, latest_outcomes: Sequence[PayoutOutcome]) -> None:
    """latest_outcomes are those of the last weeks, oldest first. Every other week is paid."""
    week_starts = list_history_week_starts()
    outcomes = dict(zip(reversed(week_starts), reversed(latest_outcomes), strict=False))
    for week_start in week_starts:
        with freeze_clock(min(get_day_start(week_start + WEEK) + ISSUE_DELAY, get_now())):
            statement = issue_statement(vendor.id, week_start)
            if statement and statement.net_pence:
                seed_payout(vendor, statement, outcomes.get(week_start, PayoutOutcome.PAID))


def seed_payout(vendor: Vendor, statement: Statement, outcome: PayoutOutcome) -> None:
    """The stand-in holds the payout too, so that a pending one waits for the simulator."""
    attempt = db.session.scalars(select(PayoutAttempt).filter_by(statement_id=statement.id)).one()
    payout_id = f"payout_{attempt.id.hex}"
    failure_reason = FAILURE_REASON if outcome == PayoutOutcome.FAILED else None
    payout = {
        "id": payout_id,
        "accountId": vendor.payout_account_id,
        "amountPence": statement.net_pence,
        "reference": statement.reference,
        "idempotencyKey": attempt.idempotency_key,
        "status": outcome,
        "failureReason": failure_reason,
        "createdAt": get_now().isoformat(),
    }
    state.payouts.save_record(attempt.idempotency_key, payout)
    record_outcome(attempt, outcome, payout_id, failure_reason)
