import pytest

from homerow.core.clock import get_current_time
from tests.factories.accounts import StudentFactory, UserFactory, create_headers
from tests.factories.content import ModuleFactory
from tests.factories.grades import GradeFactory, ModuleProgressFactory
from tests.support.database import record_statements
from tests.support.responses import get_error, get_item_values
from tests.support.times import get_offset_time

RECORD_URLS = ["/me/grades", "/me/progress"]


def test_grade_carries_its_module_and_sync_time(client, student, student_headers, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    module = ModuleFactory(code="CS101", title="Programming")
    grade = GradeFactory(student_id=student.student_id, module_id=module.id, score=66.5)

    (item,) = client.get("/me/grades", headers=student_headers).json["items"]

    assert item == {
        "id": str(grade.id),
        "moduleId": str(module.id),
        "moduleCode": "CS101",
        "moduleTitle": "Programming",
        "assessment": grade.assessment,
        "score": 66.5,
        "letter": "B",
        "releasedAt": get_offset_time(days=-1).isoformat(),
        "syncedAt": get_current_time().isoformat(),
    }


def test_grades_are_ordered_newest_first(client, student, student_headers):
    GradeFactory(student_id=student.student_id, score=1, released_at=get_offset_time(days=-9))
    GradeFactory(student_id=student.student_id, score=2, released_at=get_offset_time(days=-2))

    assert get_item_values(client.get("/me/grades", headers=student_headers), "score") == [2, 1]


@pytest.mark.parametrize(("elapsed_seconds", "expected_scores"), [(59, []), (60, [64])])
def test_grade_is_hidden_until_its_release_time(
    client, student, student_headers, time_machine, elapsed_seconds, expected_scores
):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    GradeFactory(student_id=student.student_id, released_at=get_offset_time(seconds=60))

    time_machine.shift(elapsed_seconds)
    response = client.get("/me/grades", headers=student_headers)

    assert get_item_values(response, "score") == expected_scores


def test_grade_without_a_release_time_is_hidden(client, student, student_headers):
    GradeFactory(student_id=student.student_id, released_at=None)

    assert client.get("/me/grades", headers=student_headers).json["items"] == []


def test_another_students_grade_is_hidden(client, student_headers):
    GradeFactory(student_id=StudentFactory().student_id)

    assert client.get("/me/grades", headers=student_headers).json["items"] == []


def test_student_without_grades_gets_the_sync_time(client, student_headers):
    GradeFactory(student_id=StudentFactory().student_id)

    assert client.get("/me/grades", headers=student_headers).json["syncedAt"] is not None


def test_sync_time_is_null_before_the_first_import(client, student_headers):
    assert client.get("/me/grades", headers=student_headers).json == {"items": [], "syncedAt": None}


@pytest.mark.parametrize("url", RECORD_URLS)
def test_guest_gets_401(client, guest_headers, url):
    assert get_error(client.get(url, headers=guest_headers)) == (401, "unauthorized")


@pytest.mark.parametrize("url", RECORD_URLS)
def test_unlinked_account_gets_no_items(client, student, url):
    GradeFactory(student_id=student.student_id)

    response = client.get(url, headers=create_headers(UserFactory()))

    assert (response.status_code, response.json["items"]) == (200, [])


@pytest.mark.parametrize("url", RECORD_URLS)
def test_records_take_one_statement_after_the_token_lookup(client, student, student_headers, url):
    GradeFactory.create_batch(5, student_id=student.student_id)
    ModuleProgressFactory.create_batch(5, student_id=student.student_id)

    with record_statements() as statements:
        client.get(url, headers=student_headers)

    assert len(statements) == 2


@pytest.mark.parametrize("factory", [GradeFactory, ModuleProgressFactory])
def test_module_with_results_cannot_be_deleted(client, student, staff_headers, factory):
    module_id = factory(student_id=student.student_id).module_id

    response = client.delete(f"/admin/modules/{module_id}", headers=staff_headers)

    assert get_error(response) == (409, "record_in_use")
