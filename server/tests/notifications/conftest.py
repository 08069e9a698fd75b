from datetime import UTC, datetime

import pytest

from homerow.announcements.models import Category
from homerow.extensions import socketio
from tests.support.notifications import FeedReader


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2027, 6, 7, 9, tzinfo=UTC), tick=False)


@pytest.fixture
def device(client):
    """A device with every category on."""
    reader = FeedReader(client)
    reader.enable_categories(*Category)
    return reader


@pytest.fixture
def post_announcement(client, staff_headers):
    def send_announcement(**values):
        body = {"title": "Lab 2 is closed", "body": "Use room B14.", "category": "urgent", **values}
        return client.post("/admin/announcements", json=body, headers=staff_headers).json["id"]

    return send_announcement


@pytest.fixture
def edit_record(client, staff_headers):
    def send_edit(collection, record_id, **values):
        path = f"/admin/{collection}/{record_id}"
        body = client.get(path, headers=staff_headers).json | values
        return client.put(path, json=body, headers=staff_headers)

    return send_edit


@pytest.fixture
def emitted_events(monkeypatch):
    """The (event name, payload) of each socket event emitted during the test."""
    events = []
    monkeypatch.setattr(socketio, "emit", lambda *arguments: events.append(arguments))
    return events
