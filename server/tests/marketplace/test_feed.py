from random import Random

import pytest

from nowtleft.database import transaction
from nowtleft.geography import calculate_distance_km
from nowtleft.vendors.models import VerificationStatus
from nowtleft.vendors.service import update_vendor
from tests.clients import create_vendor_client
from tests.factories import create_dish, create_listing, create_vendor
from tests.order_actions import post_cancel, post_order
from tests.positions import HULL, LEEDS, choose_position


def post_listing(vendor):
    body = {
        "dishId": str(create_dish(vendor).id),
        "quantity": 2,
        "windowEnd": "2027-01-13T21:00:00Z",
        "fulfilment": "both",
    }
    return create_vendor_client(vendor).post("/listings", json=body).json["id"]


def get_updates(socket, *field_names):
    updates = socket.get_payloads("listing:update")
    return [tuple(update[name] for name in field_names) for update in updates]


def test_posted_listing_arrives_once_in_the_shape_of_the_query(client, vendor, subscribe):
    socket = subscribe(LEEDS)

    post_listing(vendor)

    (expected,) = client.get("/marketplace/listings", query_string=LEEDS._asdict()).json["items"]
    del expected["distanceKm"]
    assert socket.get_payloads("listing:update") == [expected]


def test_sales_and_selling_out_arrive(vendor, platform_client, subscribe):
    listing = create_listing(vendor, quantity=2)
    socket = subscribe(LEEDS)

    for _ in range(2):
        post_order(platform_client, listing)

    assert get_updates(socket, "status", "availableCount") == [("live", 1), ("sold_out", 0)]


def test_restock_arrives(vendor, vendor_client, subscribe):
    listing = create_listing(vendor, sold_count=5, status="sold_out")
    socket = subscribe(LEEDS)

    vendor_client.patch(f"/listings/{listing.id}", json={"quantity": 7})

    assert get_updates(socket, "status", "availableCount") == [("live", 2)]


def test_new_price_arrives(vendor, vendor_client, subscribe):
    listing = create_listing(vendor)
    socket = subscribe(LEEDS)

    vendor_client.patch(f"/listings/{listing.id}", json={"pricePence": 300})

    assert get_updates(socket, "pricePence", "version") == [(300, 2)]


def test_ended_listing_arrives_with_nothing_available(vendor, vendor_client, subscribe):
    listing = create_listing(vendor)
    socket = subscribe(LEEDS)

    vendor_client.delete(f"/listings/{listing.id}")

    assert get_updates(socket, "status", "availableCount") == [("ended", 0)]


def test_allergen_edit_arrives(vendor, vendor_client, subscribe):
    listing = create_listing(vendor)
    socket = subscribe(LEEDS)

    vendor_client.patch(f"/dishes/{listing.dish_id}", json={"allergens": ["peanuts"]})

    assert get_updates(socket, "allergens") == [(["peanuts"],)]


def test_renamed_vendor_arrives(vendor, subscribe):
    create_listing(vendor)
    socket = subscribe(LEEDS)

    with transaction():
        update_vendor(vendor, business_name="Dill & Bay")

    (update,) = socket.get_payloads("listing:update")
    assert (update["vendor"]["businessName"], update["version"]) == ("Dill & Bay", 2)


@pytest.mark.parametrize("subscriber_position", [LEEDS, HULL])
def test_vendor_move_arrives_near_both_addresses(vendor, subscribe, subscriber_position):
    create_listing(vendor)
    socket = subscribe(subscriber_position)

    with transaction():
        update_vendor(vendor, **HULL._asdict())

    (update,) = socket.get_payloads("listing:update")
    assert update["vendor"]["lng"] == HULL.lng


def test_listing_is_withdrawn_when_its_vendor_loses_approval(vendor, subscribe):
    create_listing(vendor)
    socket = subscribe(LEEDS)

    with transaction():
        update_vendor(vendor, verification_status=VerificationStatus.REJECTED)

    assert get_updates(socket, "status", "availableCount") == [("ended", 0)]


def test_subscribing_again_moves_the_subscriber(vendor, subscribe):
    socket = subscribe(LEEDS)

    socket.emit("subscribe", HULL._asdict())

    post_listing(vendor)
    hull_listing_id = post_listing(create_vendor(**HULL._asdict()))
    assert get_updates(socket, "id") == [(hull_listing_id,)]


@pytest.mark.parametrize(
    ("payload", "expected_field"),
    [
        ({"lat": 91, "lng": 0}, "lat"),
        ({"lat": "nan", "lng": 0}, "lat"),
        ({"lat": 53.8}, "lng"),
        ("Leeds", "body"),
    ],
)
def test_invalid_subscription_gets_a_field_error(connect_socket, payload, expected_field):
    acknowledgement = connect_socket("/marketplace").emit("subscribe", payload)

    assert acknowledgement["status"] == 422
    assert list(acknowledgement["error"]["fields"]) == [expected_field]


def test_invalid_subscription_keeps_the_previous_one(vendor, subscribe):
    socket = subscribe(LEEDS)

    socket.emit("subscribe", {"lat": 91, "lng": 0})

    listing_id = post_listing(vendor)
    assert get_updates(socket, "id") == [(listing_id,)]


@pytest.mark.parametrize("seed", range(2))
def test_feed_reach_equals_brute_force(subscribe, seed):
    random = Random(seed)
    subscriber_positions = [choose_position(random, LEEDS, 10) for _ in range(40)]
    sockets = {position: subscribe(position) for position in subscriber_positions}
    vendor_positions = [choose_position(random, LEEDS, 10) for _ in range(15)]

    listing_positions = {
        post_listing(create_vendor(**position._asdict())): position for position in vendor_positions
    }

    for subscriber_position, socket in sockets.items():
        for listing_id, vendor_position in listing_positions.items():
            distance_km = calculate_distance_km(subscriber_position, vendor_position)
            expected_counts = {1} if distance_km <= 5 else {0, 1} if distance_km <= 8 else {0}
            assert get_updates(socket, "id").count((listing_id,)) in expected_counts


def test_restock_after_the_window_arrives_as_ended(vendor_client, order, subscribe, clock):
    socket = subscribe(LEEDS)
    clock.advance(minutes=61)

    post_cancel(vendor_client, order)

    assert get_updates(socket, "status", "availableCount") == [("ended", 0)]
