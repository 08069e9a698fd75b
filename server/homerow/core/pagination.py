"""Keyset pagination, whose cost does not depend on the page's position."""

from collections.abc import Sequence
from typing import Any, TypedDict

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import Select, cast, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from homerow.errors import InvalidFieldsError
from homerow.extensions import db

PAGE_SIZE = 50

SortColumns = Sequence[InstrumentedAttribute[Any]]


class Page(TypedDict):
    items: Sequence[Any]
    next_cursor: str | None


def select_page(
    statement: Select[Any],
    sort_columns: SortColumns,
    cursor: str | None,
    *,
    is_descending: bool = True,
) -> Page:
    """Return the page after cursor. sort_columns must be non-null and unique together."""
    serializer = URLSafeSerializer(
        current_app.config["SECRET_KEY"], salt=",".join(map(str, sort_columns))
    )
    if cursor:
        try:
            cursor_values = zip(sort_columns, serializer.loads(cursor), strict=True)
        except BadData:
            raise InvalidFieldsError({"cursor": ["Not a cursor of this list."]}) from None
        sort_key = tuple_(*sort_columns)
        last_key = tuple_(*(cast(literal(value), column.type) for column, value in cursor_values))
        statement = statement.where(sort_key < last_key if is_descending else sort_key > last_key)

    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    records = db.session.scalars(statement.order_by(*ordering).limit(PAGE_SIZE + 1)).all()
    if len(records) <= PAGE_SIZE:
        return Page(items=records, next_cursor=None)
    last_values = [str(getattr(records[PAGE_SIZE - 1], column.key)) for column in sort_columns]
    return Page(items=records[:PAGE_SIZE], next_cursor=serializer.dumps(last_values))
