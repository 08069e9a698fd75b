import pytest

from homerow.grades.constants import ProgressStatus
from tests.factories.accounts import StudentFactory
from tests.factories.content import ModuleFactory
from tests.factories.grades import GradeFactory, ModuleProgressFactory
from tests.support.responses import get_item_values
from tests.support.times import get_offset_time


@pytest.fixture
def get_progress(client, student_headers):
    return lambda: client.get("/me/progress", headers=student_headers)


def test_60_passed_credits_are_50_percent_of_year_1(student, get_progress):
    ModuleProgressFactory.create_batch(3, student_id=student.student_id)

    assert get_progress().json["years"] == [
        {"year": 1, "creditsEarned": 60, "creditsRequired": 120, "percent": 50},
        {"year": 2, "creditsEarned": 0, "creditsRequired": 120, "percent": 0},
    ]


def test_percent_is_capped_at_100(student, get_progress):
    ModuleProgressFactory.create_batch(7, student_id=student.student_id)

    assert get_progress().json["years"][0]["percent"] == 100


def test_only_passed_modules_earn_credits(student, get_progress):
    ModuleProgressFactory(student_id=student.student_id, status=ProgressStatus.FAILED)

    assert get_progress().json["years"][0]["creditsEarned"] == 0


def test_module_without_a_record_is_not_started(get_progress):
    ModuleFactory()

    assert get_item_values(get_progress(), "status") == ["not_started"]


def test_another_students_progress_is_hidden(get_progress):
    ModuleProgressFactory(student_id=StudentFactory().student_id)

    assert get_item_values(get_progress(), "status") == ["not_started"]


@pytest.mark.parametrize("status", [ProgressStatus.PASSED, ProgressStatus.FAILED])
@pytest.mark.parametrize("released_at", [None, get_offset_time(days=1)], ids=["blank", "future"])
def test_module_with_a_hidden_grade_is_in_progress(student, get_progress, status, released_at):
    module_id = ModuleProgressFactory(student_id=student.student_id, status=status).module_id
    GradeFactory(student_id=student.student_id, module_id=module_id, released_at=released_at)

    progress = get_progress().json

    (item,) = progress["items"]
    assert (item["status"], item["creditsEarned"]) == ("in_progress", 0)
    assert progress["years"][0]["creditsEarned"] == 0


def test_another_students_hidden_grade_hides_no_pass(student, get_progress):
    module_id = ModuleProgressFactory(student_id=student.student_id).module_id
    GradeFactory(student_id=StudentFactory().student_id, module_id=module_id, released_at=None)

    assert get_item_values(get_progress(), "status") == ["passed"]
