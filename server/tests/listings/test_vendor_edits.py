from concurrent.futures import ThreadPoolExecutor

from nowtleft.database import transaction
from nowtleft.listings.lifecycle import (
    lock_listing,
    lock_listing_with_vendor,
    lock_unended_listings,
)
from nowtleft.vendors.service import lock_vendor, update_vendor
from tests.factories import create_listing
from tests.locks import wait_until_blocking_another_transaction


def test_lock_that_waited_for_a_vendor_edit_reads_the_new_name(app, vendor):
    listing = create_listing(vendor)

    def read_business_name():
        with app.app_context(), transaction():
            return lock_listing_with_vendor(listing.id).vendor.business_name

    with ThreadPoolExecutor() as executor, transaction():
        update_vendor(lock_vendor(vendor.id), business_name="Dill & Bay")
        future = executor.submit(read_business_name)
        wait_until_blocking_another_transaction()

    assert future.result() == "Dill & Bay"


def test_listing_lock_reloads_a_vendor_that_the_request_loaded_earlier(vendor_client, listing):
    vendor_client.patch("/me", json={"businessName": "Dill & Bay"})

    with transaction():
        locked_listing = lock_listing(listing.id)

    assert locked_listing.vendor.business_name == "Dill & Bay"


def test_multiple_lock_reloads_a_vendor_that_the_request_loaded_earlier(vendor_client, listing):
    vendor_client.patch("/me", json={"businessName": "Dill & Bay"})

    with transaction():
        [locked_listing] = lock_unended_listings()

    assert locked_listing.vendor.business_name == "Dill & Bay"
