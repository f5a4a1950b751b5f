from functools import partial

import pytest

from tests.clients import run_concurrently
from tests.factories import create_listing, reload_row
from tests.order_actions import (
    get_error,
    get_order,
    get_timeline_types,
    get_wrong_pickup_code,
    place_order,
    post_cancel,
    post_collected,
    post_ready,
)


@pytest.fixture
def ready_order(vendor_client, order):
    return post_ready(vendor_client, order).json


def test_placed_order_allows_ready_and_cancel(vendor_client, order):
    assert get_order(vendor_client, order)["allowedActions"] == ["ready", "cancel"]


def test_ready_needs_no_body(vendor_client, order):
    result = vendor_client.post(f"/orders/{order['id']}/ready").json

    assert (result["status"], result["allowedActions"]) == ("ready", ["collected"])


def test_ready_is_published_to_vendor_and_platform(
    vendor_client, order, vendor_socket, platform_socket
):
    result = post_ready(vendor_client, order).json

    assert vendor_socket.get_payloads("order:update") == [result]
    assert [event["version"] for event in platform_socket.get_payloads("order:update")] == [2]


def test_repeated_ready_has_no_second_effect(vendor_client, ready_order, vendor_socket, clock):
    clock.advance(minutes=1)

    assert post_ready(vendor_client, ready_order).json == ready_order
    assert vendor_socket.get_payloads("order:update") == []


def test_concurrent_ready_requests_record_one_event(vendor_client, order):
    run_concurrently([partial(post_ready, vendor_client, order)] * 8)

    assert get_timeline_types(get_order(vendor_client, order)) == ["placed", "ready"]


def test_ready_does_not_move_a_collected_order_back(vendor_client, ready_order):
    collected_order = post_collected(vendor_client, ready_order).json

    assert post_ready(vendor_client, ready_order).json == collected_order


def test_collected_order_is_payable_from_its_collection(vendor_client, ready_order, clock):
    clock.advance(minutes=20)

    result = post_collected(vendor_client, ready_order).json

    assert (result["status"], result["payableAt"]) == ("collected", "2027-01-13T20:20:00+00:00")


def test_repeated_collected_has_no_second_effect(vendor_client, ready_order, clock):
    first_result = post_collected(vendor_client, ready_order).json
    clock.advance(days=20)

    assert post_collected(vendor_client, ready_order).json == first_result


def test_wrong_pickup_code_changes_nothing(vendor_client, ready_order):
    wrong_code = get_wrong_pickup_code(ready_order)

    response = post_collected(vendor_client, ready_order, pickupCode=wrong_code)

    assert response.status_code == 422
    assert response.json["fields"] == {
        "pickupCode": ["That code doesn't match. Ask them to check it."]
    }
    assert get_order(vendor_client, ready_order) == ready_order


@pytest.mark.parametrize("pickup_code", [None, "", "123", "12345", "O123"])
def test_missing_or_malformed_pickup_code_is_explained(vendor_client, ready_order, pickup_code):
    response = post_collected(vendor_client, ready_order, pickupCode=pickup_code)

    assert response.json["fields"] == {"pickupCode": ["Enter the customer's 4-digit pickup code."]}


@pytest.mark.parametrize("separator", [" ", "-"])
def test_pickup_code_may_contain_separators(vendor_client, ready_order, separator):
    typed_code = separator.join(ready_order["pickupCode"])

    assert post_collected(vendor_client, ready_order, pickupCode=typed_code).status_code == 200


def test_delivery_is_collected_without_a_code(vendor_client, delivery_order):
    post_ready(vendor_client, delivery_order)

    response = vendor_client.post(f"/orders/{delivery_order['id']}/collected")

    assert response.json["status"] == "collected"


def test_placed_order_cannot_be_collected(vendor_client, order):
    assert get_error(post_collected(vendor_client, order)) == (409, "order_not_ready")


@pytest.mark.parametrize(
    ("occurred_at", "expected_time"),
    [
        ("2020-01-01T00:00:00Z", "2027-01-13T20:00:00+00:00"),
        ("2027-01-13T21:05:00+01:00", "2027-01-13T20:05:00+00:00"),
        ("2030-01-01T00:00:00Z", "2027-01-13T20:10:00+00:00"),
    ],
)
def test_occurred_at_is_clamped_between_creation_and_now(
    vendor_client, order, clock, occurred_at, expected_time
):
    clock.advance(minutes=10)

    assert post_ready(vendor_client, order, occurredAt=occurred_at).json["readyAt"] == expected_time


def test_cancel_records_the_reason(vendor_client, order):
    result = post_cancel(vendor_client, order, reason=" Closing early ").json

    assert (result["status"], result["cancelReason"]) == ("cancelled", "Closing early")


@pytest.mark.parametrize("reason", [None, "  ", "a\x00", "a" * 201])
def test_cancel_needs_a_valid_reason(vendor_client, order, reason):
    assert list(post_cancel(vendor_client, order, reason=reason).json["fields"]) == ["reason"]


def test_cancel_tells_the_platform_to_refund(vendor_client, order, platform_socket):
    post_cancel(vendor_client, order)

    (event,) = platform_socket.get_payloads("order:update")
    assert (event["isRefundDue"], event["payableAt"]) == (True, None)


def test_cancel_makes_a_sold_out_listing_live_again(vendor_client, listing):
    post_cancel(vendor_client, place_order(listing, quantity=5))

    assert (reload_row(listing).sold_count, listing.status) == (0, "live")


def test_cancelling_twice_restores_the_quantity_once(vendor_client, listing, order):
    cancel = partial(post_cancel, vendor_client, place_order(listing, quantity=2))

    responses = run_concurrently([cancel] * 8)

    assert {response.status_code for response in responses} == {200}
    assert reload_row(listing).sold_count == 1


def test_end_listing_never_offers_the_restored_portion(
    vendor_client, order, listing, vendor_socket
):
    post_cancel(vendor_client, order, endListing=True)

    (event,) = vendor_socket.get_payloads("listing:update")
    assert (event["status"], event["soldCount"]) == ("ended", 0)


def test_null_end_listing_leaves_the_listing_live(vendor_client, order, listing):
    post_cancel(vendor_client, order, endListing=None)

    assert (reload_row(listing).status, listing.sold_count) == ("live", 0)


def test_cancel_does_not_reopen_an_ended_listing(vendor, vendor_client):
    listing = create_listing(vendor)
    first_order, second_order = place_order(listing), place_order(listing)
    post_cancel(vendor_client, first_order, endListing=True)

    post_cancel(vendor_client, second_order)

    assert (reload_row(listing).status, listing.sold_count) == ("ended", 0)


def test_ready_order_cannot_be_cancelled(vendor_client, ready_order):
    assert get_error(post_cancel(vendor_client, ready_order)) == (409, "order_not_cancellable")


@pytest.mark.parametrize("post_action", [post_ready, post_collected])
def test_cancelled_order_refuses_an_action(vendor_client, order, post_action):
    post_cancel(vendor_client, order)

    assert get_error(post_action(vendor_client, order)) == (409, "order_cancelled")
