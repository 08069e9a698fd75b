from homerow.core.staff_api import StaffResource, add_resource_routes, create_staff_blueprint
from homerow.deadlines.models import Deadline
from homerow.deadlines.operations import save_deadline
from homerow.deadlines.schemas import DeadlineSchema

DEADLINES = StaffResource(Deadline, DeadlineSchema, [Deadline.due_at], save=save_deadline)

blueprint = create_staff_blueprint("deadlines")
add_resource_routes(blueprint, "/deadlines", DEADLINES)
