from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from flask_login import UserMixin
from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.ext.associationproxy import AssociationProxy, association_proxy
from sqlalchemy.orm import Mapped, mapped_column, relationship

from homerow.core.clock import get_current_time
from homerow.core.models import Base, Record


def create_student_id_constraint() -> CheckConstraint:
    return CheckConstraint("student_id ~ '^[0-9]{7}$'", name="student_id_format")


class Student(Base):
    """A row of the college's student list, the only source of an account's student ID."""

    __tablename__ = "students"
    __table_args__ = (
        create_student_id_constraint(),
        CheckConstraint("email = lower(email)", name="email_lowercase"),
        CheckConstraint("programme_year IN (1, 2)", name="programme_year_range"),
    )

    student_id: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    programme_year: Mapped[int]


class User(Record):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = lower(email)", name="email_lowercase"),)

    email: Mapped[str] = mapped_column(unique=True)
    is_staff: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    student: Mapped[Student | None] = relationship(
        primaryjoin="foreign(User.email) == Student.email", viewonly=True, lazy="joined"
    )
    student_id: AssociationProxy[str | None] = association_proxy("student", "student_id")
    display_name: AssociationProxy[str | None] = association_proxy("student", "display_name")
    programme_year: AssociationProxy[int | None] = association_proxy("student", "programme_year")


@dataclass
class SignedInUser(UserMixin):
    """The values of a request's User, which cost less to load than the two ORM entities."""

    id: UUID
    email: str
    is_staff: bool
    created_at: datetime
    student_id: str | None
    display_name: str | None
    programme_year: int | None


class Token(Base):
    __tablename__ = "tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hmac: Mapped[str]
    sent_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]


class SignInFailure(Record):
    """One wrong code, counted towards the 24-hour lock on its email."""

    __tablename__ = "sign_in_failures"
    __table_args__ = (Index(None, "email", "failed_at"),)

    email: Mapped[str]
    failed_at: Mapped[datetime] = mapped_column(default=get_current_time)


class KnownDevice(Base):
    """A device that has signed in with an email, and is exempt from that email's lock."""

    __tablename__ = "known_devices"

    email: Mapped[str] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(primary_key=True)
