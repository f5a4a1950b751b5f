import pytest

from tests.factories import create_dish, create_listing
from tests.order_actions import place_order, post_cancel
from tests.trading import sell_order


def get_dish_counts(vendor_client, day="2027-01-13"):
    items = vendor_client.get(f"/sales/dishes?startDate={day}&endDate={day}").json["items"]
    return [(item["dish"]["name"], item["itemsSold"], item["itemsUnsold"]) for item in items]


def test_portions_on_a_live_listing_are_not_unsold(vendor_client, listing):
    sell_order(vendor_client, listing, quantity=2)

    assert get_dish_counts(vendor_client) == [("Katsu curry", 2, 0)]


def test_portions_are_unsold_once_the_window_ends(vendor_client, listing, clock):
    sell_order(vendor_client, listing)
    sell_order(vendor_client, listing)
    clock.advance(hours=1)

    assert get_dish_counts(vendor_client) == [("Katsu curry", 2, 3)]


def test_listing_that_ran_out_has_no_unsold_portions(vendor_client, listing):
    sell_order(vendor_client, listing)
    order = place_order(listing)

    post_cancel(vendor_client, order, endListing=True)

    assert get_dish_counts(vendor_client) == [("Katsu curry", 1, 0)]


def test_dish_without_sales_follows_the_best_seller(vendor, vendor_client, listing, clock):
    create_listing(vendor, create_dish(vendor, name="Bao"), quantity=4)
    sell_order(vendor_client, listing, quantity=5)
    clock.advance(hours=1)

    assert get_dish_counts(vendor_client) == [("Katsu curry", 5, 0), ("Bao", 0, 4)]


def test_other_days_are_excluded(vendor_client, listing, clock):
    sell_order(vendor_client, listing)
    clock.advance(days=1)

    assert get_dish_counts(vendor_client, "2027-01-14") == []


@pytest.mark.parametrize("end_date", ["2026-12-31", "2027-02-01"])
def test_reversed_or_long_range_is_a_field_error(vendor_client, end_date):
    response = vendor_client.get(f"/sales/dishes?startDate=2027-01-01&endDate={end_date}")

    assert response.json["fields"] == {"endDate": ["Choose a range of 1 to 31 days."]}
