from unittest.mock import patch
from uuid import uuid4

import pytest
import segno

from homerow.check_ins.models import CheckIn
from tests.factories.attendance import CheckInFactory
from tests.factories.content import EventFactory
from tests.support.database import count_rows
from tests.support.responses import get_error, get_item_values
from tests.support.times import get_offset_time


@pytest.fixture
def event_url(event):
    return f"/admin/events/{event.id}"


def test_qr_code_is_an_svg_of_the_check_in_payload(client, staff_headers, event, event_url):
    with patch("segno.make_qr", wraps=segno.make_qr) as make_qr:
        response = client.get(f"{event_url}/qr.svg", headers=staff_headers)

    assert make_qr.call_args.args == (f"checkin:{event.id}:K7M4QX",)
    assert (response.content_type, response.text[:4]) == ("image/svg+xml", "<svg")


def test_list_omits_other_events(client, staff_headers, event, event_url):
    check_in = CheckInFactory(event=event)
    CheckInFactory()

    response = client.get(f"{event_url}/checkins", headers=staff_headers)

    assert get_item_values(response, "id") == [str(check_in.id)]


def test_list_is_filtered_by_student(client, staff_headers, event, event_url):
    CheckInFactory(event=event, student_id="1234567")
    CheckInFactory(event=event)

    response = client.get(f"{event_url}/checkins?studentId=1234567", headers=staff_headers)

    assert get_item_values(response, "studentId") == ["1234567"]


def test_count_omits_other_events(client, staff_headers, event, event_url):
    CheckInFactory.create_batch(2, event=event)
    CheckInFactory()

    assert client.get(f"{event_url}/checkins/count", headers=staff_headers).json == {"count": 2}


def test_export_omits_other_events(client, staff_headers, event, event_url):
    CheckInFactory(event=event, student_id="0045678", verified=True)
    CheckInFactory()

    response = client.get(f"{event_url}/checkins.csv", headers=staff_headers)

    assert response.data.decode("utf-8-sig").splitlines() == [
        "Event,Student ID,Name,Recorded at,Received at,Verified,Received late,Added by staff",
        "Careers fair,0045678,,2027-06-01 12:00:00,2027-06-01 12:00:00,Yes,No,No",
    ]


@pytest.mark.parametrize("path", ["qr.svg", "checkins", "checkins.csv", "checkins/count"])
def test_unknown_event_returns_404(client, staff_headers, path):
    response = client.get(f"/admin/events/{uuid4()}/{path}", headers=staff_headers)

    assert get_error(response) == (404, "not_found")


def test_staff_add_a_check_in_after_closing(client, staff_headers):
    url = f"/admin/events/{EventFactory(start_at=get_offset_time(days=-7)).id}/checkins"

    response = client.post(url, json={"studentId": "1234567"}, headers=staff_headers)

    assert (response.status_code, response.json["addedByStaff"]) == (201, True)


def test_check_in_added_before_the_start_is_not_in_the_future(client, staff_headers):
    url = f"/admin/events/{EventFactory(start_at=get_offset_time(hours=1)).id}/checkins"

    response = client.post(url, json={"studentId": "1234567"}, headers=staff_headers)

    assert response.json["checkedInAt"] == "2027-06-01T11:00:00+00:00"


def test_added_duplicate_returns_409(client, staff_headers, event, event_url):
    body = {"studentId": CheckInFactory(event=event).student_id}

    response = client.post(f"{event_url}/checkins", json=body, headers=staff_headers)

    assert get_error(response) == (409, "check_in_duplicate")


def test_staff_remove_a_check_in(client, staff_headers):
    response = client.delete(f"/admin/checkins/{CheckInFactory().id}", headers=staff_headers)

    assert (response.status_code, count_rows(CheckIn)) == (204, 0)


def test_event_with_check_ins_cannot_be_deleted(client, staff_headers, event, event_url):
    CheckInFactory(event=event)

    assert get_error(client.delete(event_url, headers=staff_headers)) == (409, "record_in_use")
