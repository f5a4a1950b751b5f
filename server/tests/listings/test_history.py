import pytest

from tests.factories import create_listing, create_vendor


def get_ids(response):
    return [listing["id"] for listing in response.json["items"]]


@pytest.fixture
def listing_ids(vendor, clock):
    """Listings of Saturday, late Sunday and early Monday in London. The clock stays on Monday."""
    listing_ids = []
    for start_time in ("2027-06-05T19:00Z", "2027-06-06T21:50Z", "2027-06-06T23:10Z"):
        clock.set(start_time)
        listing_ids.append(str(create_listing(vendor).id))
        create_listing(create_vendor())
    return listing_ids


def test_list_defaults_to_today_in_london(vendor_client, listing_ids):
    assert get_ids(vendor_client.get("/listings")) == [listing_ids[2]]


def test_list_takes_a_london_date(vendor_client, listing_ids):
    assert get_ids(vendor_client.get("/listings?date=2027-06-06")) == [listing_ids[1]]


@pytest.mark.parametrize("date", ["yesterday", "9999-12-31"])
def test_invalid_date_is_a_field_error(vendor_client, date):
    assert list(vendor_client.get(f"/listings?date={date}").json["fields"]) == ["date"]


def test_past_listings_are_paged_latest_first(vendor_client, listing_ids):
    first_page = vendor_client.get("/listings/past?limit=1")
    cursor = first_page.json["nextCursor"]
    last_page = vendor_client.get("/listings/past", query_string={"cursor": cursor})

    assert get_ids(first_page) + get_ids(last_page) == [listing_ids[1], listing_ids[0]]
