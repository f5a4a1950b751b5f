import pytest

from dev.vendors import get_account_id
from nowtleft.payouts.tasks import refresh_recent_payout_accounts
from nowtleft.vendors.models import PayoutStatus, VerificationStatus
from tests.account_actions import get_field_names, request_code
from tests.factories import create_vendor, reload_row


@pytest.fixture
def vendor():
    return create_vendor(
        password="correct horse",
        verification_status=VerificationStatus.PENDING,
        payout_status=PayoutStatus.NONE,
    )


@pytest.fixture
def complete_hosted_page(vendor, vendor_client, payout_provider):
    """Return a function that saves bank details at the provider, which sends no webhook."""
    post_link_request(vendor_client)
    return lambda: payout_provider.save_bank_details(get_account_id(vendor.id))


def post_link_request(vendor_client, **body):
    return vendor_client.post("/payouts/onboarding-link", json=body or None)


def get_payout_status(vendor_client):
    return vendor_client.get("/me").json["payoutStatus"]


def test_pending_vendor_gets_a_link_and_the_return_url(vendor, vendor_client):
    assert post_link_request(vendor_client).json == {
        "url": f"https://payouts.example/onboarding/{get_account_id(vendor.id)}",
        "returnUrl": "http://localhost/payouts/return",
    }


def test_abandoned_page_leaves_the_account_incomplete(vendor_client):
    post_link_request(vendor_client)

    assert get_payout_status(vendor_client) == "incomplete"


def test_abandoned_setup_gets_a_new_link_for_the_same_account(vendor_client, payout_provider):
    post_link_request(vendor_client)

    response = post_link_request(vendor_client)

    assert (response.status_code, len(payout_provider.accounts)) == (200, 1)


def test_account_is_active_on_return_without_a_webhook(vendor_client, complete_hosted_page):
    complete_hosted_page()

    assert get_payout_status(vendor_client) == "active"


def test_job_finds_an_activation_whose_webhook_was_lost(vendor, clock, complete_hosted_page):
    clock.advance(days=2)
    complete_hosted_page()

    refresh_recent_payout_accounts()

    assert reload_row(vendor).payout_status == "active"


def test_outage_refuses_a_link(vendor_client, payout_provider):
    payout_provider.is_down = True

    response = post_link_request(vendor_client)

    assert (response.status_code, response.json["code"]) == (503, "payout_provider_unavailable")


def test_me_gives_the_stored_status_during_an_outage(vendor_client, payout_provider):
    post_link_request(vendor_client)
    payout_provider.is_down = True

    assert get_payout_status(vendor_client) == "incomplete"


def test_link_needs_reauthentication_once_active_at_the_provider(
    vendor_client, complete_hosted_page
):
    complete_hosted_page()

    assert get_field_names(post_link_request(vendor_client)) == {"currentPassword"}


def test_password_authorises_a_bank_change(vendor_client, complete_hosted_page):
    complete_hosted_page()

    assert post_link_request(vendor_client, currentPassword="correct horse").status_code == 200


def test_code_authorises_one_bank_change(vendor, vendor_client, mailer, complete_hosted_page):
    complete_hosted_page()
    code = request_code(vendor_client, mailer, vendor.email)

    statuses = [post_link_request(vendor_client, code=code).status_code for _ in range(2)]

    assert statuses == [200, 422]


@pytest.mark.parametrize(
    ("result", "expected_heading"),
    [("completed", "Details sent"), ("expired", "That link has expired"), ("<b>", "You can close")],
)
def test_return_page_describes_the_result(client, result, expected_heading):
    response = client.get("/payouts/return", query_string={"result": result})

    assert f"<h1>{expected_heading}" in response.text
