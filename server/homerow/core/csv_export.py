"""Streamed CSV downloads for spreadsheets."""

import codecs
import csv
import io
import re
from collections.abc import Callable, Iterable, Iterator, Sequence
from datetime import datetime
from itertools import chain, islice
from typing import Any

from flask import Response, stream_with_context
from flask_smorest import Blueprint
from sqlalchemy import Executable
from werkzeug.utils import secure_filename

from homerow.core.clock import convert_to_college_time
from homerow.extensions import db

# A gevent worker serves other requests while it waits for a batch, so a batch is kept short.
BATCH_ROW_COUNT = 250
# A spreadsheet that splits on semicolons or tabs starts a cell after each, and after a line break.
FORMULA_START = re.compile(r"""(?<![^;\t\r\n])(?=(?:[^\S\t\r\n]|")*[-=+@])""")


def document_csv_response(view: Callable[..., Response]) -> Callable[..., Response]:
    content = {"text/csv": {"schema": {"type": "string"}}}
    return Blueprint.doc(responses={200: {"description": "A CSV file", "content": content}})(view)


def stream_rows(statement: Executable) -> Iterator[Any]:
    """Yield the rows of statement from a server-side cursor, which opens on the first iteration."""
    # The cursor needs a transaction, which a read request does not otherwise have.
    db.session.close()
    db.session.connection(execution_options={"isolation_level": "READ COMMITTED"})
    with db.session.execute(statement.execution_options(yield_per=BATCH_ROW_COUNT)) as rows:
        yield from rows


def format_cell(value: Any) -> Any:
    if isinstance(value, str):
        return FORMULA_START.sub("'", value)
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if isinstance(value, datetime):
        return convert_to_college_time(value).strftime("%Y-%m-%d %H:%M:%S")
    return value


def encode_rows(rows: Iterator[Sequence[Any]]) -> Iterator[bytes]:
    # Without the byte order mark, Excel decodes the file with the system's legacy code page.
    yield codecs.BOM_UTF8
    while batch := list(islice(rows, BATCH_ROW_COUNT)):
        buffer = io.StringIO()
        csv.writer(buffer).writerows(map(format_cell, row) for row in batch)
        yield buffer.getvalue().encode()


def create_csv_response(
    filename: str, header: Sequence[str], rows: Iterable[Sequence[Any]]
) -> Response:
    """Return a download. rows is read after the view's session closes, so use stream_rows."""
    content = stream_with_context(encode_rows(chain([header], rows)))
    response = Response(content, mimetype="text/csv")
    response.headers.set("Content-Disposition", "attachment", filename=secure_filename(filename))
    return response
