"""Location of the table in a file, and checks that each of its rows is complete."""

import re
import unicodedata
from collections.abc import Iterator, Sequence
from itertools import islice
from pathlib import Path

from homerow.college_records.columns import (
    HEADER_SEARCH_ROW_COUNT,
    Column,
    get_column_index,
    list_missing_columns,
)
from homerow.college_records.findings import Findings, InvalidFileError, quote_text
from homerow.college_records.sheets import Sheet, read_sheets

MAX_ROW_COUNT = 200_000

Rows = Iterator[tuple[int, list[str]]]


def read_table(path: Path, columns: Sequence[Column], faults: Findings) -> Rows:
    """Yield the number of each data row, and its text in the order of columns."""
    sheet, header = find_header(read_sheets(path, columns), columns)
    indexes = [get_column_index(header, column) for column in columns]
    rows = read_data_rows(sheet, header)
    if sheet.lacks_final_newline:
        rows = check_final_row(rows, len(header), indexes)
    for row_number, cells in rows:
        if sheet.is_csv and not max(indexes) < len(cells) <= len(header):
            faults.add_finding(
                f"The header has {len(header)} columns, but this row has {len(cells)}. It may be "
                "incomplete, or a value that contains the separator may need quotation marks.",
                row_number,
            )
            continue
        padded_cells = cells + [""] * (len(header) - len(cells))
        yield row_number, [normalize_text(padded_cells[index]) for index in indexes]


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", " ".join(text.split()))


def find_header(sheets: Sequence[Sheet], columns: Sequence[Column]) -> tuple[Sheet, list[str]]:
    """Return the only sheet that has every column, advanced past its header, and that header."""
    matches = []
    fewest_missing = columns
    for sheet in sheets:
        for _, cells in islice(sheet.rows, HEADER_SEARCH_ROW_COUNT):
            missing_columns = list_missing_columns(cells, columns)
            if not missing_columns:
                matches.append((sheet, cells))
                break
            fewest_missing = min(fewest_missing, missing_columns, key=len)
    if not matches:
        headings = ", ".join(column.heading for column in fewest_missing)
        raise InvalidFileError(f"The header row has no column for: {headings}.")
    if len(matches) > 1:
        titles = " and ".join(quote_text(sheet.title) for sheet, _ in matches[:2])
        raise InvalidFileError(f"Sheets {titles} both have these columns. Put every row on one.")
    return matches[0]


def read_data_rows(sheet: Sheet, header: list[str]) -> Rows:
    row_count = 0
    for row_number, cells in sheet.rows:
        # A paginated report repeats its header.
        if cells == header or not "".join(cells).strip():
            continue
        row_count += 1
        if row_count > MAX_ROW_COUNT:
            raise InvalidFileError(f"The file has more than {MAX_ROW_COUNT:,} rows.")
        yield row_number, cells
    if row_count == 0:
        raise InvalidFileError("The file has no rows below its header.")


def check_final_row(rows: Rows, column_count: int, indexes: Sequence[int]) -> Rows:
    """Yield rows, then refuse a file that seems to stop inside its final row.

    A truncated value can be valid (15/01/20 from 15/01/2027), and many complete files lack a final
    newline, so the final value's pattern is compared with those above it.
    """
    earlier_patterns = set()
    row_number, cells = next(rows)
    for next_row in rows:
        yield row_number, cells
        earlier_patterns.add(mask_digits(cells[-1]))
        row_number, cells = next_row
    pattern = mask_digits(cells[-1])
    is_value_truncated = (
        column_count - 1 in indexes
        and pattern not in {"", *earlier_patterns}
        and any(earlier_pattern.startswith(pattern) for earlier_pattern in earlier_patterns)
    )
    if is_value_truncated or len(cells) < column_count:
        raise InvalidFileError(
            f"The file seems incomplete: it stops at {quote_text(cells[-1])}. Export it again or, "
            "if this row is complete, add a line break after it.",
            row_number,
        )
    yield row_number, cells


def mask_digits(text: str) -> str:
    """Replace each digit with 9, except a lone 0, which starts no longer number."""
    return re.sub(r"(?!^0$)\d", "9", text.strip())
