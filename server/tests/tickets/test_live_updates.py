"""A socket gets events in order, so a later one arriving first shows that none preceded it."""

from contextlib import ExitStack

import pytest
import requests
from socketio import SimpleClient

from homerow.accounts.models import Token
from homerow.accounts.tokens import hash_token
from homerow.extensions import db
from tests.factories.accounts import create_headers
from tests.factories.tickets import TicketFactory, build_message_body
from tests.support.times import get_offset_time

RECEIVE_TIMEOUT_SECONDS = 30


def get_token(headers):
    return headers["Authorization"].removeprefix("Bearer ")


def build_event(ticket):
    return ["ticket:changed", {"ticketId": str(ticket.id)}]


@pytest.fixture
def connect_socket(live_server):
    with ExitStack() as stack:

        def open_connection(headers):
            socket = stack.enter_context(SimpleClient(reconnection=False))
            auth = {"token": get_token(headers)}
            socket.connect(live_server.url, auth=auth, transports=["websocket"])
            return socket

        yield open_connection


@pytest.fixture
def reply_as_staff(live_server, staff_headers):
    return lambda ticket: requests.post(
        f"{live_server.url}/tickets/{ticket.id}/messages",
        json=build_message_body(),
        headers=staff_headers,
    )


def test_only_the_owner_gets_the_event(ticket, student_headers, connect_socket, reply_as_staff):
    other_ticket = TicketFactory()
    owner_socket = connect_socket(student_headers)
    other_socket = connect_socket(create_headers(other_ticket.owner))

    reply_as_staff(ticket)
    reply_as_staff(other_ticket)

    assert owner_socket.receive(RECEIVE_TIMEOUT_SECONDS) == build_event(ticket)
    assert other_socket.receive(RECEIVE_TIMEOUT_SECONDS) == build_event(other_ticket)


def test_revoked_token_gets_no_event(
    client, student, student_headers, connect_socket, reply_as_staff
):
    missed_ticket, later_ticket = TicketFactory.create_batch(2, owner=student)
    socket = connect_socket(student_headers)
    token_hash = hash_token(get_token(student_headers))

    client.post("/auth/sign-out", headers=student_headers)
    reply_as_staff(missed_ticket)
    # Restore the token, so that the socket has a later event to receive.
    expires_at = get_offset_time(days=1)
    db.session.add(Token(token_hash=token_hash, user_id=student.id, expires_at=expires_at))
    db.session.commit()
    reply_as_staff(later_ticket)

    assert socket.receive(RECEIVE_TIMEOUT_SECONDS) == build_event(later_ticket)


def test_only_a_request_that_changes_the_ticket_emits_the_event(
    live_server, student, student_headers, connect_socket
):
    read_ticket, open_ticket = TicketFactory.create_batch(2, owner=student)
    socket = connect_socket(student_headers)

    requests.post(f"{live_server.url}/tickets/{read_ticket.id}/mark-read", headers=student_headers)
    requests.post(f"{live_server.url}/tickets/{open_ticket.id}/close", headers=student_headers)

    assert socket.receive(RECEIVE_TIMEOUT_SECONDS) == build_event(open_ticket)
