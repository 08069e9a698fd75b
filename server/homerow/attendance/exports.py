from flask import Response

from homerow.attendance.models import AttendanceRecord
from homerow.core.schemas import Values
from homerow.courses.models import Course
from homerow.submissions.exports import create_submission_export

SESSION_COLUMNS = {
    "Course code": Course.code,
    "Course": Course.title,
    "Session date": AttendanceRecord.session_date,
}


def create_attendance_export(filters: Values) -> Response:
    return create_submission_export(
        "attendance.csv", AttendanceRecord, AttendanceRecord.course, SESSION_COLUMNS, filters
    )
