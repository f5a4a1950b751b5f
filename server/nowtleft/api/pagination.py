"""Keyset pagination, whose cost does not grow with the page's position in the list."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from marshmallow import fields, validate
from pydantic import TypeAdapter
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


class PageQuerySchema(RequestSchema):
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAXIMUM_PAGE_SIZE)
    )
    cursor = StorableString(load_default=None, validate=validate.Length(max=500))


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
    try:
        sort_key: tuple[Any, ...] = TypeAdapter(tuple_type[*value_types]).validate_json(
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
