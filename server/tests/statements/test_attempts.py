from dataclasses import replace
from functools import partial
from unittest.mock import patch

import pytest

from nowtleft.database import transaction
from nowtleft.payouts.provider import Payout, PayoutOutcome
from nowtleft.statements import attempts
from nowtleft.statements.tasks import issue_due_statements, send_pending_payouts
from tests.clients import create_vendor_client, run_concurrently
from tests.factories import create_listing, create_vendor
from tests.statements.actions import (
    NEXT_MONDAY,
    get_paid_amounts,
    get_statements,
    get_statuses,
    run_statement_jobs,
    update_bank_details,
)
from tests.trading import sell_order
from tests.webhooks import send_webhook

PAID, FAILED = PayoutOutcome.PAID, PayoutOutcome.FAILED


@pytest.fixture
def failed_payout(pending_key, client, payout_provider):
    payout = payout_provider.settle_payout(pending_key, FAILED)
    send_webhook(client, payout)
    payout_provider.outcome = PAID
    return payout


def test_net_is_paid_to_the_vendors_account(finished_week, vendor, vendor_client, payout_provider):
    run_statement_jobs()

    [statement] = get_statements(vendor_client)
    assert list(payout_provider.payout_requests.values()) == [(vendor.payout_account_id, 405)]
    assert (statement["status"], statement["paidAt"]) == ("paid", "2027-01-18T00:05:00+00:00")


def test_timeout_after_acceptance_stays_pending(finished_week, vendor_client, payout_provider):
    payout_provider.is_timing_out_after_accepting = True

    run_statement_jobs()

    assert get_statuses(vendor_client) == ["pending"]


@pytest.mark.parametrize("fault", ["is_timing_out_after_accepting", "is_down"])
def test_retry_after_a_provider_fault_pays_once(
    finished_week, vendor_client, payout_provider, fault
):
    with patch.object(payout_provider, fault, True):
        run_statement_jobs()
        run_statement_jobs()

    run_statement_jobs()

    assert (get_statuses(vendor_client), get_paid_amounts(payout_provider)) == (["paid"], [405])


def test_run_interrupted_after_paying_does_not_pay_again(
    finished_week, vendor_client, payout_provider
):
    with (
        patch.object(attempts, "record_outcome", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        run_statement_jobs()

    run_statement_jobs()

    assert (get_statuses(vendor_client), get_paid_amounts(payout_provider)) == (["paid"], [405])


def test_unexpected_error_for_one_payout_does_not_stop_the_next(clock, payout_provider):
    for vendor in (create_vendor(), create_vendor()):
        sell_order(create_vendor_client(vendor), create_listing(vendor))
    clock.set(NEXT_MONDAY)
    results = [RuntimeError, Payout("payout_1", "key", PAID)]

    with patch.object(payout_provider, "create_payout", side_effect=results):
        run_statement_jobs()

    assert len(attempts.list_pending_attempt_ids()) == 1


def test_refusal_fails_the_statement(finished_week, vendor, vendor_client, payout_provider):
    payout_provider.refused_account_ids.add(vendor.payout_account_id)

    run_statement_jobs()

    assert get_statuses(vendor_client) == ["failed"]


def test_vendor_without_an_account_has_a_failed_statement(finished_week, vendor, vendor_client):
    with transaction():
        vendor.payout_account_id = None

    run_statement_jobs()

    [statement] = get_statements(vendor_client)
    assert statement["failureReason"] == "No bank details have been added."


@pytest.mark.parametrize("outcome", [PAID, FAILED])
def test_webhook_settles_a_pending_payout(
    pending_key, client, vendor_client, vendor_socket, payout_provider, outcome
):
    send_webhook(client, payout_provider.settle_payout(pending_key, outcome))

    assert get_statuses(vendor_client) == [outcome]
    assert vendor_socket.get_payloads("statement:update")[-1]["status"] == outcome


def test_job_settles_a_payout_whose_webhook_was_lost(pending_key, vendor_client, payout_provider):
    payout_provider.settle_payout(pending_key, PAID)

    send_pending_payouts()

    assert get_statuses(vendor_client) == ["paid"]


def test_webhook_that_precedes_the_response_wins(
    finished_week, client, vendor_client, payout_provider
):
    def report_then_respond(account_id, amount_pence, reference, idempotency_key):
        payout = Payout("payout_1", idempotency_key, PayoutOutcome.PENDING)
        send_webhook(client, replace(payout, status=PAID))
        return payout

    with patch.object(payout_provider, "create_payout", report_then_respond):
        run_statement_jobs()

    assert get_statuses(vendor_client) == ["paid"]


def test_concurrent_failure_webhooks_send_one_email(
    pending_key, client, payout_provider, mailer, config
):
    mailer.reset()
    secret = config.payout_provider_secret.get_secret_value()
    payout = payout_provider.settle_payout(pending_key, FAILED)

    run_concurrently([partial(send_webhook, client, payout, secret=secret)] * 4)

    assert len(mailer.messages) == 1


def test_webhook_for_an_unknown_payout_is_ignored(pending_key, client, vendor_client):
    response = send_webhook(client, Payout("payout_1", "unknown", PAID))

    assert (response.status_code, get_statuses(vendor_client)) == (204, ["pending"])


def test_failed_payout_waits_for_new_bank_details(failed_payout, vendor_client, payout_provider):
    run_statement_jobs()

    assert (get_statuses(vendor_client), len(payout_provider.payouts)) == (["failed"], 1)


def test_new_bank_details_resend_with_a_new_key(
    failed_payout, client, vendor, vendor_client, payout_provider
):
    update_bank_details(client, payout_provider, vendor)

    assert (get_statuses(vendor_client), get_paid_amounts(payout_provider)) == (["paid"], [405])
    assert len(payout_provider.payouts) == 2


def test_repeated_failure_of_the_old_attempt_leaves_the_new_one(
    failed_payout, client, vendor, vendor_client, payout_provider
):
    payout_provider.outcome = PayoutOutcome.PENDING
    update_bank_details(client, payout_provider, vendor)

    send_webhook(client, failed_payout)

    assert (get_statuses(vendor_client), len(payout_provider.payouts)) == (["pending"], 2)


def test_new_bank_details_do_not_resend_a_pending_payout(
    pending_key, client, vendor, payout_provider
):
    update_bank_details(client, payout_provider, vendor)

    assert list(payout_provider.payouts) == [pending_key]


def test_failure_reported_after_new_bank_details_is_resent(
    pending_key, client, vendor, vendor_client, payout_provider
):
    update_bank_details(client, payout_provider, vendor)
    payout_provider.outcome = PAID

    send_webhook(client, payout_provider.settle_payout(pending_key, FAILED))

    assert (get_statuses(vendor_client), get_paid_amounts(payout_provider)) == (["paid"], [405])


def test_second_failure_waits_for_another_update(
    failed_payout, client, vendor, vendor_client, payout_provider
):
    payout_provider.outcome = FAILED

    update_bank_details(client, payout_provider, vendor)

    assert (get_statuses(vendor_client), len(payout_provider.payouts)) == (["failed"], 2)


def test_statement_email_gives_the_amounts(finished_week, vendor, mailer):
    issue_due_statements()

    [message] = mailer.messages
    assert message.recipients == [vendor.email]
    assert message.subject == "Your Nowtleft statement for 11 Jan to 17 Jan 2027"
    assert all(amount in message.body for amount in ("£4.50", "£0.45", "£4.05"))


def test_markup_in_the_business_name_stays_text_in_email(finished_week, vendor, mailer):
    with transaction():
        vendor.business_name = "<b>Pie</b>"

    issue_due_statements()

    assert "&lt;b&gt;Pie&lt;/b&gt;" in mailer.messages[0].html


def test_failure_is_emailed(failed_payout, mailer):
    assert "£4.05 for 11 Jan to 17 Jan 2027 didn't reach your bank" in mailer.messages[-1].body


def test_switch_stops_the_statement_email_but_not_the_failure_email(
    finished_week, vendor, payout_provider, mailer
):
    payout_provider.outcome = FAILED
    with transaction():
        vendor.notify_statements_by_email = False

    run_statement_jobs()

    assert [message.subject for message in mailer.messages] == [
        "Your Nowtleft payout failed: please check your bank details"
    ]
