from uuid import UUID

from flask_smorest import Blueprint

from homerow.accounts.access import allow_guest
from homerow.accounts.models import SignedInUser
from homerow.check_ins.models import CheckIn
from homerow.check_ins.operations import record_check_in
from homerow.check_ins.schemas import CheckInRequestSchema, CheckInSchema
from homerow.core.openapi import document_errors
from homerow.core.schemas import DeviceHeaderSchema, Values
from homerow.extensions import db

blueprint = Blueprint("check_ins", __name__)


@blueprint.post("/checkins")
@allow_guest
@blueprint.arguments(DeviceHeaderSchema(), location="headers", as_kwargs=True)
@blueprint.arguments(CheckInRequestSchema())
@blueprint.response(201, CheckInSchema)
@blueprint.alt_response(200, schema=CheckInSchema, description="A repeated request", success=True)
@document_errors(403, 409)
def submit_check_in(
    values: Values, user: SignedInUser | None, device_id: UUID
) -> tuple[Values | CheckIn, int]:
    """Check in to an event whose window was open at recordedAt"""
    check_in, is_new = record_check_in(values, user, device_id)
    db.session.commit()
    return check_in, 201 if is_new else 200
