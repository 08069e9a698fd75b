from uuid import uuid4

from homerow.tickets.models import Ticket
from tests.factories.accounts import UserFactory
from tests.factories.tickets import create_attachment
from tests.support.database import count_rows
from tests.support.responses import get_error


def test_new_ticket_lists_its_attachments(student, post_ticket):
    attachment = create_attachment(student, filename="error.txt", content=b"locked")

    (message,) = post_ticket(attachmentIds=[attachment.id]).json["messages"]

    assert message["attachments"] == [
        {"id": str(attachment.id), "filename": "error.txt", "sizeBytes": 6}
    ]


def test_repeated_reply_keeps_its_attachments(student, student_headers, ticket, post_message):
    values = {"id": uuid4(), "attachmentIds": [create_attachment(student).id for _ in range(3)]}
    stored_message = post_message(ticket, student_headers, **values).json

    response = post_message(ticket, student_headers, **values)

    assert (response.status_code, response.json) == (200, stored_message)


def test_four_attachments_are_refused(student, post_ticket):
    response = post_ticket(attachmentIds=[create_attachment(student).id for _ in range(4)])

    assert list(response.json["fieldErrors"]) == ["attachmentIds"]


def test_upload_of_another_account_is_refused_and_no_ticket_is_stored(post_ticket):
    response = post_ticket(attachmentIds=[create_attachment(UserFactory()).id])

    assert get_error(response) == (403, "attachment_forbidden")
    assert count_rows(Ticket) == 0


def test_staff_cannot_attach_a_student_upload(student, staff_headers, ticket, post_message):
    response = post_message(ticket, staff_headers, attachmentIds=[create_attachment(student).id])

    assert get_error(response) == (403, "attachment_forbidden")


def test_upload_cannot_be_attached_twice(student, ticket, post_ticket):
    response = post_ticket(attachmentIds=[create_attachment(student, ticket).id])

    assert get_error(response) == (422, "attachment_unavailable")


def test_unknown_upload_is_refused(post_ticket):
    assert get_error(post_ticket(attachmentIds=[uuid4()])) == (422, "attachment_unavailable")
