from uuid import UUID

from flask_smorest import Blueprint

from homerow.core.records import get_record
from homerow.core.responses import cache_public_response
from homerow.core.schemas import Values, create_list_schema
from homerow.events.models import Event
from homerow.events.operations import list_current_events
from homerow.events.schemas import EventSchema

blueprint = Blueprint("events", __name__)


@blueprint.get("/events")
@cache_public_response
@blueprint.response(200, create_list_schema(EventSchema))
def list_events() -> Values:
    """List the events that have not ended or whose check-in has not closed"""
    return {"items": list_current_events()}


@blueprint.get("/events/<uuid:id>")
@cache_public_response
@blueprint.response(200, EventSchema)
def get_event(id: UUID) -> Event:
    """Read a past or upcoming event"""
    return get_record(Event, id)
