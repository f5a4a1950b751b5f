import pytest

from nowtleft.payouts.provider import PayoutOutcome
from tests.statements.actions import NEXT_MONDAY, run_statement_jobs
from tests.trading import sell_order


@pytest.fixture
def finished_week(vendor_client, listing, clock):
    """One £4.50 order was collected on Wednesday. It is now Monday, and no job has run."""
    sell_order(vendor_client, listing)
    clock.set(NEXT_MONDAY)


@pytest.fixture
def pending_key(finished_week, payout_provider):
    """The idempotency key of a payout that the provider has accepted and not settled."""
    payout_provider.outcome = PayoutOutcome.PENDING
    run_statement_jobs()
    [idempotency_key] = payout_provider.payouts
    return idempotency_key
