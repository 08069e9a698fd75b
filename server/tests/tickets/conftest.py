import pytest

from tests.factories.tickets import TicketFactory, build_message_body, build_ticket_body


@pytest.fixture
def ticket(student):
    return TicketFactory(owner=student)


@pytest.fixture
def post_ticket(client, student_headers):
    return lambda headers=student_headers, **values: client.post(
        "/tickets", json=build_ticket_body(**values), headers=headers
    )


@pytest.fixture
def post_message(client):
    return lambda ticket, headers, **values: client.post(
        f"/tickets/{ticket.id}/messages", json=build_message_body(**values), headers=headers
    )
