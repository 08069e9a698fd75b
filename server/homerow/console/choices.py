"""The options of select fields, as {value: label}."""

from uuid import UUID

from sqlalchemy import Text, func, select

from homerow.console.formats import format_day
from homerow.core.clock import get_current_time
from homerow.courses.models import Course
from homerow.events.models import Event
from homerow.extensions import db
from homerow.modules.operations import list_modules

Choices = dict[str, str]

MAX_EVENT_CHOICE_COUNT = 50
NO_CHOICE = {"": "Choose…"}
YEAR_CHOICES = {"1": "Year 1", "2": "Year 2"}


def list_module_choices() -> Choices:
    labels = {str(module.id): f"{module.code} {module.title}" for module in list_modules()}
    return {"": "No module"} | labels


def list_course_choices() -> Choices:
    # Text columns keep a list of several hundred courses cheap to load.
    statement = select(Course.id.cast(Text), Course.code, Course.title).order_by(Course.code)
    return {id: f"{code} {title}" for id, code, title in db.session.execute(statement).all()}


def list_event_choices(selected_id: str | None) -> Choices:
    """Return the selected event and those nearest to the current time, latest first."""
    try:
        is_selected = Event.id == UUID(selected_id or "")
    except ValueError:
        is_selected = Event.id.is_(None)
    offset_seconds = func.abs(func.extract("epoch", Event.start_at - get_current_time()))
    rows = db.session.execute(
        select(Event.id, Event.title, Event.start_at)
        .order_by(is_selected.desc(), offset_seconds)
        .limit(MAX_EVENT_CHOICE_COUNT)
    )
    events = sorted(rows, key=lambda event: event.start_at, reverse=True)
    return {str(event.id): f"{event.title}, {format_day(event.start_at)}" for event in events}
