from io import BytesIO

import pytest

from homerow.accounts.models import Student
from homerow.college_records.previews import delete_expired_previews, get_preview_directory
from homerow.college_records.sheets import MAX_FILE_BYTES
from tests.factories.accounts import StudentFactory
from tests.factories.college_records import create_csv
from tests.support.database import count_rows
from tests.support.times import get_offset_time

STUDENT_LINE = "1234567,a@college.example,Amara Okafor,1"


@pytest.fixture(autouse=True)
def isolate_upload_directory(app, tmp_path, monkeypatch):
    monkeypatch.setitem(app.config, "UPLOAD_DIRECTORY", tmp_path)


def upload_students(console, *lines):
    file = (BytesIO(create_csv("students", *lines)), "students.csv")
    return console.post("imports/new", kind="students", file=file)


def count_preview_files():
    return len(list(get_preview_directory().iterdir()))


@pytest.fixture
def preview_path(console):
    return upload_students(console, STUDENT_LINE).request.path.removeprefix("/console/")


def test_preview_stores_no_records(console):
    response = upload_students(console, STUDENT_LINE)

    assert "Nothing has changed yet" in response.text
    assert count_rows(Student) == 0


def test_confirmation_imports_the_file_and_deletes_it(console, preview_path):
    console.post(f"{preview_path}/confirm")

    assert (count_rows(Student), count_preview_files()) == (1, 0)


def test_discarded_preview_cannot_be_confirmed(console, preview_path):
    console.post(f"{preview_path}/discard")

    assert "has expired or was already used" in console.post(f"{preview_path}/confirm").text


@pytest.mark.parametrize(("values", "expected_count"), [({}, 3), ({"confirm_removals": "on"}, 1)])
def test_large_removal_requires_its_checkbox(console, preview_path, values, expected_count):
    StudentFactory.create_batch(3)

    console.post(f"{preview_path}/confirm", **values)

    assert count_rows(Student) == expected_count


def test_refused_file_is_reported_by_row_and_deleted(console):
    response = upload_students(console, "45678,a@college.example,Amara Okafor,1")

    assert "Row 2, Student ID" in response.text
    assert count_preview_files() == 0


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(29, 1), (31, 0)])
def test_unconfirmed_file_expires(preview_path, time_machine, age_minutes, expected_count):
    time_machine.move_to(get_offset_time(minutes=age_minutes))

    delete_expired_previews()

    assert count_preview_files() == expected_count


def test_upload_may_exceed_the_limit_of_other_requests(console):
    lines = [f"{1_000_000 + index},s{index}@college.example,Sam Ali,1" for index in range(8_000)]

    assert "8,000" in upload_students(console, *lines).text


def test_oversized_upload_is_refused_with_a_page(client, console):
    response = client.post(
        "/console/imports/new",
        content_type="multipart/form-data; boundary=boundary",
        environ_overrides={"CONTENT_LENGTH": str(2 * MAX_FILE_BYTES)},
    )

    assert (response.status_code, response.mimetype) == (413, "text/html")


def test_missing_file_is_a_field_error(console):
    assert "File: Choose a file." in console.post("imports/new", kind="grades").text
