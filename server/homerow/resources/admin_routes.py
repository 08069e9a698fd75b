from homerow.core.staff_api import StaffResource, add_resource_routes, create_staff_blueprint
from homerow.resources.models import Resource
from homerow.resources.schemas import StaffResourceSchema

RESOURCES = StaffResource(Resource, StaffResourceSchema, [Resource.title], is_descending=False)

blueprint = create_staff_blueprint("resources")
add_resource_routes(blueprint, "/resources", RESOURCES)
