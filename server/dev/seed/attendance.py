from datetime import datetime, timedelta
from random import Random

from sqlalchemy import select

from dev.logins import STUDENT_ID
from dev.seed.times import get_relative_time
from homerow.accounts.models import Student
from homerow.attendance.models import AttendanceRecord
from homerow.check_ins.models import CheckIn
from homerow.core.clock import get_current_time
from homerow.core.schemas import Values
from homerow.courses.models import Course
from homerow.events.models import Event
from homerow.extensions import db
from homerow.modules.models import Module

OTHER_STUDENT_IDS = [str(number) for number in range(1234501, 1234561)]
HISTORY_DAY_COUNT = 21
ATTENDANCE_RATE = 0.9
VERIFIED_RATE = 0.85
LATE_ARRIVAL_RATE = 0.06
# programme year, course code, weekdays (Monday is 0), start hour
TIMETABLE = [
    (1, "CS105", {0, 2, 3}, 9),
    (1, "CS104", {0, 1, 4}, 13),
    (2, "CS203", {0, 2, 4}, 10),
    (2, "CS204", {1, 3}, 14),
]


def create_submission_values(random: Random, student_id: str, start_at: datetime) -> Values:
    now = get_current_time()
    recorded_at = min(now, start_at + timedelta(seconds=random.randrange(600)))
    is_late = random.random() < LATE_ARRIVAL_RATE
    delay = timedelta(minutes=random.randrange(50, 180)) if is_late else timedelta(seconds=1)
    return {
        "student_id": student_id,
        "recorded_at": recorded_at,
        "received_at": min(now, recorded_at + delay),
        "verified": student_id == STUDENT_ID or random.random() < VERIFIED_RATE,
    }


def seed_class_attendance(random: Random, courses_by_code: dict[str, Course]) -> None:
    for programme_year, course_code, weekdays, hour in TIMETABLE:
        student_ids = db.session.scalars(
            select(Student.student_id)
            .where(Student.programme_year == programme_year)
            .order_by(Student.student_id)
        ).all()
        for day_offset in range(-HISTORY_DAY_COUNT, 1):
            start_at = get_relative_time(day_offset, hour)
            if start_at.weekday() not in weekdays or start_at > get_current_time():
                continue
            db.session.add_all(
                AttendanceRecord(
                    course=courses_by_code[course_code],
                    session_date=start_at.date(),
                    **create_submission_values(random, student_id, start_at),
                )
                for student_id in student_ids
                # The test student has no record today, so that the attendance form succeeds.
                if random.random() < ATTENDANCE_RATE and (student_id, day_offset) != (STUDENT_ID, 0)
            )


def seed_check_ins(random: Random, event_title: str, student_ids: list[str]) -> None:
    event = db.session.scalars(select(Event).where(Event.title == event_title)).one()
    db.session.add_all(
        CheckIn(
            event=event, **create_submission_values(random, student_id, event.check_in_opens_at)
        )
        for student_id in student_ids
    )


def seed_attendance() -> None:
    random = Random(0)
    courses_by_code = {
        module.code: Course(code=module.code, title=module.title)
        for module in db.session.scalars(select(Module))
    }
    db.session.add_all(courses_by_code.values())
    db.session.add(Course(code="CS100", title="Induction Week", archived=True))
    seed_class_attendance(random, courses_by_code)
    seed_check_ins(random, "Tech careers fair", random.sample(OTHER_STUDENT_IDS, 43))
    seed_check_ins(
        random, "Welcome back briefing", [STUDENT_ID, *random.sample(OTHER_STUDENT_IDS, 52)]
    )
