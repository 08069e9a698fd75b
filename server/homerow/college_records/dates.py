"""Parsing of release times."""

import re
from datetime import UTC, datetime
from functools import lru_cache
from zoneinfo import ZoneInfo

import dateutil.parser

from homerow.college_records.cells import BLANK_TEXTS
from homerow.college_records.findings import InvalidCellError

# dateutil fills in a missing day or year and ignores an unknown zone, which could release a grade
# early, so it is given only text that matches this pattern.
COMPLETE_DATE = re.compile(
    r"""
    ((mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\ )?
    (
        (?P<year_first>\d{4}-\d\d-\d\d | \d{4}[/.]\d\d?[/.]\d\d? | 20\d\d[01]\d{3})
        | (?P<first>\d\d?)[-/.](?P<second>\d\d?)[-/.](?P<year>\d{4}|\d\d)
        | ([0-2]?\d|3[01])(st|nd|rd|th)?[-/\ ]?
            (jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]*\.?,?[-/\ ]?(\d{4}|\d\d)
        | (jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]*\.?\ \d\d?(st|nd|rd|th)?,?\ \d{4}
    )
    (
        (T|,?\ |\ at\ )
        (\d\d?:\d\d(:\d\d(\.\d+)?)?(\ ?[ap]m)? | \d\d?\ ?[ap]m)
        (\ ?((?-i:Z|UTC|GMT)|[+-][01]\d(:?[0-5]\d)?))?
    )?
    """,
    re.ASCII | re.IGNORECASE | re.VERBOSE,
)
# Excludes the dates that databases use for "none", such as 1970-01-01 and 9999-12-31.
RELEASE_YEARS = range(2001, 2100)
INVALID_DATE_MESSAGE = "is not a complete date. Write it as 2027-01-15 or 2027-01-15 09:00."


@lru_cache(maxsize=10_000)
def parse_release_time(text: str, time_zone: ZoneInfo, date_order: str | None) -> datetime | None:
    """Return the time in UTC, or None if text is blank. Without an offset it is in time_zone."""
    if text in BLANK_TEXTS:
        return None
    if re.fullmatch(r"\d{5}([.,]\d+)?", text):
        # Spreadsheets count days from either 1900 or 1904, so the number is ambiguous.
        raise InvalidCellError("is a spreadsheet's day number. Format the column as a date.")
    match = COMPLETE_DATE.fullmatch(text)
    if not match:
        raise InvalidCellError(INVALID_DATE_MESSAGE)
    try:
        timestamp = dateutil.parser.parse(text, dayfirst=is_day_first(match, date_order))
    except (ValueError, OverflowError) as error:
        raise InvalidCellError(INVALID_DATE_MESSAGE) from error
    if timestamp.year not in RELEASE_YEARS:
        raise InvalidCellError("is not a real release date. Leave it empty until there is one.")
    timestamp = timestamp.replace(tzinfo=timestamp.tzinfo or time_zone)
    # When the clocks change a local time has two readings, and the later one is never early.
    return max(timestamp.replace(fold=fold).astimezone(UTC) for fold in (0, 1))


def is_day_first(match: re.Match[str], date_order: str | None) -> bool:
    if not match["first"]:
        return not match["year_first"]
    first, second = int(match["first"]), int(match["second"])
    if max(first, second) > 31:
        raise InvalidCellError(INVALID_DATE_MESSAGE)
    if date_order is None:
        if len(match["year"]) == 2 or (first != second and max(first, second) <= 12):
            raise InvalidCellError(
                "can be read as more than one date. Write it as 2027-01-15, or set "
                "COLLEGE_DATE_ORDER to DMY or MDY on the server."
            )
        return first > 12
    # dateutil would swap this date's day and month, and misread the file's ambiguous dates.
    if (second if date_order == "DMY" else first) > 12:
        raise InvalidCellError(
            f"does not follow the server's COLLEGE_DATE_ORDER of {date_order}. "
            "Write it as 2027-01-15."
        )
    return date_order == "DMY"
