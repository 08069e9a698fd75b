from homerow.core.staff_api import StaffResource, add_resource_routes, create_staff_blueprint
from homerow.events.models import Event
from homerow.events.operations import save_event
from homerow.events.schemas import StaffEventSchema

EVENTS = StaffResource(Event, StaffEventSchema, [Event.start_at], save=save_event)

blueprint = create_staff_blueprint("events")
add_resource_routes(blueprint, "/events", EVENTS)
