"""A student's attendance records and check-ins, as one list."""

from sqlalchemy import Executable, bindparam, desc, literal, null, select, union_all

from homerow.accounts.models import SignedInUser
from homerow.attendance.models import AttendanceRecord
from homerow.check_ins.models import CheckIn
from homerow.core.rows import fetch_rows
from homerow.core.schemas import Values
from homerow.courses.models import Course
from homerow.events.models import Event

SELECT_HISTORY: Executable = union_all(
    select(
        AttendanceRecord.id,
        literal("attendance").label("kind"),
        Course.title,
        Course.code.label("course_code"),
        AttendanceRecord.course_id,
        null().label("event_id"),
        AttendanceRecord.recorded_at,
        AttendanceRecord.verified,
        AttendanceRecord.added_by_staff,
    )
    .join(AttendanceRecord.course)
    .where(AttendanceRecord.student_id == bindparam("student_id")),
    select(
        CheckIn.id,
        literal("check_in"),
        Event.title,
        null().label("course_code"),
        null().label("course_id"),
        CheckIn.event_id,
        CheckIn.recorded_at,
        CheckIn.verified,
        CheckIn.added_by_staff,
    )
    .join(CheckIn.event)
    .where(CheckIn.student_id == bindparam("student_id")),
).order_by(desc("recorded_at"), "id")


def list_attendance_history(user: SignedInUser) -> list[Values]:
    """Return the records of user's student ID, whoever sent them. An unlinked user has none."""
    return fetch_rows(SELECT_HISTORY, student_id=user.student_id)
