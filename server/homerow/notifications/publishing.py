"""Writes to the notification feed, and the socket event that follows their commit."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select
from sqlalchemy.event import listens_for
from sqlalchemy.orm import InstrumentedAttribute, Session

from homerow.announcements.models import Announcement, Category
from homerow.core.clock import get_current_time
from homerow.core.models import Record
from homerow.core.records import RecordT
from homerow.core.sockets import emit_to_all
from homerow.deadlines.models import Deadline
from homerow.events.models import Event
from homerow.extensions import db
from homerow.notifications.models import Notification, NotificationKind

MAX_ANNOUNCEMENT_AGE = timedelta(hours=12)
DAY_BEFORE_LEAD = timedelta(hours=24)
# Must exceed both durations above, or a job would add an expired entry again.
ENTRY_LIFETIME = timedelta(days=7)

ITEM_ID_COLUMNS: dict[type[Record], InstrumentedAttribute[UUID | None]] = {
    Announcement: Notification.announcement_id,
    Event: Notification.event_id,
    Deadline: Notification.deadline_id,
}


def lock_feed() -> None:
    """Serialise writers until they commit, so that entries become visible in position order."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("notifications"))))


def match_entry(model: type[Record], item_id: Any, kind: NotificationKind) -> ColumnElement[bool]:
    return (ITEM_ID_COLUMNS[model] == item_id) & (Notification.kind == kind)


def delete_entry(item: Record, kind: NotificationKind) -> None:
    db.session.execute(delete(Notification).where(match_entry(type(item), item.id, kind)))


def add_entry(item: Record, kind: NotificationKind, category: Category) -> None:
    """Append an entry for item. The caller must have called lock_feed."""
    item_reference = {ITEM_ID_COLUMNS[type(item)].key: item.id}
    db.session.add(Notification(kind=kind, category=category, **item_reference))
    db.session.info.setdefault("changed_categories", set()).add(category)


@listens_for(db.session, "after_commit")
def emit_changed_categories(session: Session) -> None:
    if categories := session.info.pop("changed_categories", None):
        emit_to_all("notifications:changed", {"categories": sorted(categories)})


@listens_for(db.session, "after_rollback")
def discard_changed_categories(session: Session) -> None:
    session.info.pop("changed_categories", None)


def claim_items(
    model: type[RecordT], kind: NotificationKind, condition: ColumnElement[bool]
) -> Sequence[RecordT]:
    """Lock the feed, and return the rows that meet condition and have no entry of kind."""
    lock_feed()
    return db.session.scalars(
        select(model)
        .where(condition, ~exists().where(match_entry(model, model.id, kind)))
        # A transaction that is editing a row may need the feed lock, so waiting could deadlock.
        .with_for_update(read=True, skip_locked=True)
    ).all()


def add_announcement_entries() -> None:
    now = get_current_time()
    is_newly_published = Announcement.published_at.between(now - MAX_ANNOUNCEMENT_AGE, now)
    for item in claim_items(Announcement, NotificationKind.ANNOUNCEMENT, is_newly_published):
        add_entry(item, NotificationKind.ANNOUNCEMENT, item.category)


def add_change_entry(item: Event | Deadline, category: Category, *, is_moved: bool) -> None:
    """Replace the item's change entry. After a move, its day-before notice is sent again."""
    lock_feed()
    if is_moved:
        delete_entry(item, NotificationKind.DAY_BEFORE)
    delete_entry(item, NotificationKind.CHANGE)
    add_entry(item, NotificationKind.CHANGE, category)


def send_announcement_notices() -> None:
    add_announcement_entries()
    db.session.commit()


def send_day_before_notices() -> None:
    now = get_current_time()
    for model, time_column, category in [
        (Event, Event.start_at, Category.EVENTS),
        (Deadline, Deadline.due_at, Category.DEADLINES),
    ]:
        is_within_lead = time_column.between(now, now + DAY_BEFORE_LEAD)
        for item in claim_items(model, NotificationKind.DAY_BEFORE, is_within_lead):
            add_entry(item, NotificationKind.DAY_BEFORE, category)
    db.session.commit()


def delete_expired_entries() -> None:
    oldest_time = get_current_time() - ENTRY_LIFETIME
    db.session.execute(delete(Notification).where(Notification.created_at <= oldest_time))
    db.session.commit()
