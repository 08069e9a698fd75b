from flask_smorest import Blueprint

from homerow.core.responses import cache_public_response
from homerow.core.schemas import Values, create_list_schema
from homerow.directory import operations
from homerow.directory.schemas import ClubSchema, ContactSchema, FaqSchema

blueprint = Blueprint("directory", __name__)


@blueprint.get("/clubs")
@cache_public_response
@blueprint.response(200, create_list_schema(ClubSchema))
def list_clubs() -> Values:
    """List the clubs by name"""
    return {"items": operations.list_clubs()}


@blueprint.get("/staff")
@cache_public_response
@blueprint.response(200, create_list_schema(ContactSchema))
def list_contacts() -> Values:
    """List the staff contacts by name"""
    return {"items": operations.list_contacts()}


@blueprint.get("/faqs")
@cache_public_response
@blueprint.response(200, create_list_schema(FaqSchema))
def list_faqs() -> Values:
    """List the help questions by position"""
    return {"items": operations.list_faqs()}
