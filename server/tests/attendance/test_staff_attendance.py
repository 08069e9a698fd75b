from datetime import datetime
from uuid import uuid4

import pytest

from homerow.attendance.models import AttendanceRecord
from tests.factories.accounts import StudentFactory
from tests.factories.attendance import AttendanceRecordFactory
from tests.support.database import count_rows, record_statements
from tests.support.responses import get_error, get_item_values
from tests.support.times import get_offset_time


@pytest.fixture
def list_attendance(client, staff_headers):
    return lambda **query: client.get(
        "/admin/attendance", query_string=query, headers=staff_headers
    )


@pytest.fixture
def add_attendance(client, staff_headers, course):
    body = {"studentId": "1234567", "courseId": str(course.id), "sessionDate": "2027-05-04"}
    return lambda **fields: client.post(
        "/admin/attendance", json=body | fields, headers=staff_headers
    )


def test_list_is_filtered_by_course(list_attendance):
    record, _other_record = AttendanceRecordFactory.create_batch(2)

    assert get_item_values(list_attendance(courseId=record.course_id), "id") == [str(record.id)]


def test_list_is_filtered_by_student(list_attendance):
    record, _other_record = AttendanceRecordFactory.create_batch(2)

    assert get_item_values(list_attendance(studentId=record.student_id), "id") == [str(record.id)]


def test_date_range_includes_both_days_in_college_time(list_attendance):
    for day_and_time in ["09T23:59", "10T00:00", "11T23:59", "12T00:00"]:
        AttendanceRecordFactory(recorded_at=datetime.fromisoformat(f"2027-05-{day_and_time}+01:00"))

    response = list_attendance(fromDate="2027-05-10", toDate="2027-05-11")

    assert get_item_values(response, "sessionDate") == ["2027-05-11", "2027-05-10"]


def test_date_outside_the_supported_years_is_refused(list_attendance):
    assert get_error(list_attendance(toDate="9999-12-31")) == (422, "validation_failed")


def test_pages_list_each_record_once(list_attendance, course):
    records = AttendanceRecordFactory.create_batch(51, course=course)
    expected_ids = sorted(str(record.id) for record in records)

    first_page = list_attendance()
    last_page = list_attendance(cursor=first_page.json["nextCursor"])

    listed_ids = get_item_values(first_page, "id") + get_item_values(last_page, "id")
    assert (sorted(listed_ids), last_page.json["nextCursor"]) == (expected_ids, None)


@pytest.mark.parametrize(("delay_minutes", "is_late"), [(15, False), (16, True)])
def test_record_is_late_after_15_minutes(
    list_attendance, attendance_endpoint, delay_minutes, is_late
):
    attendance_endpoint.post(recordedAt=get_offset_time(minutes=-delay_minutes).isoformat())

    assert get_item_values(list_attendance(), "receivedLate") == [is_late]


def test_names_come_from_the_student_list(list_attendance):
    AttendanceRecordFactory(student_id=StudentFactory(display_name="Amara Okafor").student_id)
    AttendanceRecordFactory(recorded_at=get_offset_time(hours=-1))

    assert get_item_values(list_attendance(), "studentName") == ["Amara Okafor", None]


def test_list_runs_four_statements(list_attendance):
    for student in StudentFactory.create_batch(5):
        AttendanceRecordFactory(student_id=student.student_id)

    with record_statements() as statements:
        list_attendance()

    assert len(statements) == 4


def test_staff_add_a_record_for_an_earlier_day(add_attendance):
    response = add_attendance(sessionDate="2027-05-04")

    assert (response.status_code, response.json["sessionDate"]) == (201, "2027-05-04")


def test_added_record_is_marked_and_not_late(add_attendance):
    record = add_attendance().json

    assert (record["addedByStaff"], record["receivedLate"]) == (True, False)


def test_added_duplicate_returns_409(add_attendance):
    add_attendance()

    assert get_error(add_attendance()) == (409, "attendance_duplicate")


@pytest.mark.parametrize("fields", [{"sessionDate": "2027-06-02"}, {"courseId": str(uuid4())}])
def test_future_day_or_unknown_course_is_refused_by_field(add_attendance, fields):
    response = add_attendance(**fields)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, list(fields))


def test_staff_remove_a_record(client, staff_headers):
    url = f"/admin/attendance/{AttendanceRecordFactory().id}"

    response = client.delete(url, headers=staff_headers)

    assert (response.status_code, count_rows(AttendanceRecord)) == (204, 0)


def test_export_has_the_filtered_records(client, staff_headers, attendance_endpoint, course):
    StudentFactory(student_id="0045678", display_name="=Zoë")
    attendance_endpoint.post(studentId="0045678", recordedAt="2027-06-01T08:02:00Z")
    AttendanceRecordFactory()

    response = client.get(f"/admin/attendance.csv?courseId={course.id}", headers=staff_headers)

    assert response.content_type == "text/csv; charset=utf-8"
    assert response.data.decode("utf-8-sig").splitlines() == [
        "Course code,Course,Session date,Student ID,Name,"
        "Recorded at,Received at,Verified,Received late,Added by staff",
        "CS101,Programming,2027-06-01,0045678,'=Zoë,"
        "2027-06-01 09:02:00,2027-06-01 12:00:00,No,Yes,No",
    ]
