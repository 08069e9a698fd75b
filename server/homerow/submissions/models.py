from datetime import datetime, timedelta
from typing import ClassVar
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, declared_attr, foreign, mapped_column, relationship

from homerow.accounts.models import Student
from homerow.core.models import Record

LATE_ARRIVAL_THRESHOLD = timedelta(minutes=15)


class Submission(Record):
    """The columns that an attendance record and a check-in share."""

    __abstract__ = True
    UNIQUE_COLUMN_NAMES: ClassVar[tuple[str, ...]]
    DUPLICATE_ERROR_CODE: ClassVar[str]

    student_id: Mapped[str]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    recorded_at: Mapped[datetime]
    received_at: Mapped[datetime]
    verified: Mapped[bool] = mapped_column(default=False)
    added_by_staff: Mapped[bool] = mapped_column(default=False)

    # No foreign key, because a student ID is valid before it is on the student list.
    @declared_attr
    @classmethod
    def student(cls) -> Mapped[Student | None]:
        return relationship(
            Student,
            primaryjoin=lambda: foreign(cls.student_id) == Student.student_id,
            viewonly=True,
        )

    @hybrid_property
    def received_late(self) -> bool:
        delay = self.received_at - self.recorded_at
        return delay > LATE_ARRIVAL_THRESHOLD and not self.added_by_staff

    @received_late.inplace.expression
    @classmethod
    def _build_received_late_expression(cls) -> ColumnElement[bool]:
        delay = cls.received_at - cls.recorded_at
        return (delay > LATE_ARRIVAL_THRESHOLD) & ~cls.added_by_staff
