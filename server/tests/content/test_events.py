import re

import pytest

from tests.factories.content import EventFactory
from tests.support.responses import get_item_values
from tests.support.times import get_offset_time

BODY = {
    "title": "Careers fair",
    "venue": "Main Hall",
    "startAt": "2027-03-28T10:00:00+01:00",
    "endAt": "2027-03-28T12:00:00+01:00",
}


@pytest.fixture
def post_event(client, staff_headers):
    return lambda **values: client.post("/admin/events", json=BODY | values, headers=staff_headers)


def test_event_in_progress_is_listed(client):
    event = EventFactory(start_at=get_offset_time(minutes=-10))

    assert get_item_values(client.get("/events"), "title") == [event.title]


def test_ended_event_is_listed_while_its_check_in_is_open(client):
    event = EventFactory(
        start_at=get_offset_time(hours=-3), check_in_closes_at=get_offset_time(minutes=5)
    )

    assert get_item_values(client.get("/events"), "title") == [event.title]


def test_past_event_is_not_listed(client):
    EventFactory(start_at=get_offset_time(days=-1))

    assert client.get("/events").json["items"] == []


def test_past_event_is_readable_by_id(client):
    event = EventFactory(start_at=get_offset_time(days=-1))

    assert client.get(f"/events/{event.id}").json["title"] == event.title


@pytest.mark.parametrize("path", ["/events", "/events/{id}"])
def test_public_response_omits_the_check_in_code(client, staff_headers, path):
    event = EventFactory(check_in_code="K7M4QX")

    response = client.get(path.format(id=event.id), headers=staff_headers)

    assert not re.search("K7M4QX|checkInCode", response.text)


def test_server_generates_the_check_in_code(post_event):
    assert re.fullmatch("[34679ACDEFGHJKMNPQRTWXY]{6}", post_event().json["checkInCode"])


def test_times_are_returned_in_utc(post_event):
    assert post_event().json["startAt"] == "2027-03-28T09:00:00+00:00"


def test_check_in_window_has_a_default(post_event):
    event = post_event().json

    assert event["checkInOpensAt"] == "2027-03-28T08:45:00+00:00"
    assert event["checkInClosesAt"] == "2027-03-28T11:00:00+00:00"


@pytest.mark.parametrize("field_name", ["endAt", "checkInClosesAt"])
def test_interval_that_ends_before_it_starts_is_refused(post_event, field_name):
    response = post_event(**{field_name: "2027-03-27T10:00:00Z"})

    assert list(response.json["fieldErrors"]) == [field_name]
