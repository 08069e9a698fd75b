from typing import Any
from uuid import UUID

from flask import Response

from homerow.attendance.exports import create_attendance_export
from homerow.attendance.models import AttendanceRecord
from homerow.attendance.operations import add_attendance_correction
from homerow.attendance.schemas import (
    AttendanceFilterSchema,
    AttendancePageQuerySchema,
    StaffAttendanceRecordSchema,
    StaffAttendanceRequestSchema,
)
from homerow.core.csv_export import document_csv_response
from homerow.core.openapi import document_errors
from homerow.core.pagination import Page
from homerow.core.records import delete_record, get_record
from homerow.core.schemas import Values, create_page_schema
from homerow.core.staff_api import create_staff_blueprint
from homerow.extensions import db
from homerow.submissions.queries import list_submissions

blueprint = create_staff_blueprint("attendance")


@blueprint.get("/attendance")
@blueprint.arguments(AttendancePageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_page_schema(StaffAttendanceRecordSchema))
def list_attendance(cursor: str | None = None, **filters: Any) -> Page:
    """List attendance records, newest first, 50 a page"""
    return list_submissions(AttendanceRecord, filters, cursor)


@blueprint.get("/attendance.csv")
@blueprint.arguments(AttendanceFilterSchema, location="query")
@document_csv_response
def export_attendance(filters: Values) -> Response:
    """Export attendance records, oldest first"""
    return create_attendance_export(filters)


@blueprint.post("/attendance")
@blueprint.arguments(StaffAttendanceRequestSchema)
@blueprint.response(201, StaffAttendanceRecordSchema)
@document_errors(409)
def add_attendance(values: Values) -> AttendanceRecord:
    """Add an attendance record for today or an earlier day"""
    record = add_attendance_correction(values)
    db.session.commit()
    return record


@blueprint.delete("/attendance/<uuid:id>")
@blueprint.response(204)
def remove_attendance(id: UUID) -> None:
    """Delete an attendance record"""
    delete_record(get_record(AttendanceRecord, id))
    db.session.commit()
