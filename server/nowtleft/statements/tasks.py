"""The weekly statement and its payout. Both jobs find their work in the database on every run."""

import logging
from collections.abc import Callable, Iterable
from datetime import timedelta
from time import monotonic
from uuid import UUID

from nowtleft.clock import get_today
from nowtleft.database import transaction
from nowtleft.jobs import periodic_job
from nowtleft.statements.attempts import list_pending_attempt_ids, send_attempt
from nowtleft.statements.issuing import get_last_period_start, issue_statement, list_due_vendor_ids

JOB_INTERVAL = timedelta(minutes=5)
RUN_TIME_LIMIT = timedelta(minutes=4)
"""Shorter than JOB_INTERVAL, so that a slow provider occupies one worker process at most."""

logger = logging.getLogger(__name__)


def process_each(function: Callable[[UUID], object], row_ids: Iterable[UUID]) -> None:
    """A row that fails, or is not reached within RUN_TIME_LIMIT, is left for the next run."""
    deadline = monotonic() + RUN_TIME_LIMIT.total_seconds()
    for row_id in row_ids:
        if monotonic() > deadline:
            return
        try:
            function(row_id)
        except Exception:
            logger.exception("%s failed for id=%s", function.__name__, row_id)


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
