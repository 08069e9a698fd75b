from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from homerow.calendar_feed.models import CalendarItem
from homerow.modules.models import Module


class Deadline(CalendarItem):
    __tablename__ = "deadlines"
    __table_args__ = (Index(None, "due_at", "id"),)

    title: Mapped[str]
    module_id: Mapped[UUID | None] = mapped_column(ForeignKey("modules.id", ondelete="SET NULL"))
    due_at: Mapped[datetime]
    details: Mapped[str]
    module: Mapped[Module | None] = relationship(viewonly=True)
