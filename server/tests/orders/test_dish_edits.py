from functools import partial

from tests.clients import run_concurrently
from tests.factories import create_listing
from tests.order_actions import get_order, post_cancel, post_order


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
