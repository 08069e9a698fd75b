"""Class attendance and event check-ins: filtering, corrections and exports."""

from typing import Any
from uuid import UUID

from flask import Response, abort, request
from flask_admin import expose
from marshmallow import fields

from homerow.attendance.exports import create_attendance_export
from homerow.attendance.models import AttendanceRecord
from homerow.attendance.operations import add_attendance_correction
from homerow.attendance.schemas import AttendanceFilterSchema, StaffAttendanceRequestSchema
from homerow.check_ins.exports import create_check_in_export
from homerow.check_ins.models import CheckIn
from homerow.check_ins.operations import add_check_in_correction
from homerow.check_ins.schemas import StaffCheckInRequestSchema
from homerow.console.choices import NO_CHOICE, list_course_choices, list_event_choices
from homerow.console.forms import create_form_class
from homerow.console.views.base import ResourceView
from homerow.core.pagination import Page
from homerow.core.records import get_record
from homerow.core.schemas import Values
from homerow.core.staff_api import StaffResource
from homerow.events.models import Event
from homerow.submissions.queries import list_submissions
from homerow.submissions.schemas import SubmissionFilterSchema

SUBMISSION_FILTER_ARGS = {
    "student_id": {"label": "Student ID"},
    "from_date": {"label": "From"},
    "to_date": {"label": "To"},
}


# The staff API takes event_id from its path, and the console from a select field.
class CheckInFilterSchema(SubmissionFilterSchema):
    event_id = fields.UUID()


class CheckInCorrectionSchema(StaffCheckInRequestSchema):
    event_id = fields.UUID(required=True)


class SubmissionView(ResourceView):
    model: Any
    icon = "user-check"
    can_edit = False

    def list_records(self, filters: Values, cursor: str | None) -> Page:
        return list_submissions(self.model, filters, cursor)

    def load_filters(self) -> Values:
        form = self.filter_form_class(request.args)
        if not form.validate():
            abort(422)
        return form.values


class ClassAttendanceView(SubmissionView):
    resource = StaffResource(
        AttendanceRecord,
        StaffAttendanceRequestSchema,
        [AttendanceRecord.recorded_at],
        save=lambda _, values: add_attendance_correction(values),
    )
    noun = "record"
    create_label = "Mark present"
    form_args = {
        "student_id": {"label": "Student ID"},
        "course_id": {"label": "Course", "choices": lambda: NO_CHOICE | list_course_choices()},
        "session_date": {"label": "Day of the class"},
    }
    filter_form_class = create_form_class(
        AttendanceFilterSchema,
        {
            "course_id": {
                "label": "Course",
                "choices": lambda: {"": "All courses"} | list_course_choices(),
            },
            **SUBMISSION_FILTER_ARGS,
        },
    )

    @expose("/attendance.csv")
    def export_records(self) -> Response:
        return create_attendance_export(self.load_filters())


class CheckInView(SubmissionView):
    resource = StaffResource(
        CheckIn,
        CheckInCorrectionSchema,
        [CheckIn.recorded_at],
        save=lambda _, values: add_check_in_correction(
            get_record(Event, values["event_id"]), values["student_id"]
        ),
    )
    noun = "check-in"
    create_label = "Add check-in"
    form_args = {
        "student_id": {"label": "Student ID"},
        "event_id": {
            "label": "Event",
            "choices": lambda form, field: NO_CHOICE | list_event_choices(field.data),
            "description": "If it isn't listed, find it under Events and press Check-ins.",
        },
    }
    filter_form_class = create_form_class(
        CheckInFilterSchema,
        {
            "event_id": {
                "label": "Event",
                "choices": lambda form, field: {"": "All events"} | list_event_choices(field.data),
            },
            **SUBMISSION_FILTER_ARGS,
        },
    )

    @expose("/<uuid:id>/check-ins.csv")
    def export_records(self, id: UUID) -> Response:
        return create_check_in_export(get_record(Event, id), self.load_filters())
