from uuid import UUID

from sqlalchemy import select

from homerow.announcements.models import Announcement, Category
from homerow.core.clock import get_current_time
from homerow.core.pagination import Page, select_page
from homerow.core.records import RecordNotFoundError, get_record, save_record
from homerow.core.schemas import Values
from homerow.notifications.models import NotificationKind
from homerow.notifications.publishing import add_announcement_entries, delete_entry


def list_published_announcements(category: Category | None, cursor: str | None) -> Page:
    statement = select(Announcement).where(Announcement.published_at <= get_current_time())
    if category:
        statement = statement.where(Announcement.category == category)
    sort_columns = [Announcement.pinned, Announcement.published_at, Announcement.id]
    return select_page(statement, sort_columns, cursor)


def get_published_announcement(announcement_id: UUID) -> Announcement:
    announcement = get_record(Announcement, announcement_id)
    if announcement.published_at > get_current_time():
        raise RecordNotFoundError(Announcement, announcement_id)
    return announcement


def save_announcement(announcement: Announcement, values: Values) -> Announcement:
    """Save announcement, and add its feed entry without waiting for the job if it is published."""
    old_category = announcement.category
    save_record(announcement, values)
    if announcement.published_at > get_current_time() or announcement.category != old_category:
        delete_entry(announcement, NotificationKind.ANNOUNCEMENT)
    add_announcement_entries()
    return announcement
