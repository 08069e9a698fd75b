import pytest
import time_machine

from homerow.attachments.storage import delete_files
from tests.factories.accounts import UserFactory
from tests.factories.tickets import TicketFactory, create_attachment
from tests.support.responses import get_error
from tests.support.times import get_offset_time


@pytest.fixture
def request_url(client, student_headers):
    return lambda attachment, headers=student_headers: client.get(
        f"/attachments/{attachment.id}/url", headers=headers
    )


@pytest.fixture
def attachment(student):
    return create_attachment(student, TicketFactory(owner=student), "é.txt", b"locked")


@pytest.fixture
def signed_url(attachment, request_url):
    return request_url(attachment).json["url"]


def test_url_is_built_on_public_url(app, attachment, student_headers, request_url):
    response = request_url(attachment, student_headers | {"Host": "other.example"})

    assert response.json["url"].startswith(f"{app.config['PUBLIC_URL']}/attachments/")


def test_signed_url_serves_the_file_without_a_token(client, signed_url):
    assert client.get(signed_url).data == b"locked"


def test_file_is_a_download_with_its_original_name(client, signed_url):
    disposition = client.get(signed_url).headers["Content-Disposition"]

    assert disposition == "attachment; filename=e.txt; filename*=UTF-8''%C3%A9.txt"


def test_file_is_not_cached(client, signed_url):
    assert client.get(signed_url).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(4, 200), (6, 403)])
def test_url_lasts_five_minutes(client, signed_url, age_minutes, expected_status):
    with time_machine.travel(get_offset_time(minutes=age_minutes)):
        assert client.get(signed_url).status_code == expected_status


def test_signature_is_valid_for_one_file_only(client, attachment, signed_url):
    other_url = signed_url.replace(str(attachment.id), str(create_attachment(UserFactory()).id))

    assert get_error(client.get(other_url)) == (403, "attachment_url_invalid")


def test_file_missing_from_disk_returns_404(client, attachment, signed_url):
    delete_files([attachment.id])

    assert client.get(signed_url).status_code == 404


def test_staff_can_read_an_attached_file(attachment, staff_headers, request_url):
    assert request_url(attachment, staff_headers).status_code == 200


def test_owner_can_read_a_file_that_staff_attached(student, request_url):
    attachment = create_attachment(UserFactory(is_staff=True), TicketFactory(owner=student))

    assert request_url(attachment).status_code == 200


def test_another_student_cannot_read_an_attached_file(request_url):
    ticket = TicketFactory()

    response = request_url(create_attachment(ticket.owner, ticket))

    assert get_error(response) == (403, "attachment_forbidden")


@pytest.mark.parametrize(("caller", "expected_status"), [("student", 200), ("staff", 403)])
def test_only_the_uploader_can_read_an_unused_file(
    request, student, request_url, caller, expected_status
):
    headers = request.getfixturevalue(f"{caller}_headers")

    assert request_url(create_attachment(student), headers).status_code == expected_status
