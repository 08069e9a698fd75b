import codecs
import csv
import io
from datetime import UTC, datetime
from itertools import count

import pytest

from homerow.core.csv_export import BATCH_ROW_COUNT, create_csv_response


@pytest.fixture(autouse=True)
def request_context(app):
    with app.test_request_context():
        yield


def export_cell(value):
    content = create_csv_response("export.csv", ["Value"], [[value]]).get_data()
    _header, (cell,) = csv.reader(io.StringIO(content.decode("utf-8-sig"), newline=""))
    return cell


def test_file_is_utf_8_with_a_byte_order_mark():
    response = create_csv_response("export.csv", ["Name"], [["Zoë"]])

    assert response.get_data() == codecs.BOM_UTF8 + "Name\r\nZoë\r\n".encode()


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1+1", "@SUM(A1)", " =1+1"])
def test_formula_is_exported_as_text(text):
    assert export_cell(text) == f"'{text}"


@pytest.mark.parametrize("separator", [";", "\t", "\r", "\n"])
@pytest.mark.parametrize("formula", ["=1+1", " @SUM(A1)", '"=1+1"'])
def test_formula_after_another_separator_is_exported_as_text(separator, formula):
    assert export_cell(f"Cold{separator}{formula}") == f"Cold{separator}'{formula}"


@pytest.mark.parametrize("text", ["0045678", 'One, "two"\nthree'])
def test_other_text_is_unchanged(text):
    assert export_cell(text) == text


@pytest.mark.parametrize(("value", "expected_cell"), [(True, "Yes"), (False, "No"), (None, "")])
def test_boolean_and_null_are_readable(value, expected_cell):
    assert export_cell(value) == expected_cell


def test_timestamp_is_in_college_time():
    assert export_cell(datetime(2027, 6, 1, 23, 30, tzinfo=UTC)) == "2027-06-02 00:30:00"


def test_filename_is_safe_in_a_header():
    response = create_csv_response('../a "b"\r\n.csv', ["Value"], [])

    assert response.headers["Content-Disposition"] == "attachment; filename=a_b_.csv"


def test_rows_are_read_one_batch_at_a_time():
    row_indexes = count()
    response = create_csv_response("export.csv", ["Index"], ([index] for index in row_indexes))

    with response:
        chunks = response.iter_encoded()
        next(chunks)
        next(chunks)

    assert next(row_indexes) <= BATCH_ROW_COUNT
