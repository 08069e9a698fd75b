from enum import StrEnum, auto


class ImportKind(StrEnum):
    """In dependency order."""

    STUDENTS = auto()
    GRADES = auto()
    PROGRESS = auto()
