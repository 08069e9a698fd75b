from sqlalchemy import select

from homerow.announcements.models import Category
from homerow.extensions import db
from homerow.notifications.models import NotificationPreferences, Subscription
from tests.support.database import count_rows
from tests.support.notifications import FeedReader


def test_device_without_preferences_receives_nothing(client, device, post_announcement):
    post_announcement()

    assert FeedReader(client).read_values("id") == []


def test_only_enabled_categories_are_delivered(device, post_announcement):
    device.enable_categories("exams")

    for category in Category:
        post_announcement(category=category)

    assert device.read_values("category") == ["exams"]


def test_each_category_starts_from_its_own_opt_in(device, post_announcement):
    device.enable_categories("exams")
    post_announcement(category="exams")
    post_announcement(category="urgent")

    device.enable_categories("exams", "urgent")

    assert device.read_values("category") == ["exams"]


def test_disabling_every_category_withholds_unread_entries(device, post_announcement):
    post_announcement()

    device.enable_categories()

    assert device.read_values("id") == []


def test_push_token_is_stored(device):
    device.enable_categories("exams", pushToken="token-1")

    assert db.session.scalar(select(NotificationPreferences.push_token)) == "token-1"


def test_missing_category_is_a_field_error(device):
    categories = {"academic": True, "events": True, "exams": True, "deadlines": True}

    response = device.enable_categories(categories=categories)

    assert list(response.json["fieldErrors"]) == ["categories.urgent"]


def test_delete_removes_only_the_calling_device(client, device):
    FeedReader(client).enable_categories("exams")

    client.delete("/notification-preferences", headers=device.headers)

    assert (count_rows(NotificationPreferences), count_rows(Subscription)) == (1, 1)


def test_delete_without_preferences_returns_204(client, guest_headers):
    assert client.delete("/notification-preferences", headers=guest_headers).status_code == 204
