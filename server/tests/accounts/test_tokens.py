import pytest
from sqlalchemy import select

from homerow.accounts.models import Token
from homerow.extensions import db
from tests.factories.accounts import UserFactory, create_headers
from tests.support.times import get_offset_time


def test_token_is_not_stored_in_plain_text(student_headers):
    assert db.session.scalar(select(Token.token_hash)) not in student_headers["Authorization"]


@pytest.mark.parametrize(
    ("is_staff", "age_hours", "expected_status"),
    [(False, 90 * 24 - 1, 200), (False, 90 * 24, 401), (True, 11, 200), (True, 12, 401)],
)
def test_token_lifetime(client, time_machine, is_staff, age_hours, expected_status):
    headers = create_headers(UserFactory(is_staff=is_staff))
    time_machine.move_to(get_offset_time(hours=age_hours))

    assert client.get("/me", headers=headers).status_code == expected_status


def test_sign_out_revokes_the_token(client, student_headers):
    client.post("/auth/sign-out", headers=student_headers)

    assert client.get("/me", headers=student_headers).status_code == 401


def test_sign_out_keeps_the_token_of_another_device(client, student, student_headers):
    client.post("/auth/sign-out", headers=create_headers(student))

    assert client.get("/me", headers=student_headers).status_code == 200
