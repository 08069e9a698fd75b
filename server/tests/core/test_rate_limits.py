from datetime import timedelta

import pytest

from homerow.accounts.routes import CODE_REQUESTS_PER_ADDRESS
from homerow.core.clock import get_current_time
from homerow.core.rate_limits import (
    WRITES_PER_ADDRESS,
    WRITES_PER_CALLER,
    enforce_rate_limit,
)
from tests.factories.accounts import UserFactory, create_headers
from tests.support.responses import get_error

CAMPUS_ADDRESS = "127.0.0.1"


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    return time_machine


def send_write(client, headers, address=CAMPUS_ADDRESS):
    """Send an invalid write, which is counted and returns 422 unless it is rate limited."""
    return client.post(
        "/auth/verify", json={}, headers=headers, environ_overrides={"REMOTE_ADDR": address}
    )


def preload_caller_writes(caller_id, write_count):
    enforce_rate_limit(WRITES_PER_CALLER, "caller_writes", str(caller_id), cost=write_count)


def preload_address_writes(write_count):
    enforce_rate_limit(WRITES_PER_ADDRESS, "address_writes", CAMPUS_ADDRESS, cost=write_count)


def test_device_is_limited_to_120_writes(client, guest_headers):
    preload_caller_writes(guest_headers["X-Device-Id"], 119)

    assert [send_write(client, guest_headers).status_code for _ in range(2)] == [422, 429]


def test_account_is_limited_to_120_writes_across_devices(client, student):
    preload_caller_writes(student.id, 119)

    assert [send_write(client, create_headers(student)).status_code for _ in range(2)] == [422, 429]


def test_address_is_limited_to_10000_writes_across_devices(client):
    preload_address_writes(9_999)

    assert [send_write(client, create_headers()).status_code for _ in range(2)] == [422, 429]


def test_address_is_limited_to_3000_code_requests_an_hour(client, outbox):
    enforce_rate_limit(CODE_REQUESTS_PER_ADDRESS, "code_requests", CAMPUS_ADDRESS, cost=2_999)

    client.post("/auth/request-code", json={"email": "first@college.example"})
    response = client.post("/auth/request-code", json={"email": "second@college.example"})

    assert (response.status_code, response.headers["Retry-After"], len(outbox)) == (429, "3600", 1)


def test_refusal_states_the_remaining_delay(client, guest_headers, clock):
    preload_caller_writes(guest_headers["X-Device-Id"], 120)
    clock.shift(timedelta(seconds=45))

    response = send_write(client, guest_headers)

    assert get_error(response) == (429, "rate_limit_exceeded")
    assert response.headers["Retry-After"] == "15"


def test_write_limits_expire_after_a_minute(client, guest_headers, clock):
    preload_caller_writes(guest_headers["X-Device-Id"], 120)
    preload_address_writes(10_000)
    clock.shift(timedelta(seconds=61))

    assert send_write(client, guest_headers).status_code == 422


def test_limited_device_does_not_consume_the_address_limit(client, guest_headers):
    preload_caller_writes(guest_headers["X-Device-Id"], 120)
    preload_address_writes(9_999)

    send_write(client, guest_headers)

    assert send_write(client, create_headers()).status_code == 422


def test_address_limit_does_not_apply_to_another_address(client, guest_headers):
    preload_address_writes(10_000)

    assert send_write(client, guest_headers, address="127.0.0.2").status_code == 422


def test_reads_are_exempt(client, guest_headers):
    preload_address_writes(10_000)

    assert client.get("/events", headers=guest_headers).status_code == 200


def test_staff_are_exempt(client):
    staff_user = UserFactory(is_staff=True)
    preload_caller_writes(staff_user.id, 120)
    preload_address_writes(10_000)

    assert send_write(client, create_headers(staff_user)).status_code == 422
