"""Forms that are submitted twice, or after their record has changed."""

from datetime import UTC, datetime

import pytest

from homerow.announcements.models import Announcement
from homerow.directory.models import Club
from homerow.tasks.models import Task
from tests.factories.accounts import StudentFactory
from tests.factories.content import AnnouncementFactory, DeadlineFactory, EventFactory
from tests.factories.voice import PollFactory, VoteFactory
from tests.support.console import get_form_values
from tests.support.database import count_rows


@pytest.fixture
def event():
    return EventFactory(venue="Main Hall")


@pytest.fixture
def conflict_response(console, event):
    submit_form = console.open_form(f"events/edit/?id={event.id}")
    console.edit_record("events", event, venue="Room B14")
    return submit_form(title="Careers fair")


def test_outdated_form_does_not_revert_a_later_edit(event, conflict_response):
    assert "Venue: Changed since you opened this page." in conflict_response.text
    assert event.venue == "Room B14"


def test_conflict_keeps_the_input_and_can_be_overwritten(console, event, conflict_response):
    values = get_form_values(conflict_response).to_dict(flat=False)

    console.post(f"events/edit/?id={event.id}", **values)

    assert (event.title, event.venue) == ("Careers fair", "Main Hall")


def test_resubmitted_edit_is_not_a_conflict(console):
    deadline = DeadlineFactory(due_at=datetime(2027, 6, 1, tzinfo=UTC))
    submit_form = console.open_form(f"deadlines/edit/?id={deadline.id}")
    submit_form(due_at="2027-06-02T10:00")

    assert "Saved." in submit_form(due_at="2027-06-02T10:00").text


def test_vote_during_an_edit_is_not_a_conflict(console):
    poll = PollFactory()
    submit_form = console.open_form(f"polls/edit/?id={poll.id}")
    VoteFactory(option=poll.options[0])

    assert "Saved." in submit_form(question="Which day?").text


@pytest.mark.parametrize(("second_name", "expected_count"), [("Chess", 1), ("Robotics", 2)])
def test_resubmitted_form_adds_a_record_only_if_edited(console, second_name, expected_count):
    submit_form = console.open_form("clubs/new/")
    submit_form(name="Chess")

    submit_form(name=second_name)

    assert count_rows(Club) == expected_count


def test_resubmitted_task_is_assigned_once(console):
    values = {"title": "Enrol", "student_ids": StudentFactory().student_id}
    submit_form = console.open_form("tasks/new/")
    submit_form(**values)

    submit_form(**values)

    assert count_rows(Task) == 1


def test_edit_of_a_deleted_record_keeps_the_input_in_a_create_form(console):
    announcement = AnnouncementFactory()
    submit_form = console.open_form(f"news/edit/?id={announcement.id}")
    console.post("news/delete/", id=announcement.id)

    response = submit_form(body="A long notice.")

    assert get_form_values(response)["body"] == "A long notice."
    assert 'action="/console/news/new/' in response.text
    assert count_rows(Announcement) == 0
