from dev.logins import STUDENT_EMAIL, STUDENT_ID
from homerow.accounts.models import Student
from homerow.extensions import db


def seed_college_records() -> None:
    db.session.add(
        Student(
            student_id=STUDENT_ID,
            email=STUDENT_EMAIL,
            display_name="Amara Okafor",
            programme_year=1,
        )
    )
