"""The columns of the three exports, and recognition of their headings."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from homerow.college_records.findings import InvalidFileError, quote_text

HEADER_SEARCH_ROW_COUNT = 50


class Column(NamedTuple):
    heading: str
    synonyms: tuple[str, ...]


STUDENT_ID = Column(
    "Student ID",
    ("ID", "ID number", "Student number", "Student no", "Student ref", "Learner ID", "Learner ref"),
)
EMAIL = Column("Email", ("Email address", "Student email", "College email"))
NAME = Column("Name", ("Full name", "Student name", "Learner name", "Display name"))
YEAR = Column("Year", ("Programme year", "Program year", "Year of study", "Study year"))
MODULE = Column("Module", ("Module code", "Module ID", "Unit", "Unit code", "Course code"))
ASSESSMENT = Column("Assessment", ("Assessment name", "Assessment title", "Assignment"))
SCORE = Column("Score", ("Mark", "Marks", "Percent", "Percentage"))
GRADE = Column("Grade", ("Letter", "Letter grade", "Grade letter"))
# "Date" is no synonym: the date of an exam would release its grades early.
RELEASED = Column("Released", ("Release date", "Released at", "Released on", "Date released"))
STATUS = Column("Status", ("Module status", "Outcome", "Result"))
CREDITS_EARNED = Column("Credits earned", ("Credits", "Credits awarded", "Credits achieved"))


def normalize_name(text: str) -> str:
    """Remove differences of case, spacing and punctuation."""
    return re.sub(r"[\W_]+", "", text).casefold()


def list_names(column: Column) -> list[str]:
    return [normalize_name(name) for name in (column.heading, *column.synonyms)]


def count_mentioned_columns(line: str, columns: Sequence[Column]) -> int:
    normalized_line = normalize_name(line)
    return sum(any(name in normalized_line for name in list_names(column)) for column in columns)


def list_missing_columns(cells: Sequence[str], columns: Sequence[Column]) -> list[Column]:
    headings = {normalize_name(cell) for cell in cells}
    return [column for column in columns if headings.isdisjoint(list_names(column))]


def get_column_index(header: Sequence[str], column: Column) -> int:
    """Return the index of the column's heading or, if that is absent, of its only synonym."""
    heading, *synonyms = list_names(column)
    names = [normalize_name(cell) for cell in header]
    indexes = [index for index, name in enumerate(names) if name == heading]
    indexes = indexes or [index for index, name in enumerate(names) if name in synonyms]
    if len(indexes) > 1:
        raise InvalidFileError(
            f"Two columns could be {column.heading}: {quote_text(header[indexes[0]])} and "
            f"{quote_text(header[indexes[1]])}. Remove or rename one."
        )
    return indexes[0]
