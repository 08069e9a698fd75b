import pytest

from tests.factories.college_records import create_csv
from tests.factories.content import ModuleFactory
from tests.support.responses import get_item_values

UNRELEASED_GRADE = "1234567,CS101,Exam,20,F,"
RELEASED_GRADE = "1234567,CS101,Exam,20,F,2020-01-15"
INVALID_GRADE = "1234567,CS101,Lab,104,A,2020-01-15"


@pytest.fixture
def import_failed_status(client, student_headers, upload_export):
    """Import CS101 as failed, and return the statuses that the student sees."""

    def import_progress():
        upload_export("progress", create_csv("progress", "1234567,CS101,Failed,0"))
        return get_item_values(client.get("/me/progress", headers=student_headers), "status")

    return import_progress


@pytest.mark.parametrize(
    ("grade", "expected_status"), [(UNRELEASED_GRADE, "in_progress"), (RELEASED_GRADE, "failed")]
)
def test_refused_file_holds_only_an_unreleased_result(
    module, upload_export, import_failed_status, grade, expected_status
):
    upload_export("grades", create_csv("grades", grade, INVALID_GRADE))

    assert import_failed_status() == [expected_status]


def test_result_is_held_for_a_module_added_after_the_grades(upload_export, import_failed_status):
    upload_export("grades", create_csv("grades", UNRELEASED_GRADE))
    ModuleFactory(code="CS101")

    assert import_failed_status() == ["in_progress"]


def test_applied_grades_import_removes_the_hold(module, upload_export, import_failed_status):
    upload_export("grades", create_csv("grades", UNRELEASED_GRADE, INVALID_GRADE))
    upload_export("grades", create_csv("grades", RELEASED_GRADE))

    assert import_failed_status() == ["failed"]
