import pytest
from sqlalchemy import select

from nowtleft.api.pagination import encode_cursor, fetch_page
from nowtleft.dishes.models import Dish
from nowtleft.errors import FieldError
from tests.account_actions import get_field_names
from tests.factories import create_dish

SORT_COLUMNS = [Dish.created_at, Dish.id]


@pytest.mark.parametrize("is_descending", [False, True])
def test_pages_cover_rows_with_equal_timestamps_once(vendor, is_descending):
    expected_ids = sorted((create_dish(vendor).id for _ in range(3)), reverse=is_descending)

    first = fetch_page(select(Dish), SORT_COLUMNS, 2, None, is_descending=is_descending)
    last = fetch_page(select(Dish), SORT_COLUMNS, 2, first.next_cursor, is_descending=is_descending)

    assert [dish.id for dish in [*first.items, *last.items]] == expected_ids
    assert last.next_cursor is None


def test_malformed_cursor_is_a_field_error():
    with pytest.raises(FieldError):
        fetch_page(select(Dish), SORT_COLUMNS, 2, "not-a-cursor")


def test_cursor_beyond_the_integer_range_is_a_field_error():
    with pytest.raises(FieldError):
        fetch_page(select(Dish), [Dish.listing_count], 2, encode_cursor([2**31]))


def test_short_list_follows_limit_and_cursor(client):
    first = client.get("/cities?limit=1").json
    last = client.get("/cities", query_string={"limit": 1, "cursor": first["nextCursor"]}).json

    assert [[city["name"] for city in page["items"]] for page in (first, last)] == [
        ["Leeds"],
        ["Hull"],
    ]
    assert last["nextCursor"] is None


@pytest.mark.parametrize(
    "path", ["/verification/photos?", "/sales/dishes?startDate=2027-01-13&endDate=2027-01-13&"]
)
def test_short_list_refuses_a_limit_above_the_maximum(vendor_client, path):
    assert get_field_names(vendor_client.get(f"{path}limit=101")) == {"limit"}
