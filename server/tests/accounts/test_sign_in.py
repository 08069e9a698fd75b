from datetime import timedelta

import pytest
from sqlalchemy import select

from homerow.accounts.models import SignInCode
from homerow.extensions import db
from tests.factories.accounts import StudentFactory
from tests.support.responses import get_error


@pytest.mark.parametrize(
    "email",
    [
        "s1@other.example",
        "s1@notcollege.example",
        "s1@mail.college.example",
        "s1@college.example.org",
    ],
)
def test_email_outside_the_college_domain_gets_no_code(sign_in, outbox, email):
    response = sign_in.request_code(email)

    assert get_error(response) == (400, "email_domain_not_allowed")
    assert outbox == []


@pytest.mark.parametrize(
    "email",
    [
        "s1",
        "s1@other.example@college.example",
        "s1%other.example@college.example",
        "a\nb@college.example",
    ],
)
def test_malformed_email_is_a_field_error(sign_in, email):
    assert list(sign_in.request_code(email).json["fieldErrors"]) == ["email"]


def test_correct_code_returns_a_working_token(sign_in, client):
    sign_in.request_code()

    token = sign_in.verify_code().json["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert response.json["email"] == sign_in.email


def test_email_is_normalised_before_it_is_linked(sign_in):
    StudentFactory(email=sign_in.email, student_id="0045678", display_name="Amara Okafor")
    sign_in.request_code(" S1@College.Example")

    user = sign_in.verify_code(email="s1@COLLEGE.example ").json["user"]

    assert (user["studentId"], user["displayName"]) == ("0045678", "Amara Okafor")


def test_unlisted_email_signs_in_without_a_student_record(sign_in):
    sign_in.request_code()

    user = sign_in.verify_code().json["user"]

    assert (user["studentId"], user["displayName"], user["programmeYear"]) == (None, None, None)


def test_code_is_stored_as_an_hmac(sign_in):
    sign_in.request_code()

    assert len(bytes.fromhex(db.session.scalar(select(SignInCode.code_hmac)))) == 32


def test_wrong_code_is_refused(sign_in):
    sign_in.request_code()

    assert get_error(sign_in.verify_wrong_code()) == (422, "sign_in_code_incorrect")


def test_code_works_once(sign_in):
    sign_in.request_code()
    sign_in.verify_code()

    assert get_error(sign_in.verify_code()) == (422, "sign_in_code_expired")


def test_code_expires_after_ten_minutes(sign_in, time_machine):
    sign_in.request_code()
    time_machine.shift(timedelta(minutes=10))

    assert get_error(sign_in.verify_code()) == (422, "sign_in_code_expired")


def test_correct_code_is_refused_after_five_wrong_codes(sign_in):
    sign_in.request_code()
    for _ in range(5):
        sign_in.verify_wrong_code()

    assert get_error(sign_in.verify_code()) == (422, "sign_in_code_attempts_exceeded")


def test_resend_within_sixty_seconds_returns_the_remaining_delay(sign_in, time_machine):
    sign_in.request_code()
    time_machine.shift(45)

    response = sign_in.request_code()

    assert (response.status_code, response.headers["Retry-After"]) == (429, "15")


def test_new_code_cancels_the_previous_code(sign_in, time_machine):
    sign_in.request_code()
    previous_code = sign_in.read_code()
    time_machine.shift(60)
    sign_in.request_code()

    assert get_error(sign_in.verify_code(previous_code)) == (422, "sign_in_code_incorrect")
