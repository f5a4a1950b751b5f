from functools import partial

import pytest

from nowtleft.listings.models import ListingStatus
from nowtleft.listings.tasks import end_expired_listings
from tests.clients import run_concurrently
from tests.factories import create_listing, create_vendor, reload_row


@pytest.fixture
def listing(vendor):
    return create_listing(vendor, quantity=5, sold_count=4)


def patch_listing(client, listing, idempotency_key=None, **body):
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return client.patch(f"/listings/{listing.id}", json=body, headers=headers)


def test_edit_is_published_with_the_next_version(vendor_client, vendor_socket, listing):
    response = patch_listing(vendor_client, listing, quantity=8, pricePence=300, description="Hot")

    expected = {"quantity": 8, "pricePence": 300, "description": "Hot", "version": 2}
    assert response.json.items() >= expected.items()
    assert vendor_socket.get_payloads("listing:update") == [response.json]


def test_null_fields_keep_their_values(vendor, vendor_client):
    listing = create_listing(vendor, description="Hot")
    body = {"quantity": None, "quantityChange": None, "pricePence": None, "description": None}

    response = patch_listing(vendor_client, listing, **body)

    assert response.json.items() >= {"quantity": 5, "pricePence": 450, "description": "Hot"}.items()


@pytest.mark.parametrize("body", [{"quantity": 3}, {"quantityChange": -2}])
def test_quantity_below_sold_count_is_refused(vendor_client, listing, body):
    response = patch_listing(vendor_client, listing, **body)

    assert response.json["fields"] == {
        "quantity": ["You've already sold 4, so you can't go lower than that."]
    }


@pytest.mark.parametrize("quantity_change", [-5, 46])
def test_quantity_change_outside_the_range_is_refused(vendor, vendor_client, quantity_change):
    listing = create_listing(vendor, quantity=5)

    response = patch_listing(vendor_client, listing, quantityChange=quantity_change)

    assert response.json["fields"] == {"quantity": ["Choose 1 to 50 portions."]}


def test_quantity_with_quantity_change_is_refused(vendor_client, listing):
    assert patch_listing(vendor_client, listing, quantity=6, quantityChange=1).status_code == 422


def test_lowering_quantity_to_sold_count_sells_out(vendor_client, listing):
    assert patch_listing(vendor_client, listing, quantity=4).json["status"] == "sold_out"


def test_raising_quantity_makes_a_sold_out_listing_live(vendor, vendor_client):
    listing = create_listing(vendor, quantity=2, sold_count=2, status=ListingStatus.SOLD_OUT)

    assert patch_listing(vendor_client, listing, quantityChange=1).json["status"] == "live"


def test_concurrent_quantity_changes_and_their_retries_each_count_once(vendor_client, listing):
    add_portion = partial(patch_listing, vendor_client, listing, quantityChange=1)

    run_concurrently([partial(add_portion, f"key-{index // 2}") for index in range(20)])

    assert reload_row(listing).quantity == 15


def test_refused_edit_does_not_use_up_its_idempotency_key(vendor_client, listing):
    patch_listing(vendor_client, listing, "key", quantityChange=-2)

    assert patch_listing(vendor_client, listing, "key", quantityChange=2).json["quantity"] == 7


def test_price_outside_the_bounds_changes_nothing(vendor_client, listing):
    response = patch_listing(vendor_client, listing, quantity=9, pricePence=631)

    assert response.json["fields"] == {"pricePence": ["Choose a price from £1.80 to £6.30."]}
    assert reload_row(listing).quantity == 5


def test_ended_listing_cannot_be_edited(vendor_client, listing):
    vendor_client.delete(f"/listings/{listing.id}")

    assert patch_listing(vendor_client, listing, quantity=9).status_code == 409


def test_expired_listing_cannot_be_edited_before_the_job_runs(vendor_client, listing, clock):
    clock.advance(hours=1)

    assert patch_listing(vendor_client, listing, quantity=9).json["code"] == "listing_ended"


def test_ending_twice_has_one_effect(vendor_client, vendor_socket, listing):
    responses = [vendor_client.delete(f"/listings/{listing.id}") for _ in range(2)]

    assert [response.json["status"] for response in responses] == ["ended", "ended"]
    assert len(vendor_socket.get_payloads("listing:update")) == 1


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_other_vendors_listing_is_not_found(vendor_client, method):
    url = f"/listings/{create_listing(create_vendor()).id}"

    assert vendor_client.open(url, method=method, json={"quantity": 2}).status_code == 404


@pytest.mark.parametrize("status", [ListingStatus.LIVE, ListingStatus.SOLD_OUT])
def test_job_ends_a_listing_once_at_window_end(vendor, vendor_socket, clock, status):
    create_listing(vendor, status=status)
    clock.advance(hours=1)

    end_expired_listings()
    end_expired_listings()

    assert [event["status"] for event in vendor_socket.get_payloads("listing:update")] == ["ended"]


def test_job_leaves_a_listing_before_window_end(listing, clock):
    clock.advance(minutes=59, seconds=59)

    end_expired_listings()

    assert reload_row(listing).status == ListingStatus.LIVE
