from datetime import datetime
from uuid import UUID

from sqlalchemy import Column, ForeignKey, Index, Table
from sqlalchemy.orm import Mapped, mapped_column, relationship

from homerow.core.clock import get_current_time
from homerow.core.models import Base, Record
from homerow.feedback.models import Feedback

outcome_feedback = Table(
    "outcome_feedback",
    Base.metadata,
    Column("outcome_id", ForeignKey("outcomes.id", ondelete="CASCADE"), primary_key=True),
    Column(
        "feedback_id", ForeignKey("feedback.id", ondelete="CASCADE"), primary_key=True, index=True
    ),
)


class Outcome(Record):
    __tablename__ = "outcomes"
    __table_args__ = (Index(None, "published_at", "id"),)

    you_said: Mapped[str]
    we_did: Mapped[str]
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)
    feedback: Mapped[list[Feedback]] = relationship(
        secondary=outcome_feedback, order_by=Feedback.id, lazy="selectin"
    )

    @property
    def feedback_ids(self) -> list[UUID]:
        return [feedback.id for feedback in self.feedback]
