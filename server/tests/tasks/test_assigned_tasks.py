import pytest
from sqlalchemy import delete

from homerow.accounts.models import Student
from homerow.extensions import db
from homerow.tasks.models import Task
from tests.factories.accounts import StudentFactory, UserFactory, create_headers
from tests.factories.tasks import create_assigned_task
from tests.support.database import count_rows, record_statements
from tests.support.responses import get_error
from tests.support.times import get_offset_time


@pytest.fixture
def post_assignment(client, staff_headers):
    return lambda **values: client.post(
        "/admin/tasks", json={"title": "Return the lab form"} | values, headers=staff_headers
    )


@pytest.fixture
def task(student):
    return create_assigned_task(student.student_id)


@pytest.mark.parametrize(("programme_year", "expected_sources"), [(1, ["assigned"]), (2, [])])
def test_year_assignment_reaches_only_that_year(
    post_assignment, list_tasks, programme_year, expected_sources
):
    StudentFactory(programme_year=2)

    post_assignment(programmeYear=programme_year)

    assert [item["source"] for item in list_tasks()] == expected_sources


def test_task_assigned_before_the_first_sign_in_is_listed(post_assignment, list_tasks):
    listed_student = StudentFactory()
    post_assignment(studentIds=[listed_student.student_id])

    headers = create_headers(UserFactory(email=listed_student.email))

    assert [item["title"] for item in list_tasks(headers)] == ["Return the lab form"]


def test_repeated_student_id_gets_one_task(student, post_assignment):
    assert post_assignment(studentIds=[student.student_id] * 2).json["assignedCount"] == 1


def test_unlisted_student_id_is_named_and_nothing_is_assigned(student, post_assignment):
    response = post_assignment(studentIds=[student.student_id, "0000001"])

    assert response.json["fieldErrors"] == {"studentIds": ["Not on the student list: 0000001."]}
    assert count_rows(Task) == 0


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({}, "studentIds"),
        ({"studentIds": []}, "studentIds"),
        ({"studentIds": ["7654321"], "programmeYear": 1}, "studentIds"),
        ({"programmeYear": 2}, "programmeYear"),
    ],
)
def test_assignment_needs_one_non_empty_group(post_assignment, values, expected_field):
    StudentFactory(student_id="7654321", programme_year=1)

    assert list(post_assignment(**values).json["fieldErrors"]) == [expected_field]


def test_tick_wins_although_the_device_clock_is_behind(task, put_task):
    put_task(task.id, title=task.title, done=True, updated_at=get_offset_time(minutes=-10))

    assert task.done is True


def test_older_untick_loses(task, put_task):
    put_task(task.id, title=task.title, done=True)

    response = put_task(task.id, title=task.title, updated_at=get_offset_time(minutes=-1))

    assert response.json["done"] is True


@pytest.mark.parametrize(
    "change",
    [{"title": "Other"}, {"notes": "Other"}, {"dueAt": "2027-06-01T09:00:00Z"}, {"deleted": True}],
)
def test_change_to_anything_but_done_is_refused(task, put_task, change):
    response = put_task(task.id, **{"title": task.title} | change)

    assert get_error(response) == (403, "task_read_only")


def test_empty_notes_equal_absent_notes(task, put_task):
    assert put_task(task.id, title=task.title, notes="", done=True).json["done"] is True


def test_task_assigned_to_another_student_cannot_be_ticked(put_task):
    other_task = create_assigned_task(StudentFactory().student_id)

    response = put_task(other_task.id, title=other_task.title, done=True)

    assert get_error(response) == (403, "task_forbidden")


def test_task_survives_a_replacement_of_the_student_list(student, task, list_tasks):
    db.session.execute(delete(Student))
    StudentFactory(student_id=task.student_id, email=student.email)

    assert [item["id"] for item in list_tasks()] == [str(task.id)]


def test_staff_see_how_many_are_done(client, staff_headers, post_assignment, put_task, list_tasks):
    StudentFactory.create_batch(2)
    post_assignment(programmeYear=1)
    put_task(list_tasks()[0]["id"], title="Return the lab form", done=True)
    post_assignment(studentIds=[StudentFactory().student_id])

    items = client.get("/admin/tasks", headers=staff_headers).json["items"]

    assert [(item["doneCount"], item["assignedCount"]) for item in items] == [(0, 1), (1, 3)]


def test_assignment_list_runs_two_queries(client, student, staff_headers):
    for _ in range(3):
        create_assigned_task(student.student_id)

    with record_statements() as statements:
        client.get("/admin/tasks", headers=staff_headers)

    assert len(statements) == 2


def test_deleted_assignment_is_not_listed(client, staff_headers, task, list_tasks):
    client.delete(f"/admin/tasks/{task.assignment_id}", headers=staff_headers)

    assert list_tasks() == []


def test_queued_tick_does_not_restore_a_deleted_assignment(client, staff_headers, task, put_task):
    client.delete(f"/admin/tasks/{task.assignment_id}", headers=staff_headers)

    assert put_task(task.id, title=task.title, done=True).json["deleted"] is True
