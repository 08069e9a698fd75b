from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import inspect, or_, select

from homerow.announcements.models import Category
from homerow.core.clock import get_current_time
from homerow.core.records import save_record
from homerow.core.schemas import Values
from homerow.errors import InvalidFieldsError
from homerow.events.models import Event
from homerow.extensions import db
from homerow.notifications.publishing import add_change_entry

DEFAULT_CHECK_IN_LEAD = timedelta(minutes=15)


def list_current_events() -> Sequence[Event]:
    now = get_current_time()
    return db.session.scalars(
        select(Event)
        .where(or_(Event.end_at >= now, Event.check_in_closes_at >= now))
        .order_by(Event.start_at, Event.id)
    ).all()


def get_default_check_in_window(start_at: datetime, end_at: datetime) -> Values:
    return {"check_in_opens_at": start_at - DEFAULT_CHECK_IN_LEAD, "check_in_closes_at": end_at}


def save_event(event: Event, values: Values) -> Event:
    values = get_default_check_in_window(values["start_at"], values["end_at"]) | values
    if values["end_at"] <= values["start_at"]:
        raise InvalidFieldsError({"endAt": ["Must be after the start."]})
    if values["check_in_closes_at"] <= values["check_in_opens_at"]:
        raise InvalidFieldsError({"checkInClosesAt": ["Must be after check-in opens."]})
    if not inspect(event).persistent:
        return save_record(event, values)

    is_moved = event.record_move(event.start_at, values["start_at"])
    is_venue_changed = event.record_venue_change(values["venue"])
    event.record_revision(values)
    save_record(event, values)
    if is_moved or is_venue_changed:
        add_change_entry(event, Category.EVENTS, is_moved=is_moved)
    return event
