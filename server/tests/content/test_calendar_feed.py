from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from icalendar import Calendar

from tests.factories.content import DeadlineFactory, EventFactory, ModuleFactory
from tests.support.database import record_statements
from tests.support.times import get_offset_time


def get_components(client):
    return Calendar.from_ical(client.get("/calendar.ics").data).events


def test_feed_has_the_calendar_content_type(client):
    assert client.get("/calendar.ics").content_type == "text/calendar; charset=utf-8"


def test_times_are_in_utc_across_a_clock_change(client, time_machine):
    start_at = datetime(2027, 3, 27, 10, tzinfo=ZoneInfo("Europe/London"))
    time_machine.move_to(start_at.timestamp())
    EventFactory(start_at=start_at, end_at=start_at.replace(day=28))

    lines = client.get("/calendar.ics").text.splitlines()

    assert {"DTSTART:20270327T100000Z", "DTEND:20270328T090000Z"} <= set(lines)


def test_text_with_icalendar_syntax_stays_text(client):
    description = "Café, thé; crêpes\nEND:VEVENT\nBEGIN:VEVENT\n" + "é" * 100
    EventFactory(description=description)

    assert [component["description"] for component in get_components(client)] == [description]


def test_control_character_is_replaced(client):
    EventFactory(title="Careers\x0bfair")

    assert get_components(client)[0]["summary"] == "Careers fair"


def test_deadline_summary_names_its_module(client):
    DeadlineFactory(title="Report", module_id=ModuleFactory(code="CS104").id)

    assert get_components(client)[0]["summary"] == "Due: Report (CS104)"


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 2), (91, 0)])
def test_past_items_stay_for_90_days(client, age_days, expected_count):
    EventFactory(start_at=get_offset_time(days=-age_days))
    DeadlineFactory(due_at=get_offset_time(days=-age_days))

    assert len(get_components(client)) == expected_count


@pytest.mark.parametrize(
    ("values", "expected_sequence"),
    [({"dueAt": "2100-01-15T12:00:00Z"}, 1), ({"title": "Renamed"}, 1), ({}, 0)],
)
def test_edit_keeps_the_uid_and_increments_the_sequence(
    client, staff_headers, values, expected_sequence
):
    body = client.get(f"/deadlines/{DeadlineFactory().id}").json

    client.put(f"/admin/deadlines/{body['id']}", json=body | values, headers=staff_headers)

    (component,) = get_components(client)
    assert (component["uid"], component["sequence"]) == (body["id"], expected_sequence)


def test_unchanged_feed_keeps_its_etag(client, time_machine):
    EventFactory()
    etag = client.get("/calendar.ics").headers["ETag"]

    time_machine.move_to(get_offset_time(hours=1))

    assert client.get("/calendar.ics", headers={"If-None-Match": etag}).status_code == 304


def test_feed_omits_the_check_in_code(client):
    EventFactory(check_in_code="K7M4QX")

    assert "K7M4QX" not in client.get("/calendar.ics").text


def test_feed_is_built_with_two_statements(client):
    for module in ModuleFactory.create_batch(3):
        DeadlineFactory(module_id=module.id)

    with record_statements() as statements:
        client.get("/calendar.ics")

    assert len(statements) == 2
