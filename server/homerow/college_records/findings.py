"""Faults and skipped rows. Their messages are written for an administrator."""

from dataclasses import dataclass, field
from typing import TypedDict

MAX_LISTED_FINDINGS = 100
MAX_QUOTED_LENGTH = 60


class Finding(TypedDict):
    row: int | None
    column: str | None
    message: str


@dataclass
class Findings:
    """Counts every finding, and keeps the first MAX_LISTED_FINDINGS."""

    count: int = 0
    items: list[Finding] = field(default_factory=list)

    def add_finding(self, message: str, row: int | None = None, column: str | None = None) -> None:
        self.count += 1
        if self.count <= MAX_LISTED_FINDINGS:
            self.items.append(Finding(row=row, column=column, message=message))


class InvalidFileError(Exception):
    """A fault after which the rest of the file cannot be read."""

    def __init__(self, message: str, row: int | None = None) -> None:
        super().__init__(message)
        self.row = row


class InvalidCellError(Exception):
    """Its message completes a sentence whose subject is the cell's text."""


def quote_text(text: str) -> str:
    # repr escapes NUL and surrogates, which PostgreSQL cannot store.
    return repr(text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}…")


def describe_findings(findings: list[Finding], total_count: int) -> list[str]:
    """Return lines such as "Row 3, Score: ...", and a last line that counts the unlisted ones."""
    lines = []
    for finding in findings:
        row_label = f"Row {finding['row']}" if finding["row"] else None
        location = ", ".join(filter(None, [row_label, finding["column"]]))
        lines.append(f"{location}: {finding['message']}" if location else finding["message"])
    if total_count > len(findings):
        lines.append(f"{total_count - len(findings):,} more not listed.")
    return lines
