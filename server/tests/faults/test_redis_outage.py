import pytest
import requests

from tests.faults.conditions import TIMEOUT_SECONDS
from tests.faults.load import create_check_in_fields, create_submission_body
from tests.support.broadcasts import URGENT_EVENT, connect_guest_socket, post_urgent_announcement
from tests.support.servers import run_gunicorn

READ_PATHS = ["/health", "/announcements", "/events", "/notifications", "/me/grades", "/me/tasks"]


@pytest.fixture(params=["before_startup", "after_startup"])
def server(request, private_environment, redis_server):
    """A gunicorn whose Redis has stopped."""
    if request.param == "before_startup":
        with redis_server.simulate_outage(), run_gunicorn(private_environment) as server:
            yield server
    else:
        with run_gunicorn(private_environment) as server, redis_server.simulate_outage():
            yield server


def post_check_in(server, fields, headers):
    body = create_submission_body(fields)
    return requests.post(
        f"{server.url}/checkins", json=body, headers=headers, timeout=TIMEOUT_SECONDS
    )


def test_check_in_and_reads_succeed(server, student_headers):
    check_in_response = post_check_in(server, create_check_in_fields(), student_headers)
    failed_paths = [
        path
        for path in READ_PATHS
        if not requests.get(server.url + path, headers=student_headers, timeout=TIMEOUT_SECONDS).ok
    ]

    assert (check_in_response.status_code, failed_paths) == (201, [])


@pytest.mark.parametrize("server", ["after_startup"], indirect=True)
def test_wrong_check_in_codes_are_still_limited(server, guest_headers):
    fields = create_check_in_fields() | {"checkInCode": "000000"}

    statuses = [post_check_in(server, fields, guest_headers).status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]


@pytest.mark.parametrize("server", ["before_startup"], indirect=True)
def test_notice_reaches_the_sockets_of_the_publishing_worker(server, staff_headers):
    with connect_guest_socket(server) as receive_event:
        response = post_urgent_announcement(server, staff_headers)

        assert (response.status_code, receive_event()) == (201, URGENT_EVENT)
