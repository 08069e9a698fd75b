from io import BytesIO
from uuid import uuid4

from factory import LazyFunction, SelfAttribute, Sequence, SubFactory
from werkzeug.datastructures import FileStorage

from homerow.attachments.operations import store_attachment
from homerow.core.clock import get_current_time
from homerow.extensions import db
from homerow.tickets.models import MessageAuthor, Ticket, TicketMessage
from tests.factories.accounts import UserFactory
from tests.factories.base import BaseFactory


class TicketFactory(BaseFactory):
    class Meta:
        model = Ticket

    owner = SubFactory(UserFactory)
    subject = Sequence(lambda index: f"Ticket {index}")
    created_at = LazyFunction(get_current_time)
    last_message_at = SelfAttribute("created_at")


class TicketMessageFactory(BaseFactory):
    class Meta:
        model = TicketMessage

    author = MessageAuthor.STUDENT
    body = Sequence(lambda index: f"Message {index}")
    sent_at = LazyFunction(get_current_time)


def create_attachment(uploader, ticket=None, filename="notes.txt", content=b"notes"):
    """Store an upload. With ticket, attach it to a new message there."""
    attachment = store_attachment(uploader, FileStorage(BytesIO(content), filename))
    if ticket:
        attachment.message_id = TicketMessageFactory(ticket_id=ticket.id).id
    db.session.commit()
    return attachment


def build_message_body(**values):
    return {"id": str(uuid4()), "body": "My account is locked."} | values


def build_ticket_body(**values):
    return build_message_body(subject="Lab PCs") | values
