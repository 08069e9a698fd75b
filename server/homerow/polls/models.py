from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from homerow.core.models import Record


class PollKind(StrEnum):
    POLL = auto()
    SURVEY = auto()


class PollOption(Record):
    __tablename__ = "poll_options"
    __table_args__ = (UniqueConstraint("poll_id", "id"),)

    poll_id: Mapped[UUID] = mapped_column(ForeignKey("polls.id", ondelete="CASCADE"))
    label: Mapped[str]
    position: Mapped[int]


class Poll(Record):
    __tablename__ = "polls"
    __table_args__ = (
        CheckConstraint("opens_at < closes_at", name="time_order"),
        Index(None, "closes_at", "id"),
    )

    question: Mapped[str]
    kind: Mapped[PollKind]
    opens_at: Mapped[datetime]
    closes_at: Mapped[datetime]
    options: Mapped[list[PollOption]] = relationship(
        order_by=PollOption.position, cascade="all, delete-orphan", lazy="selectin"
    )


class Vote(Record):
    """A final vote.

    In each poll, an account has one vote and a device has one vote with is_first_on_device.
    Only an account's vote that follows another account's on the device is stored without it.
    """

    __tablename__ = "votes"
    __table_args__ = (
        ForeignKeyConstraint(["poll_id", "option_id"], ["poll_options.poll_id", "poll_options.id"]),
        UniqueConstraint("user_id", "poll_id"),
        Index(
            None, "device_id", "poll_id", unique=True, postgresql_where=text("is_first_on_device")
        ),
        CheckConstraint("user_id IS NOT NULL OR is_first_on_device", name="guest_first_on_device"),
    )

    poll_id: Mapped[UUID]
    option_id: Mapped[UUID] = mapped_column(index=True)
    device_id: Mapped[UUID]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    is_first_on_device: Mapped[bool]
    answered_at: Mapped[datetime]
