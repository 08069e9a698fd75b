from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from homerow.core.clock import get_current_time
from homerow.core.models import Record


class Course(Record):
    __tablename__ = "courses"

    code: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    archived_at: Mapped[datetime | None]

    @property
    def archived(self) -> bool:
        return self.archived_at is not None

    @archived.setter
    def archived(self, is_archived: bool) -> None:
        self.archived_at = (self.archived_at or get_current_time()) if is_archived else None
