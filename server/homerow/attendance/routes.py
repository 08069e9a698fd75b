from uuid import UUID

from flask_smorest import Blueprint

from homerow.accounts.access import allow_guest, require_user
from homerow.accounts.models import SignedInUser
from homerow.attendance.history import list_attendance_history
from homerow.attendance.models import AttendanceRecord
from homerow.attendance.operations import record_attendance
from homerow.attendance.schemas import (
    AttendanceHistoryItemSchema,
    AttendanceRecordSchema,
    AttendanceRequestSchema,
)
from homerow.core.openapi import document_errors
from homerow.core.schemas import DeviceHeaderSchema, Values, create_list_schema
from homerow.extensions import db

blueprint = Blueprint("attendance", __name__)


@blueprint.post("/attendance")
@allow_guest
@blueprint.arguments(DeviceHeaderSchema(), location="headers", as_kwargs=True)
@blueprint.arguments(AttendanceRequestSchema())
@blueprint.response(201, AttendanceRecordSchema)
@blueprint.alt_response(
    200, schema=AttendanceRecordSchema, description="A repeated request", success=True
)
@document_errors(409)
def submit_attendance(
    values: Values, user: SignedInUser | None, device_id: UUID
) -> tuple[Values | AttendanceRecord, int]:
    """Record attendance for the day of recordedAt"""
    record, is_new = record_attendance(values, user)
    db.session.commit()
    return record, 201 if is_new else 200


@blueprint.get("/me/attendance")
@require_user
@blueprint.response(200, create_list_schema(AttendanceHistoryItemSchema))
def list_own_attendance(user: SignedInUser) -> Values:
    """List the student's attendance records and check-ins, newest first"""
    return {"items": list_attendance_history(user)}
