from tests.factories.accounts import UserFactory, create_headers
from tests.factories.attendance import AttendanceRecordFactory, CheckInFactory
from tests.support.database import record_statements
from tests.support.responses import get_error
from tests.support.times import get_offset_time


def test_history_merges_both_kinds_newest_first(client, student, student_headers, course, event):
    student_id = student.student_id
    for day_offset in [-3, -1]:
        recorded_at = get_offset_time(days=day_offset)
        AttendanceRecordFactory(student_id=student_id, course=course, recorded_at=recorded_at)
    CheckInFactory(student_id=student_id, event=event, recorded_at=get_offset_time(days=-2))

    items = client.get("/me/attendance", headers=student_headers).json["items"]

    assert [(item["kind"], item["title"], item["recordedAt"]) for item in items] == [
        ("attendance", "Programming", "2027-05-31T11:00:00+00:00"),
        ("check_in", "Careers fair", "2027-05-30T11:00:00+00:00"),
        ("attendance", "Programming", "2027-05-29T11:00:00+00:00"),
    ]


def test_history_item_identifies_its_course_or_event(
    client, student, student_headers, course, event
):
    AttendanceRecordFactory(student_id=student.student_id, course=course)
    CheckInFactory(student_id=student.student_id, event=event)

    items = client.get("/me/attendance", headers=student_headers).json["items"]

    assert {(item["courseId"], item["courseCode"], item["eventId"]) for item in items} == {
        (str(course.id), "CS101", None),
        (None, None, str(event.id)),
    }


def test_history_omits_other_students(client, student, student_headers):
    AttendanceRecordFactory(user_id=student.id)
    CheckInFactory(user_id=student.id)

    assert client.get("/me/attendance", headers=student_headers).json == {"items": []}


def test_typed_student_id_gives_an_unlinked_account_no_history(client, attendance_endpoint):
    headers = create_headers(UserFactory())
    attendance_endpoint.post(headers)

    assert client.get("/me/attendance", headers=headers).json == {"items": []}


def test_history_requires_sign_in(client, guest_headers):
    assert get_error(client.get("/me/attendance", headers=guest_headers)) == (401, "unauthorized")


def test_history_runs_two_statements(client, student, student_headers):
    AttendanceRecordFactory.create_batch(3, student_id=student.student_id)
    CheckInFactory.create_batch(3, student_id=student.student_id)

    with record_statements() as statements:
        client.get("/me/attendance", headers=student_headers)

    assert len(statements) == 2
