import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from homerow.extensions import db
from homerow.notifications.publishing import (
    add_announcement_entries,
    send_announcement_notices,
    send_day_before_notices,
)
from tests.factories.content import AnnouncementFactory, DeadlineFactory, EventFactory
from tests.support.database import record_statements
from tests.support.times import get_offset_time


def test_entry_is_delivered_once(device, post_announcement):
    post_announcement(title="first")
    device.read_page()
    post_announcement(title="second")

    assert device.read_values("title") == ["second"]


def test_empty_feed_has_a_cursor(device):
    assert device.read_page() == {"items": [], "nextCursor": "0", "hasMore": False}


def test_pages_contain_each_entry_once(device):
    AnnouncementFactory.create_batch(51)
    send_announcement_notices()

    pages = [device.read_page(), device.read_page()]

    assert [(len(page["items"]), page["hasMore"]) for page in pages] == [(50, True), (1, False)]
    assert len({entry["id"] for page in pages for entry in page["items"]}) == 51


def test_deleting_the_latest_entry_repeats_no_other(
    client, staff_headers, device, post_announcement
):
    post_announcement()
    latest_id = post_announcement()
    device.read_page()

    client.delete(f"/admin/announcements/{latest_id}", headers=staff_headers)

    assert device.read_values("id") + device.read_values("id") == []


def test_cursor_ahead_of_a_restored_database_is_reset(device, post_announcement):
    device.query = {"cursor": "9" * 18}
    device.read_page()

    announcement_id = post_announcement()

    assert device.read_values("itemId") == [announcement_id]


def test_entry_cannot_commit_before_an_earlier_uncommitted_entry(app):
    AnnouncementFactory()
    DeadlineFactory(due_at=get_offset_time(hours=1))
    add_announcement_entries()
    db.session.flush()

    with app.app_context():
        db.session.execute(text("SET LOCAL lock_timeout = '1ms'"))
        with pytest.raises(OperationalError, match="LockNotAvailable"):
            send_day_before_notices()


def test_feed_is_read_with_two_statements(device):
    AnnouncementFactory.create_batch(2)
    EventFactory.create_batch(2, start_at=get_offset_time(hours=1))
    DeadlineFactory.create_batch(2, due_at=get_offset_time(hours=1))
    send_announcement_notices()
    send_day_before_notices()

    with record_statements() as statements:
        entry_ids = device.read_values("id")

    assert (len(entry_ids), len(statements)) == (6, 2)


@pytest.mark.parametrize("cursor", ["abc", "-1", "9" * 19])
def test_invalid_cursor_is_a_field_error(client, guest_headers, cursor):
    response = client.get("/notifications", query_string={"cursor": cursor}, headers=guest_headers)

    assert list(response.json["fieldErrors"]) == ["cursor"]


def test_device_id_is_required(client):
    assert list(client.get("/notifications").json["fieldErrors"]) == ["X-Device-Id"]
