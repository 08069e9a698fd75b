from io import BytesIO

import pytest

from homerow.college_records.parser import GradeRow, assign_grade_ids
from tests.factories.accounts import create_student_user
from tests.factories.content import ModuleFactory
from tests.factories.grades import GradeFactory
from tests.support.times import get_offset_time


@pytest.fixture
def student():
    return create_student_user(student_id="1234567")


@pytest.fixture
def module():
    return ModuleFactory(code="CS101")


@pytest.fixture
def stored_grades(student, module):
    """Five grades with a score of 50, for the assessments of create_grades_csv(5)."""
    rows = (
        GradeRow(student.student_id, module.id, f"Test {index}", 50, "C", get_offset_time(days=-1))
        for index in range(5)
    )
    return [GradeFactory(**row._asdict()) for row in assign_grade_ids(rows)]


@pytest.fixture
def upload_export(client, staff_headers):
    def post_file(kind, content, **query):
        return client.post(
            f"/admin/imports/{kind}",
            data={"file": (BytesIO(content), f"{kind}.csv")},
            query_string=query,
            headers=staff_headers,
        )

    return post_file


@pytest.fixture
def get_grades(client, student_headers):
    return lambda: client.get("/me/grades", headers=student_headers)
