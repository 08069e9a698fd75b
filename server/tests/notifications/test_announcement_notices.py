from datetime import timedelta
from unittest.mock import ANY

from homerow.announcements.admin_routes import ANNOUNCEMENTS
from homerow.announcements.models import Announcement, Category
from homerow.extensions import db
from homerow.notifications.publishing import delete_expired_entries, send_announcement_notices
from tests.support.times import get_offset_time

VALUES = {"title": "Lab 2 is closed", "body": "Use room B14.", "category": Category.URGENT}


def test_published_announcement_is_delivered_without_the_job(device, post_announcement):
    announcement_id = post_announcement(body="Use room B14.\n\nBring a laptop.")

    assert device.read_page()["items"] == [
        {
            "id": ANY,
            "category": "urgent",
            "kind": "announcement",
            "title": "Lab 2 is closed",
            "body": "Use room B14. Bring a laptop.",
            "itemType": "announcement",
            "itemId": announcement_id,
        }
    ]


def test_long_body_is_truncated(device, post_announcement):
    post_announcement(body="x" * 201)

    assert device.read_values("body") == ["x" * 199 + "…"]


def test_scheduled_announcement_is_withheld(device, post_announcement):
    post_announcement(publishedAt=get_offset_time(seconds=1).isoformat())

    send_announcement_notices()

    assert device.read_values("id") == []


def test_scheduled_announcement_is_delivered_once(device, post_announcement, time_machine):
    announcement_id = post_announcement(publishedAt=get_offset_time(hours=1).isoformat())
    time_machine.shift(timedelta(hours=1))

    send_announcement_notices()
    send_announcement_notices()

    assert device.read_values("itemId") == [announcement_id]


def test_back_dated_announcement_is_not_delivered(device, post_announcement):
    post_announcement(publishedAt=get_offset_time(hours=-12, seconds=-1).isoformat())

    send_announcement_notices()

    assert device.read_values("id") == []


def test_edit_does_not_notify_again(device, post_announcement, edit_record):
    announcement_id = post_announcement()
    device.read_page()

    edit_record("announcements", announcement_id, title="Lab 3 is closed")

    assert device.read_values("id") == []


def test_unread_entry_has_the_edited_text(device, post_announcement, edit_record):
    edit_record("announcements", post_announcement(), title="Lab 3 is closed")

    assert device.read_values("title") == ["Lab 3 is closed"]


def test_category_change_notifies_the_new_category(device, post_announcement, edit_record):
    device.enable_categories("urgent")
    announcement_id = post_announcement(category="academic")
    device.read_page()

    edit_record("announcements", announcement_id, category="urgent")

    assert device.read_values("itemId") == [announcement_id]


def test_announcement_hidden_again_is_withheld(device, post_announcement, edit_record):
    published_at = get_offset_time(hours=1).isoformat()

    edit_record("announcements", post_announcement(), publishedAt=published_at)

    assert device.read_values("id") == []


def test_deleted_announcement_is_withheld(client, staff_headers, device, post_announcement):
    client.delete(f"/admin/announcements/{post_announcement()}", headers=staff_headers)

    assert device.read_values("id") == []


def test_entry_expires_after_seven_days(device, post_announcement, time_machine):
    post_announcement(title="expired")
    time_machine.shift(timedelta(hours=1))
    post_announcement(title="current")
    time_machine.shift(timedelta(days=7, hours=-1))

    delete_expired_entries()
    send_announcement_notices()

    assert device.read_values("title") == ["current"]


def test_commit_emits_the_changed_categories(emitted_events):
    ANNOUNCEMENTS.save(Announcement(), VALUES)

    db.session.commit()

    assert emitted_events == [("notifications:changed", {"categories": ["urgent"]})]


def test_rolled_back_save_emits_nothing(emitted_events):
    ANNOUNCEMENTS.save(Announcement(), VALUES)

    db.session.rollback()
    db.session.commit()

    assert emitted_events == []
