from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from homerow.core.models import Record

MAX_FAQ_POSITION = 10_000


class Club(Record):
    __tablename__ = "clubs"

    name: Mapped[str]
    description: Mapped[str]
    meeting_info: Mapped[str]


class StaffContact(Record):
    __tablename__ = "staff_contacts"

    name: Mapped[str]
    role: Mapped[str]
    email: Mapped[str]
    office_hours: Mapped[str]


class Faq(Record):
    __tablename__ = "faqs"
    __table_args__ = (
        CheckConstraint(f"position BETWEEN 0 AND {MAX_FAQ_POSITION}", name="position_range"),
    )

    question: Mapped[str]
    answer: Mapped[str]
    position: Mapped[int]
