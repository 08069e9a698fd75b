from marshmallow import fields
from marshmallow.validate import OneOf

from homerow.core.schemas import CamelCaseSchema, CursorQuerySchema, StudentId, Timestamp
from homerow.submissions.schemas import (
    CollegeDate,
    StaffSubmissionSchema,
    SubmissionFilterSchema,
    SubmissionRequestSchema,
    SubmissionSchema,
)


class AttendanceRequestSchema(SubmissionRequestSchema):
    course_id = fields.UUID(required=True)


class AttendanceRecordSchema(SubmissionSchema):
    course_id = fields.UUID(required=True)
    course_code = fields.String(required=True, attribute="course.code")
    course_title = fields.String(required=True, attribute="course.title")
    session_date = CollegeDate(required=True)
    recorded_at = Timestamp(required=True)


class AttendanceHistoryItemSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    kind = fields.String(required=True, validate=OneOf(["attendance", "check_in"]))
    title = fields.String(required=True, metadata={"description": "Of the course or the event."})
    course_code = fields.String(required=True, allow_none=True)
    course_id = fields.UUID(required=True, allow_none=True)
    event_id = fields.UUID(required=True, allow_none=True)
    recorded_at = Timestamp(required=True)
    verified = fields.Boolean(required=True)
    added_by_staff = fields.Boolean(
        required=True,
        metadata={"description": "If true, recordedAt is the start of the day or of the event."},
    )


class StaffAttendanceRequestSchema(CamelCaseSchema):
    student_id = StudentId(required=True)
    course_id = fields.UUID(required=True)
    session_date = CollegeDate(required=True)


class StaffAttendanceRecordSchema(AttendanceRecordSchema, StaffSubmissionSchema):
    pass


class AttendanceFilterSchema(SubmissionFilterSchema):
    course_id = fields.UUID()


class AttendancePageQuerySchema(AttendanceFilterSchema, CursorQuerySchema):
    pass
