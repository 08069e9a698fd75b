from uuid import uuid4

import pytest

from homerow.tickets.models import TicketMessage, TicketStatus
from tests.factories.tickets import TicketFactory, create_attachment
from tests.support.database import count_rows


@pytest.mark.parametrize(("second_body", "expected_count"), [("Yes.", 1), ("Also Friday.", 2)])
def test_resubmitted_reply_is_stored_only_if_edited(console, second_body, expected_count):
    path = f"tickets/{TicketFactory().id}"
    values = {"form_id": uuid4(), "body": "Yes."}
    console.post(path, **values)

    console.post(path, **values | {"body": second_body})

    assert count_rows(TicketMessage) == expected_count


def test_reply_emails_the_student(console, outbox):
    ticket = TicketFactory()

    console.post(f"tickets/{ticket.id}", form_id=uuid4(), body="Yes.")

    assert [message.recipients for message in outbox] == [[ticket.owner.email]]


def test_staff_can_close_a_ticket(console):
    ticket = TicketFactory()

    console.post(f"tickets/{ticket.id}/close")

    assert ticket.status is TicketStatus.CLOSED


def test_staff_can_download_an_attachment(client, console, student):
    attachment = create_attachment(student, TicketFactory(owner=student), content=b"evidence")

    download_url = console.get(f"tickets/attachments/{attachment.id}").location

    assert client.get(download_url).data == b"evidence"
