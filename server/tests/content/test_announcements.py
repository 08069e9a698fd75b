import pytest

from homerow.announcements.models import Category
from tests.factories.content import AnnouncementFactory
from tests.support.responses import get_item_values
from tests.support.times import get_offset_time

BODY = {"title": "Lab 2 is closed", "body": "Use room B14.", "category": "urgent"}


def test_published_announcement_is_listed_for_guests(client, staff_headers):
    client.post("/admin/announcements", json=BODY, headers=staff_headers)

    assert get_item_values(client.get("/announcements"), "title") == ["Lab 2 is closed"]


def test_list_is_ordered_by_pinned_then_newest(client):
    AnnouncementFactory(title="older", published_at=get_offset_time(days=-2))
    AnnouncementFactory(title="pinned", published_at=get_offset_time(days=-3), pinned=True)
    AnnouncementFactory(title="newer", published_at=get_offset_time(days=-1))

    assert get_item_values(client.get("/announcements"), "title") == ["pinned", "newer", "older"]


def test_list_is_filtered_by_category(client):
    AnnouncementFactory(category=Category.EXAMS)
    AnnouncementFactory(category=Category.EVENTS)

    assert get_item_values(client.get("/announcements?category=exams"), "category") == ["exams"]


def test_scheduled_announcement_is_not_listed(client):
    AnnouncementFactory(published_at=get_offset_time(minutes=1))

    assert client.get("/announcements").json == {"items": [], "nextCursor": None}


def test_scheduled_announcement_is_not_readable_by_id(client):
    announcement = AnnouncementFactory(published_at=get_offset_time(minutes=1))

    assert client.get(f"/announcements/{announcement.id}").status_code == 404


def test_pages_contain_each_announcement_once(client):
    published_at = get_offset_time(days=-1)
    announcements = [
        AnnouncementFactory(published_at=published_at, pinned=index < 55) for index in range(60)
    ]

    first_page = client.get("/announcements")
    last_page = client.get("/announcements", query_string={"cursor": first_page.json["nextCursor"]})

    listed_ids = get_item_values(first_page, "id") + get_item_values(last_page, "id")
    assert sorted(listed_ids) == sorted(str(announcement.id) for announcement in announcements)


def test_invalid_cursor_is_a_field_error(client):
    assert list(client.get("/announcements?cursor=abc").json["fieldErrors"]) == ["cursor"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "   "),
        ("title", "x" * 201),
        ("title", "a\x00b"),
        ("body", "x" * 20_001),
        ("category", "sport"),
        ("attachmentUrl", "javascript:alert(1)"),
        ("publishedAt", "2027-01-11T09:00:00"),
        ("publishedAt", "0001-01-01T00:00:00+14:00"),
        ("pined", True),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_field_is_named(client, staff_headers, field_name, value):
    body = BODY | {field_name: value}

    response = client.post("/admin/announcements", json=body, headers=staff_headers)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])
