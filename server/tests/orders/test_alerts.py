import pytest

from nowtleft.orders.tasks import email_unseen_alerts
from tests.factories import create_listing, create_vendor
from tests.order_actions import (
    get_order,
    place_order,
    post_arrival,
    post_cancel,
    post_message,
    post_ready,
    post_rider,
)


def post_seen(vendor_client, order, **item):
    response = vendor_client.post("/orders/seen", json={"items": [{"id": order["id"], **item}]})
    assert response.status_code == 204


def get_unseen_flags(vendor_client, order):
    result = get_order(vendor_client, order)
    return result["isPlacementUnseen"], result["isArrivalUnseen"]


@pytest.fixture
def get_subjects_after(clock, mailer):
    def run_job(**duration):
        clock.advance(**duration)
        email_unseen_alerts()
        return [message.subject for message in mailer.messages]

    return run_job


def test_new_order_is_unseen(vendor_client, order):
    assert get_unseen_flags(vendor_client, order) == (True, False)


def test_seen_is_shared_with_other_phones_once(vendor_client, order, vendor_socket):
    post_seen(vendor_client, order)
    post_seen(vendor_client, order)

    (event,) = vendor_socket.get_payloads("order:update")
    assert (event["isPlacementUnseen"], event["version"]) == (False, 2)


def test_seeing_the_placement_leaves_the_arrival_unseen(vendor_client, platform_client, order):
    post_arrival(platform_client, order)

    post_seen(vendor_client, order)

    assert get_unseen_flags(vendor_client, order) == (False, True)


def test_arrival_is_seen_by_its_time(vendor_client, platform_client, order, clock):
    clock.advance(microseconds=123_456)
    arrived_at = post_arrival(platform_client, order).json["customerArrivedAt"]

    post_seen(vendor_client, order, arrivedAt=arrived_at)

    assert get_unseen_flags(vendor_client, order) == (False, False)


def test_seeing_an_earlier_rider_leaves_the_next_unseen(
    vendor_client, platform_client, delivery_order, clock
):
    first_arrival = post_rider(platform_client, delivery_order, "arrived").json["riderStatusAt"]
    clock.advance(minutes=5)
    post_rider(platform_client, delivery_order, "arrived", "rider-2")

    post_seen(vendor_client, delivery_order, arrivedAt=first_arrival)

    assert get_unseen_flags(vendor_client, delivery_order) == (False, True)


def test_vendor_action_counts_as_seen(vendor_client, platform_client, order):
    post_arrival(platform_client, order)

    post_ready(vendor_client, order)

    assert get_unseen_flags(vendor_client, order) == (False, False)


def test_reading_the_chat_does_not_count_as_seen(vendor_client, platform_client, order):
    post_arrival(platform_client, order)
    assert post_message(platform_client, order).status_code == 201

    vendor_client.post(f"/orders/{order['id']}/messages/read")

    assert get_unseen_flags(vendor_client, order) == (True, True)


def test_replayed_action_does_not_hide_a_later_arrival(
    vendor_client, platform_client, order, clock
):
    clock.advance(minutes=10)
    post_arrival(platform_client, order)

    post_ready(vendor_client, order, occurredAt="2027-01-13T20:05:00Z")

    assert get_unseen_flags(vendor_client, order) == (False, True)


def test_no_email_is_sent_within_two_minutes(order, get_subjects_after):
    assert get_subjects_after(seconds=119) == []


def test_unseen_order_is_emailed_once(order, get_subjects_after):
    get_subjects_after(minutes=2)

    assert get_subjects_after(minutes=2) == ["New order: 1 × Katsu curry, to be collected by 21:00"]


def test_emailed_order_still_alerts_on_the_phone(vendor_client, order, get_subjects_after):
    get_subjects_after(minutes=2)

    assert get_unseen_flags(vendor_client, order) == (True, False)


def test_unseen_arrival_is_emailed_once(vendor_client, platform_client, order, get_subjects_after):
    post_seen(vendor_client, order)
    post_arrival(platform_client, order)
    get_subjects_after(minutes=2)

    assert get_subjects_after(minutes=2) == ["Customer S has arrived for 1 × Katsu curry"]


def test_unseen_orders_share_one_email(order, delivery_order, get_subjects_after):
    assert get_subjects_after(minutes=2) == ["2 orders are waiting for you"]


@pytest.mark.parametrize("post_action", [post_seen, post_cancel])
def test_seen_order_is_not_emailed(vendor_client, order, get_subjects_after, post_action):
    post_action(vendor_client, order)

    assert get_subjects_after(minutes=2) == []


def test_vendor_can_turn_the_email_off(get_subjects_after):
    place_order(create_listing(create_vendor(notify_unseen_by_email=False)))

    assert get_subjects_after(minutes=2) == []
