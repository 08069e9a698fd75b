from homerow.core.staff_api import StaffResource, add_resource_routes, create_staff_blueprint
from homerow.modules.models import Module
from homerow.modules.schemas import ModuleSchema

MODULES = StaffResource(Module, ModuleSchema, [Module.code], is_descending=False)

blueprint = create_staff_blueprint("modules")
add_resource_routes(blueprint, "/modules", MODULES)
