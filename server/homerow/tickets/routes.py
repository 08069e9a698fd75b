from uuid import UUID

from flask_smorest import Blueprint

from homerow.accounts.access import require_user
from homerow.accounts.models import SignedInUser
from homerow.core.openapi import document_errors
from homerow.core.schemas import Values, create_list_schema
from homerow.extensions import db
from homerow.tickets.models import Ticket, TicketMessage
from homerow.tickets.operations import (
    close_ticket,
    create_ticket,
    get_ticket,
    list_user_tickets,
    mark_ticket_read,
    reply_to_ticket,
)
from homerow.tickets.publishing import publish_ticket_change
from homerow.tickets.schemas import (
    NewTicketMessageSchema,
    NewTicketSchema,
    TicketMessageSchema,
    TicketSchema,
    TicketThreadSchema,
)

REPEAT_DESCRIPTION = "The same id and content are already stored"

blueprint = Blueprint("tickets", __name__)


@blueprint.get("/me/tickets")
@require_user
@blueprint.response(200, create_list_schema(TicketSchema))
def list_own_tickets(user: SignedInUser) -> Values:
    """List the account's tickets, latest message first"""
    return {"items": list_user_tickets(user.id)}


@blueprint.post("/tickets")
@require_user
@blueprint.arguments(NewTicketSchema)
@blueprint.response(201, TicketThreadSchema)
@blueprint.alt_response(200, schema=TicketThreadSchema, description=REPEAT_DESCRIPTION)
@document_errors(403, 409)
def post_ticket(values: Values, user: SignedInUser) -> tuple[Ticket, int]:
    """Create a ticket with its first message"""
    change = create_ticket(user, values)
    db.session.commit()
    publish_ticket_change(change)
    return change.ticket, 201 if change.is_new else 200


@blueprint.get("/tickets/<uuid:id>")
@require_user
@blueprint.response(200, TicketThreadSchema)
@document_errors(403)
def read_ticket(user: SignedInUser, id: UUID) -> Ticket:
    """Read a ticket and its messages, oldest first"""
    return get_ticket(user, id)


@blueprint.post("/tickets/<uuid:id>/messages")
@require_user
@blueprint.arguments(NewTicketMessageSchema)
@blueprint.response(201, TicketMessageSchema)
@blueprint.alt_response(200, schema=TicketMessageSchema, description=REPEAT_DESCRIPTION)
@document_errors(403, 409)
def post_message(values: Values, user: SignedInUser, id: UUID) -> tuple[TicketMessage | None, int]:
    """Reply to a ticket, as its owner or as staff"""
    change = reply_to_ticket(user, id, values)
    db.session.commit()
    publish_ticket_change(change)
    return change.message, 201 if change.is_new else 200


@blueprint.post("/tickets/<uuid:id>/close")
@require_user
@blueprint.response(200, TicketThreadSchema)
@document_errors(403)
def post_closure(user: SignedInUser, id: UUID) -> Ticket:
    """Close a ticket. A reply from its owner reopens it"""
    change = close_ticket(user, id)
    db.session.commit()
    publish_ticket_change(change)
    return change.ticket


@blueprint.post("/tickets/<uuid:id>/mark-read")
@require_user
@blueprint.response(204)
@document_errors(403)
def post_read_receipt(user: SignedInUser, id: UUID) -> None:
    """Clear hasUnreadReply, if the caller owns the ticket"""
    change = mark_ticket_read(user, id)
    db.session.commit()
    publish_ticket_change(change)
