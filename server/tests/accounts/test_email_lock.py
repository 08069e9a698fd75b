from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.responses import get_error


@pytest.fixture
def lock_email(sign_in, time_machine):
    def submit_twenty_wrong_codes():
        for _ in range(4):
            sign_in.request_code()
            for _ in range(5):
                sign_in.verify_wrong_code()
            time_machine.shift(60)
        sign_in.request_code()

    return submit_twenty_wrong_codes


def test_twenty_wrong_codes_lock_the_email(sign_in, lock_email):
    lock_email()

    assert get_error(sign_in.verify_code()) == (429, "sign_in_locked")


def test_lock_ends_after_24_hours(sign_in, lock_email, time_machine):
    lock_email()
    time_machine.shift(timedelta(hours=24))
    sign_in.request_code()

    assert sign_in.verify_code().status_code == 200


def test_lock_exempts_a_device_that_has_signed_in_before(sign_in, lock_email):
    device_id = uuid4()
    sign_in.request_code()
    sign_in.verify_code(device_id=device_id)
    lock_email()

    assert sign_in.verify_code(device_id=device_id).status_code == 200


def test_unlock_command_clears_the_lock(app, sign_in, lock_email):
    lock_email()

    app.test_cli_runner().invoke(args=["accounts", "unlock", sign_in.email])

    assert sign_in.verify_code().status_code == 200
