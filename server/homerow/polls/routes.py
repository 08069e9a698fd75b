from uuid import UUID

from flask_smorest import Blueprint

from homerow.accounts.access import allow_guest
from homerow.accounts.models import SignedInUser
from homerow.core.openapi import document_errors
from homerow.core.responses import cache_public_response
from homerow.core.schemas import DeviceHeaderSchema, Values, create_list_schema
from homerow.extensions import db
from homerow.polls.operations import list_current_polls
from homerow.polls.schemas import PollSchema, VoteRequestSchema, VoteSchema
from homerow.polls.voting import cast_vote, list_caller_votes

blueprint = Blueprint("polls", __name__)


@blueprint.get("/polls")
@cache_public_response
@blueprint.response(200, create_list_schema(PollSchema))
def list_polls() -> Values:
    """List open polls, then those that closed in the last 30 days with their results"""
    return {"items": list_current_polls()}


@blueprint.post("/polls/<uuid:id>/vote")
@allow_guest
@blueprint.arguments(DeviceHeaderSchema(), location="headers", as_kwargs=True)
@blueprint.arguments(VoteRequestSchema(), as_kwargs=True)
@blueprint.response(201, VoteSchema)
@document_errors(403, 409)
def create_vote(id: UUID, option_id: UUID, device_id: UUID, user: SignedInUser | None) -> Values:
    """Cast the caller's one final vote"""
    vote = cast_vote(id, option_id, device_id, user)
    db.session.commit()
    return vote


@blueprint.get("/votes")
@allow_guest
@blueprint.arguments(DeviceHeaderSchema(), location="headers", as_kwargs=True)
@blueprint.response(200, create_list_schema(VoteSchema))
def list_votes(device_id: UUID, user: SignedInUser | None) -> Values:
    """List the caller's votes in the listed polls, with the results"""
    return {"items": list_caller_votes(device_id, user)}
