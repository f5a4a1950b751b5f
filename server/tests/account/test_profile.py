import pytest

from nowtleft.vendors.models import VerificationStatus
from nowtleft.vendors.signals import vendor_changed
from tests.account_actions import (
    get_field_names,
    list_reviews,
    post_approval,
    post_rejection,
    post_verification,
)
from tests.clients import create_vendor_client
from tests.factories import create_vendor

NEW_ADDRESS = {"address": "9 Briggate", "postcode": "ls1 4br"}


def test_contact_details_change_at_once(vendor_client):
    body = vendor_client.patch("/me", json={"businessName": "Kiln", "phone": "0113 496 0999"}).json

    assert (body["businessName"], body["phone"]) == ("Kiln", "+441134960999")
    assert body["pendingChange"] is None


def test_switch_reaches_the_other_phones(vendor, vendor_socket):
    create_vendor_client(vendor).patch("/me", json={"notifySound": False})

    (update,) = vendor_socket.get_payloads("vendor:update")
    assert (update["notifySound"], update["notifyArrivals"]) == (False, True)


@pytest.mark.parametrize(
    ("body", "expected_count"),
    [({"businessName": "Kiln"}, 1), ({"notifySound": False}, 0), (NEW_ADDRESS, 0)],
)
def test_signal_is_sent_only_for_what_customers_see(vendor_client, body, expected_count):
    senders = []

    with vendor_changed.connected_to(lambda sender, **_: senders.append(sender)):
        vendor_client.patch("/me", json=body)

    assert len(senders) == expected_count


@pytest.mark.parametrize(
    "body", [{"verificationStatus": "approved"}, {"lat": 53}, {"email": "a@b.uk"}]
)
def test_protected_field_cannot_be_edited(vendor_client, body):
    assert get_field_names(vendor_client.patch("/me", json=body)) == set(body)


def test_vendor_keeps_trading_on_the_approved_address(vendor_client):
    body = vendor_client.patch("/me", json=NEW_ADDRESS).json

    assert (body["address"], body["listingBlocker"]) == ("14 Kirkgate", None)
    assert body["pendingChange"]["postcode"] == "LS1 4BR"


def test_submission_by_an_approved_vendor_is_a_pending_change(vendor_client):
    body = post_verification(vendor_client, address="9 Briggate").json

    assert (body["verificationStatus"], body["address"]) == ("approved", "14 Kirkgate")
    assert body["pendingChange"]["address"] == "9 Briggate"


def test_second_edit_adds_to_the_pending_change(vendor_client):
    vendor_client.patch("/me", json=NEW_ADDRESS)

    change = vendor_client.patch("/me", json={"hygieneRating": 0}).json["pendingChange"]

    assert (change["address"], change["hygieneRating"]) == ("9 Briggate", 0)


def test_approved_values_withdraw_the_pending_change(vendor_client):
    vendor_client.patch("/me", json={"hygieneRating": 4})

    assert vendor_client.patch("/me", json={"hygieneRating": 5}).json["pendingChange"] is None


def test_withdrawn_change_leaves_the_queue(vendor_client, platform_client):
    vendor_client.patch("/me", json=NEW_ADDRESS)

    vendor_client.delete("/me/pending-change")

    assert list_reviews(platform_client) == []


def test_new_city_needs_a_postcode_there(vendor_client):
    assert get_field_names(vendor_client.patch("/me", json={"city": "Hull"})) == {"postcode"}


def test_reviewer_sees_the_change_beside_the_approved_details(vendor_client, platform_client):
    vendor_client.patch("/me", json=NEW_ADDRESS)

    (review,) = list_reviews(platform_client)

    assert (review["address"], review["approvedDetails"]["address"]) == (
        "9 Briggate",
        "14 Kirkgate",
    )


def test_approved_move_replaces_the_details(vendor, vendor_client, platform_client):
    vendor_client.patch("/me", json={"city": "Hull", "postcode": "HU1 1TG"})

    body = post_approval(platform_client, vendor, lat=53.74, lng=-0.33).json

    assert (body["city"], body["lng"], body["pendingChange"]) == ("Hull", -0.33, None)


def test_rejected_change_keeps_the_vendor_trading(vendor, vendor_client, platform_client):
    vendor_client.patch("/me", json=NEW_ADDRESS)

    body = post_rejection(platform_client, vendor, "Not on the register.").json

    assert (body["address"], body["listingBlocker"]) == ("14 Kirkgate", None)
    assert body["pendingChange"]["rejectionReason"] == "Not on the register."


def test_rejected_change_can_be_sent_again(vendor, vendor_client, platform_client):
    vendor_client.patch("/me", json=NEW_ADDRESS)
    post_rejection(platform_client, vendor)

    body = vendor_client.patch("/me", json={"address": "9a Briggate"}).json

    assert body["pendingChange"]["status"] == "pending"


def test_unapproved_vendor_must_resubmit_a_new_address():
    client = create_vendor_client(create_vendor(verification_status=VerificationStatus.PENDING))

    assert client.patch("/me", json=NEW_ADDRESS).json["code"] == "submission_required"
