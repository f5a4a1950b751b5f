import pytest

from tests.factories import create_listing
from tests.order_actions import place_order, post_cancel, post_message, post_order, post_ready
from tests.sql import record_statements


def list_ids(client, path):
    """Follow nextCursor through pages of two."""
    ids, query = [], {"limit": 2}
    while True:
        page = client.get(path, query_string=query).json
        ids += [order["id"] for order in page["items"]]
        if page["nextCursor"] is None:
            return ids
        query["cursor"] = page["nextCursor"]


@pytest.fixture
def cancelled_ids(vendor_client, listing, clock):
    """The ids of five orders that ended a minute apart, latest first."""
    ids = []
    for _ in range(5):
        clock.advance(minutes=1)
        ids.insert(0, post_cancel(vendor_client, place_order(listing)).json["id"])
    return ids


def test_orders_ended_today_are_current_and_not_history(vendor_client, cancelled_ids):
    assert list_ids(vendor_client, "/orders") == cancelled_ids
    assert list_ids(vendor_client, "/orders/history") == []


def test_ended_orders_move_to_history_at_london_midnight(vendor, vendor_client, clock):
    clock.set("2027-06-06T22:00Z")
    order = post_cancel(vendor_client, place_order(create_listing(vendor))).json

    clock.set("2027-06-06T23:00Z")

    assert list_ids(vendor_client, "/orders") == []
    assert list_ids(vendor_client, "/orders/history") == [order["id"]]


def test_history_is_paged_latest_first(vendor_client, cancelled_ids, clock):
    clock.advance(days=1)

    assert list_ids(vendor_client, "/orders/history") == cancelled_ids


def test_open_order_from_yesterday_is_current(vendor_client, order, clock):
    clock.set("2027-01-14T00:05Z")

    assert list_ids(vendor_client, "/orders") == [order["id"]]


def test_unread_message_keeps_yesterdays_order_current(
    vendor_client, platform_client, order, clock
):
    post_cancel(vendor_client, order)
    clock.advance(hours=12)

    post_message(platform_client, order)

    assert list_ids(vendor_client, "/orders") == [order["id"]]


def test_unchanged_list_is_not_modified(vendor_client, order, clock):
    etag = vendor_client.get("/orders").headers["ETag"]
    clock.advance(seconds=10)

    assert vendor_client.get("/orders", headers={"If-None-Match": etag}).status_code == 304


def test_platform_lists_orders_changed_since_a_time(
    platform_client, vendor_client, order, delivery_order, clock
):
    clock.advance(minutes=5)
    post_ready(vendor_client, order)

    response = platform_client.get("/platform/orders?updatedSince=2027-01-13T20:01:00Z")

    assert [item["id"] for item in response.json["items"]] == [order["id"]]


def test_list_takes_three_queries_for_any_number_of_orders(vendor, vendor_client, platform_client):
    for _ in range(4):
        order = place_order(create_listing(vendor))
        post_ready(vendor_client, order)
        post_message(platform_client, order)

    with record_statements() as statements:
        vendor_client.get("/orders")

    assert len(statements) == 3


def test_placement_reads_no_orders(platform_client, listing):
    with record_statements() as statements:
        post_order(platform_client, listing, "checkout-1")

    assert [statement for statement in statements if "FROM order" in statement] == []
