"""The weekly statement and its payout. Both jobs find their work in the database on every run."""

from datetime import timedelta
from uuid import UUID

from nowtleft.clock import get_today
from nowtleft.database import transaction
from nowtleft.jobs import periodic_job, process_each
from nowtleft.statements.attempts import list_pending_attempt_ids, send_attempt
from nowtleft.statements.issuing import get_last_period_start, issue_statement, list_due_vendor_ids

JOB_INTERVAL = timedelta(minutes=5)
"""Longer than jobs.RUN_TIME_LIMIT, so that a slow provider occupies one worker at most."""


@periodic_job(JOB_INTERVAL)
def issue_due_statements() -> None:
    period_start = get_last_period_start(get_today())

    @transaction()
    def issue_vendor_statement(vendor_id: UUID) -> None:
        issue_statement(vendor_id, period_start)

    process_each(issue_vendor_statement, list_due_vendor_ids(period_start))


@periodic_job(JOB_INTERVAL)
def send_pending_payouts() -> None:
    process_each(send_attempt, list_pending_attempt_ids())
