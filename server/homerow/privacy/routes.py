from uuid import UUID

from flask import Response, render_template
from flask_smorest import Blueprint

from homerow.accounts.access import require_user
from homerow.accounts.models import SignedInUser
from homerow.accounts.schemas import OptionalDeviceHeaderSchema
from homerow.core.responses import cache_public_response
from homerow.privacy.operations import delete_user_data

blueprint = Blueprint("privacy", __name__)


@blueprint.get("/privacy")
@cache_public_response
@blueprint.response(200, {"type": "string"}, content_type="text/html")
def get_privacy_page() -> Response:
    """Read the page that says what is stored and how to delete it"""
    return Response(render_template("privacy.html"))


@blueprint.delete("/me")
@require_user
@blueprint.arguments(OptionalDeviceHeaderSchema, location="headers", as_kwargs=True)
@blueprint.response(204)
def delete_own_data(user: SignedInUser, device_id: UUID | None = None) -> None:
    """Delete personal tasks, tickets, files, preferences and tokens, and anonymise feedback"""
    delete_user_data(user, device_id)
