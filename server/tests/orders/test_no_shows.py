"""The listing's window ends at 21:00, so the no-show deadline is 21:30."""

import pytest

from nowtleft.config import RefundPolicy
from nowtleft.orders import placement
from nowtleft.orders.tasks import mark_no_shows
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
    post_rider,
)

READY_TAP = "2027-01-13T20:50:00+00:00"
COLLECTED_TAP = "2027-01-13T21:10:00+00:00"
DEADLINE = "2027-01-13T21:30:00+00:00"
RECONNECTION = "2027-01-13T22:00:00+00:00"


@pytest.fixture
def run_job_at(clock):
    def run_job(now):
        clock.set(now)
        mark_no_shows()

    return run_job


def get_outcome(order):
    return order["status"], order["payableAt"]


def test_order_stays_open_until_the_deadline(vendor_client, order, run_job_at):
    run_job_at("2027-01-13T21:29:59Z")

    assert get_order(vendor_client, order)["status"] == "placed"


def test_unready_no_show_is_unpaid(vendor_client, order, run_job_at):
    run_job_at(DEADLINE)

    assert get_outcome(get_order(vendor_client, order)) == ("no_show", None)


def test_ready_no_show_is_paid_at_the_deadline_even_if_the_job_is_late(
    vendor_client, order, run_job_at
):
    post_ready(vendor_client, order)

    run_job_at("2027-01-15T09:00Z")

    assert get_outcome(get_order(vendor_client, order)) == ("no_show", DEADLINE)


def test_no_show_does_not_restore_the_quantity(listing, order, run_job_at):
    run_job_at(DEADLINE)

    assert reload_row(listing).sold_count == 1


def test_running_the_job_twice_publishes_once(order, run_job_at, vendor_socket):
    run_job_at(DEADLINE)
    run_job_at(RECONNECTION)

    assert len(vendor_socket.get_payloads("order:update")) == 1


@pytest.mark.parametrize(
    ("policy", "is_ready", "is_refund_due"),
    [
        (RefundPolicy.NEVER, False, False),
        (RefundPolicy.UNLESS_READY, False, True),
        (RefundPolicy.UNLESS_READY, True, False),
        (RefundPolicy.ALWAYS, True, True),
    ],
)
def test_refund_follows_the_configured_policy(
    config,
    monkeypatch,
    listing,
    vendor_client,
    platform_socket,
    run_job_at,
    policy,
    is_ready,
    is_refund_due,
):
    monkeypatch.setattr(config, "no_show_refund_policy", policy)
    order = place_order(listing)
    if is_ready:
        post_ready(vendor_client, order)

    run_job_at(DEADLINE)

    event = platform_socket.get_payloads("order:update")[-1]
    assert (event["refundPolicy"], event["isRefundDue"]) == (policy, is_refund_due)


def test_late_collected_replay_corrects_a_no_show(vendor_client, order, run_job_at):
    run_job_at(RECONNECTION)

    result = post_collected(vendor_client, order, occurredAt=COLLECTED_TAP).json

    assert get_outcome(result) == ("collected", COLLECTED_TAP)


def test_correction_keeps_the_first_payable_time(vendor_client, order, run_job_at):
    post_ready(vendor_client, order)
    run_job_at(RECONNECTION)

    result = post_collected(vendor_client, order, occurredAt=COLLECTED_TAP).json

    assert (*get_outcome(result), result["endedAt"]) == ("collected", DEADLINE, COLLECTED_TAP)


def test_late_ready_replay_makes_a_no_show_paid(vendor_client, order, run_job_at):
    run_job_at(RECONNECTION)

    result = post_ready(vendor_client, order, occurredAt=READY_TAP).json

    assert get_outcome(result) == ("no_show", DEADLINE)


def test_ready_then_collected_replays_give_a_timeline_in_time_order(
    vendor_client, order, run_job_at
):
    run_job_at(RECONNECTION)
    post_ready(vendor_client, order, occurredAt=READY_TAP)

    result = post_collected(vendor_client, order, occurredAt=COLLECTED_TAP).json

    expected_types = ["placed", "ready", "collected", "no_show", "no_show_corrected"]
    assert get_timeline_types(result) == expected_types


def test_platform_is_told_of_a_correction_once(vendor_client, order, run_job_at, platform_socket):
    run_job_at(RECONNECTION)

    for _ in range(2):
        post_collected(vendor_client, order, occurredAt=COLLECTED_TAP)

    (event,) = platform_socket.get_payloads("order:corrected")
    assert (event["isRefundDue"], event["noShowCorrectedAt"]) == (False, RECONNECTION)


def test_replays_that_arrive_before_the_job_need_no_correction(vendor_client, order, clock):
    clock.set(RECONNECTION)
    post_ready(vendor_client, order, occurredAt=READY_TAP)

    result = post_collected(vendor_client, order, occurredAt=COLLECTED_TAP).json

    assert get_outcome(result) == ("collected", COLLECTED_TAP)
    assert get_timeline_types(result) == ["placed", "ready", "collected"]


@pytest.mark.parametrize("has_job_run", [False, True])
@pytest.mark.parametrize("post_action", [post_ready, post_collected, post_cancel])
def test_action_at_the_deadline_is_refused(vendor_client, order, clock, has_job_run, post_action):
    clock.set(DEADLINE)
    if has_job_run:
        mark_no_shows()

    assert get_error(post_action(vendor_client, order)) == (409, "order_no_show")


@pytest.mark.parametrize(
    ("received_at", "expected_status_code"),
    [("2027-01-27T21:10:00Z", 200), ("2027-01-27T21:10:01Z", 409)],
)
def test_replay_is_accepted_for_14_days(
    vendor_client, order, run_job_at, received_at, expected_status_code
):
    run_job_at(received_at)

    response = post_collected(vendor_client, order, occurredAt=COLLECTED_TAP)

    assert response.status_code == expected_status_code


def test_replay_still_needs_the_right_code(vendor_client, order, run_job_at):
    run_job_at(RECONNECTION)
    wrong_code = get_wrong_pickup_code(order)

    response = post_collected(vendor_client, order, occurredAt=COLLECTED_TAP, pickupCode=wrong_code)

    assert response.status_code == 422


def test_replays_succeed_after_the_pickup_code_is_reused(
    vendor, vendor_client, order, run_job_at, monkeypatch
):
    run_job_at(RECONNECTION)
    monkeypatch.setattr(placement, "PICKUP_CODES", [order["pickupCode"]])
    later_order = place_order(create_listing(vendor))

    post_ready(vendor_client, order, occurredAt=READY_TAP)
    result = post_collected(vendor_client, order, occurredAt=COLLECTED_TAP).json

    assert (result["status"], result["readyAt"]) == ("collected", READY_TAP)
    assert get_order(vendor_client, later_order)["status"] == "placed"


def test_rider_pickup_corrects_a_no_show(platform_client, delivery_order, run_job_at):
    run_job_at(RECONNECTION)

    result = post_rider(platform_client, delivery_order, "picked_up").json

    assert (*get_outcome(result), result["isRefundDue"]) == ("collected", RECONNECTION, False)
