from datetime import date
from typing import Any

from marshmallow import fields
from marshmallow.validate import Range

from homerow.core.schemas import SUPPORTED_YEARS, CamelCaseSchema, StudentId, Timestamp


class CollegeDate(fields.Date):
    """A calendar day in COLLEGE_TIME_ZONE."""

    def __init__(self, **kwargs: Any) -> None:
        validator = Range(date(SUPPORTED_YEARS[0], 1, 1), date(SUPPORTED_YEARS[-1], 12, 31))
        super().__init__(validate=validator, **kwargs)


class SubmissionRequestSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    student_id = StudentId(required=True)
    recorded_at = Timestamp(required=True)


class SubmissionSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    student_id = StudentId(required=True)
    received_at = Timestamp(required=True)
    verified = fields.Boolean(
        required=True, metadata={"description": "The account that holds studentId sent it."}
    )


class StaffSubmissionSchema(SubmissionSchema):
    student_name = fields.Function(
        lambda record: record.student and record.student.display_name,
        required=True,
        metadata={"type": ["string", "null"]},
    )
    user_id = fields.UUID(required=True, allow_none=True)
    added_by_staff = fields.Boolean(required=True)
    received_late = fields.Boolean(
        required=True,
        metadata={"description": "It arrived over 15 minutes after the device recorded it."},
    )


class SubmissionFilterSchema(CamelCaseSchema):
    student_id = StudentId()
    from_date = CollegeDate(metadata={"description": "The first day to include."})
    to_date = CollegeDate(metadata={"description": "The last day to include."})
