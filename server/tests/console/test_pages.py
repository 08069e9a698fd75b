import re

import pytest
from markupsafe import escape

from homerow.college_records.models import ImportOutcome, ImportRun
from homerow.console.choices import MAX_EVENT_CHOICE_COUNT
from homerow.core.pagination import PAGE_SIZE
from homerow.directory.models import Club, Faq, StaffContact
from homerow.extensions import db
from homerow.feedback.operations import truncate_to_college_day
from homerow.grades.operations import set_grade_sync_time
from homerow.resources.models import Resource
from tests.factories.accounts import UserFactory, create_student_user
from tests.factories.attendance import AttendanceRecordFactory, CheckInFactory, CourseFactory
from tests.factories.content import (
    AnnouncementFactory,
    DeadlineFactory,
    EventFactory,
    ModuleFactory,
)
from tests.factories.tasks import create_assigned_task
from tests.factories.tickets import (
    TicketFactory,
    TicketMessageFactory,
    create_attachment,
)
from tests.factories.voice import FeedbackFactory, OutcomeFactory, PollFactory, VoteFactory
from tests.support.console import get_link_path, get_page_text
from tests.support.database import record_statements
from tests.support.times import get_offset_time

MARKUP = '"><em>markup</em>'


def create_listed_records(text):
    """Add a row to every list, with text in its text columns, and return the detail paths."""
    user = create_student_user(display_name=text)
    module = ModuleFactory(title=text)
    event = EventFactory(title=text, venue=text, start_at=get_offset_time())
    ticket = TicketFactory(owner=user, subject=text)
    outcome = OutcomeFactory(
        you_said=text,
        we_did=text,
        feedback=[FeedbackFactory(user_id=user.id, topic=text, text=text)],
    )
    UserFactory(is_staff=True)
    AnnouncementFactory(title=text)
    DeadlineFactory(title=text, module_id=module.id)
    AttendanceRecordFactory(student_id=user.student_id, course__title=text)
    CheckInFactory(student_id=user.student_id, event=event)
    VoteFactory(option=PollFactory(question=text).options[0])
    TicketMessageFactory(ticket_id=ticket.id, body=text)
    create_assigned_task(user.student_id)
    create_attachment(user, ticket).filename = text
    run = ImportRun(kind="grades", source="sync", filename=text, outcome="rejected")
    run.faults = [{"row": 2, "column": "Name", "message": text}]
    db.session.add_all(
        [
            run,
            Club(name=text, description=text, meeting_info=text),
            Faq(question=text, answer=text, position=1),
            StaffContact(name=text, role=text, email=user.email, office_hours=text),
            Resource(title=text, type="link", module_id=module.id, url="https://college.example"),
        ]
    )
    db.session.commit()
    return [
        f"tickets/{ticket.id}",
        f"events/{event.id}/display",
        f"events/edit/?id={event.id}",
        f"outcomes/edit/?id={outcome.id}",
        f"imports/{run.id}",
    ]


def list_view_paths(app, view_name):
    return [
        rule.rule.removeprefix("/console/")
        for rule in app.url_map.iter_rules()
        if rule.endpoint.endswith(f".{view_name}")
    ]


def list_page_statements(console, path):
    with record_statements() as statements:
        assert console.get(path).status_code == 200
    return statements


def test_every_page_opens_on_an_empty_database(app, console):
    paths = list_view_paths(app, "index_view") + list_view_paths(app, "create_view")

    assert {console.get(path).status_code for path in paths} == {200}


def test_html_in_stored_text_is_escaped_on_every_page(app, console):
    paths = create_listed_records(MARKUP)
    paths += list_view_paths(app, "index_view") + list_view_paths(app, "create_view")

    responses = {path: console.get(path) for path in paths}

    assert {response.status_code for response in responses.values()} == {200}
    assert [path for path, response in responses.items() if "<em>" in response.text] == []


@pytest.mark.parametrize("path", ["", "tickets/", "feedback/", "attendance/", "outcomes/new/"])
def test_html_in_student_text_is_shown_as_typed(console, path):
    create_listed_records(MARKUP)

    assert escape(MARKUP) in console.get(path).text


def test_list_pages_run_a_fixed_number_of_queries(app, console):
    paths = list_view_paths(app, "index_view")
    create_listed_records("First")
    expected_counts = {path: len(list_page_statements(console, path)) for path in paths}
    create_listed_records("Second")
    create_listed_records("Third")

    assert {path: len(list_page_statements(console, path)) for path in paths} == expected_counts


def test_attendance_list_does_not_count_the_table(console):
    AttendanceRecordFactory()

    assert "count(" not in "".join(list_page_statements(console, "attendance/"))


def test_next_page_keeps_the_filter(console):
    AttendanceRecordFactory()
    course = CourseFactory()
    oldest_record, *_ = AttendanceRecordFactory.create_batch(PAGE_SIZE + 1, course=course)
    first_page = console.get(f"attendance/?course_id={course.id}")

    next_path = get_link_path(first_page, "Next page")

    row_titles = re.findall(r'row-title">(\d+)<', console.get(next_path).text)
    assert row_titles == [oldest_record.student_id]


@pytest.mark.parametrize(
    ("values", "delay_minutes", "expected_badges"),
    [
        ({"verified": True}, 0, []),
        ({"verified": False}, 0, ["Unverified"]),
        ({"verified": True}, 20, ["Received late"]),
        ({"added_by_staff": True}, 20, ["Added by staff"]),
    ],
)
def test_attendance_badges(console, values, delay_minutes, expected_badges):
    AttendanceRecordFactory(received_at=get_offset_time(minutes=delay_minutes), **values)

    assert re.findall(r'"badge \w+">(.+?)<', console.get("attendance/").text) == expected_badges


def test_invalid_filter_names_its_field(console):
    assert "Student ID: Must be exactly 7 digits." in console.get("attendance/?student_id=12").text


def test_check_in_export_has_only_its_event(console):
    check_in, _ = CheckInFactory.create_batch(2)

    _, row = console.get(f"check-ins/{check_in.event_id}/check-ins.csv").text.splitlines()

    assert check_in.student_id in row


def test_check_ins_can_be_filtered_by_an_event_outside_the_default_choices(console):
    check_in = CheckInFactory(event__start_at=get_offset_time(days=-400))
    EventFactory.create_batch(MAX_EVENT_CHOICE_COUNT)

    assert check_in.student_id in console.get(f"check-ins/?event_id={check_in.event_id}").text


def test_search_treats_a_wildcard_as_text(console):
    AnnouncementFactory(title="100% pass rate")
    AnnouncementFactory(title="100 new laptops")

    assert re.findall(r">(100.+?)</a>", console.get("news/?search=100%25").text) == [
        "100% pass rate"
    ]


def test_anonymous_feedback_is_ordered_by_id_within_a_day(console):
    created_at = truncate_to_college_day(get_offset_time())
    records = FeedbackFactory.create_batch(8, anonymous=True, created_at=created_at)
    records.sort(key=lambda record: record.id, reverse=True)

    listed_texts = re.findall(r"Feedback text \d+", console.get("feedback/").text)

    assert listed_texts == [record.text for record in records]


def test_only_the_submitted_feedback_is_marked_as_read(console):
    records = FeedbackFactory.create_batch(3)

    console.post("feedback/read-status", id=[record.id for record in records[:2]], status="read")

    assert [record.is_read for record in records] == [True, True, False]


@pytest.mark.parametrize(
    ("outcomes", "is_reported"),
    [
        ([ImportOutcome.APPLIED, ImportOutcome.REJECTED], True),
        ([ImportOutcome.REJECTED, ImportOutcome.APPLIED], False),
    ],
)
def test_overview_reports_only_a_latest_import_that_failed(console, outcomes, is_reported):
    for outcome in outcomes:
        db.session.add(ImportRun(kind="grades", source="sync", filename="g.csv", outcome=outcome))
        db.session.commit()

    assert ("Grades couldn't be imported" in get_page_text(console.get(""))) is is_reported


@pytest.mark.parametrize(("age_hours", "expected_tone"), [(23, "success"), (25, "warning")])
def test_overview_warns_when_grades_are_over_a_day_old(console, age_hours, expected_tone):
    set_grade_sync_time(get_offset_time(hours=-age_hours))
    db.session.commit()

    assert re.findall(r'"banner (\w+)"', console.get("").text) == [expected_tone]
