import pytest

from tests.order_actions import (
    get_error,
    get_order,
    get_timeline_types,
    post_arrival,
    post_cancel,
    post_collected,
    post_ready,
    post_rider,
)


def test_customer_arrival_alerts_once(platform_client, order, vendor_socket, clock):
    for _ in range(2):
        clock.advance(minutes=5)
        assert post_arrival(platform_client, order).status_code == 200

    (event,) = vendor_socket.get_payloads("order:arrived")
    assert event["customerArrivedAt"] == event["arrivedAt"] == "2027-01-13T20:05:00+00:00"


def test_arrival_at_an_ended_order_is_refused(platform_client, vendor_client, order):
    post_cancel(vendor_client, order)

    assert get_error(post_arrival(platform_client, order)) == (409, "order_ended")


def test_customer_cannot_arrive_for_a_delivery(platform_client, delivery_order):
    assert get_error(post_arrival(platform_client, delivery_order)) == (409, "wrong_fulfilment")


def test_collection_has_no_rider(platform_client, order):
    assert get_error(post_rider(platform_client, order, "assigned")) == (409, "wrong_fulfilment")


def test_assignment_needs_a_rider_id(platform_client, delivery_order):
    response = post_rider(platform_client, delivery_order, "assigned", rider_id=None)

    assert list(response.json["fields"]) == ["riderId"]


def test_rider_arrival_alerts_like_a_customer_arrival(
    platform_client, delivery_order, vendor_socket
):
    post_rider(platform_client, delivery_order, "arrived")

    (event,) = vendor_socket.get_payloads("order:arrived")
    assert (event["isArrivalUnseen"], event["customerArrivedAt"]) == (True, None)
    assert event["arrivedAt"] == event["riderStatusAt"] == "2027-01-13T20:00:00+00:00"


def test_rider_journey_is_on_the_timeline(platform_client, delivery_order):
    for status in ("assigned", "unassigned", "assigned", "arrived", "picked_up"):
        result = post_rider(platform_client, delivery_order, status).json

    assert get_timeline_types(result) == [
        "placed",
        "rider_assigned",
        "rider_unassigned",
        "rider_assigned",
        "rider_arrived",
        "collected",
    ]


def test_pickup_collects_and_pays_an_order_that_was_never_marked_ready(
    platform_client, delivery_order
):
    result = post_rider(platform_client, delivery_order, "picked_up").json

    assert (result["status"], result["payableAt"]) == ("collected", "2027-01-13T20:00:00+00:00")


def test_pickup_after_the_vendors_tap_collects_once(platform_client, vendor_client, delivery_order):
    post_ready(vendor_client, delivery_order)
    post_collected(vendor_client, delivery_order)

    result = post_rider(platform_client, delivery_order, "picked_up").json

    assert result["riderStatus"] == "picked_up"
    assert get_timeline_types(result) == ["placed", "ready", "collected"]


def test_cancelled_order_cannot_be_picked_up(platform_client, vendor_client, delivery_order):
    post_cancel(vendor_client, delivery_order)

    response = post_rider(platform_client, delivery_order, "picked_up")

    assert get_error(response) == (409, "order_ended")


@pytest.mark.parametrize(
    ("current_status", "late_status", "late_rider_id"),
    [
        ("arrived", "arrived", "rider-1"),
        ("arrived", "assigned", "rider-1"),
        ("assigned", "unassigned", "rider-2"),
        ("picked_up", "assigned", "rider-2"),
    ],
)
def test_repeated_or_overtaken_rider_update_has_no_effect(
    platform_client, delivery_order, current_status, late_status, late_rider_id
):
    current = post_rider(platform_client, delivery_order, current_status).json

    assert post_rider(platform_client, delivery_order, late_status, late_rider_id).json == current


def test_new_rider_clears_the_previous_arrival(platform_client, vendor_client, delivery_order):
    post_rider(platform_client, delivery_order, "arrived")

    post_rider(platform_client, delivery_order, "assigned", "rider-2")

    order = get_order(vendor_client, delivery_order)
    assert (order["riderId"], order["arrivedAt"]) == ("rider-2", None)
