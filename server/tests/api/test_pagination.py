import pytest
from sqlalchemy import select

from nowtleft.api.pagination import fetch_page
from nowtleft.dishes.models import Dish
from nowtleft.errors import FieldError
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
