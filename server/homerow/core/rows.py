"""Rows as dictionaries, for the endpoints that every student calls.

Their statements are built once, with bindparam, and run on the session's connection. That skips the
ORM's entity loading and its autoflush, so flush any pending change that a statement must see.
"""

from typing import Any

from sqlalchemy import Executable

from homerow.core.schemas import Values
from homerow.extensions import db


def fetch_rows(statement: Executable, /, **parameters: Any) -> list[Values]:
    result = db.session.connection().execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def fetch_row(statement: Executable, /, **parameters: Any) -> Values | None:
    rows = fetch_rows(statement, **parameters)
    return rows[0] if rows else None
