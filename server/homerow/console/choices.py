"""The options of select fields, as {value: label}."""

from sqlalchemy import select

from homerow.console.formats import format_day
from homerow.courses.models import Course
from homerow.events.models import Event
from homerow.extensions import db
from homerow.modules.operations import list_modules

Choices = dict[str, str]

NO_CHOICE = {"": "Choose…"}
YEAR_CHOICES = {"1": "Year 1", "2": "Year 2"}


def list_module_choices() -> Choices:
    labels = {str(module.id): f"{module.code} {module.title}" for module in list_modules()}
    return {"": "No module"} | labels


def list_course_choices() -> Choices:
    courses = db.session.scalars(select(Course).order_by(Course.code))
    return {str(course.id): f"{course.code} {course.title}" for course in courses}


def list_event_choices() -> Choices:
    events = db.session.execute(
        select(Event.id, Event.title, Event.start_at).order_by(Event.start_at.desc())
    )
    return {str(event.id): f"{event.title}, {format_day(event.start_at)}" for event in events}
