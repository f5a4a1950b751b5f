from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

from nowtleft.database import transaction
from nowtleft.dishes.service import lock_dish, replace_dish_photo
from tests.clients import run_concurrently
from tests.factories import create_dish, create_listing
from tests.locks import wait_until_blocking_another_transaction
from tests.order_actions import get_order, place_order, post_cancel, post_order, post_ready


def edit_dish(vendor_client, listing, **body):
    response = vendor_client.patch(f"/dishes/{listing.dish_id}", json=body)
    assert response.status_code == 200


def test_renaming_and_repricing_a_dish_leaves_its_order_unchanged(vendor_client, listing, order):
    order_before = get_order(vendor_client, order)

    edit_dish(vendor_client, listing, name="Ramen", menuPricePence=1500, category="soup")

    assert get_order(vendor_client, order) == order_before | {"version": 2}


def test_allergen_edit_reaches_vendor_and_platform(
    vendor_client, listing, order, vendor_socket, platform_socket
):
    edit_dish(vendor_client, listing, allergens=["gluten", "peanuts"])

    for socket in (vendor_socket, platform_socket):
        (event,) = socket.get_payloads("order:update")
        assert event["allergens"] == ["gluten", "peanuts"]


def test_ended_order_keeps_its_allergens(vendor_client, listing, order):
    post_cancel(vendor_client, order)

    edit_dish(vendor_client, listing, allergens=["peanuts"])

    assert get_order(vendor_client, order)["allergens"] == ["gluten"]


def test_allergen_edit_reaches_orders_placed_at_the_same_moment(
    vendor, vendor_client, platform_client
):
    listing = create_listing(vendor, quantity=20)
    orders = [partial(post_order, platform_client, listing)] * 10
    edit = partial(edit_dish, vendor_client, listing, allergens=["peanuts"])

    run_concurrently([*orders, edit, *orders])

    items = vendor_client.get("/orders").json["items"]
    assert [order["allergens"] for order in items] == [["peanuts"]] * 20


def test_action_that_waited_for_a_photo_replacement_publishes_the_new_photo(
    vendor, vendor_client, vendor_socket
):
    dish = create_dish(vendor, photo_id=uuid4())
    order = place_order(create_listing(vendor, dish))
    new_photo_id = uuid4()

    with ThreadPoolExecutor() as executor, transaction():
        replace_dish_photo(lock_dish(vendor.id, dish.id), new_photo_id)
        executor.submit(post_ready, vendor_client, order)
        wait_until_blocking_another_transaction()

    (event,) = [each for each in vendor_socket.get_payloads("order:update") if each["readyAt"]]
    assert event["dishPhotoUrl"] == f"http://localhost/photos/dishes/{new_photo_id}.jpg"
