from datetime import timedelta

from homerow.notifications.publishing import send_day_before_notices
from tests.factories.content import DeadlineFactory, EventFactory
from tests.support.times import get_offset_time


def test_deadline_notice_gives_the_college_time(device):
    device.enable_categories("deadlines")
    DeadlineFactory(due_at=get_offset_time(hours=24))

    send_day_before_notices()

    assert device.read_values("body") == ["Due Tuesday 8 June at 10:00."]


def test_event_notice_gives_the_college_time_and_venue(device):
    device.enable_categories("events")
    EventFactory(start_at=get_offset_time(hours=24))

    send_day_before_notices()

    assert device.read_values("body") == ["Starts Tuesday 8 June at 10:00, Main Hall."]


def test_item_more_than_24_hours_away_has_no_notice(device):
    DeadlineFactory(due_at=get_offset_time(hours=24, seconds=1))

    send_day_before_notices()

    assert device.read_values("id") == []


def test_repeated_job_adds_one_notice(device):
    DeadlineFactory(due_at=get_offset_time(hours=20))

    send_day_before_notices()
    send_day_before_notices()

    assert device.read_values("kind") == ["day-before"]


def test_notice_is_withheld_once_its_time_has_passed(device, time_machine):
    DeadlineFactory(due_at=get_offset_time(hours=20))
    EventFactory(start_at=get_offset_time(hours=20))
    send_day_before_notices()

    time_machine.shift(timedelta(hours=20))

    assert device.read_values("id") == []


def test_moved_deadline_has_another_notice(device, edit_record, time_machine):
    deadline = DeadlineFactory(due_at=get_offset_time(hours=20))
    send_day_before_notices()
    edit_record("deadlines", deadline.id, dueAt=get_offset_time(days=3).isoformat())
    device.read_page()
    time_machine.shift(timedelta(days=2))

    send_day_before_notices()

    assert device.read_values("body") == ["Due Thursday 10 June at 10:00."]


def test_venue_change_does_not_repeat_the_notice(device, edit_record):
    event = EventFactory(start_at=get_offset_time(hours=20))
    send_day_before_notices()
    device.read_page()
    edit_record("events", event.id, venue="Lab 4")

    send_day_before_notices()

    assert device.read_values("kind") == ["change"]
