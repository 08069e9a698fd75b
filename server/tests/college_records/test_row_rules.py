import pytest

from tests.factories.college_records import GRADE_LINE, create_csv
from tests.support.college_records import get_only_fault, parse_content, parse_valid_rows

STUDENT_LINE = "1234567,s1@college.example,Amara Okafor,1"


@pytest.mark.parametrize(
    ("kind", "line", "expected_fault"),
    [
        ("grades", '1234567,CS101,Exam,"104,5",A,', "Row 2, Score: '104,5' is not a score"),
        ("grades", "1234567,CS101,Exam,-1,A,", "Row 2, Score: '-1' is not a score"),
        ("grades", "1234567,CS101,Exam,NaN,A,", "Row 2, Score: 'NaN' is not a score"),
        ("grades", "1234567,CS101,Exam,32/50,A,", "Row 2, Score: '32/50' is not a score"),
        ("grades", "1.23457E+06,CS101,Exam,64,B,", "Row 2, Student ID: '1.23457E+06' is not"),
        ("grades", "1234567,CS101,,64,B,", "Row 2, Assessment: The cell is empty."),
        ("grades", f"1234567,CS101,{'x' * 201},64,B,", "is longer than 200 characters."),
        ("progress", "1234567,CS101,Deferred,0", "Row 2, Status: 'Deferred' is not one of"),
        ("progress", "1234567,CS101,Passed,", "Row 2, Credits earned: A passed module"),
        ("progress", "1234567,CS101,Passed,121", "Row 2, Credits earned: '121' is not"),
        ("progress", "1234567,CS101,Passed,7.5", "Row 2, Credits earned: '7.5' is not"),
        ("students", "1234567,s1@mail.example,Amara,1", "is not a college address"),
        ("students", "1234567,s1@college.example,Amara,3", "Row 2, Year: '3' is not year 1 or 2."),
    ],
)
def test_invalid_cell_is_reported_by_row_and_column(kind, line, expected_fault):
    assert expected_fault in get_only_fault(kind, create_csv(kind, line))


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("1234567,CS101,Essay,-,,", "There is no score."),
        ("7654321,CS101,Essay,64,B,", "7654321 is not on the student list."),
        ("1234567,HAIR1,Essay,64,B,", "No module has the code 'HAIR1'."),
        (GRADE_LINE, "It repeats row 2."),
    ],
)
def test_unusable_grade_is_skipped_and_reported(line, expected_message):
    rows, report = parse_content("grades", create_csv("grades", GRADE_LINE, line))

    (skipped_row,) = report.skipped_rows.items
    assert (len(rows), skipped_row["row"], skipped_row["message"]) == (1, 3, expected_message)


def test_resit_is_another_grade():
    content = create_csv("grades", GRADE_LINE, "1234567,CS101,Exam,70,A,2025-03-01")

    assert len({grade.id for grade in parse_valid_rows("grades", content)}) == 2


@pytest.mark.parametrize(
    ("statuses", "expected_status"),
    [
        (["Failed", "Passed"], "passed"),
        (["Pass", "Fail"], "passed"),
        (["passed", "in_progress"], "passed"),
        (["In progress", "Failed"], "in_progress"),
    ],
)
def test_attempts_at_a_module_give_one_status(statuses, expected_status):
    content = create_csv("progress", *(f"1234567,CS101,{status},20" for status in statuses))

    assert [row.status for row in parse_valid_rows("progress", content)] == [expected_status]


@pytest.mark.parametrize(
    "line", ["1234567,s2@college.example,Ben Cole,1", "7654321,S1@college.example,Ben Cole,1"]
)
def test_student_id_or_email_shared_by_two_students_is_refused(line):
    content = create_csv("students", STUDENT_LINE, line)

    assert "is also on row 2" in get_only_fault("students", content)


def test_repeated_student_is_stored_once():
    content = create_csv("students", STUDENT_LINE, STUDENT_LINE)

    assert len(parse_valid_rows("students", content)) == 1


def test_scores_exported_as_fractions_are_refused():
    content = create_csv("grades", "1234567,CS101,Exam,0.64,B,", "1234567,CS101,Essay,1,A,")

    assert "seem to be fractions" in get_only_fault("grades", content)
