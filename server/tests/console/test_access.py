from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError

from homerow.accounts.models import SignInFailure
from homerow.accounts.operations import revoke_colleague_access
from homerow.console.views import overview
from homerow.directory.models import Club
from homerow.errors import ApiError
from tests.factories.accounts import UserFactory
from tests.factories.sign_in import lock_email
from tests.support.console import ConsoleClient, get_page_text
from tests.support.database import count_rows

PUBLIC_PREFIXES = ("/console/sign-in", "/console/sign-out", "/console/static/")


def list_protected_paths(app, method):
    return [
        rule.rule.removeprefix("/console/").replace("<uuid:id>", str(uuid4()))
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/console")
        and not rule.rule.startswith(PUBLIC_PREFIXES)
        and method in rule.methods
    ]


def test_every_page_redirects_a_guest_to_sign_in(app, guest_console):
    responses = [guest_console.get(path) for path in list_protected_paths(app, "GET")]

    assert {response.location.partition("?")[0] for response in responses} == {"/console/sign-in"}


def test_every_write_refuses_a_guest(app, guest_console):
    responses = [guest_console.post(path) for path in list_protected_paths(app, "POST")]

    assert {response.status_code for response in responses} == {401}


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_every_route_refuses_a_student_token(app, client, student, method):
    send_request = getattr(ConsoleClient(client, student), method.lower())

    assert {send_request(path).status_code for path in list_protected_paths(app, method)} == {403}


def test_bearer_token_opens_no_console_page(client, staff_headers):
    assert client.get("/console/", headers=staff_headers).status_code == 302


def test_console_cookie_does_not_authenticate_the_api(client, console):
    client.set_cookie(
        "homerow_console", client.get_cookie("homerow_console", path="/console").value
    )

    assert client.get("/admin/events").status_code == 401


def test_write_without_a_csrf_token_stores_nothing(console):
    response = console.post("clubs/new/", name="Chess", csrf_token="")

    assert (response.status_code, count_rows(Club)) == (422, 0)


def test_security_policy_allows_only_same_origin_files(console):
    policy = console.get("").content_security_policy

    assert (policy.default_src, policy.script_src) == ("'self'", None)


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("unknown", 404),
        ("news/edit/?id=1", 404),
        ("tickets/00000000-0000-0000-0000-000000000000", 404),
        ("news/?cursor=invalid", 422),
        ("attendance/attendance.csv?from_date=soon", 422),
    ],
)
def test_error_is_an_html_page(console, path, expected_status):
    response = console.get(path)

    assert (response.status_code, response.mimetype) == (expected_status, "text/html")


def test_database_outage_is_an_html_page(console, monkeypatch):
    def raise_connection_error():
        raise OperationalError("SELECT", None, ConnectionError())

    monkeypatch.setattr(overview, "list_open_polls", raise_connection_error)

    assert "Homerow is unavailable" in console.get("").text


def test_staff_can_grant_access(console):
    colleague = UserFactory()

    console.post("access/grant", email=colleague.email)

    assert colleague.is_staff


def test_staff_can_revoke_a_colleague(console):
    colleague = UserFactory(is_staff=True)

    console.post("access/revoke", email=colleague.email)

    assert not colleague.is_staff


def test_staff_cannot_revoke_their_own_access(console, staff_user):
    response = console.post("access/revoke", email=staff_user.email.upper())

    assert "You can't remove your own access" in get_page_text(response)
    assert staff_user.is_staff


def test_two_accounts_cannot_revoke_each_other(staff_user):
    colleague = UserFactory(is_staff=True)
    revoke_colleague_access(staff_user, colleague.email)

    with pytest.raises(ApiError):
        revoke_colleague_access(colleague, staff_user.email)


def test_locked_email_is_listed(console):
    lock_email("locked@college.example")

    assert "locked@college.example" in console.get("access/").text


def test_unlock_clears_the_failures(console):
    lock_email("locked@college.example")

    console.post("access/unlock", email="locked@college.example")

    assert count_rows(SignInFailure) == 0
