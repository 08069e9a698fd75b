from tests.factories.attendance import AttendanceRecordFactory, CourseFactory
from tests.support.responses import get_error, get_item_values
from tests.support.times import get_offset_time


def set_archived(client, headers, course, is_archived):
    body = {"code": course.code, "title": course.title, "archived": is_archived}
    client.put(f"/admin/courses/{course.id}", json=body, headers=headers)


def test_courses_are_ordered_by_code(client, staff_headers):
    for code in ["cs201", "CS101"]:
        client.post("/admin/courses", json={"code": code, "title": "Title"}, headers=staff_headers)

    assert get_item_values(client.get("/courses"), "code") == ["CS101", "CS201"]


def test_archived_course_is_listed_for_staff_only(client, staff_headers, course):
    set_archived(client, staff_headers, course, True)

    staff_response = client.get("/admin/courses", headers=staff_headers)
    assert get_item_values(staff_response, "archived") == [True]
    assert client.get("/courses").json == {"items": []}


def test_unarchived_course_is_listed_again(client, staff_headers):
    course = CourseFactory(archived=True)

    set_archived(client, staff_headers, course, False)

    assert get_item_values(client.get("/courses"), "code") == [course.code]


def test_replacing_an_archived_course_keeps_archived_at(client, staff_headers):
    archived_at = get_offset_time(hours=-3)
    course = CourseFactory(archived_at=archived_at)

    set_archived(client, staff_headers, course, True)

    assert course.archived_at == archived_at


def test_course_with_attendance_cannot_be_deleted(client, staff_headers, course):
    AttendanceRecordFactory(course=course)

    response = client.delete(f"/admin/courses/{course.id}", headers=staff_headers)

    assert get_error(response) == (409, "record_in_use")
