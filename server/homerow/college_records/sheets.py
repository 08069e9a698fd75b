"""Conversion of a CSV or XLSX file to rows of text."""

import csv
import re
from collections.abc import Callable, Iterator, Sequence
from functools import cache, partial
from io import BytesIO, StringIO
from itertools import islice
from pathlib import Path
from typing import Any, NamedTuple
from zipfile import BadZipFile, ZipFile

from charset_normalizer import from_bytes
from openpyxl import Workbook, load_workbook

from homerow.college_records.columns import HEADER_SEARCH_ROW_COUNT, Column, count_mentioned_columns
from homerow.college_records.findings import InvalidFileError

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 20 * MEGABYTE
MAX_UNZIPPED_BYTES = 200 * MEGABYTE
MAX_SNIFFED_LENGTH = 2_000
# A short file fits many single-byte encodings, and only one of them spells its names correctly.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
UNCALCULATED_FORMULA = "#UNCALCULATED!"
UNREADABLE_FILE_MESSAGE = (
    "The file is damaged, incomplete or of another type. Save it again as CSV UTF-8 or XLSX."
)


class Sheet(NamedTuple):
    title: str
    # Each row with its number as a spreadsheet shows it.
    rows: Iterator[tuple[int, list[str]]]
    is_csv: bool = False
    lacks_final_newline: bool = False


def read_sheets(path: Path, columns: Sequence[Column]) -> list[Sheet]:
    try:
        with path.open("rb") as file:
            content = file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise InvalidFileError(f"The file can't be opened: {error.strerror}.") from error
    if len(content) > MAX_FILE_BYTES:
        raise InvalidFileError(f"The file is larger than {MAX_FILE_BYTES // MEGABYTE} MB.")
    if not content.strip():
        raise InvalidFileError("The file is empty.")
    return read_workbook(content) if content.startswith(b"PK\3\4") else [read_csv(content, columns)]


def read_csv(content: bytes, columns: Sequence[Column]) -> Sheet:
    decoded = from_bytes(content, cp_isolation=ENCODINGS).best()
    if decoded is None:
        raise InvalidFileError(UNREADABLE_FILE_MESSAGE)
    text = str(decoded)
    rows = read_csv_rows(text, detect_delimiter(text, columns))
    return Sheet("", rows, is_csv=True, lacks_final_newline=not text.endswith(("\n", "\r")))


def detect_delimiter(text: str, columns: Sequence[Column]) -> str:
    # Title rows and decimal commas mislead the sniffer, so its sample is the header line.
    lines = islice(StringIO(text, newline=None), HEADER_SEARCH_ROW_COUNT)
    header_line = max(lines, key=lambda line: count_mentioned_columns(line, columns), default="")
    try:
        return csv.Sniffer().sniff(header_line[:MAX_SNIFFED_LENGTH], ",;\t|").delimiter
    except csv.Error as error:
        headings = ", ".join(column.heading for column in columns)
        raise InvalidFileError(
            f"No header row was found. It needs these columns, separated by commas, semicolons "
            f"or tabs: {headings}."
        ) from error


def read_csv_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    lines = StringIO(text, newline=None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, 1):
            yield row_number, cells
    except csv.Error as error:
        message = "A quotation mark is misplaced or never closed. The file may be incomplete."
        raise InvalidFileError(message, row_number + 1) from error


def read_workbook(content: bytes) -> list[Sheet]:
    try:
        with ZipFile(BytesIO(content)) as archive:
            if sum(member.file_size for member in archive.infolist()) > MAX_UNZIPPED_BYTES:
                raise InvalidFileError(
                    f"The workbook is larger than {MAX_UNZIPPED_BYTES // MEGABYTE} MB unzipped."
                )
            # Export libraries set this flag and store 0, or nothing, as each formula's result.
            # openpyxl reports the flag as set when it is absent.
            is_calculated = b'fullCalcOnLoad="1"' not in archive.read("xl/workbook.xml")
        formulas = load_workbook(BytesIO(content), read_only=True)
    except (BadZipFile, KeyError) as error:
        raise InvalidFileError(UNREADABLE_FILE_MESSAGE) from error
    # openpyxl loads either the formulas or their results, which only a formula cell needs.
    load_results = cache(partial(load_workbook, BytesIO(content), read_only=True, data_only=True))
    return [
        Sheet(sheet.title, read_worksheet_rows(sheet, load_results, is_calculated))
        for sheet in formulas.worksheets
        if sheet.sheet_state == "visible"
    ]


def enumerate_rows(worksheet: Any) -> Iterator[tuple[int, Any]]:
    # Some exporters declare too small a range, and openpyxl would drop the cells outside it.
    worksheet.reset_dimensions()
    return enumerate(worksheet.iter_rows(), 1)


def read_worksheet_rows(
    formula_sheet: Any, load_results: Callable[[], Workbook], is_calculated: bool
) -> Iterator[tuple[int, list[str]]]:
    result_rows = None
    for row_number, cells in enumerate_rows(formula_sheet):
        texts = [format_cell(cell) for cell in cells]
        if formula_indexes := [index for index, cell in enumerate(cells) if cell.data_type == "f"]:
            result_rows = result_rows or enumerate_rows(load_results()[formula_sheet.title])
            results = next(row for number, row in result_rows if number == row_number)
            for index in formula_indexes:
                texts[index] = format_formula_result(results[index], is_calculated)
        yield row_number, texts


def format_formula_result(cell: Any, is_calculated: bool) -> str:
    has_result = cell.value is not None or cell.data_type == "str"
    return format_cell(cell) if is_calculated and has_result else UNCALCULATED_FORMULA


def format_cell(cell: Any) -> str:
    """Return the cell's text, applying the number formats that change what a number means."""
    if cell.value is None:
        return ""
    if cell.data_type != "n":
        return str(cell.value)
    # A quoted or escaped % is a literal, which does not scale the number.
    number_format = re.sub(r'"[^"]*"|[\\_].', "", cell.number_format)
    if "%" in number_format:
        return f"{cell.value * 100:.15g}%"
    text = f"{cell.value:.15g}"
    return text.zfill(len(number_format)) if set(number_format) == {"0"} else text
