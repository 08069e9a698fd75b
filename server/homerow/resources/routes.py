from flask_smorest import Blueprint

from homerow.core.responses import cache_public_response
from homerow.core.schemas import Values, create_list_schema
from homerow.resources import operations
from homerow.resources.schemas import ResourceSchema

blueprint = Blueprint("resources", __name__)


@blueprint.get("/resources")
@cache_public_response
@blueprint.response(200, create_list_schema(ResourceSchema))
def list_resources() -> Values:
    """List the resources by title"""
    return {"items": operations.list_resources()}
