from datetime import UTC, datetime, timedelta
from itertools import count
from uuid import uuid4

import pytest
import requests
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.factories.accounts import UserFactory, create_headers
from tests.factories.tasks import PersonalTaskFactory, build_task_edit, create_assigned_task
from tests.support.database import record_statements
from tests.support.responses import get_error
from tests.support.servers import run_concurrently
from tests.support.times import get_offset_time


def test_put_creates_a_personal_task(put_task, list_tasks):
    task_id = str(uuid4())

    put_task(
        task_id,
        notes="Add the project",
        dueAt="2027-06-01T10:00:00+01:00",
        updatedAt="2026-01-01T09:00:00Z",
    )

    assert list_tasks() == [
        {
            "id": task_id,
            "title": "Update my CV",
            "notes": "Add the project",
            "dueAt": "2027-06-01T09:00:00+00:00",
            "source": "personal",
            "done": False,
            "deleted": False,
            "updatedAt": "2026-01-01T09:00:00+00:00",
        }
    ]


def test_unlinked_account_lists_its_tasks(list_tasks):
    user = UserFactory()
    task = PersonalTaskFactory(user_id=user.id)

    assert [item["id"] for item in list_tasks(create_headers(user))] == [str(task.id)]


def test_tasks_are_listed_by_due_date_with_undated_ones_last(student, list_tasks):
    PersonalTaskFactory(user_id=student.id, title="Undated")
    PersonalTaskFactory(user_id=student.id, title="Later", due_at=get_offset_time(days=2))
    PersonalTaskFactory(user_id=student.id, title="Sooner", due_at=get_offset_time(days=1))

    assert [item["title"] for item in list_tasks()] == ["Sooner", "Later", "Undated"]


def test_fetched_task_is_valid_input(student, put_task, list_tasks):
    task = PersonalTaskFactory(user_id=student.id)

    assert put_task(task.id, **list_tasks()[0]).status_code == 200


@pytest.mark.parametrize(
    ("offset_ms", "expected_title"), [(1, "Edited"), (0, "Stored"), (-1, "Stored")]
)
def test_only_a_later_edit_wins(student, put_task, offset_ms, expected_title):
    task = PersonalTaskFactory(user_id=student.id, title="Stored")
    updated_at = task.updated_at + timedelta(milliseconds=offset_ms)

    response = put_task(task.id, title="Edited", updated_at=updated_at)

    assert response.json["title"] == task.title == expected_title


def test_future_updated_at_does_not_block_later_edits(put_task):
    task_id = uuid4()
    put_task(task_id, updated_at=get_offset_time(days=365))

    assert put_task(task_id, title="Edited").json["title"] == "Edited"


def test_deleted_task_is_not_listed(student, put_task, list_tasks):
    put_task(PersonalTaskFactory(user_id=student.id).id, deleted=True)

    assert list_tasks() == []


def test_older_edit_does_not_restore_a_deleted_task(student, put_task):
    task = PersonalTaskFactory(user_id=student.id, deleted=True)

    assert put_task(task.id, updated_at=get_offset_time(days=-1)).json["deleted"] is True


def test_later_edit_restores_a_deleted_task(student, put_task):
    task = PersonalTaskFactory(user_id=student.id, deleted=True)

    assert put_task(task.id).json["deleted"] is False


def test_tasks_of_other_accounts_are_not_listed(list_tasks):
    PersonalTaskFactory()

    assert list_tasks() == list_tasks(create_headers(UserFactory())) == []


def test_task_of_another_account_cannot_be_overwritten(client):
    task = PersonalTaskFactory(title="Stored")
    headers = create_headers(UserFactory())

    response = client.put(f"/me/tasks/{task.id}", json=build_task_edit(), headers=headers)

    assert get_error(response) == (403, "task_forbidden")
    assert task.title == "Stored"


@pytest.mark.parametrize(("method", "path"), [("GET", "/me/tasks"), ("PUT", "/me/tasks/{id}")])
def test_guest_is_refused(client, method, path):
    assert client.open(path.format(id=uuid4()), method=method).status_code == 401


@pytest.mark.parametrize(
    "values", [{"title": " "}, {"title": "x" * 201}, {"updatedAt": "2027-01-01T09:00:00"}]
)
def test_invalid_field_is_named(put_task, values):
    assert put_task(uuid4(), **values).json["fieldErrors"].keys() == values.keys()


def test_list_runs_two_queries(student, list_tasks):
    PersonalTaskFactory.create_batch(3, user_id=student.id)
    create_assigned_task(student.student_id)

    with record_statements() as statements:
        list_tasks()

    assert len(statements) == 2


@st.composite
def draw_edits_of_two_phones(draw):
    """One phone edits at even seconds and the other at odd ones, so timestamps are distinct."""
    return [
        {
            "title": f"Edit {step} of phone {phone_index}",
            "done": draw(st.booleans()),
            "deleted": draw(st.booleans()),
            "updatedAt": datetime(2026, 1, 1, 9, 0, 2 * step + phone_index, tzinfo=UTC).isoformat(),
        }
        for phone_index in (0, 1)
        for step in draw(st.lists(st.integers(0, 29), min_size=1, max_size=3, unique=True))
    ]


@settings(
    derandomize=True,
    max_examples=40,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(edits=draw_edits_of_two_phones().flatmap(st.permutations))
def test_edits_of_two_phones_converge_in_any_order(put_task, edits):
    task_id = uuid4()
    latest_edit = max(edits, key=lambda edit: edit["updatedAt"])

    responses = [put_task(task_id, **edit) for edit in edits]

    assert responses[-1].json.items() >= latest_edit.items()


def test_concurrent_edits_all_succeed_and_the_latest_wins(live_server, student_headers, list_tasks):
    url = f"{live_server.url}/me/tasks/{uuid4()}"
    ages_in_hours = count(1)

    def send_edit():
        age = next(ages_in_hours)
        edit = build_task_edit(get_offset_time(hours=-age), title=f"Age {age}")
        return requests.put(url, json=edit, headers=student_headers).status_code

    assert set(run_concurrently(send_edit)) == {200}
    assert [item["title"] for item in list_tasks()] == ["Age 1"]
