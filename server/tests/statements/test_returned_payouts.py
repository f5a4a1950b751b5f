from dataclasses import replace
from functools import partial

import pytest

from nowtleft.payouts.provider import PayoutOutcome
from nowtleft.statements.tasks import send_pending_payouts
from tests.account_actions import request_code
from tests.clients import run_concurrently
from tests.statements.actions import (
    get_paid_amounts,
    get_statements,
    get_statuses,
    run_statement_jobs,
    update_bank_details,
)
from tests.webhooks import send_webhook


@pytest.fixture
def paid_payout(finished_week, payout_provider, mailer):
    run_statement_jobs()
    mailer.reset()
    [payout] = payout_provider.payouts.values()
    return payout


@pytest.fixture
def returned_payout(paid_payout, payout_provider):
    """The provider has the return, and has not reported it yet."""
    return payout_provider.settle_payout(paid_payout.idempotency_key, PayoutOutcome.RETURNED)


def test_return_fails_the_statement(returned_payout, client, vendor_socket):
    send_webhook(client, returned_payout)

    update = vendor_socket.get_payloads("statement:update")[-1]
    assert (update["status"], update["paidAt"]) == ("failed", None)


def test_concurrent_reports_send_one_email(returned_payout, client, mailer, config):
    secret = config.payout_provider_secret.get_secret_value()

    run_concurrently([partial(send_webhook, client, returned_payout, secret=secret)] * 4)

    [message] = mailer.messages
    assert "£4.05 for 11 Jan to 17 Jan 2027 didn't reach your bank" in message.body


def test_returned_payout_is_paid_once_to_new_bank_details(
    returned_payout, client, vendor, vendor_client, payout_provider
):
    send_webhook(client, returned_payout)
    update_bank_details(client, payout_provider, vendor)

    send_webhook(client, returned_payout)

    assert (get_statuses(vendor_client), get_paid_amounts(payout_provider)) == (["paid"], [405])


def test_return_reported_after_new_bank_details_is_resent(
    returned_payout, client, vendor, vendor_client, payout_provider
):
    update_bank_details(client, payout_provider, vendor)

    send_webhook(client, returned_payout)

    assert (get_statuses(vendor_client), get_paid_amounts(payout_provider)) == (["paid"], [405])


def test_late_paid_report_does_not_undo_a_return(
    paid_payout, returned_payout, client, vendor_client
):
    send_webhook(client, returned_payout)

    send_webhook(client, paid_payout)

    assert get_statuses(vendor_client) == ["failed"]


def test_failed_report_does_not_undo_a_payment(paid_payout, client, vendor_client):
    send_webhook(client, replace(paid_payout, status=PayoutOutcome.FAILED))

    assert get_statuses(vendor_client) == ["paid"]


def test_job_finds_the_return_of_a_pending_payout(pending_key, vendor_client, payout_provider):
    payout_provider.settle_payout(pending_key, PayoutOutcome.RETURNED)

    send_pending_payouts()

    assert get_statuses(vendor_client) == ["failed"]


def test_return_to_a_deleted_vendor_is_logged_instead_of_emailed(
    returned_payout, client, vendor, vendor_client, mailer, caplog
):
    [statement] = get_statements(vendor_client)
    vendor_client.delete("/me", json={"code": request_code(client, mailer, vendor.email)})
    mailer.reset()

    send_webhook(client, returned_payout)

    assert f"statement_id={statement['id']} is owed to deleted vendor_id=" in caplog.text
    assert mailer.messages == []
