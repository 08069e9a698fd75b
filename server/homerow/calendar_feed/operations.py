"""The iCalendar (RFC 5545) feed of events and deadlines."""

import re
from datetime import UTC, timedelta

import icalendar
from flask import current_app
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from homerow.calendar_feed.models import CalendarItem
from homerow.core.clock import get_current_time
from homerow.deadlines.models import Deadline
from homerow.events.models import Event
from homerow.extensions import db

HISTORY_DURATION = timedelta(days=90)
REFRESH_INTERVAL = timedelta(hours=1)
# An iCalendar TEXT value can hold no control character except a tab or a line break.
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


def build_calendar() -> icalendar.Calendar:
    oldest_time = get_current_time() - HISTORY_DURATION
    events = db.session.scalars(
        select(Event).where(Event.end_at >= oldest_time).order_by(Event.start_at, Event.id)
    )
    deadlines = db.session.scalars(
        select(Deadline)
        .options(joinedload(Deadline.module))
        .where(Deadline.due_at >= oldest_time)
        .order_by(Deadline.due_at, Deadline.id)
    )

    calendar = icalendar.Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Homerow//Calendar//EN")
    calendar.add("name", current_app.config["DEPARTMENT_NAME"])
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    # Clients that predate RFC 7986 read these two in place of NAME and REFRESH-INTERVAL.
    calendar.add("x-wr-calname", current_app.config["DEPARTMENT_NAME"])
    calendar.add("x-published-ttl", icalendar.vDuration(REFRESH_INTERVAL))
    for component in [*map(convert_event, events), *map(convert_deadline, deadlines)]:
        calendar.add_component(component)
    return calendar


def convert_event(event: Event) -> icalendar.Event:
    component = create_component(
        event, summary=event.title, description=event.description, location=event.venue
    )
    component.add("dtstart", event.start_at.astimezone(UTC))
    component.add("dtend", event.end_at.astimezone(UTC))
    return component


def convert_deadline(deadline: Deadline) -> icalendar.Event:
    """Return a VEVENT without a duration, because many clients ignore a subscribed VTODO."""
    module_suffix = f" ({deadline.module.code})" if deadline.module else ""
    component = create_component(
        deadline, summary=f"Due: {deadline.title}{module_suffix}", description=deadline.details
    )
    component.add("dtstart", deadline.due_at.astimezone(UTC))
    component.add("transp", "TRANSPARENT")
    return component


def create_component(item: CalendarItem, **text_properties: str) -> icalendar.Event:
    component = icalendar.Event()
    component.add("uid", str(item.id))
    component.add("sequence", item.sequence)
    component.add("dtstamp", item.revised_at.astimezone(UTC))
    component.add("last-modified", item.revised_at.astimezone(UTC))
    for name, text in text_properties.items():
        if text:
            component.add(name, CONTROL_CHARACTER.sub(" ", text))
    return component
