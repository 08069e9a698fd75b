from flask_smorest import Blueprint

from homerow.core.responses import cache_public_response
from homerow.core.schemas import Values, create_list_schema
from homerow.modules import operations
from homerow.modules.schemas import ModuleSchema

blueprint = Blueprint("modules", __name__)


@blueprint.get("/modules")
@cache_public_response
@blueprint.response(200, create_list_schema(ModuleSchema))
def list_modules() -> Values:
    """List the modules by year, term and code"""
    return {"items": operations.list_modules()}
