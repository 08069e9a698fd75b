from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from homerow.accounts.models import SignedInUser, User
from homerow.attachments.models import Attachment
from homerow.core.models import Record


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class MessageAuthor(StrEnum):
    STUDENT = "student"
    STAFF = "staff"


class TicketMessage(Record):
    __tablename__ = "ticket_messages"

    ticket_id: Mapped[UUID] = mapped_column(
        ForeignKey("tickets.id", ondelete="CASCADE"), index=True
    )
    author: Mapped[MessageAuthor]
    body: Mapped[str]
    sent_at: Mapped[datetime]
    attachments: Mapped[list[Attachment]] = relationship(
        order_by=(Attachment.uploaded_at, Attachment.id), lazy="joined", passive_deletes="all"
    )


class Ticket(Record):
    __tablename__ = "tickets"
    __table_args__ = (
        Index(None, "last_message_at", "id"),
        Index(None, "status", "last_message_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    subject: Mapped[str]
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.OPEN)
    has_unread_reply: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    last_message_at: Mapped[datetime]
    owner: Mapped[User] = relationship()
    messages: Mapped[list[TicketMessage]] = relationship(
        order_by=(TicketMessage.sent_at, TicketMessage.id), viewonly=True
    )

    def is_readable_by(self, user: SignedInUser) -> bool:
        return user.is_staff or user.id == self.user_id
