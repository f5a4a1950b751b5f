"""Keyset pagination, whose cost does not grow with the page's position in the list."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from marshmallow import fields, validate
from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from nowtleft.api.fields import StorableString
from nowtleft.api.schemas import RequestSchema, ResponseSchema
from nowtleft.database import db
from nowtleft.errors import FieldError

MAXIMUM_PAGE_SIZE = 100
DEFAULT_PAGE_SIZE = 50

Item = TypeVar("Item")
CursorInteger = Annotated[int, Field(ge=0, lt=2**31)]
"""A count or a position, within the range of a PostgreSQL integer."""


class PageLimit(fields.Integer):
    def __init__(self, default: int | None) -> None:
        super().__init__(load_default=default, validate=validate.Range(1, MAXIMUM_PAGE_SIZE))


class PageQuerySchema(RequestSchema):
    limit = PageLimit(DEFAULT_PAGE_SIZE)
    cursor = StorableString(load_default=None, validate=validate.Length(max=500))


class ShortListQuerySchema(PageQuerySchema):
    """For slice_page. Without limit, the page is the whole list."""

    limit = PageLimit(None)


class PageSchema(ResponseSchema):
    """A subclass adds the items field."""

    next_cursor = fields.String(allow_none=True)


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: str | None = None


def encode_cursor(sort_key: Sequence[Any]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    tuple_type: Any = tuple
    item_types = [CursorInteger if value_type is int else value_type for value_type in value_types]
    try:
        sort_key: tuple[Any, ...] = TypeAdapter(tuple_type[*item_types]).validate_json(
            urlsafe_b64decode(cursor)
        )
    except ValueError:
        raise FieldError("cursor", "Use the nextCursor value of the previous page.") from None
    return sort_key


def fetch_page(
    statement: Select[Item],
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    limit: int,
    cursor: str | None,
    *,
    is_descending: bool = False,
) -> Page[Item]:
    """Return the page after cursor. sort_columns must be non-null and together unique."""
    if cursor:
        values = decode_cursor(cursor, [column.type.python_type for column in sort_columns])
        row_key = tuple_(*sort_columns)
        cursor_key = tuple_(*map(literal, values, (column.type for column in sort_columns)))
        statement = statement.where(row_key < cursor_key if is_descending else row_key > cursor_key)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    items = db.session.scalars(statement.order_by(*ordering).limit(limit + 1)).all()
    if len(items) <= limit:
        return Page(items)
    last_key = [getattr(items[limit - 1], column.key) for column in sort_columns]
    return Page(items[:limit], encode_cursor(last_key))


def slice_page(items: Sequence[Item], limit: int | None, cursor: str | None) -> Page[Item]:
    """Return the page after cursor of a list that is short enough to load whole."""
    start = decode_cursor(cursor, [int])[0] if cursor else 0
    end = start + (limit or len(items))
    return Page(items[start:end], encode_cursor([end]) if end < len(items) else None)
