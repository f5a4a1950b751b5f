import pytest

from nowtleft.payouts.provider import Payout, PayoutAccount, PayoutOutcome
from nowtleft.payouts.signals import bank_details_updated, payout_status_reported
from nowtleft.vendors.models import PayoutStatus
from tests.factories import create_vendor, reload_row
from tests.webhooks import post_signed_body, send_webhook


@pytest.fixture
def vendor():
    return create_vendor(payout_status=PayoutStatus.INCOMPLETE)


@pytest.fixture
def record_senders():
    """Return a function that starts collecting a signal's senders into a list."""
    connections = []

    def record(signal):
        senders = []
        connections.append(
            (signal, signal.connect(lambda sender: senders.append(sender), weak=False))
        )
        return senders

    yield record
    for signal, receiver in connections:
        signal.disconnect(receiver)


def create_account(vendor, status="active", version=2, bank_details_version=1):
    return PayoutAccount(vendor.payout_account_id, status, version, bank_details_version)


def test_activation_reaches_the_open_app(client, vendor, vendor_socket):
    send_webhook(client, create_account(vendor))

    (update,) = vendor_socket.get_payloads("vendor:update")
    assert (update["payoutStatus"], update["listingBlocker"]) == ("active", None)


def test_older_report_does_not_undo_a_newer_one(client, vendor):
    send_webhook(client, create_account(vendor, "active", version=3))

    send_webhook(client, create_account(vendor, "incomplete", version=2))

    assert reload_row(vendor).payout_status == "active"


def test_restricted_account_keeps_its_bank_details_protected(client, vendor):
    send_webhook(client, create_account(vendor, "active", version=2))

    send_webhook(client, create_account(vendor, "incomplete", version=3))

    assert (reload_row(vendor).payout_status, vendor.has_activated_payouts) == ("incomplete", True)


def test_bank_details_signal_is_sent_once_per_change(client, vendor, record_senders):
    senders = record_senders(bank_details_updated)

    for version in [2, 2, 3]:
        send_webhook(client, create_account(vendor, version=version, bank_details_version=1))

    assert len(senders) == 1


def test_only_a_later_bank_change_is_emailed(client, vendor, mailer):
    send_webhook(client, create_account(vendor, version=2, bank_details_version=1))

    send_webhook(client, create_account(vendor, version=3, bank_details_version=2))

    subjects = [message.subject for message in mailer.messages]
    assert subjects == ["Your Nowtleft bank details were changed"]


def test_only_a_final_payout_status_is_signalled(client, record_senders):
    senders = record_senders(payout_status_reported)
    paid_payout = Payout("payout_1", "key-1", PayoutOutcome.PAID)

    send_webhook(client, paid_payout)
    send_webhook(client, Payout("payout_1", "key-1", PayoutOutcome.PENDING))

    assert senders == [paid_payout]


@pytest.mark.parametrize(
    "options", [{"secret": "another"}, {"age_seconds": 360}, {"age_seconds": -360}]
)
def test_wrong_or_stale_signature_changes_nothing(client, vendor, options):
    response = send_webhook(client, create_account(vendor), **options)

    assert (response.status_code, reload_row(vendor).payout_status) == (401, "incomplete")


def test_unsigned_webhook_is_refused(client):
    assert client.post("/payouts/webhook", json={"type": "other", "data": {}}).status_code == 401


@pytest.mark.parametrize("body", [b"{", b"\xff", b"[]", b'{"type": "payout.updated", "data": {}}'])
def test_malformed_event_is_refused(client, body):
    assert post_signed_body(client, body).json["code"] == "invalid_webhook"


def test_unknown_event_type_is_acknowledged(client):
    assert post_signed_body(client, b'{"type": "other", "data": {}}').status_code == 204


def test_unknown_account_is_acknowledged(client):
    assert send_webhook(client, PayoutAccount("unknown", "active", 1, 1)).status_code == 204
