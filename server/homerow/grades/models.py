"""Copies of the college's records, written only by the imports in homerow.college_records.

student_id has no foreign key, so a student list that omits someone by mistake deletes no results.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from homerow.accounts.models import create_student_id_constraint
from homerow.core.models import Base, Record
from homerow.grades.constants import MAX_SCORE, ProgressStatus
from homerow.modules.models import CREDITS_PER_YEAR


class Grade(Record):
    __tablename__ = "grades"
    __table_args__ = (
        create_student_id_constraint(),
        CheckConstraint(f"score BETWEEN 0 AND {MAX_SCORE}", name="score_range"),
    )

    student_id: Mapped[str] = mapped_column(index=True)
    module_id: Mapped[UUID] = mapped_column(ForeignKey("modules.id"), index=True)
    assessment: Mapped[str]
    # Null for an unreleased result without a score, which is stored only to hide module progress.
    score: Mapped[float | None]
    letter: Mapped[str]
    released_at: Mapped[datetime | None]


class GradeSync(Base):
    """The one row that dates the stored grades, written in the same transaction as they are."""

    __tablename__ = "grade_sync"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    synced_at: Mapped[datetime]


class ModuleProgress(Base):
    __tablename__ = "module_progress"
    __table_args__ = (
        create_student_id_constraint(),
        CheckConstraint(
            f"credits_earned BETWEEN 0 AND {CREDITS_PER_YEAR}", name="credits_earned_range"
        ),
    )

    student_id: Mapped[str] = mapped_column(primary_key=True)
    module_id: Mapped[UUID] = mapped_column(ForeignKey("modules.id"), primary_key=True, index=True)
    status: Mapped[ProgressStatus]
    credits_earned: Mapped[int]
