from types import SimpleNamespace
from uuid import uuid4

import pytest

from nowtleft.platform_keys.models import Scope
from nowtleft.vendors.models import VerificationStatus
from tests.account_actions import (
    get_field_names,
    list_reviews,
    post_approval,
    post_rejection,
    post_verification,
)
from tests.clients import create_platform_client
from tests.factories import create_vendor, reload_row


@pytest.fixture(autouse=True)
def submit_application(vendor_client):
    post_verification(vendor_client)


def test_queue_item_has_the_vendors_id(vendor, platform_client):
    (review,) = list_reviews(platform_client)

    assert review["id"] == review["vendorId"] == str(vendor.id)


def test_queue_has_the_submission_with_working_photo_links(client, platform_client):
    (review,) = list_reviews(platform_client)

    assert (review["businessName"], review["approvedDetails"]) == ("Dill & Bay", None)
    assert [client.get(photo["url"]).status_code for photo in review["photos"]] == [200] * 3


def test_queue_pages_oldest_first(platform_client, vendor, clock):
    clock.advance(minutes=1)
    later_vendor = create_vendor(verification_status=VerificationStatus.PENDING)

    first_page = platform_client.get("/platform/verifications?limit=1").json
    second_page = platform_client.get(
        "/platform/verifications", query_string={"cursor": first_page["nextCursor"]}
    ).json

    vendor_ids = [review["vendorId"] for review in first_page["items"] + second_page["items"]]
    assert vendor_ids == [str(vendor.id), str(later_vendor.id)]


@pytest.mark.parametrize(("postcode", "is_edge"), [("LS1 6DE", False), ("LS29 8AA", True)])
def test_queue_flags_an_edge_district(vendor_client, platform_client, postcode, is_edge):
    post_verification(vendor_client, postcode=postcode)

    assert list_reviews(platform_client)[0]["isEdgeDistrict"] is is_edge


def test_review_needs_the_reviewer_scope(vendor):
    client = create_platform_client(Scope.CUSTOMER, Scope.RIDER)

    responses = [
        client.get("/platform/verifications"),
        post_approval(client, vendor),
        post_rejection(client, vendor),
    ]

    assert [response.status_code for response in responses] == [403] * 3


def test_approval_reaches_the_open_app(platform_client, vendor, vendor_socket):
    post_approval(platform_client, vendor, lat=53.8, lng=-1.55)

    (update,) = vendor_socket.get_payloads("vendor:update")
    assert (update["verificationStatus"], update["lat"], update["lng"]) == ("approved", 53.8, -1.55)


def test_approval_refuses_coordinates_outside_the_city(platform_client, vendor):
    response = post_approval(platform_client, vendor, lat=53.7429, lng=-0.3349)

    assert get_field_names(response) == {"lat"}


def test_rejection_reaches_the_open_app(platform_client, vendor, vendor_socket):
    post_rejection(platform_client, vendor, "Too dark.")

    (update,) = vendor_socket.get_payloads("vendor:update")
    assert (update["verificationStatus"], update["rejectionReason"]) == ("rejected", "Too dark.")


def test_rejection_email_shows_the_reason_as_text(platform_client, vendor, mailer):
    post_rejection(platform_client, vendor, "<b>Too dark</b>")

    (message,) = mailer.messages
    assert "<b>Too dark</b>" in message.body
    assert "&lt;b&gt;Too dark&lt;/b&gt;" in message.html


@pytest.mark.parametrize("post_decision", [post_approval, post_rejection])
def test_repeated_decision_succeeds_and_emails_once(platform_client, vendor, mailer, post_decision):
    post_decision(platform_client, vendor)

    response = post_decision(platform_client, vendor)

    assert (response.status_code, len(mailer.messages)) == (200, 1)


def test_approved_vendor_cannot_be_rejected(platform_client, vendor):
    post_approval(platform_client, vendor)

    assert post_rejection(platform_client, vendor).json["code"] == "not_pending"


def test_decision_on_a_replaced_submission_is_refused(
    platform_client, vendor, vendor_client, clock
):
    (review,) = list_reviews(platform_client)
    clock.advance(minutes=1)
    post_verification(vendor_client, address="9 Briggate")

    response = post_approval(platform_client, vendor, submittedAt=review["submittedAt"])

    assert response.json["code"] == "submission_changed"


def test_decision_on_an_unknown_vendor_is_not_found(platform_client):
    assert post_approval(platform_client, SimpleNamespace(id=uuid4())).status_code == 404


def test_list_command_prints_the_submission(app, vendor):
    output = app.test_cli_runner().invoke(args=["vendors", "list"]).output

    assert f"{vendor.id}  Dill & Bay (Nordic)" in output
    assert output.count("/photos/verification/") == 3


@pytest.mark.parametrize(
    ("command", "options", "expected_status"),
    [
        ("approve", ["--lat", "53.8", "--lng", "-1.55"], "approved"),
        ("reject", ["--reason", "Too dark."], "rejected"),
    ],
)
def test_command_records_the_decision(app, vendor, command, options, expected_status):
    app.test_cli_runner().invoke(args=["vendors", command, str(vendor.id), *options])

    assert reload_row(vendor).verification_status == expected_status


def test_command_reports_a_refusal(app, vendor):
    arguments = ["vendors", "approve", str(vendor.id), "--lat", "51.5", "--lng", "0"]

    result = app.test_cli_runner().invoke(args=arguments)

    assert (result.exit_code, "the limit is 30 km" in result.output) == (1, True)
