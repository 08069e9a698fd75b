import re

import pytest
from limits import parse

from homerow.accounts import routes
from homerow.accounts.models import Token
from homerow.core.clock import get_current_time
from tests.factories.sign_in import lock_email
from tests.support.console import get_page_text
from tests.support.database import count_rows


@pytest.fixture
def sign_in(guest_console, outbox):
    def submit_emailed_code(email, query=""):
        guest_console.post("sign-in", email=email)
        code = re.search(r"\d{6}", outbox[-1].body).group()
        return guest_console.post(f"sign-in/code{query}", code=code)

    return submit_emailed_code


def test_staff_sign_in_opens_the_overview(sign_in, staff_user):
    assert sign_in(staff_user.email).request.path == "/console/"


@pytest.mark.parametrize(
    ("next_url", "expected_path"),
    [("/console/news/", "/console/news/"), ("//other.example/", "/console/")],
)
def test_sign_in_follows_only_a_local_next_url(sign_in, staff_user, next_url, expected_path):
    assert sign_in(staff_user.email, f"?next={next_url}").request.path == expected_path


def test_student_sign_in_issues_no_token(sign_in, student):
    response = sign_in(student.email)

    assert "has no staff access" in response.text
    assert count_rows(Token) == 0


def test_code_request_does_not_reveal_an_account(guest_console, staff_user, student, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    emails = [staff_user.email, student.email, "unknown@college.example"]

    pages = {guest_console.post("sign-in", email=email).text.replace(email, "") for email in emails}

    (page,) = pages
    assert "We sent a code" in page


def test_wrong_domain_names_the_college_domain(guest_console):
    assert "ends with @college.example" in guest_console.post("sign-in", email="a@b.example").text


def test_wrong_code_is_reported(guest_console, staff_user, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 111111)
    guest_console.post("sign-in", email=staff_user.email)

    response = guest_console.post("sign-in/code", code="222222")

    assert "That code isn't right" in get_page_text(response)


def test_code_requests_share_the_address_limit_of_the_api(client, guest_console, monkeypatch):
    monkeypatch.setattr(routes, "CODE_REQUESTS_PER_ADDRESS", parse("1/hour"))
    client.post("/auth/request-code", json={"email": "a@college.example"})

    assert "Too many codes" in guest_console.post("sign-in", email="b@college.example").text


def test_lock_refuses_a_new_browser(sign_in, staff_user):
    lock_email(staff_user.email)

    assert "Too many wrong codes" in sign_in(staff_user.email).text


def test_lock_exempts_a_browser_that_has_signed_in_before(guest_console, sign_in, staff_user):
    sign_in(staff_user.email)
    guest_console.post("sign-out")
    lock_email(staff_user.email)

    assert sign_in(staff_user.email).request.path == "/console/"


def test_sign_out_revokes_the_token(console):
    console.post("sign-out")

    assert count_rows(Token) == 0
