from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from homerow.college_records.findings import Finding
from homerow.college_records.kinds import ImportKind
from homerow.core.clock import get_current_time
from homerow.core.models import Base, Record

MAX_UNCONFIRMED_REMOVAL_PERCENT = 20


class ImportSource(StrEnum):
    UPLOAD = auto()
    COMMAND = auto()
    SYNC = auto()


class ImportOutcome(StrEnum):
    # The run is in progress, or its process was killed.
    UNFINISHED = auto()
    APPLIED = auto()
    PREVIEWED = auto()
    REJECTED = auto()
    UNCONFIRMED = auto()


FAILED_OUTCOMES = [ImportOutcome.REJECTED, ImportOutcome.UNCONFIRMED]


class ImportRun(Record):
    """An entry of the import log, which is also the run's report."""

    __tablename__ = "import_runs"
    __table_args__ = (Index(None, "started_at", "id"),)

    kind: Mapped[ImportKind]
    source: Mapped[ImportSource]
    filename: Mapped[str]
    is_dry_run: Mapped[bool] = mapped_column(default=False)
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    outcome: Mapped[ImportOutcome] = mapped_column(default=ImportOutcome.UNFINISHED)
    added_count: Mapped[int] = mapped_column(default=0)
    changed_count: Mapped[int] = mapped_column(default=0)
    removed_count: Mapped[int] = mapped_column(default=0)
    unchanged_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)
    fault_count: Mapped[int] = mapped_column(default=0)
    skipped_rows: Mapped[list[Finding]] = mapped_column(JSONB, default=list)
    faults: Mapped[list[Finding]] = mapped_column(JSONB, default=list)
    # Set only when source is SYNC.
    file_modified_at: Mapped[datetime | None]
    failure_mailed_at: Mapped[datetime | None]

    @property
    def previous_count(self) -> int:
        return self.changed_count + self.removed_count + self.unchanged_count

    @property
    def needs_confirmation(self) -> bool:
        return 100 * self.removed_count > MAX_UNCONFIRMED_REMOVAL_PERCENT * self.previous_count


class ResultHold(Base):
    """Has no foreign keys, because its student or module may not exist yet."""

    __tablename__ = "result_holds"

    student_id: Mapped[str] = mapped_column(primary_key=True)
    module_code: Mapped[str] = mapped_column(primary_key=True)
