from enum import StrEnum, auto

MAX_SCORE = 100


class ProgressStatus(StrEnum):
    NOT_STARTED = auto()
    IN_PROGRESS = auto()
    PASSED = auto()
    FAILED = auto()
