from sqlalchemy import ARRAY, CheckConstraint, Text
from sqlalchemy.orm import Mapped, mapped_column

from homerow.core.models import Record

CREDITS_PER_YEAR = 120


class Module(Record):
    __tablename__ = "modules"
    __table_args__ = (
        CheckConstraint("year IN (1, 2)", name="year_range"),
        CheckConstraint("term IN (1, 2, 3)", name="term_range"),
        CheckConstraint(f"credits BETWEEN 0 AND {CREDITS_PER_YEAR}", name="credits_range"),
    )

    code: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    year: Mapped[int]
    term: Mapped[int]
    credits: Mapped[int]
    description: Mapped[str]
    outcomes: Mapped[list[str]] = mapped_column(ARRAY(Text))
