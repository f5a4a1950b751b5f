from concurrent.futures import ThreadPoolExecutor

import pytest

from nowtleft.database import transaction
from nowtleft.dishes.models import Allergen
from nowtleft.dishes.service import lock_dish, update_dish
from nowtleft.listings.lifecycle import lock_listing, lock_listing_with_vendor
from nowtleft.listings.models import ListingStatus
from tests.factories import create_dish, create_listing
from tests.locks import wait_until_blocking_another_transaction


def test_allergen_edit_reaches_only_unended_listings(vendor, vendor_client, vendor_socket, listing):
    create_listing(vendor, listing.dish, status=ListingStatus.ENDED)

    vendor_client.patch(f"/dishes/{listing.dish_id}", json={"allergens": ["soya"]})

    (event,) = vendor_socket.get_payloads("listing:update")
    assert (event["id"], event["dish"]["allergens"]) == (str(listing.id), ["soya"])


@pytest.mark.parametrize("lock", [lock_listing, lock_listing_with_vendor])
def test_lock_that_waited_for_a_dish_edit_reads_the_new_allergens(app, vendor, listing, lock):
    def read_allergens():
        with app.app_context(), transaction():
            return lock(listing.id).dish.allergens

    with ThreadPoolExecutor() as executor, transaction():
        update_dish(lock_dish(vendor.id, listing.dish_id), {"allergens": [Allergen.SOYA]})
        future = executor.submit(read_allergens)
        wait_until_blocking_another_transaction()

    assert future.result() == [Allergen.SOYA]


def test_listing_keeps_its_bounds_after_a_menu_price_change(vendor_client, listing):
    vendor_client.patch(f"/dishes/{listing.dish_id}", json={"menuPricePence": 300})

    response = vendor_client.patch(f"/listings/{listing.id}", json={"pricePence": 600})

    assert (response.json["pricePence"], response.json["menuPricePence"]) == (600, 900)


@pytest.mark.parametrize("status", [ListingStatus.LIVE, ListingStatus.SOLD_OUT])
def test_listed_dish_cannot_be_deleted(vendor, vendor_client, status):
    listing = create_listing(vendor, status=status)

    response = vendor_client.delete(f"/dishes/{listing.dish_id}")

    assert (response.status_code, response.json["code"]) == (409, "dish_listed")


def test_previously_listed_dish_is_archived(vendor_client, listing, clock):
    clock.advance(hours=1)

    vendor_client.delete(f"/dishes/{listing.dish_id}")

    assert vendor_client.get(f"/dishes/{listing.dish_id}").json["archived"] is True


def test_never_listed_dish_is_deleted(vendor, vendor_client):
    url = f"/dishes/{create_dish(vendor).id}"

    assert vendor_client.delete(url).status_code == 204
    assert vendor_client.get(url).status_code == 404


def test_deletion_is_published_as_archived(vendor, vendor_client, vendor_socket):
    vendor_client.delete(f"/dishes/{create_dish(vendor).id}")

    assert [dish["archived"] for dish in vendor_socket.get_payloads("dish:update")] == [True]
