from typing import Any
from uuid import UUID

from flask import Response

from homerow.check_ins.codes import regenerate_check_in_code, render_qr_svg
from homerow.check_ins.exports import create_check_in_export
from homerow.check_ins.models import CheckIn
from homerow.check_ins.operations import add_check_in_correction, count_check_ins
from homerow.check_ins.schemas import (
    CheckInCountSchema,
    CheckInPageQuerySchema,
    StaffCheckInRequestSchema,
    StaffCheckInSchema,
)
from homerow.core.csv_export import document_csv_response
from homerow.core.openapi import document_errors
from homerow.core.pagination import Page
from homerow.core.records import delete_record, get_record
from homerow.core.schemas import Values, create_page_schema
from homerow.core.staff_api import create_staff_blueprint
from homerow.events.models import Event
from homerow.events.schemas import StaffEventSchema
from homerow.extensions import db
from homerow.submissions.queries import list_submissions
from homerow.submissions.schemas import SubmissionFilterSchema

SVG_CONTENT_TYPE = "image/svg+xml"

blueprint = create_staff_blueprint("check_ins")


@blueprint.get("/events/<uuid:id>/qr.svg")
@blueprint.response(200, {"type": "string"}, content_type=SVG_CONTENT_TYPE)
def get_qr_code(id: UUID) -> Response:
    """Render the event's QR code"""
    return Response(render_qr_svg(get_record(Event, id)), content_type=SVG_CONTENT_TYPE)


@blueprint.post("/events/<uuid:id>/check-in-code")
@blueprint.response(200, StaffEventSchema)
def replace_check_in_code(id: UUID) -> Event:
    """Regenerate the event's code, which invalidates the previous one"""
    event = get_record(Event, id)
    regenerate_check_in_code(event)
    db.session.commit()
    return event


@blueprint.get("/events/<uuid:id>/checkins")
@blueprint.arguments(CheckInPageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_page_schema(StaffCheckInSchema))
def list_check_ins(id: UUID, cursor: str | None = None, **filters: Any) -> Page:
    """List the event's check-ins, newest first, 50 a page"""
    event = get_record(Event, id)
    return list_submissions(CheckIn, filters | {"event_id": event.id}, cursor)


@blueprint.get("/events/<uuid:id>/checkins.csv")
@blueprint.arguments(SubmissionFilterSchema, location="query")
@document_csv_response
def export_check_ins(filters: Values, id: UUID) -> Response:
    """Export the event's check-ins, oldest first"""
    return create_check_in_export(get_record(Event, id), filters)


@blueprint.get("/events/<uuid:id>/checkins/count")
@blueprint.response(200, CheckInCountSchema)
def get_check_in_count(id: UUID) -> Values:
    """Count the event's check-ins"""
    return {"count": count_check_ins(get_record(Event, id))}


@blueprint.post("/events/<uuid:id>/checkins")
@blueprint.arguments(StaffCheckInRequestSchema, as_kwargs=True)
@blueprint.response(201, StaffCheckInSchema)
@document_errors(409)
def add_check_in(id: UUID, student_id: str) -> CheckIn:
    """Add a check-in, inside or outside the event's window"""
    check_in = add_check_in_correction(get_record(Event, id), student_id)
    db.session.commit()
    return check_in


@blueprint.delete("/checkins/<uuid:id>")
@blueprint.response(204)
def remove_check_in(id: UUID) -> None:
    """Delete a check-in"""
    delete_record(get_record(CheckIn, id))
    db.session.commit()
