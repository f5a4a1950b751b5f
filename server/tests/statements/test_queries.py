import pytest
from sqlalchemy import func, select

from nowtleft.clock import get_now
from nowtleft.database import db, transaction
from nowtleft.payouts.provider import PayoutOutcome
from nowtleft.statements.models import Statement
from tests.clients import create_vendor_client
from tests.factories import create_listing, create_vendor
from tests.statements.actions import get_statements, run_statement_jobs
from tests.trading import sell_order


def get_unpaid_balance(vendor_client):
    return vendor_client.get("/me/deletion").json["unpaidBalancePence"]


def test_balance_builds_up_until_monday(vendor_client, listing):
    sell_order(vendor_client, listing)

    assert vendor_client.get("/balance").json == {
        "nextStatementDate": "2027-01-18",
        "upcomingPence": 405,
        "pendingPence": 0,
        "failedPence": 0,
    }


def test_overdue_statement_is_the_next_one(finished_week, vendor, vendor_client):
    sell_order(vendor_client, create_listing(vendor), quantity=2)

    balance = vendor_client.get("/balance").json

    assert (balance["nextStatementDate"], balance["upcomingPence"]) == ("2027-01-18", 405)


@pytest.mark.parametrize(
    ("outcome", "pending_pence", "failed_pence"),
    [("paid", 0, 0), ("pending", 405, 0), ("failed", 0, 405)],
)
def test_balance_follows_the_payout(
    finished_week, vendor_client, payout_provider, outcome, pending_pence, failed_pence
):
    payout_provider.outcome = PayoutOutcome(outcome)

    run_statement_jobs()

    assert vendor_client.get("/balance").json == {
        "nextStatementDate": "2027-01-25",
        "upcomingPence": 0,
        "pendingPence": pending_pence,
        "failedPence": failed_pence,
    }


@pytest.mark.parametrize(
    ("outcome", "expected_pence"), [("paid", 810), ("pending", 1215), ("failed", 1215)]
)
def test_deletion_counts_orders_that_are_on_no_paid_statement(
    finished_week, vendor, vendor_client, payout_provider, outcome, expected_pence
):
    payout_provider.outcome = PayoutOutcome(outcome)
    run_statement_jobs()
    sell_order(vendor_client, create_listing(vendor), quantity=2)

    assert get_unpaid_balance(vendor_client) == expected_pence


def test_deleted_vendor_gets_no_statement(finished_week, vendor):
    with transaction():
        vendor.deleted_at = get_now()

    run_statement_jobs()

    assert db.session.scalar(select(func.count(Statement.id))) == 0


def test_statements_are_paged_latest_first(vendor_client, clock):
    for _ in range(3):
        clock.advance(weeks=1)
        run_statement_jobs()

    first_page = vendor_client.get("/statements?limit=2").json
    last_page = vendor_client.get(f"/statements?cursor={first_page['nextCursor']}").json

    period_starts = [item["periodStart"] for item in first_page["items"] + last_page["items"]]
    assert period_starts == ["2027-01-25", "2027-01-18", "2027-01-11"]


def test_other_vendors_statement_is_not_found(finished_week, vendor_client):
    run_statement_jobs()
    [statement] = get_statements(vendor_client)

    response = create_vendor_client(create_vendor()).get(f"/statements/{statement['id']}")

    assert response.status_code == 404
