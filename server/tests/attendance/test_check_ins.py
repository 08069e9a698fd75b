from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from homerow.check_ins.models import CheckIn
from tests.factories.accounts import create_headers
from tests.factories.content import EventFactory
from tests.support.database import count_rows
from tests.support.responses import get_error

WRONG_CODE = "AAAAAA"


def parse_college_time(time_of_day):
    return datetime.fromisoformat(f"2027-06-01T{time_of_day}+01:00")


def post_wrong_codes(endpoint, request_count):
    return [endpoint.post(checkInCode=WRONG_CODE).status_code for _ in range(request_count)]


@pytest.fixture
def event():
    return EventFactory(
        title="Careers fair",
        venue="Main Hall",
        check_in_code="K7M4QX",
        start_at=parse_college_time("09:00"),
        end_at=parse_college_time("13:00"),
    )


def test_check_in_returns_the_event_without_its_code(check_in_endpoint, event):
    body = check_in_endpoint.create_body(recordedAt="2027-06-01T09:41:00+01:00")

    response = check_in_endpoint.post(**body)

    assert (response.status_code, count_rows(CheckIn)) == (201, 1)
    assert response.json == {
        "id": body["id"],
        "studentId": "1234567",
        "eventId": str(event.id),
        "eventTitle": "Careers fair",
        "eventVenue": "Main Hall",
        "checkedInAt": "2027-06-01T08:41:00+00:00",
        "receivedAt": "2027-06-01T11:00:00+00:00",
        "verified": False,
    }


def test_code_is_trimmed_and_case_insensitive(check_in_endpoint):
    assert check_in_endpoint.post(checkInCode=" k7m4qx ").status_code == 201


@pytest.mark.parametrize(
    "fields", [{"checkInCode": WRONG_CODE}, {"checkInCode": "é"}, {"eventId": str(uuid4())}]
)
def test_wrong_code_or_unknown_event_is_refused(check_in_endpoint, fields):
    assert get_error(check_in_endpoint.post(**fields)) == (422, "check_in_code_unknown")


def test_scan_at_08_58_is_refused_and_at_09_01_is_accepted(check_in_endpoint, clock):
    clock.move_to(parse_college_time("08:58"))
    early_response = check_in_endpoint.post()
    clock.move_to(parse_college_time("09:01"))
    response = check_in_endpoint.post()

    assert get_error(early_response) == (403, "check_in_not_open")
    assert response.status_code == 201


@pytest.mark.parametrize("time_of_day", ["09:00", "13:00"])
def test_window_includes_its_limits(check_in_endpoint, clock, time_of_day):
    clock.move_to(parse_college_time(time_of_day))

    assert check_in_endpoint.post().status_code == 201


def test_scan_after_closing_is_refused(check_in_endpoint, clock):
    clock.move_to(parse_college_time("13:00:01"))

    assert get_error(check_in_endpoint.post()) == (403, "check_in_closed")


def test_scan_queued_inside_the_window_is_accepted_after_closing(check_in_endpoint, clock):
    body = check_in_endpoint.create_body()
    clock.move_to(parse_college_time("18:00"))

    assert check_in_endpoint.post(**body).status_code == 201


def test_duplicate_check_in_returns_409(check_in_endpoint):
    check_in_endpoint.post()

    assert get_error(check_in_endpoint.post()) == (409, "check_in_duplicate")


def test_code_is_tested_before_the_window(check_in_endpoint, clock):
    clock.move_to(parse_college_time("18:00"))

    response = check_in_endpoint.post(checkInCode=WRONG_CODE)

    assert get_error(response) == (422, "check_in_code_unknown")


def test_window_is_tested_before_duplication(check_in_endpoint, clock):
    check_in_endpoint.post()
    clock.move_to(parse_college_time("18:00"))

    assert get_error(check_in_endpoint.post()) == (403, "check_in_closed")


def test_stored_id_with_a_wrong_code_is_refused(check_in_endpoint):
    stored_id = check_in_endpoint.post().json["id"]

    response = check_in_endpoint.post(id=stored_id, checkInCode=WRONG_CODE)

    assert get_error(response) == (422, "check_in_code_unknown")


def test_regeneration_replaces_the_code(client, check_in_endpoint, event, staff_headers):
    response = client.post(f"/admin/events/{event.id}/check-in-code", headers=staff_headers)

    assert get_error(check_in_endpoint.post()) == (422, "check_in_code_unknown")
    assert check_in_endpoint.post(checkInCode=response.json["checkInCode"]).status_code == 201


def test_repeated_request_succeeds_after_regeneration(
    client, check_in_endpoint, event, staff_headers
):
    body = check_in_endpoint.create_body()
    check_in_endpoint.post(**body)
    client.post(f"/admin/events/{event.id}/check-in-code", headers=staff_headers)

    assert check_in_endpoint.post(**body).status_code == 200


def test_eleventh_wrong_code_in_a_minute_returns_429(check_in_endpoint):
    assert post_wrong_codes(check_in_endpoint, 11) == [422] * 10 + [429]


def test_wrong_code_limit_also_refuses_the_correct_code(check_in_endpoint):
    post_wrong_codes(check_in_endpoint, 10)

    response = check_in_endpoint.post()

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


def test_wrong_code_limit_expires_after_a_minute(check_in_endpoint, clock):
    post_wrong_codes(check_in_endpoint, 10)
    clock.shift(timedelta(seconds=61))

    assert check_in_endpoint.post().status_code == 201


def test_wrong_code_limit_does_not_apply_to_another_device(check_in_endpoint):
    post_wrong_codes(check_in_endpoint, 10)

    assert check_in_endpoint.post(create_headers()).status_code == 201


def test_correct_codes_do_not_count_towards_the_limit(check_in_endpoint):
    responses = [check_in_endpoint.post(studentId=f"{index:07}") for index in range(11)]

    assert {response.status_code for response in responses} == {201}
