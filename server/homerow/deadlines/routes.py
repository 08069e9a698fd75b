from uuid import UUID

from flask_smorest import Blueprint

from homerow.core.records import get_record
from homerow.core.responses import cache_public_response
from homerow.core.schemas import Values, create_list_schema
from homerow.deadlines.models import Deadline
from homerow.deadlines.operations import list_upcoming_deadlines
from homerow.deadlines.schemas import DeadlineSchema

blueprint = Blueprint("deadlines", __name__)


@blueprint.get("/deadlines")
@cache_public_response
@blueprint.response(200, create_list_schema(DeadlineSchema))
def list_deadlines() -> Values:
    """List upcoming deadlines, soonest first"""
    return {"items": list_upcoming_deadlines()}


@blueprint.get("/deadlines/<uuid:id>")
@cache_public_response
@blueprint.response(200, DeadlineSchema)
def get_deadline(id: UUID) -> Deadline:
    """Read a past or upcoming deadline"""
    return get_record(Deadline, id)
