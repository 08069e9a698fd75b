from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.factories.content import DeadlineFactory, EventFactory
from tests.support.times import get_offset_time

WEDNESDAY = "2027-06-16T15:00:00+00:00"
THURSDAY = "2027-06-17T15:00:00+00:00"
FRIDAY = "2027-06-18T15:00:00+00:00"


@pytest.fixture
def edit_deadline(edit_record):
    deadline = DeadlineFactory(title="Report", due_at=datetime.fromisoformat(FRIDAY))
    return lambda **values: edit_record("deadlines", deadline.id, **values).json


@pytest.fixture
def edit_event(edit_record):
    event = EventFactory(title="Careers fair", start_at=datetime.fromisoformat(FRIDAY))
    return lambda **values: edit_record("events", event.id, **values).json


@pytest.mark.parametrize(
    ("elapsed_time", "expected"),
    [(timedelta(days=7, seconds=-1), (FRIDAY, "Main Hall")), (timedelta(days=7), (None, None))],
)
def test_notice_lasts_seven_days(client, edit_event, time_machine, elapsed_time, expected):
    edit_event(startAt=THURSDAY, venue="Lab 4")

    time_machine.shift(elapsed_time)

    (event,) = client.get("/events").json["items"]
    assert (event["previousStartAt"], event["previousVenue"]) == expected


def test_venue_change_leaves_the_previous_time_null(edit_event):
    assert edit_event(venue="Lab 4")["previousStartAt"] is None


def test_second_move_keeps_the_original_time(edit_deadline):
    edit_deadline(dueAt=WEDNESDAY)

    assert edit_deadline(dueAt=THURSDAY)["previousDueAt"] == FRIDAY


def test_moving_back_clears_the_previous_time(edit_deadline):
    edit_deadline(dueAt=THURSDAY)

    assert edit_deadline(dueAt=FRIDAY)["previousDueAt"] is None


def test_restoring_the_venue_clears_the_previous_venue(edit_event):
    edit_event(venue="Lab 4")

    assert edit_event(venue="Main Hall")["previousVenue"] is None


def test_text_edit_keeps_the_notice(edit_deadline):
    edit_deadline(dueAt=THURSDAY)

    assert edit_deadline(title="Final report")["previousDueAt"] == FRIDAY


@pytest.mark.parametrize(
    "values",
    [
        {"title": "Final report"},
        {"dueAt": "2027-06-18T16:00:59+01:00"},
        {"dueAt": THURSDAY, "moduleId": str(uuid4())},
    ],
    ids=["text", "seconds", "refused"],
)
def test_edit_without_a_move_notifies_nobody(device, edit_deadline, values):
    edit_deadline(**values)

    assert device.read_values("id") == []


def test_moved_deadline_notifies_the_deadlines_category(device, edit_deadline):
    device.enable_categories("deadlines")

    edit_deadline(dueAt=THURSDAY)

    (entry,) = device.read_page()["items"]
    assert (entry["title"], entry["body"]) == (
        "Deadline moved: Report",
        "Now due Thursday 17 June at 16:00. Moved from Friday 18 June at 16:00.",
    )


def test_venue_change_notifies_the_events_category(device, edit_event):
    device.enable_categories("events")

    edit_event(venue="Lab 4")

    (entry,) = device.read_page()["items"]
    assert (entry["title"], entry["body"]) == (
        "Event changed: Careers fair",
        "Now Friday 18 June at 16:00, Lab 4. Moved from Main Hall.",
    )


def test_later_change_replaces_an_unread_one(device, edit_deadline):
    edit_deadline(dueAt=THURSDAY)

    edit_deadline(dueAt=FRIDAY)

    assert device.read_values("body") == ["Now due Friday 18 June at 16:00."]


@pytest.mark.parametrize(("start_offset_hours", "expected_kinds"), [(-1, ["change"]), (-3, [])])
def test_change_is_delivered_until_the_event_ends(
    device, edit_record, start_offset_hours, expected_kinds
):
    event = EventFactory(start_at=get_offset_time(hours=start_offset_hours))

    edit_record("events", event.id, venue="Lab 4")

    assert device.read_values("kind") == expected_kinds
