from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.factories.college_records import (
    GRADE_LINE,
    create_csv,
    create_grades_workbook,
    save_workbook,
)
from tests.support.college_records import get_only_fault, parse_valid_rows


@pytest.fixture
def workbook():
    return create_grades_workbook()


@pytest.fixture
def expected_rows():
    return parse_valid_rows("grades", create_csv("grades", GRADE_LINE))


@pytest.mark.parametrize(
    ("coordinate", "value", "number_format"),
    [
        ("A2", 1234567, "General"),
        ("D2", 64, "0.0"),
        ("D2", 0.64, "0%"),
        ("D2", 64, '0"%"'),
        ("D2", 64, r"0\%"),
        ("F2", date(2025, 1, 15), "mm-dd-yy"),
    ],
)
def test_typed_cell_gives_the_same_row_as_text(
    workbook, expected_rows, coordinate, value, number_format
):
    workbook.active[coordinate] = value
    workbook.active[coordinate].number_format = number_format

    assert parse_valid_rows("grades", save_workbook(workbook)) == expected_rows


def test_zero_padded_number_format_keeps_a_student_ids_zeros(workbook):
    workbook.active["A2"] = 45678
    workbook.active["A2"].number_format = "0000000"

    (grade,) = parse_valid_rows("grades", save_workbook(workbook))

    assert grade.student_id == "0045678"


def test_formula_is_read_as_its_saved_result(workbook, expected_rows):
    workbook.active["D2"] = "=60+4"
    workbook.calculation.fullCalcOnLoad = None

    content = save_workbook(workbook, {"<v />": "<v>64</v>"})

    assert parse_valid_rows("grades", content) == expected_rows


@pytest.mark.parametrize(("needs_calculation", "result_xml"), [(None, ""), (True, "<v>0</v>")])
def test_uncalculated_formula_is_refused(workbook, needs_calculation, result_xml):
    workbook.active["D2"] = "=60+4"
    workbook.calculation.fullCalcOnLoad = needs_calculation

    content = save_workbook(workbook, {"<v />": result_xml})

    assert "formula with no saved result" in get_only_fault("grades", content)


def test_error_cell_is_refused(workbook):
    workbook.active["E2"] = "#N/A"

    assert "Row 2, Grade: '#N/A'" in get_only_fault("grades", save_workbook(workbook))


def test_table_is_found_after_a_cover_sheet(workbook, expected_rows):
    workbook.create_sheet("Cover", 0).append(["Autumn results"])

    assert parse_valid_rows("grades", save_workbook(workbook)) == expected_rows


def test_hidden_sheet_is_ignored(workbook, expected_rows):
    draft = workbook.copy_worksheet(workbook.active)
    draft["D2"] = 12
    draft.sheet_state = "hidden"

    assert parse_valid_rows("grades", save_workbook(workbook)) == expected_rows


def test_two_sheets_of_grades_are_refused(workbook):
    workbook.copy_worksheet(workbook.active).title = "Draft"

    assert "Sheets 'Sheet' and 'Draft'" in get_only_fault("grades", save_workbook(workbook))


def test_rows_outside_the_declared_range_are_read(workbook, expected_rows):
    content = save_workbook(workbook, {'ref="A1:F2"': 'ref="A1:A1"'})

    assert parse_valid_rows("grades", content) == expected_rows


def test_truncated_workbook_is_refused(workbook):
    assert "incomplete" in get_only_fault("grades", save_workbook(workbook)[:-100])


def test_workbook_over_200_megabytes_unzipped_is_refused(workbook):
    content = BytesIO(save_workbook(workbook))
    with ZipFile(content, "a", ZIP_DEFLATED) as archive, archive.open("padding", "w") as member:
        member.writelines([bytes(1024 * 1024)] * 200)

    assert "200 MB unzipped" in get_only_fault("grades", content.getvalue())
