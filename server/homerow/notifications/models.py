from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from homerow.announcements.models import Announcement, Category
from homerow.core.clock import get_current_time
from homerow.core.models import Base, Record
from homerow.deadlines.models import Deadline
from homerow.events.models import Event


class NotificationKind(StrEnum):
    ANNOUNCEMENT = "announcement"
    DAY_BEFORE = "day-before"
    CHANGE = "change"


class Notification(Record):
    """A feed entry. Its text is built from its item when it is read, so it is never outdated."""

    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(announcement_id, event_id, deadline_id) = 1", name="single_item"
        ),
        UniqueConstraint("event_id", "kind"),
        UniqueConstraint("deadline_id", "kind"),
    )

    position: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    category: Mapped[Category]
    kind: Mapped[NotificationKind]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    announcement_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("announcements.id", ondelete="CASCADE"), unique=True
    )
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    deadline_id: Mapped[UUID | None] = mapped_column(ForeignKey("deadlines.id", ondelete="CASCADE"))
    announcement: Mapped[Announcement | None] = relationship(viewonly=True)
    event: Mapped[Event | None] = relationship(viewonly=True)
    deadline: Mapped[Deadline | None] = relationship(viewonly=True)


class NotificationPreferences(Base):
    __tablename__ = "notification_preferences"

    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    push_token: Mapped[str | None]


class Subscription(Base):
    """A device's opt-in to the entries of one category that follow start_position."""

    __tablename__ = "subscriptions"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("notification_preferences.device_id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[Category] = mapped_column(primary_key=True)
    start_position: Mapped[int] = mapped_column(BigInteger)
