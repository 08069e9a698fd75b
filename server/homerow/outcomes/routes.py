from flask_smorest import Blueprint

from homerow.core.pagination import Page
from homerow.core.responses import cache_public_response
from homerow.core.schemas import CursorQuerySchema, create_page_schema
from homerow.outcomes.operations import list_published_outcomes
from homerow.outcomes.schemas import OutcomeSchema

blueprint = Blueprint("outcomes", __name__)


@blueprint.get("/outcomes")
@cache_public_response
@blueprint.arguments(CursorQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_page_schema(OutcomeSchema))
def list_outcomes(cursor: str | None = None) -> Page:
    """List published outcomes, newest first"""
    return list_published_outcomes(cursor)
