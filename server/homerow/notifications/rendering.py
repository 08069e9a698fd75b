"""The text of feed entries. Times are absolute, because a phone may show an entry hours late."""

from datetime import datetime

from homerow.announcements.models import Announcement
from homerow.core.clock import convert_to_college_time
from homerow.core.schemas import Values
from homerow.deadlines.models import Deadline
from homerow.events.models import Event
from homerow.notifications.models import Notification, NotificationKind

MAX_EXCERPT_LENGTH = 200


def render_entry(entry: Notification) -> Values:
    values: Values = {"id": entry.id, "category": entry.category, "kind": entry.kind}
    is_change = entry.kind == NotificationKind.CHANGE
    if entry.announcement:
        values |= render_announcement(entry.announcement)
    elif entry.event:
        values |= render_event(entry.event, is_change)
    elif entry.deadline:
        values |= render_deadline(entry.deadline, is_change)
    return values


def render_announcement(announcement: Announcement) -> Values:
    title = announcement.title
    body = " ".join(announcement.body.split())
    if len(body) > MAX_EXCERPT_LENGTH:
        body = body[: MAX_EXCERPT_LENGTH - 1] + "…"
    return {"item_type": "announcement", "item_id": announcement.id, "title": title, "body": body}


def render_event(event: Event, is_change: bool) -> Values:
    time_and_venue = f"{format_college_time(event.start_at)}, {event.venue}"
    title, body = event.title, f"Starts {time_and_venue}."
    if is_change:
        title = f"Event changed: {event.title}"
        body = describe_change(time_and_venue, event.previous_time, event.previous_venue)
    return {"item_type": "event", "item_id": event.id, "title": title, "body": body}


def render_deadline(deadline: Deadline, is_change: bool) -> Values:
    due_time = format_college_time(deadline.due_at)
    title, body = deadline.title, f"Due {due_time}."
    if is_change:
        title = f"Deadline moved: {deadline.title}"
        body = describe_change(f"due {due_time}", deadline.previous_time)
    return {"item_type": "deadline", "item_id": deadline.id, "title": title, "body": body}


def describe_change(
    current_text: str, previous_time: datetime | None, previous_venue: str | None = None
) -> str:
    previous_parts = [format_college_time(previous_time) if previous_time else None, previous_venue]
    if previous_text := ", ".join(filter(None, previous_parts)):
        return f"Now {current_text}. Moved from {previous_text}."
    return f"Now {current_text}."


def format_college_time(timestamp: datetime) -> str:
    college_time = convert_to_college_time(timestamp)
    return f"{college_time:%A} {college_time.day} {college_time:%B} at {college_time:%H:%M}"
