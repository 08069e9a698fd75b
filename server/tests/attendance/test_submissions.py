"""The rules that POST /attendance and POST /checkins share."""

from collections import Counter
from datetime import timedelta

import pytest
import requests
from sqlalchemy import select

from homerow.extensions import db
from tests.factories.accounts import UserFactory, create_headers
from tests.support.database import count_rows, record_statements
from tests.support.responses import get_error
from tests.support.servers import run_concurrently
from tests.support.times import get_offset_time


@pytest.fixture(params=["attendance_endpoint", "check_in_endpoint"])
def endpoint(request):
    return request.getfixturevalue(request.param)


def get_only_record(endpoint):
    return db.session.scalars(select(endpoint.model)).one()


def count_concurrent_statuses(server, endpoint, **fields):
    def post_submission():
        body = endpoint.create_body(**fields)
        url = server.url + endpoint.path
        return requests.post(url, json=body, headers=endpoint.headers, timeout=30).status_code

    return Counter(run_concurrently(post_submission))


def test_repeated_request_returns_200_and_the_stored_record(endpoint, clock):
    body = endpoint.create_body()
    first_response = endpoint.post(**body)
    clock.shift(timedelta(minutes=1))

    response = endpoint.post(**body)

    assert (response.status_code, response.json) == (200, first_response.json)


def test_repeated_request_succeeds_after_24_hours(endpoint, clock):
    body = endpoint.create_body()
    endpoint.post(**body)
    clock.shift(timedelta(hours=25))

    assert endpoint.post(**body).status_code == 200


def test_stored_id_with_other_content_returns_409(endpoint):
    stored_id = endpoint.post(studentId="1111111").json["id"]

    response = endpoint.post(id=stored_id, studentId="2222222")

    assert get_error(response) == (409, "id_conflict")
    assert get_only_record(endpoint).student_id == "1111111"


@pytest.mark.parametrize("offset", [{"hours": -24}, {"minutes": 5}])
def test_recorded_at_on_a_limit_is_accepted(endpoint, offset):
    assert endpoint.post(recordedAt=get_offset_time(**offset).isoformat()).status_code == 201


@pytest.mark.parametrize(
    ("offset", "expected_message"),
    [
        ({"hours": -24, "seconds": -1}, "More than 24 hours before the server time."),
        ({"minutes": 5, "seconds": 1}, "More than 5 minutes after the server time."),
    ],
)
def test_recorded_at_past_a_limit_is_refused(endpoint, offset, expected_message):
    response = endpoint.post(recordedAt=get_offset_time(**offset).isoformat())

    assert get_error(response) == (422, "recorded_at_out_of_range")
    assert response.json["fieldErrors"] == {"recordedAt": [expected_message]}


@pytest.mark.parametrize("student_id", ["123456", "12345678", "12345a7", "١٢٣٤٥٦٧", 1234567, None])
def test_student_id_must_be_seven_ascii_digits(endpoint, student_id):
    response = endpoint.post(studentId=student_id)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["studentId"])


def test_device_id_is_required(client, endpoint):
    response = client.post(endpoint.path, json=endpoint.create_body())

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["X-Device-Id"])


def test_invalid_token_returns_401(endpoint, guest_headers):
    response = endpoint.post(guest_headers | {"Authorization": "Bearer revoked"})

    assert get_error(response) == (401, "unauthorized")


def test_own_student_id_is_verified(endpoint, student, student_headers):
    assert endpoint.post(student_headers, studentId=student.student_id).json["verified"] is True


def test_another_student_id_is_not_verified(endpoint, student_headers):
    assert endpoint.post(student_headers, studentId="7654321").json["verified"] is False


def test_unlinked_account_is_not_verified(endpoint):
    assert endpoint.post(create_headers(UserFactory())).json["verified"] is False


def test_own_duplicate_of_a_guest_record_verifies_it(endpoint, student, student_headers):
    endpoint.post(studentId=student.student_id)

    response = endpoint.post(student_headers, studentId=student.student_id)

    record = get_only_record(endpoint)
    assert (response.status_code, record.verified, record.user_id) == (409, True, student.id)


def test_duplicate_from_another_account_verifies_nothing(endpoint, student_headers):
    endpoint.post(studentId="7654321")

    endpoint.post(student_headers, studentId="7654321")

    assert not get_only_record(endpoint).verified


def test_guest_duplicate_leaves_a_record_verified(endpoint, student, student_headers):
    endpoint.post(student_headers, studentId=student.student_id)

    endpoint.post(studentId=student.student_id)

    assert get_only_record(endpoint).verified


def test_guest_submission_runs_two_statements(endpoint):
    with record_statements() as statements:
        endpoint.post()

    assert len(statements) == 2


class TestConcurrency:
    @pytest.fixture
    def clock(self):
        """Overrides the frozen clock, which the server process does not share."""

    def test_50_identical_requests_store_one_record(self, live_server, endpoint):
        statuses = count_concurrent_statuses(live_server, endpoint, **endpoint.create_body())

        assert (statuses, count_rows(endpoint.model)) == ({201: 1, 200: 49}, 1)

    def test_50_duplicates_with_distinct_ids_store_one_record(self, live_server, endpoint):
        recorded_at = get_offset_time(minutes=-1).isoformat()

        statuses = count_concurrent_statuses(live_server, endpoint, recordedAt=recorded_at)

        assert (statuses, count_rows(endpoint.model)) == ({201: 1, 409: 49}, 1)
