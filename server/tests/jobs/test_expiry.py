import pytest

from homerow.accounts.expiry import delete_expired_credentials
from homerow.accounts.models import SignInCode, SignInFailure, Token
from homerow.accounts.sign_in import send_sign_in_code
from homerow.accounts.tokens import issue_token
from homerow.extensions import db
from tests.support.database import count_rows
from tests.support.times import get_offset_time


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (SignInCode, {"minutes": 9}, 1),
        (SignInCode, {"minutes": 11}, 0),
        (SignInFailure, {"hours": 23}, 1),
        (SignInFailure, {"hours": 25}, 0),
        (Token, {"days": 89}, 1),
        (Token, {"days": 91}, 0),
    ],
)
def test_row_is_deleted_only_after_it_expires(student, time_machine, model, age, expected_count):
    issue_token(student)
    db.session.add(SignInFailure(email=student.email))
    send_sign_in_code(student.email)
    time_machine.move_to(get_offset_time(**age))

    delete_expired_credentials()

    assert count_rows(model) == expected_count
