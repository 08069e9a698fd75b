from marshmallow import fields
from marshmallow.validate import Length

from homerow.accounts.schemas import UserSchema
from homerow.attachments.schemas import AttachmentSchema
from homerow.core.schemas import (
    MAX_BODY_LENGTH,
    CamelCaseSchema,
    CursorQuerySchema,
    Text,
    Timestamp,
)
from homerow.tickets.models import MessageAuthor, TicketStatus

MAX_ATTACHMENTS_PER_MESSAGE = 3


class NewTicketMessageSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    body = Text(MAX_BODY_LENGTH, required=True)
    attachment_ids = fields.List(
        fields.UUID(), load_default=list, validate=Length(max=MAX_ATTACHMENTS_PER_MESSAGE)
    )


class NewTicketSchema(NewTicketMessageSchema):
    subject = Text(required=True)


class TicketMessageSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    ticket_id = fields.UUID(required=True)
    author = fields.Enum(MessageAuthor, by_value=fields.String, required=True)
    body = fields.String(required=True)
    sent_at = Timestamp(required=True)
    attachments = fields.Nested(AttachmentSchema, many=True, required=True)


class TicketSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    subject = fields.String(required=True)
    status = fields.Enum(TicketStatus, by_value=fields.String, required=True)
    has_unread_reply = fields.Boolean(required=True)
    created_at = Timestamp(required=True)
    last_message_at = Timestamp(required=True)


class TicketThreadSchema(TicketSchema):
    messages = fields.Nested(TicketMessageSchema, many=True, required=True)


class StaffTicketSchema(TicketSchema):
    owner = fields.Nested(UserSchema, required=True)


class TicketQuerySchema(CursorQuerySchema):
    status = fields.Enum(TicketStatus, by_value=fields.String)
