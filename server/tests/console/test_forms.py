from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from homerow.announcements.models import Announcement
from homerow.attendance.models import AttendanceRecord
from homerow.check_ins.models import CheckIn
from homerow.core.clock import get_current_time
from homerow.core.schemas import MAX_BODY_LENGTH
from homerow.deadlines.models import Deadline
from homerow.events.models import Event
from homerow.extensions import db
from homerow.notifications.models import Notification, NotificationKind
from homerow.outcomes.models import Outcome
from homerow.polls.models import Poll
from homerow.tasks.models import Task
from tests.factories.accounts import StudentFactory
from tests.factories.attendance import AttendanceRecordFactory, CheckInFactory, CourseFactory
from tests.factories.content import (
    AnnouncementFactory,
    DeadlineFactory,
    EventFactory,
    ModuleFactory,
)
from tests.factories.grades import GradeFactory
from tests.factories.voice import FeedbackFactory, OutcomeFactory, PollFactory, VoteFactory
from tests.support.console import get_form_values, get_link_path, get_page_text
from tests.support.database import count_rows, record_statements
from tests.support.times import get_offset_time


def get_only_record(model):
    return db.session.scalars(select(model)).one()


def create_poll_with_vote():
    poll = PollFactory()
    VoteFactory(option=poll.options[0])
    return poll


def create_module_with_grade():
    module = ModuleFactory()
    GradeFactory(student_id="1234567", module_id=module.id)
    return module


def test_time_is_entered_in_college_time(console):
    console.submit_form("deadlines/new/", title="Report", due_at="2027-03-28T10:00")

    assert get_only_record(Deadline).due_at == datetime(2027, 3, 28, 9, tzinfo=UTC)


def test_time_is_shown_in_college_time(console):
    deadline = DeadlineFactory(due_at=datetime(2027, 3, 28, 9, tzinfo=UTC))

    form_values = get_form_values(console.get(f"deadlines/edit/?id={deadline.id}"))

    assert form_values["due_at"] == "2027-03-28T10:00"
    assert "at 10:00" in console.get("deadlines/").text


@pytest.mark.parametrize(
    ("slug", "create_record"),
    [
        ("news", lambda: AnnouncementFactory(body="One\n\nTwo", pinned=True)),
        ("events", EventFactory),
        ("deadlines", lambda: DeadlineFactory(module_id=ModuleFactory().id)),
        # The second 01:30 on the night that the clocks go back.
        ("deadlines", lambda: DeadlineFactory(due_at=datetime(2027, 10, 31, 1, 30, tzinfo=UTC))),
        ("modules", lambda: ModuleFactory(credits=0, outcomes=["Design", "Test"])),
        ("courses", lambda: CourseFactory(archived=True)),
        ("polls", create_poll_with_vote),
        ("outcomes", lambda: OutcomeFactory(feedback=FeedbackFactory.create_batch(2))),
    ],
)
def test_saving_an_unchanged_form_writes_nothing(console, slug, create_record):
    record = create_record()

    with record_statements() as statements:
        response = console.edit_record(slug, record)

    assert "Saved." in response.text
    assert [sql for sql in statements if sql.startswith(("UPDATE", "DELETE"))] == []


@pytest.mark.parametrize(
    ("slug", "values", "expected_error"),
    [
        ("news", {"body": "Use room B14."}, "Headline: This can't be left empty."),
        ("news", {"title": "a" * 201}, "Headline: Use 200 characters or fewer."),
        ("news", {"attachment_url": "ftp://a.example"}, "Link: Must be an http or https URL."),
        ("news", {"published_at": "soon"}, "Publish at: Enter a full date and time."),
        ("deadlines", {"due_at": "2027-03-28T01:30"}, "Due: This time doesn't exist"),
        ("deadlines", {"due_at": "0001-01-01T00:00"}, "Due: Year must be between 1970 and 2199."),
        ("modules", {"credits": "121"}, "Credits: Must be from 0 to 120."),
        ("modules", {"credits": "1.5"}, "Credits: Enter a whole number."),
        ("polls", {"options": "Yes"}, "Options: Enter between 2 and 20."),
        ("tasks", {"student_ids": "1234567, 12"}, "Student IDs: Entry 2: Must be exactly 7 digits"),
        ("tasks", {"title": "Enrol"}, "Student IDs: Give either student IDs or a year."),
    ],
)
def test_invalid_form_names_the_field_and_keeps_the_input(console, slug, values, expected_error):
    response = console.submit_form(f"{slug}/new/", **values)

    assert expected_error in get_page_text(response)
    assert values.items() <= get_form_values(response).to_dict().items()


def test_duplicate_code_is_a_field_error(console):
    response = console.edit_record("courses", CourseFactory(), code=CourseFactory().code)

    assert "Code: Already in use." in response.text


def test_options_are_frozen_after_a_vote(console):
    response = console.edit_record("polls", create_poll_with_vote(), options="Yes\r\nMaybe")

    assert "Options can't change after the first vote." in get_page_text(response)


def test_venue_change_adds_a_change_notice(console):
    console.edit_record("events", EventFactory(), venue="Room B14")

    assert get_only_record(Notification).kind is NotificationKind.CHANGE


def test_default_check_in_window_follows_a_moved_event(console):
    times = {"start_at": "2027-02-01T10:00", "end_at": "2027-02-01T12:00"}
    console.submit_form("events/new/", title="Fair", venue="Hall", **times)
    event = get_only_record(Event)

    console.edit_record("events", event, start_at="2027-02-02T10:00", end_at="2027-02-02T12:00")

    assert event.check_in_opens_at == datetime(2027, 2, 2, 9, 45, tzinfo=UTC)
    assert event.check_in_closes_at == event.end_at


@pytest.mark.parametrize(
    ("changes", "expected_closing_hour"),
    [({}, 11), ({"check_in_closes_at": "2027-02-02T14:00"}, 14)],
)
def test_unedited_check_in_times_follow_a_moved_event(console, changes, expected_closing_hour):
    event = EventFactory(
        start_at=datetime(2027, 2, 1, 10, tzinfo=UTC),
        check_in_opens_at=datetime(2027, 2, 1, 9, tzinfo=UTC),
        check_in_closes_at=datetime(2027, 2, 1, 11, tzinfo=UTC),
    )
    times = {"start_at": "2027-02-02T10:00", "end_at": "2027-02-02T12:00"}

    console.edit_record("events", event, **times, **changes)

    assert event.check_in_opens_at == datetime(2027, 2, 2, 9, tzinfo=UTC)
    assert event.check_in_closes_at == datetime(2027, 2, 2, expected_closing_hour, tzinfo=UTC)


@pytest.mark.parametrize(
    ("slug", "create_record", "name", "form_value"),
    [
        ("news", lambda: AnnouncementFactory(pinned=True), "pinned", []),
        (
            "news",
            lambda: AnnouncementFactory(attachment_url="https://a.example"),
            "attachment_url",
            "",
        ),
        ("courses", lambda: CourseFactory(archived=True), "archived", []),
        ("deadlines", lambda: DeadlineFactory(module_id=ModuleFactory().id), "module_id", ""),
        ("events", EventFactory, "description", " \r\n"),
        ("modules", lambda: ModuleFactory(outcomes=["Design"]), "outcomes", ""),
    ],
)
def test_optional_value_can_be_cleared(console, slug, create_record, name, form_value):
    record = create_record()

    console.edit_record(slug, record, **{name: form_value})

    assert not getattr(record, name)


def test_emoji_and_line_break_each_count_as_one_character(console):
    lines = ["🎓" * (MAX_BODY_LENGTH - 2), "é"]

    console.submit_form("news/new/", title="Results", category="exams", body="\r\n".join(lines))

    assert get_only_record(Announcement).body == "\n".join(lines)


def test_new_poll_is_stored_with_its_options(console):
    console.submit_form(
        "polls/new/",
        question="When?",
        options="Evenings\r\nSaturdays",
        closes_at="2100-01-01T12:00",
    )

    assert [option.label for option in get_only_record(Poll).options] == ["Evenings", "Saturdays"]


def test_clearing_the_time_publishes_scheduled_news(console):
    announcement = AnnouncementFactory(published_at=get_offset_time(days=1))

    console.edit_record("news", announcement, published_at="")

    assert announcement.published_at <= get_current_time()


def test_outcome_links_the_feedback_that_it_was_started_from(console):
    feedback, _ = FeedbackFactory.create_batch(2)

    console.submit_form(f"outcomes/new/?feedback_ids={feedback.id}", you_said="Cold", we_did="Heat")

    assert get_only_record(Outcome).feedback == [feedback]


def test_unticking_feedback_unlinks_it(console):
    outcome = OutcomeFactory(feedback=[FeedbackFactory()])

    console.edit_record("outcomes", outcome, feedback_ids=[])

    assert outcome.feedback == []


def test_task_accepts_pasted_student_ids(console):
    student_ids = [student.student_id for student in StudentFactory.create_batch(3)]

    console.submit_form(
        "tasks/new/", title="Enrol", student_ids="{}, {}\r\n{}".format(*student_ids)
    )

    assert sorted(db.session.scalars(select(Task.student_id))) == student_ids


def test_attendance_correction_is_marked_as_added_by_staff(console):
    values = {"course_id": CourseFactory().id, "session_date": "2025-01-15"}

    console.submit_form("attendance/new/", student_id="1234567", **values)

    assert get_only_record(AttendanceRecord).added_by_staff


def test_check_in_correction_uses_the_filtered_event(console):
    event = EventFactory()

    console.submit_form(f"check-ins/new/?event_id={event.id}", student_id="1234567")

    assert get_only_record(CheckIn).event == event


def test_check_in_correction_returns_to_the_filtered_list(console):
    event = EventFactory()
    form_path = get_link_path(console.get(f"check-ins/?event_id={event.id}"), "Add check-in")

    response = console.submit_form(form_path, student_id="1234567")

    assert response.request.args.to_dict() == {"event_id": str(event.id)}


def test_duplicate_correction_is_a_field_error(console):
    check_in = CheckInFactory()
    values = {"event_id": check_in.event_id, "student_id": check_in.student_id}

    assert "Student ID: Already recorded." in console.submit_form("check-ins/new/", **values).text


def test_unreferenced_record_is_deleted(console):
    console.post("news/delete/", id=AnnouncementFactory().id)

    assert count_rows(Announcement) == 0


@pytest.mark.parametrize(
    ("slug", "create_record", "expected_reason"),
    [
        ("courses", lambda: AttendanceRecordFactory().course, "it has attendance records"),
        ("events", lambda: CheckInFactory().event, "students have checked in to it"),
        ("polls", create_poll_with_vote, "students have voted in it"),
        ("modules", create_module_with_grade, "it has grades"),
    ],
)
def test_refused_delete_gives_the_reason(console, slug, create_record, expected_reason):
    record = create_record()

    response = console.post(f"{slug}/delete/", id=record.id)

    assert f"can't be deleted, because {expected_reason}" in get_page_text(response)
    assert count_rows(type(record)) == 1
