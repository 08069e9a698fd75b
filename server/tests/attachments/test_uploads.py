from io import BytesIO
from urllib.parse import quote

import pytest

from homerow.attachments.models import Attachment
from homerow.attachments.operations import MAX_UNUSED_BYTES, MAX_UNUSED_FILE_COUNT
from homerow.attachments.validation import MAX_FILE_BYTES
from homerow.extensions import db
from tests.factories.tickets import TicketFactory, build_ticket_body, create_attachment
from tests.support.responses import get_error


@pytest.fixture
def upload_file(client, student_headers):
    def post_file(filename="notes.txt", content=b"notes"):
        headers = f'--BOUNDARY\r\nContent-Disposition: form-data; name=file; filename="{filename}"'
        return client.post(
            "/attachments",
            data=b"\r\n".join([headers.encode(), b"", content, b"--BOUNDARY--"]),
            content_type="multipart/form-data; boundary=BOUNDARY",
            headers=student_headers,
        )

    return post_file


def test_upload_is_stored_under_its_random_id(app, upload_file):
    attachment_id = upload_file(content=b"locked").json["id"]

    path = app.config["UPLOAD_DIRECTORY"] / "attachments" / attachment_id
    assert path.read_bytes() == b"locked"


@pytest.mark.parametrize(
    ("sent_name", "expected_name"),
    [
        ("IMG_0001.HEIC", "IMG_0001.HEIC"),
        ("lab%20report.docx", "lab report.docx"),
        ("100% final.zip", "100% final.zip"),
        ("отчёт.pdf", "отчёт.pdf"),
        (quote("成績.png"), "成績.png"),
        ("../../notes.txt", "notes.txt"),
        ("a%0D%0Ab%00.txt", "ab.txt"),
        ("a\u202efdp.zip", "afdp.zip"),
    ],
)
def test_name_is_kept_for_display(upload_file, sent_name, expected_name):
    assert upload_file(sent_name).json["filename"] == expected_name


@pytest.mark.parametrize(
    "filename", ["setup.exe", "page.html", "logo.svg", "report.pdf.exe", "a.pdf.яя", "pdf", ".."]
)
def test_disallowed_type_is_refused(upload_file, filename):
    assert get_error(upload_file(filename)) == (422, "attachment_type_not_allowed")


def test_overlong_name_is_refused(upload_file):
    assert get_error(upload_file("x" * 252 + ".pdf")) == (422, "attachment_name_too_long")


def test_empty_file_is_refused(upload_file):
    assert get_error(upload_file(content=b"")) == (422, "attachment_empty")


def test_file_at_the_size_limit_is_accepted(upload_file):
    assert upload_file(content=bytes(MAX_FILE_BYTES)).json["sizeBytes"] == MAX_FILE_BYTES


def test_file_over_the_size_limit_is_refused(upload_file):
    response = upload_file(content=bytes(MAX_FILE_BYTES + 1))

    assert get_error(response) == (413, "attachment_too_large")


def test_oversized_request_is_refused_without_reading_its_body(client, student_headers):
    body = BytesIO(bytes(2 * MAX_FILE_BYTES))

    response = client.post(
        "/attachments",
        input_stream=body,
        content_type="multipart/form-data; boundary=BOUNDARY",
        headers=student_headers,
    )

    assert get_error(response) == (413, "attachment_too_large")
    assert body.tell() == 0


def test_other_routes_keep_the_json_body_limit(client, student_headers, upload_file):
    upload_file()
    body = build_ticket_body(body="x" * 300_000)

    response = client.post("/tickets", json=body, headers=student_headers)

    assert get_error(response) == (413, "request_too_large")


def test_request_without_a_file_names_the_field(client, student_headers):
    response = client.post("/attachments", headers=student_headers)

    assert list(response.json["fieldErrors"]) == ["file"]


def test_guest_cannot_upload(client):
    assert client.post("/attachments").status_code == 401


def test_unused_bytes_are_limited(student, upload_file):
    create_attachment(student).size_bytes = MAX_UNUSED_BYTES
    db.session.commit()

    assert get_error(upload_file()) == (403, "attachment_quota_exceeded")


def test_unused_file_count_is_limited(student, upload_file):
    db.session.add_all(
        Attachment(uploader_id=student.id, filename="notes.txt", size_bytes=1)
        for _ in range(MAX_UNUSED_FILE_COUNT)
    )
    db.session.commit()

    assert get_error(upload_file()) == (403, "attachment_quota_exceeded")


def test_attached_files_do_not_count_towards_the_quota(student, upload_file):
    create_attachment(student, TicketFactory(owner=student)).size_bytes = MAX_UNUSED_BYTES
    db.session.commit()

    assert upload_file().status_code == 201
