from marshmallow import fields

from homerow.core.schemas import (
    CamelCaseSchema,
    CursorQuerySchema,
    StudentId,
    Timestamp,
    UppercaseCode,
)
from homerow.submissions.schemas import (
    StaffSubmissionSchema,
    SubmissionFilterSchema,
    SubmissionRequestSchema,
    SubmissionSchema,
)


class CheckInRequestSchema(SubmissionRequestSchema):
    event_id = fields.UUID(required=True)
    check_in_code = UppercaseCode(required=True)


class CheckInSchema(SubmissionSchema):
    event_id = fields.UUID(required=True)
    event_title = fields.String(required=True, attribute="event.title")
    event_venue = fields.String(required=True, attribute="event.venue")
    checked_in_at = Timestamp(required=True, attribute="recorded_at")


class StaffCheckInRequestSchema(CamelCaseSchema):
    student_id = StudentId(required=True)


class StaffCheckInSchema(CheckInSchema, StaffSubmissionSchema):
    pass


class CheckInPageQuerySchema(SubmissionFilterSchema, CursorQuerySchema):
    pass


class CheckInCountSchema(CamelCaseSchema):
    count = fields.Integer(required=True)
