from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from homerow.core.clock import get_current_time
from homerow.core.models import Record


class Category(StrEnum):
    ACADEMIC = auto()
    EVENTS = auto()
    EXAMS = auto()
    DEADLINES = auto()
    URGENT = auto()


class Announcement(Record):
    __tablename__ = "announcements"
    __table_args__ = (
        Index(None, "published_at", "id"),
        Index(None, "pinned", "published_at", "id"),
        Index(None, "category", "pinned", "published_at", "id"),
    )

    title: Mapped[str]
    body: Mapped[str]
    category: Mapped[Category]
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)
    pinned: Mapped[bool] = mapped_column(default=False)
    attachment_url: Mapped[str | None]
