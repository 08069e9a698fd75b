from uuid import UUID

from homerow.core.records import get_record
from homerow.core.schemas import Values, create_list_schema
from homerow.core.staff_api import StaffResource, add_resource_routes, create_staff_blueprint
from homerow.polls.models import Poll
from homerow.polls.operations import get_poll_results, save_poll
from homerow.polls.schemas import OptionResultSchema, StaffPollSchema

POLLS = StaffResource(Poll, StaffPollSchema, [Poll.closes_at], save=save_poll)

blueprint = create_staff_blueprint("polls")
add_resource_routes(blueprint, "/polls", POLLS)


@blueprint.get("/polls/<uuid:id>/results")
@blueprint.response(200, create_list_schema(OptionResultSchema))
def list_results(id: UUID) -> Values:
    """List the vote count of each option"""
    return {"items": get_poll_results(get_record(Poll, id).id)}
