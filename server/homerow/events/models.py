import secrets
from datetime import datetime

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from homerow.calendar_feed.models import CalendarItem, is_recent_change
from homerow.core.clock import get_current_time

# Omits the look-alike groups 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
CHECK_IN_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"
CHECK_IN_CODE_LENGTH = 6


def generate_check_in_code() -> str:
    return "".join(secrets.choice(CHECK_IN_CODE_ALPHABET) for _ in range(CHECK_IN_CODE_LENGTH))


class Event(CalendarItem):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("start_at < end_at", name="time_order"),
        CheckConstraint("check_in_opens_at < check_in_closes_at", name="check_in_order"),
        Index(None, "start_at", "id"),
    )

    title: Mapped[str]
    description: Mapped[str]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime] = mapped_column(index=True)
    venue: Mapped[str]
    check_in_code: Mapped[str] = mapped_column(default=generate_check_in_code)
    check_in_opens_at: Mapped[datetime]
    check_in_closes_at: Mapped[datetime] = mapped_column(index=True)
    venue_changed_from: Mapped[str | None]
    venue_changed_at: Mapped[datetime | None]

    @property
    def previous_venue(self) -> str | None:
        return self.venue_changed_from if is_recent_change(self.venue_changed_at) else None

    def record_venue_change(self, new_venue: str) -> bool:
        """Return whether the venue changes. Successive changes keep the venue before the first."""
        if new_venue == self.venue:
            return False
        original_venue = self.previous_venue or self.venue
        self.venue_changed_from = None if new_venue == original_venue else original_venue
        self.venue_changed_at = get_current_time()
        return True
