from datetime import datetime, timedelta
from uuid import uuid4

from homerow.attendance.models import AttendanceRecord
from tests.factories.attendance import CourseFactory
from tests.support.database import count_rows
from tests.support.responses import get_error
from tests.support.times import get_offset_time


def test_queued_attendance_keeps_its_original_recorded_at(attendance_endpoint, course):
    body = attendance_endpoint.create_body(recordedAt="2027-06-01T09:02:00+01:00")

    response = attendance_endpoint.post(**body)

    assert response.status_code == 201
    assert response.json == {
        "id": body["id"],
        "studentId": "1234567",
        "courseId": str(course.id),
        "courseCode": "CS101",
        "courseTitle": "Programming",
        "sessionDate": "2027-06-01",
        "recordedAt": "2027-06-01T08:02:00+00:00",
        "receivedAt": "2027-06-01T11:00:00+00:00",
        "verified": False,
    }


def test_duplicate_attendance_returns_409(attendance_endpoint):
    attendance_endpoint.post()

    assert get_error(attendance_endpoint.post()) == (409, "attendance_duplicate")
    assert count_rows(AttendanceRecord) == 1


def test_another_course_on_the_same_day_is_accepted(attendance_endpoint):
    attendance_endpoint.post()

    assert attendance_endpoint.post(courseId=str(CourseFactory().id)).status_code == 201


def test_same_course_on_the_next_day_is_accepted(attendance_endpoint, clock):
    attendance_endpoint.post()
    clock.shift(timedelta(days=1))

    assert attendance_endpoint.post().status_code == 201


def test_record_made_at_23_58_and_sent_at_00_05_counts_for_the_earlier_day(
    attendance_endpoint, clock
):
    clock.move_to(datetime.fromisoformat("2027-06-02T00:05:00+01:00"))

    response = attendance_endpoint.post(recordedAt="2027-06-01T23:58:00+01:00")

    assert response.json["sessionDate"] == "2027-06-01"


def test_session_date_is_in_college_time(attendance_endpoint):
    response = attendance_endpoint.post(recordedAt="2027-05-31T19:30:00-04:00")

    assert response.json["sessionDate"] == "2027-06-01"


def test_unknown_course_is_refused(attendance_endpoint):
    assert get_error(attendance_endpoint.post(courseId=str(uuid4()))) == (422, "course_unknown")


def test_archived_course_is_refused(attendance_endpoint):
    course = CourseFactory(archived_at=get_offset_time(hours=-1))

    assert get_error(attendance_endpoint.post(courseId=str(course.id))) == (422, "course_archived")


def test_attendance_queued_before_its_course_was_archived_is_accepted(attendance_endpoint):
    course = CourseFactory(archived_at=get_offset_time(hours=-1))

    response = attendance_endpoint.post(
        courseId=str(course.id), recordedAt=get_offset_time(hours=-2).isoformat()
    )

    assert response.status_code == 201
