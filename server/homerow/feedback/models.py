from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from homerow.accounts.models import User
from homerow.core.models import Record


class Feedback(Record):
    __tablename__ = "feedback"
    __table_args__ = (
        CheckConstraint("NOT anonymous OR user_id IS NULL", name="anonymous_without_user"),
        Index(None, "created_at", "id"),
    )

    topic: Mapped[str]
    text: Mapped[str]
    anonymous: Mapped[bool]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    is_read: Mapped[bool] = mapped_column(default=False, index=True)
    user: Mapped[User | None] = relationship(viewonly=True)
