from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from homerow.accounts.models import SignedInUser
from homerow.attachments.models import Attachment
from homerow.attachments.operations import lock_unused_attachments
from homerow.core.clock import get_current_time
from homerow.core.pagination import Page, select_page
from homerow.core.records import RecordNotFoundError, get_record
from homerow.core.rows import fetch_rows
from homerow.core.schemas import Values
from homerow.errors import ApiError
from homerow.extensions import db
from homerow.tickets.models import MessageAuthor, Ticket, TicketMessage, TicketStatus

SELECT_USER_TICKETS = (
    select(Ticket)
    .where(Ticket.user_id == bindparam("user_id"))
    .order_by(Ticket.last_message_at.desc(), Ticket.id)
)
SELECT_TICKET = (
    select(Ticket).where(Ticket.id == bindparam("id")).execution_options(populate_existing=True)
)
SELECT_TICKET_FOR_UPDATE = SELECT_TICKET.with_for_update()
SELECT_TICKET_WITH_MESSAGES = SELECT_TICKET.options(joinedload(Ticket.messages))


class TicketChange(NamedTuple):
    """The result of a write, for publish_ticket_change. A repeated write has is_new=False."""

    ticket: Ticket
    is_new: bool
    message: TicketMessage | None = None


class IdConflictError(ApiError):
    def __init__(self, record_id: UUID) -> None:
        super().__init__(409, "id_conflict", f"id={record_id} is stored with other content")


def list_user_tickets(user_id: UUID) -> list[Values]:
    return fetch_rows(SELECT_USER_TICKETS, user_id=user_id)


def list_all_tickets(status: TicketStatus | None, cursor: str | None) -> Page:
    statement = select(Ticket).options(joinedload(Ticket.owner))
    if status:
        statement = statement.where(Ticket.status == status)
    return select_page(statement, [Ticket.last_message_at, Ticket.id], cursor)


def get_ticket(user: SignedInUser, ticket_id: UUID, *, for_update: bool = False) -> Ticket:
    statement = SELECT_TICKET_FOR_UPDATE if for_update else SELECT_TICKET_WITH_MESSAGES
    ticket = db.session.scalars(statement, {"id": ticket_id}).unique().one_or_none()
    if ticket is None:
        raise RecordNotFoundError(Ticket, ticket_id)
    if not ticket.is_readable_by(user):
        raise ApiError(403, "ticket_forbidden", f"Ticket id={ticket_id} belongs to another account")
    return ticket


def create_ticket(user: SignedInUser, values: Values) -> TicketChange:
    """Create a ticket and its first message, which share values["id"]."""
    now = get_current_time()
    ticket = db.session.scalar(
        insert(Ticket)
        .values(id=values["id"], user_id=user.id, subject=values["subject"])
        .values(created_at=now, last_message_at=now)
        .on_conflict_do_nothing()
        .returning(Ticket)
    ) or get_record(Ticket, values["id"])
    if (ticket.user_id, ticket.subject) != (user.id, values["subject"]):
        raise IdConflictError(ticket.id)
    return store_message(user, ticket, values, now)


def reply_to_ticket(user: SignedInUser, ticket_id: UUID, values: Values) -> TicketChange:
    # The row lock orders concurrent replies, so the status follows the last message.
    ticket = get_ticket(user, ticket_id, for_update=True)
    return store_message(user, ticket, values, get_current_time())


def store_message(
    user: SignedInUser, ticket: Ticket, values: Values, sent_at: datetime
) -> TicketChange:
    author = MessageAuthor.STUDENT if user.id == ticket.user_id else MessageAuthor.STAFF
    content = {"ticket_id": ticket.id, "author": author, "body": values["body"]}
    inserted_id = db.session.scalar(
        insert(TicketMessage)
        .values(id=values["id"], sent_at=sent_at, **content)
        .on_conflict_do_nothing()
        .returning(TicketMessage.id)
    )
    message = get_record(TicketMessage, values["id"])
    if inserted_id:
        message.attachments.extend(lock_unused_attachments(user, values["attachment_ids"]))
        update_ticket_state(ticket, message)
    else:
        validate_repeated_message(message, content, values["attachment_ids"])
    return TicketChange(ticket, is_new=inserted_id is not None, message=message)


def validate_repeated_message(
    message: TicketMessage, content: Values, attachment_ids: list[UUID]
) -> None:
    stored_content = {name: getattr(message, name) for name in content}
    stored_attachment_ids = {attachment.id for attachment in message.attachments}
    if stored_content != content or stored_attachment_ids != set(attachment_ids):
        raise IdConflictError(message.id)


def update_ticket_state(ticket: Ticket, new_message: TicketMessage) -> None:
    ticket.last_message_at = new_message.sent_at
    if new_message.author is MessageAuthor.STUDENT:
        ticket.status = TicketStatus.OPEN
        return
    ticket.has_unread_reply = True
    if ticket.status is TicketStatus.OPEN:
        ticket.status = TicketStatus.ANSWERED


def close_ticket(user: SignedInUser, ticket_id: UUID) -> TicketChange:
    ticket = get_ticket(user, ticket_id, for_update=True)
    is_new = ticket.status is not TicketStatus.CLOSED
    ticket.status = TicketStatus.CLOSED
    return TicketChange(ticket, is_new)


def mark_ticket_read(user: SignedInUser, ticket_id: UUID) -> TicketChange:
    """has_unread_reply describes the owner, so a call by staff changes nothing."""
    ticket = get_ticket(user, ticket_id, for_update=True)
    is_new = ticket.has_unread_reply and user.id == ticket.user_id
    if is_new:
        ticket.has_unread_reply = False
    return TicketChange(ticket, is_new)


def delete_user_tickets(user_id: UUID) -> Sequence[UUID]:
    """Delete the account's tickets, messages and unused uploads, and return the attachment IDs."""
    # The row locks keep a concurrent reply from attaching a file between the two deletions.
    db.session.execute(select(Ticket.id).where(Ticket.user_id == user_id).with_for_update())
    message_ids = select(TicketMessage.id).join(Ticket).where(Ticket.user_id == user_id)
    is_unused_upload = (Attachment.uploader_id == user_id) & Attachment.message_id.is_(None)
    attachment_ids = db.session.scalars(
        delete(Attachment)
        .where(or_(Attachment.message_id.in_(message_ids), is_unused_upload))
        .returning(Attachment.id)
    ).all()
    db.session.execute(delete(Ticket).where(Ticket.user_id == user_id))
    return attachment_ids
