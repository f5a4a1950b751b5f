from unittest.mock import patch

import pytest

from nowtleft.database import db, transaction
from nowtleft.orders.queries import get_vendor_access, lock_order
from nowtleft.orders.transitions import mark_collected
from nowtleft.statements import issuing
from nowtleft.statements.tasks import issue_due_statements
from nowtleft.vendors.models import VerificationStatus
from tests.account_actions import post_approval
from tests.clients import create_vendor_client, run_concurrently
from tests.factories import create_listing, create_vendor
from tests.order_actions import post_collected, post_ready
from tests.statements.actions import (
    NEXT_MONDAY,
    get_order_ids,
    get_paid_amounts,
    get_statements,
    get_statuses,
    run_statement_jobs,
)
from tests.trading import expire_open_orders, get_amounts, place_ready_order, sell_order


def run_jobs_at(clock, iso_time):
    clock.set(iso_time)
    run_statement_jobs()


def test_three_five_pound_orders_make_one_statement(vendor, vendor_client, clock):
    listing = create_listing(vendor, price_pence=500)
    orders = [sell_order(vendor_client, listing) for _ in range(3)]

    run_jobs_at(clock, NEXT_MONDAY)

    [statement] = get_statements(vendor_client)
    assert (statement["periodStart"], statement["periodEnd"]) == ("2027-01-11", "2027-01-17")
    assert get_amounts(statement) == (1500, 150, 1350)
    assert set(get_order_ids(statement)) == {order["id"] for order in orders}


def test_no_statement_before_the_week_ends(vendor_client, listing, clock):
    sell_order(vendor_client, listing)

    run_jobs_at(clock, "2027-01-17T23:59:59Z")

    assert get_statements(vendor_client) == []


@pytest.mark.parametrize(
    ("collected_at", "expected_period_start"),
    [("2027-06-06T23:59:59+01:00", "2027-05-31"), ("2027-06-07T00:00:00+01:00", "2027-06-07")],
)
def test_week_boundary_is_london_midnight(
    vendor, vendor_client, clock, collected_at, expected_period_start
):
    clock.set(collected_at)
    sell_order(vendor_client, create_listing(vendor))

    run_jobs_at(clock, "2027-06-07T00:05+01:00")
    run_jobs_at(clock, "2027-06-14T00:05+01:00")

    statements = get_statements(vendor_client)
    assert [item["periodStart"] for item in statements if item["lines"]] == [expected_period_start]


def test_paid_no_show_is_labelled(vendor_client, listing, clock):
    place_ready_order(vendor_client, listing)
    expire_open_orders(clock)

    run_jobs_at(clock, NEXT_MONDAY)

    [line] = get_statements(vendor_client)[0]["lines"]
    assert (line["isNoShow"], line["isLate"], line["netPence"]) == (True, False, 405)


def test_lines_survive_a_dish_edit_and_a_no_show_correction(vendor_client, listing, clock):
    order = place_ready_order(vendor_client, listing)
    expire_open_orders(clock)
    run_jobs_at(clock, NEXT_MONDAY)
    original_statements = get_statements(vendor_client)

    edit = vendor_client.patch(
        f"/dishes/{listing.dish_id}", json={"name": "Ramen", "menuPricePence": 1400}
    )
    correction = post_collected(vendor_client, order, occurredAt="2027-01-13T21:10:00Z")

    assert (edit.status_code, correction.status_code) == (200, 200)
    assert get_statements(vendor_client) == original_statements


def test_statement_ignores_a_dish_edit_between_the_sale_and_monday(vendor_client, listing, clock):
    sell_order(vendor_client, listing)
    dish_edit = {"name": "Ramen", "category": "soup", "menuPricePence": 1400}
    vendor_client.patch(f"/dishes/{listing.dish_id}", json=dish_edit)
    vendor_client.patch(f"/listings/{listing.id}", json={"pricePence": 600})

    run_jobs_at(clock, NEXT_MONDAY)

    [line] = get_statements(vendor_client)[0]["lines"]
    assert (line["dishName"], line["dishCategory"]) == ("Katsu curry", "main")
    assert (line["unitPricePence"], *get_amounts(line)) == (450, 450, 45, 405)


def test_late_replay_goes_on_the_next_statement_with_its_own_date(vendor_client, order, clock):
    expire_open_orders(clock)
    run_jobs_at(clock, NEXT_MONDAY)
    post_ready(vendor_client, order, occurredAt="2027-01-13T20:10:00Z")

    run_jobs_at(clock, "2027-01-19T09:00Z")
    run_jobs_at(clock, "2027-01-25T00:05Z")

    later, earlier = get_statements(vendor_client)
    assert earlier["lines"] == []
    assert [(line["isLate"], line["payableAt"][:10]) for line in later["lines"]] == [
        (True, "2027-01-13")
    ]


def test_order_that_commits_after_the_job_goes_on_the_next_statement(vendor, vendor_client, clock):
    clock.set("2027-01-17T23:59:59Z")
    order = place_ready_order(vendor_client, create_listing(vendor))

    with transaction():
        locked_order = lock_order(order["id"], get_vendor_access(vendor.id))
        mark_collected(locked_order, order["pickupCode"])
        db.session.flush()
        run_jobs_at(clock, NEXT_MONDAY)
    run_jobs_at(clock, "2027-01-25T00:05Z")

    assert [get_order_ids(item) for item in get_statements(vendor_client)] == [[order["id"]], []]


def test_rerun_changes_nothing(finished_week, vendor_client, payout_provider, mailer):
    run_statement_jobs()
    original_statements = get_statements(vendor_client)

    run_statement_jobs()

    assert get_statements(vendor_client) == original_statements
    assert (get_paid_amounts(payout_provider), len(mailer.messages)) == ([405], 1)


def test_concurrent_runs_issue_and_pay_once(
    finished_week, vendor_client, payout_provider, mailer, caplog
):
    run_concurrently([run_statement_jobs] * 4)

    assert get_statuses(vendor_client) == ["paid"]
    assert (get_paid_amounts(payout_provider), len(mailer.messages)) == ([405], 1)
    assert caplog.messages == []


def test_missed_monday_is_caught_up_later_that_week(finished_week, vendor_client, clock):
    run_jobs_at(clock, "2027-01-21T15:00Z")

    [statement] = get_statements(vendor_client)
    assert (statement["periodStart"], statement["netPence"]) == ("2027-01-11", 405)


def test_missed_week_joins_the_next_statement(
    finished_week, vendor, vendor_client, clock, payout_provider
):
    sell_order(vendor_client, create_listing(vendor))

    run_jobs_at(clock, "2027-01-25T00:05Z")

    [statement] = get_statements(vendor_client)
    assert [line["isLate"] for line in statement["lines"]] == [True, False]
    assert get_paid_amounts(payout_provider) == [810]


def test_run_interrupted_before_its_commit_is_redone(
    finished_week, vendor_client, payout_provider, mailer
):
    with (
        patch.object(issuing, "publish_statement", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        run_statement_jobs()

    run_statement_jobs()

    assert get_statuses(vendor_client) == ["paid"]
    assert (get_paid_amounts(payout_provider), len(mailer.messages)) == ([405], 1)


def test_one_vendors_failure_does_not_stop_the_others(clock, payout_provider):
    vendors = [create_vendor() for _ in range(3)]
    for vendor in vendors:
        sell_order(create_vendor_client(vendor), create_listing(vendor))

    with patch.object(issuing, "email_statement", side_effect=[RuntimeError, None, None]):
        run_jobs_at(clock, NEXT_MONDAY)

    assert get_paid_amounts(payout_provider) == [405, 405]


def test_empty_week_has_a_zero_statement_without_payout_or_email(
    vendor_client, clock, payout_provider, mailer
):
    run_jobs_at(clock, NEXT_MONDAY)

    [statement] = get_statements(vendor_client)
    assert (get_amounts(statement), statement["paidAt"]) == ((0, 0, 0), None)
    assert (payout_provider.payouts, mailer.messages) == ({}, [])


def test_change_reviewed_before_a_late_job_keeps_the_zero_statement(
    vendor, vendor_client, platform_client, clock
):
    vendor_client.patch("/me", json={"hygieneRating": 4})
    clock.set(NEXT_MONDAY)
    post_approval(platform_client, vendor)

    run_statement_jobs()

    assert [item["periodStart"] for item in get_statements(vendor_client)] == ["2027-01-11"]


def test_unapproved_vendor_has_no_statement(clock):
    vendor = create_vendor(verification_status=VerificationStatus.PENDING)

    run_jobs_at(clock, NEXT_MONDAY)

    assert get_statements(create_vendor_client(vendor)) == []


def test_vendor_that_lost_approval_is_still_paid(finished_week, vendor, payout_provider):
    with transaction():
        vendor.verification_status = VerificationStatus.REJECTED

    run_statement_jobs()

    assert get_paid_amounts(payout_provider) == [405]


def test_new_statement_is_published(finished_week, vendor_client, vendor_socket):
    issue_due_statements()

    expected_statements = vendor_client.get("/statements").json["items"]
    assert vendor_socket.get_payloads("statement:update") == expected_statements
