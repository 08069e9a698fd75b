from collections import Counter
from uuid import uuid4

import pytest
import requests

from homerow.core.pagination import PAGE_SIZE
from homerow.tickets.models import TicketMessage
from tests.factories.accounts import UserFactory, create_headers
from tests.factories.tickets import (
    TicketFactory,
    build_message_body,
    build_ticket_body,
    create_attachment,
)
from tests.support.database import count_rows, record_statements
from tests.support.responses import get_error, get_item_values
from tests.support.servers import run_concurrently

TICKET_ROUTES = [("GET", ""), ("POST", "/messages"), ("POST", "/close"), ("POST", "/mark-read")]


def test_new_ticket_is_open_with_its_first_message(post_ticket):
    response = post_ticket(body="Help")

    assert (response.status_code, response.json["status"]) == (201, "open")
    assert [message["body"] for message in response.json["messages"]] == ["Help"]


def test_unlinked_account_can_create_a_ticket(post_ticket):
    assert post_ticket(create_headers(UserFactory())).status_code == 201


@pytest.mark.parametrize("values", [{"subject": " "}, {"subject": "x" * 201}, {"body": ""}])
def test_invalid_field_is_named(post_ticket, values):
    assert post_ticket(**values).json["fieldErrors"].keys() == values.keys()


def test_repeated_ticket_returns_the_stored_one(post_ticket):
    stored_ticket = post_ticket().json

    response = post_ticket(id=stored_ticket["id"])

    assert (response.status_code, response.json) == (200, stored_ticket)


@pytest.mark.parametrize("change", [{"subject": "Other"}, {"body": "Other"}])
def test_repeated_id_with_other_content_returns_409(post_ticket, change):
    response = post_ticket(id=post_ticket().json["id"], **change)

    assert get_error(response) == (409, "id_conflict")


def test_ticket_repeated_by_another_account_returns_409(post_ticket):
    response = post_ticket(create_headers(UserFactory()), id=post_ticket().json["id"])

    assert get_error(response) == (409, "id_conflict")


def test_concurrent_repeats_store_one_ticket(live_server, student_headers):
    body = build_ticket_body()

    responses = run_concurrently(
        lambda: requests.post(f"{live_server.url}/tickets", json=body, headers=student_headers)
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 49}
    assert count_rows(TicketMessage) == 1


def test_repeated_message_does_not_reopen_the_ticket(client, ticket, student_headers, post_message):
    message_id = post_message(ticket, student_headers).json["id"]
    client.post(f"/tickets/{ticket.id}/close", headers=student_headers)

    response = post_message(ticket, student_headers, id=message_id)

    assert (response.status_code, ticket.status) == (200, "closed")


def test_message_id_of_another_ticket_returns_409(ticket, staff_headers, post_message):
    message_id = post_message(TicketFactory(), staff_headers).json["id"]

    assert post_message(ticket, staff_headers, id=message_id).status_code == 409


@pytest.mark.parametrize(
    ("status", "author", "expected_status"),
    [
        ("open", "staff", "answered"),
        ("closed", "staff", "closed"),
        ("answered", "student", "open"),
        ("closed", "student", "open"),
    ],
)
def test_reply_sets_the_status(request, student, post_message, status, author, expected_status):
    ticket = TicketFactory(owner=student, status=status)

    post_message(ticket, request.getfixturevalue(f"{author}_headers"))

    assert ticket.status == expected_status


@pytest.mark.parametrize("caller", ["student", "staff"])
def test_owner_and_staff_can_close(request, client, ticket, caller):
    headers = request.getfixturevalue(f"{caller}_headers")

    client.post(f"/tickets/{ticket.id}/close", headers=headers)

    assert ticket.status == "closed"


def test_thread_lists_messages_oldest_first(
    client, ticket, student_headers, staff_headers, post_message
):
    for headers in (student_headers, staff_headers, staff_headers):
        post_message(ticket, headers)

    messages = client.get(f"/tickets/{ticket.id}", headers=student_headers).json["messages"]

    assert [message["author"] for message in messages] == ["student", "staff", "staff"]


@pytest.mark.parametrize(("author", "expected_unread"), [("staff", True), ("student", False)])
def test_only_a_staff_reply_is_unread(request, ticket, post_message, author, expected_unread):
    post_message(ticket, request.getfixturevalue(f"{author}_headers"))

    assert ticket.has_unread_reply is expected_unread


@pytest.mark.parametrize(("caller", "expected_unread"), [("student", False), ("staff", True)])
def test_only_the_owner_marks_a_reply_read(request, client, student, caller, expected_unread):
    ticket = TicketFactory(owner=student, has_unread_reply=True)
    headers = request.getfixturevalue(f"{caller}_headers")

    response = client.post(f"/tickets/{ticket.id}/mark-read", headers=headers)

    assert (response.status_code, ticket.has_unread_reply) == (204, expected_unread)


def test_list_omits_tickets_of_other_accounts(client, student_headers):
    TicketFactory()

    assert client.get("/me/tickets", headers=student_headers).json["items"] == []


def test_list_starts_with_the_latest_message(client, student, student_headers, post_message):
    older_ticket, newer_ticket = TicketFactory.create_batch(2, owner=student)
    post_message(older_ticket, student_headers)

    response = client.get("/me/tickets", headers=student_headers)

    assert get_item_values(response, "subject") == [older_ticket.subject, newer_ticket.subject]


@pytest.mark.parametrize(("method", "suffix"), TICKET_ROUTES)
def test_another_student_is_refused(client, student_headers, method, suffix):
    path = f"/tickets/{TicketFactory().id}{suffix}"

    response = client.open(path, method=method, json=build_message_body(), headers=student_headers)

    assert get_error(response) == (403, "ticket_forbidden")


@pytest.mark.parametrize(("method", "suffix"), TICKET_ROUTES)
def test_guest_is_refused(client, ticket, method, suffix):
    assert client.open(f"/tickets/{ticket.id}{suffix}", method=method).status_code == 401


def test_unknown_ticket_returns_404(client, student_headers):
    assert client.get(f"/tickets/{uuid4()}", headers=student_headers).status_code == 404


def test_staff_list_refuses_a_student(client, student_headers):
    assert client.get("/admin/tickets", headers=student_headers).status_code == 403


def test_staff_list_names_the_owner(client, student, ticket, staff_headers):
    (owner,) = get_item_values(client.get("/admin/tickets", headers=staff_headers), "owner")

    assert (owner["email"], owner["studentId"]) == (student.email, student.student_id)


def test_staff_list_filters_by_status(client, staff_headers):
    TicketFactory(status="closed")
    open_ticket = TicketFactory()

    response = client.get("/admin/tickets?status=open", headers=staff_headers)

    assert get_item_values(response, "subject") == [open_ticket.subject]


def test_staff_list_is_paged(client, staff_headers):
    oldest_ticket, *_ = TicketFactory.create_batch(PAGE_SIZE + 1, owner=UserFactory())
    cursor = client.get("/admin/tickets", headers=staff_headers).json["nextCursor"]

    response = client.get(f"/admin/tickets?cursor={cursor}", headers=staff_headers)

    assert get_item_values(response, "subject") == [oldest_ticket.subject]


@pytest.mark.parametrize(
    ("caller", "path", "expected_count"),
    [("student", "/me/tickets", 2), ("staff", "/admin/tickets", 2), ("staff", "/tickets/{id}", 2)],
)
def test_query_count_is_fixed(request, client, student, ticket, caller, path, expected_count):
    for owner in (student, UserFactory(), UserFactory()):
        TicketFactory(owner=owner)
        create_attachment(student, ticket)
    headers = request.getfixturevalue(f"{caller}_headers")

    with record_statements() as statements:
        client.get(path.format(id=ticket.id), headers=headers)

    assert len(statements) == expected_count
