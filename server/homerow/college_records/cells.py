"""Conversion of one cell's text to a value. Each parser raises InvalidCellError."""

import re

from marshmallow import ValidationError
from openpyxl.cell.cell import ERROR_CODES

from homerow.college_records.columns import normalize_name
from homerow.college_records.findings import InvalidCellError
from homerow.college_records.sheets import UNCALCULATED_FORMULA
from homerow.core.schemas import MAX_TITLE_LENGTH, UNSTORABLE_CHARACTER, EmailAddress
from homerow.grades.constants import MAX_SCORE, ProgressStatus

MAX_LETTER_LENGTH = 20
BLANK_TEXTS = {"", "-", "–", "—"}
EMAIL_FIELD = EmailAddress()
STATUSES_BY_NAME = {normalize_name(status): status for status in ProgressStatus} | {
    "pass": ProgressStatus.PASSED,
    "fail": ProgressStatus.FAILED,
}


def validate_cell(text: str) -> None:
    if text == UNCALCULATED_FORMULA:
        raise InvalidCellError(
            "stands for a formula with no saved result. Recalculate the workbook and save it again."
        )
    if text in ERROR_CODES:
        raise InvalidCellError("is a spreadsheet error. Correct the formula.")
    if UNSTORABLE_CHARACTER.search(text):
        raise InvalidCellError("contains a character that is not text.")


def parse_optional_text(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise InvalidCellError(f"is longer than {max_length} characters.")
    return text


def parse_title(text: str) -> str:
    if not text:
        raise InvalidCellError("is empty.")
    return parse_optional_text(text, MAX_TITLE_LENGTH)


def parse_letter(text: str) -> str:
    return parse_optional_text(text, MAX_LETTER_LENGTH)


def parse_student_id(text: str) -> str:
    # Exports write ="0045678" or '0045678 so that a spreadsheet keeps the zeros.
    student_id = text.strip("=\"'")
    if re.fullmatch("[0-9]{7}", student_id):
        return student_id
    if re.fullmatch("[0-9]{1,6}", student_id):
        raise InvalidCellError(
            "has fewer than 7 digits. A spreadsheet has probably removed its leading zeros: "
            "format the column as text and export again."
        )
    raise InvalidCellError("is not a 7-digit student ID.")


def parse_email(text: str, email_domain: str) -> str:
    try:
        email = EMAIL_FIELD.deserialize(text)
    except ValidationError as error:
        raise InvalidCellError("is not an email address.") from error
    if not email.endswith(f"@{email_domain}"):
        raise InvalidCellError(f"is not a college address. Students sign in at @{email_domain}.")
    return email


def parse_year(text: str) -> int:
    if match := re.fullmatch(r"(?:year|yr|y)? ?([12])(?:[.,]0+)?", text.lower()):
        return int(match[1])
    raise InvalidCellError("is not year 1 or 2.")


def parse_number(text: str) -> float | None:
    """Return the value of an unsigned number with a decimal point or comma, or None."""
    is_number = re.fullmatch("[0-9]+([.,][0-9]+)?([Ee][+-][0-9]+)?", text)
    return float(text.replace(",", ".")) if is_number else None


def parse_score(text: str) -> float | None:
    """Return None where the student has no score."""
    if text in BLANK_TEXTS or text.upper() in {"ABS", "ABSENT"}:
        return None
    score = parse_number(text.removesuffix("%").rstrip())
    if score is None or score > MAX_SCORE:
        raise InvalidCellError(f"is not a score from 0 to {MAX_SCORE}.")
    return round(score, 2)


def parse_credits(text: str, max_credits: int) -> int | None:
    if text in BLANK_TEXTS:
        return None
    credit_count = parse_number(text)
    if credit_count is None or credit_count > max_credits or not credit_count.is_integer():
        raise InvalidCellError(f"is not a whole number from 0 to {max_credits}.")
    return int(credit_count)


def parse_status(text: str) -> ProgressStatus:
    if status := STATUSES_BY_NAME.get(normalize_name(text)):
        return status
    raise InvalidCellError("is not one of: Not started, In progress, Passed, Failed.")
