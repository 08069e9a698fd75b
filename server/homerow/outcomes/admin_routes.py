from homerow.core.staff_api import StaffResource, add_resource_routes, create_staff_blueprint
from homerow.outcomes.models import Outcome
from homerow.outcomes.operations import save_outcome
from homerow.outcomes.schemas import StaffOutcomeSchema

OUTCOMES = StaffResource(Outcome, StaffOutcomeSchema, [Outcome.published_at], save=save_outcome)

blueprint = create_staff_blueprint("outcomes")
add_resource_routes(blueprint, "/outcomes", OUTCOMES)
