"""The socket event and the mail that follow a committed ticket change."""

from contextlib import suppress

from homerow.core.mail import send_mail
from homerow.core.sockets import emit_to_user
from homerow.errors import ApiError
from homerow.extensions import db
from homerow.tickets.models import MessageAuthor, Ticket
from homerow.tickets.operations import TicketChange


def publish_ticket_change(change: TicketChange) -> None:
    """Notify the ticket's owner. Call after the commit."""
    if not change.is_new:
        return
    emit_to_user(change.ticket.user_id, "ticket:changed", {"ticketId": str(change.ticket.id)})
    if change.message and change.message.author is MessageAuthor.STAFF:
        send_reply_mail(change.ticket)


def send_reply_mail(ticket: Ticket) -> None:
    recipient = ticket.owner.email
    # End the read transaction, so that a slow SMTP server holds no database connection.
    db.session.commit()
    # The reply is already stored, and send_mail logs its own failure.
    with suppress(ApiError):
        send_mail(recipient, "You have a reply to your support ticket", "ticket_reply")
