"""Reads of the notification feed. A cursor is the position of the last entry considered."""

from uuid import UUID

from sqlalchemy import bindparam, func, or_, select
from sqlalchemy.orm import contains_eager

from homerow.core.clock import get_current_time
from homerow.core.pagination import PAGE_SIZE
from homerow.core.schemas import Values
from homerow.deadlines.models import Deadline
from homerow.events.models import Event
from homerow.extensions import db
from homerow.notifications.models import Notification, NotificationKind, Subscription
from homerow.notifications.rendering import render_entry

# Built once, because every open app reads the feed after the same socket event.
SELECT_LATEST_POSITION = select(func.coalesce(func.max(Notification.position), 0))
SELECT_DEVICE_ENTRIES = (
    select(Notification)
    .join(Subscription, Subscription.category == Notification.category)
    .outerjoin(Notification.announcement)
    .outerjoin(Notification.event)
    .outerjoin(Notification.deadline)
    .options(
        contains_eager(Notification.announcement),
        contains_eager(Notification.event),
        contains_eager(Notification.deadline),
    )
    .where(
        Subscription.device_id == bindparam("device_id"),
        Notification.position > Subscription.start_position,
        Notification.position > bindparam("cursor"),
        Notification.position <= bindparam("latest_position"),
        or_(
            Notification.kind == NotificationKind.ANNOUNCEMENT,
            Deadline.due_at > bindparam("now"),
            Event.start_at > bindparam("now"),
            # A change of venue still matters to a student who arrives late.
            (Notification.kind == NotificationKind.CHANGE) & (Event.end_at > bindparam("now")),
        ),
    )
    .order_by(Notification.position)
    .limit(PAGE_SIZE + 1)
)


def get_latest_position() -> int:
    return db.session.execute(SELECT_LATEST_POSITION).scalar_one()


def read_feed(device_id: UUID, cursor: int) -> Values:
    latest_position = get_latest_position()
    parameters = {
        "device_id": device_id,
        "cursor": cursor,
        "latest_position": latest_position,
        "now": get_current_time(),
    }
    entries = db.session.scalars(SELECT_DEVICE_ENTRIES, parameters).all()
    has_more = len(entries) > PAGE_SIZE
    return {
        "items": [render_entry(entry) for entry in entries[:PAGE_SIZE]],
        "next_cursor": entries[PAGE_SIZE - 1].position if has_more else latest_position,
        "has_more": has_more,
    }
