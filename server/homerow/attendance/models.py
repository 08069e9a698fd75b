from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from homerow.accounts.models import create_student_id_constraint
from homerow.courses.models import Course
from homerow.submissions.models import Submission


class AttendanceRecord(Submission):
    UNIQUE_COLUMN_NAMES = ("student_id", "course_id", "session_date")
    DUPLICATE_ERROR_CODE = "attendance_duplicate"

    __tablename__ = "attendance_records"
    __table_args__ = (
        create_student_id_constraint(),
        UniqueConstraint(*UNIQUE_COLUMN_NAMES),
        Index(None, "recorded_at", "id"),
        Index(None, "course_id", "recorded_at", "id"),
    )

    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id"))
    session_date: Mapped[date]
    course: Mapped[Course] = relationship()
