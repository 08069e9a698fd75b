from uuid import UUID

from sqlalchemy import bindparam, select

from homerow.accounts.models import SignedInUser
from homerow.attendance.models import AttendanceRecord
from homerow.core.clock import convert_to_college_time, get_current_time
from homerow.core.rows import fetch_row
from homerow.core.schemas import Values
from homerow.courses.models import Course
from homerow.errors import ApiError, InvalidFieldsError
from homerow.submissions.operations import (
    create_idempotently,
    insert_device_submission,
    insert_staff_submission,
    validate_recorded_at,
)
from homerow.submissions.queries import get_day_start

# FOR KEY SHARE blocks deletion of the course, and no other submission, until the commit.
SELECT_COURSE = (
    select(Course.code, Course.title, Course.archived_at)
    .where(Course.id == bindparam("id"))
    .with_for_update(read=True, key_share=True)
)


def lock_course(course_id: UUID) -> Values:
    course = fetch_row(SELECT_COURSE, id=course_id)
    if course is None:
        raise ApiError(
            422,
            "course_unknown",
            f"No Course has id={course_id}",
            field_errors={"courseId": ["No record has this ID."]},
        )
    return course


def create_attendance_record(values: Values, user: SignedInUser | None) -> Values:
    course_id, recorded_at = values["course_id"], values["recorded_at"]
    course = lock_course(course_id)
    validate_recorded_at(recorded_at)
    # A submission that was queued while the course was still listed is accepted.
    if course["archived_at"] and course["archived_at"] <= recorded_at:
        message = f"courseId={course_id} was archived before recordedAt={recorded_at.isoformat()}"
        raise ApiError(422, "course_archived", message)

    values = values | {"session_date": convert_to_college_time(recorded_at).date()}
    return insert_device_submission(AttendanceRecord, values, user) | {"course": course}


def record_attendance(
    values: Values, user: SignedInUser | None
) -> tuple[Values | AttendanceRecord, bool]:
    """Store a device's submission. Return its record, and whether the record is new."""
    return create_idempotently(
        AttendanceRecord, values, lambda: create_attendance_record(values, user)
    )


def add_attendance_correction(values: Values) -> AttendanceRecord:
    """Store a record that staff enter, for today or any earlier day."""
    lock_course(values["course_id"])
    recorded_at = get_day_start(values["session_date"])
    if recorded_at > get_current_time():
        raise InvalidFieldsError({"sessionDate": ["Must not be in the future."]})
    return insert_staff_submission(AttendanceRecord, values | {"recorded_at": recorded_at})
