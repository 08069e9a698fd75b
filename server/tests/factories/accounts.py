from uuid import uuid4

from factory import Sequence

from homerow.accounts.models import Student, User
from homerow.accounts.tokens import issue_token
from homerow.extensions import db
from tests.factories.base import BaseFactory


class UserFactory(BaseFactory):
    class Meta:
        model = User

    email = Sequence(lambda index: f"user{index}@college.example")


class StudentFactory(BaseFactory):
    class Meta:
        model = Student

    student_id = Sequence(lambda index: str(5_000_000 + index))
    email = Sequence(lambda index: f"student{index}@college.example")
    display_name = Sequence(lambda index: f"Student {index}")
    programme_year = 1


def create_student_user(**student_values):
    return UserFactory(email=StudentFactory(**student_values).email)


def create_headers(user=None, device_id=None):
    """Return the headers that the app sends for user, or for a guest."""
    headers = {"X-Device-Id": str(device_id or uuid4())}
    if user:
        headers["Authorization"] = f"Bearer {issue_token(user)}"
        db.session.commit()
    return headers
