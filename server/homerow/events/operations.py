from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import or_, select

from homerow.core.clock import get_current_time
from homerow.core.records import save_record
from homerow.core.schemas import Values
from homerow.errors import InvalidFieldsError
from homerow.events.models import Event
from homerow.extensions import db

DEFAULT_CHECK_IN_LEAD = timedelta(minutes=15)


def list_current_events() -> Sequence[Event]:
    now = get_current_time()
    return db.session.scalars(
        select(Event)
        .where(or_(Event.end_at >= now, Event.check_in_closes_at >= now))
        .order_by(Event.start_at, Event.id)
    ).all()


def save_event(event: Event, values: Values) -> Event:
    values = {
        "check_in_opens_at": values["start_at"] - DEFAULT_CHECK_IN_LEAD,
        "check_in_closes_at": values["end_at"],
        **values,
    }
    if values["end_at"] <= values["start_at"]:
        raise InvalidFieldsError({"endAt": ["Must be after the start."]})
    if values["check_in_closes_at"] <= values["check_in_opens_at"]:
        raise InvalidFieldsError({"checkInClosesAt": ["Must be after check-in opens."]})
    return save_record(event, values)
