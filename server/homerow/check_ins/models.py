from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from homerow.accounts.models import create_student_id_constraint
from homerow.events.models import Event
from homerow.submissions.models import Submission


class CheckIn(Submission):
    UNIQUE_COLUMN_NAMES = ("student_id", "event_id")
    DUPLICATE_ERROR_CODE = "check_in_duplicate"

    __tablename__ = "check_ins"
    __table_args__ = (
        create_student_id_constraint(),
        UniqueConstraint(*UNIQUE_COLUMN_NAMES),
        Index(None, "recorded_at", "id"),
        Index(None, "event_id", "recorded_at", "id"),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    # The submitted code, which identifies a retry after the event's code is regenerated.
    check_in_code: Mapped[str | None]
    event: Mapped[Event] = relationship()
