from datetime import datetime, timedelta

from sqlalchemy.orm import Mapped, mapped_column

from homerow.core.clock import get_current_time
from homerow.core.models import Record
from homerow.core.schemas import Values

CHANGE_NOTICE_DURATION = timedelta(days=7)


def is_recent_change(changed_at: datetime | None) -> bool:
    return changed_at is not None and get_current_time() < changed_at + CHANGE_NOTICE_DURATION


def is_same_minute(first_time: datetime, second_time: datetime) -> bool:
    return first_time.timestamp() // 60 == second_time.timestamp() // 60


class CalendarItem(Record):
    """An event or deadline, with the history that calendars and change notices need."""

    __abstract__ = True

    sequence: Mapped[int] = mapped_column(default=0)
    revised_at: Mapped[datetime] = mapped_column(default=get_current_time)
    moved_from: Mapped[datetime | None]
    moved_at: Mapped[datetime | None]

    @property
    def previous_time(self) -> datetime | None:
        return self.moved_from if is_recent_change(self.moved_at) else None

    def record_move(self, old_time: datetime, new_time: datetime) -> bool:
        """Return whether the time changes. Successive moves keep the time before the first."""
        # Times are displayed and entered without seconds, so a change of seconds is no move.
        if is_same_minute(old_time, new_time):
            return False
        original_time = self.previous_time or old_time
        self.moved_from = None if is_same_minute(original_time, new_time) else original_time
        self.moved_at = get_current_time()
        return True

    def record_revision(self, values: Values) -> None:
        """Increment the iCalendar SEQUENCE if values differ from the stored ones."""
        if any(getattr(self, name) != value for name, value in values.items()):
            # A SQL expression, so that each of two concurrent edits increments it.
            self.sequence = type(self).sequence + 1
            self.revised_at = get_current_time()
