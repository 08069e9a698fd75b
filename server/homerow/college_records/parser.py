"""Validation of a whole export, without a database or an app context."""

from collections import Counter
from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence, Set
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial
from pathlib import Path
from typing import Any, NamedTuple
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from homerow.college_records import cells, columns
from homerow.college_records.columns import Column
from homerow.college_records.dates import parse_release_time
from homerow.college_records.findings import (
    Findings,
    InvalidCellError,
    InvalidFileError,
    quote_text,
)
from homerow.college_records.kinds import ImportKind
from homerow.college_records.tables import read_table
from homerow.grades.constants import ProgressStatus

GRADE_ID_NAMESPACE = UUID("6f0f6f55-3b0c-4d0e-9a57-0b8d5c1f7e42")
# Of several attempts at a module, the one whose status is last in this list is stored.
STATUS_PRECEDENCE = [
    ProgressStatus.NOT_STARTED,
    ProgressStatus.FAILED,
    ProgressStatus.IN_PROGRESS,
    ProgressStatus.PASSED,
]

CellParsers = Mapping[Column, Callable[[str], Any]]


class ResultKey(NamedTuple):
    student_id: str
    module_code: str


@dataclass(frozen=True)
class ParseRequest:
    kind: ImportKind
    path: Path
    email_domain: str
    current_time: datetime
    time_zone: ZoneInfo
    date_order: str | None
    max_credits: int
    student_ids: Set[str]
    module_ids_by_code: Mapping[str, UUID]
    held_results: Set[ResultKey] = frozenset()


@dataclass
class ParseReport:
    faults: Findings = field(default_factory=Findings)
    skipped_rows: Findings = field(default_factory=Findings)
    unmatched_results: set[ResultKey] = field(default_factory=set)
    unreleased_results: set[ResultKey] = field(default_factory=set)


class StudentRow(NamedTuple):
    student_id: str
    email: str
    display_name: str
    programme_year: int


class GradeRow(NamedTuple):
    student_id: str
    module_id: UUID
    assessment: str
    score: float | None
    letter: str
    released_at: datetime | None
    id: UUID | None = None


class ProgressRow(NamedTuple):
    student_id: str
    module_id: UUID
    status: ProgressStatus
    credits_earned: int


def parse_export(request: ParseRequest) -> tuple[Sequence[NamedTuple], ParseReport]:
    """Return the rows to store, or no rows if the report has a fault."""
    parse_records = {
        ImportKind.STUDENTS: parse_students,
        ImportKind.GRADES: parse_grades,
        ImportKind.PROGRESS: parse_progress,
    }[request.kind]
    report = ParseReport()
    try:
        rows = parse_records(request, report)
    except InvalidFileError as error:
        report.faults.add_finding(str(error), error.row)
        return [], report
    return [] if report.faults.count else rows, report


def parse_rows(path: Path, parsers: CellParsers, faults: Findings) -> Iterator[tuple[int, list]]:
    """Yield the number and values of each row whose cells are all valid."""
    for row_number, texts in read_table(path, list(parsers), faults):
        values = []
        for (column, parse_cell), text in zip(parsers.items(), texts, strict=True):
            try:
                cells.validate_cell(text)
                values.append(parse_cell(text))
            except InvalidCellError as error:
                message = f"{quote_text(text)} {error}" if text else "The cell is empty."
                faults.add_finding(message, row_number, column.heading)
        if len(values) == len(parsers):
            yield row_number, values


def parse_result_rows(
    request: ParseRequest, report: ParseReport, parsers: CellParsers
) -> Iterator[tuple[int, ResultKey, list]]:
    """Yield the rows of known students and modules, with those two IDs before the other values."""
    parsers = {
        columns.STUDENT_ID: cells.parse_student_id,
        columns.MODULE: cells.parse_title,
        **parsers,
    }
    for row_number, (student_id, code, *values) in parse_rows(request.path, parsers, report.faults):
        key = ResultKey(student_id, code.upper())
        module_id = request.module_ids_by_code.get(key.module_code)
        if student_id not in request.student_ids:
            message = f"{student_id} is not on the student list."
            report.skipped_rows.add_finding(message, row_number, columns.STUDENT_ID.heading)
            report.unmatched_results.add(key)
        elif module_id is None:
            message = f"No module has the code {quote_text(code)}."
            report.skipped_rows.add_finding(message, row_number, columns.MODULE.heading)
            report.unmatched_results.add(key)
        else:
            yield row_number, key, [student_id, module_id, *values]


def parse_students(request: ParseRequest, report: ParseReport) -> Sequence[NamedTuple]:
    parsers: CellParsers = {
        columns.STUDENT_ID: cells.parse_student_id,
        columns.EMAIL: partial(cells.parse_email, email_domain=request.email_domain),
        columns.NAME: cells.parse_title,
        columns.YEAR: cells.parse_year,
    }
    row_numbers: dict[StudentRow, int] = {}
    row_numbers_by_key: dict[str, int] = {}
    for row_number, values in parse_rows(request.path, parsers, report.faults):
        student = StudentRow(*values)
        if student in row_numbers:
            report.skipped_rows.add_finding(f"It repeats row {row_numbers[student]}.", row_number)
            continue
        row_numbers[student] = row_number
        keys = {columns.STUDENT_ID: student.student_id, columns.EMAIL: student.email}
        for column, key in keys.items():
            if row_numbers_by_key.setdefault(key, row_number) != row_number:
                message = f"{key} is also on row {row_numbers_by_key[key]}, with other details."
                report.faults.add_finding(message, row_number, column.heading)
    return list(row_numbers)


def parse_grades(request: ParseRequest, report: ParseReport) -> Sequence[NamedTuple]:
    parsers: CellParsers = {
        columns.ASSESSMENT: cells.parse_title,
        columns.SCORE: cells.parse_score,
        columns.GRADE: cells.parse_letter,
        columns.RELEASED: partial(
            parse_release_time, time_zone=request.time_zone, date_order=request.date_order
        ),
    }
    row_numbers: dict[GradeRow, int] = {}
    for row_number, key, values in parse_result_rows(request, report, parsers):
        grade = GradeRow(*values)
        if is_unreleased := is_unreleased_result(grade, request.current_time):
            report.unreleased_results.add(key)
        if grade.score is None:
            report.skipped_rows.add_finding("There is no score.", row_number, columns.SCORE.heading)
            if is_unreleased:
                row_numbers.setdefault(grade, row_number)
        elif row_numbers.setdefault(grade, row_number) != row_number:
            report.skipped_rows.add_finding(f"It repeats row {row_numbers[grade]}.", row_number)
    scores = {grade.score for grade in row_numbers if grade.score is not None}
    if scores - {0, 1} and max(scores) <= 1:
        message = "No score is above 1, so they seem to be fractions. Write 0.64 as 64 or 64%."
        report.faults.add_finding(message, column=columns.SCORE.heading)
    return list(assign_grade_ids(row_numbers))


def is_unreleased_result(grade: GradeRow, current_time: datetime) -> bool:
    """A row with no score, letter or release time is a placeholder, not a result."""
    if grade.released_at:
        return grade.released_at > current_time
    return grade.score is not None or grade.letter not in cells.BLANK_TEXTS


def assign_grade_ids(grades: Iterable[GradeRow]) -> Iterator[GradeRow]:
    """Derive each ID from the assessment and attempt, so that a corrected grade keeps its ID."""
    attempt_counts: Counter[str] = Counter()
    grades = sorted(grades, key=lambda row: (not row.released_at, row.released_at, row.score or 0))
    for grade in grades:
        key = f"{grade.student_id}/{grade.module_id}/{grade.assessment}"
        attempt_counts[key] += 1
        yield grade._replace(id=uuid5(GRADE_ID_NAMESPACE, f"{key}/{attempt_counts[key]}"))


def parse_progress(request: ParseRequest, report: ParseReport) -> Sequence[NamedTuple]:
    parsers: CellParsers = {
        columns.STATUS: cells.parse_status,
        columns.CREDITS_EARNED: partial(cells.parse_credits, max_credits=request.max_credits),
    }
    attempts = []
    for row_number, key, values in parse_result_rows(request, report, parsers):
        student_id, module_id, status, credits_earned = values
        if status == ProgressStatus.PASSED and credits_earned is None:
            message = "A passed module needs its number of credits."
            report.faults.add_finding(message, row_number, columns.CREDITS_EARNED.heading)
        if key in request.held_results and status in (ProgressStatus.PASSED, ProgressStatus.FAILED):
            message = (
                "It stays in progress, because its grades weren't imported. Import grades first."
            )
            report.skipped_rows.add_finding(message, row_number, columns.STATUS.heading)
            status, credits_earned = ProgressStatus.IN_PROGRESS, 0
        attempts.append(ProgressRow(student_id, module_id, status, credits_earned or 0))
    attempts.sort(key=lambda row: (STATUS_PRECEDENCE.index(row.status), row.credits_earned))
    return list({(row.student_id, row.module_id): row for row in attempts}.values())
