from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from homerow.accounts.models import KnownDevice
from homerow.announcements.models import Category
from homerow.attachments.models import Attachment
from homerow.attachments.storage import get_file_path
from homerow.extensions import db
from homerow.notifications.models import NotificationPreferences
from homerow.notifications.preferences import save_preferences
from homerow.tasks.models import Task
from homerow.tickets.models import Ticket, TicketMessage
from tests.factories.accounts import UserFactory, create_headers
from tests.factories.attendance import AttendanceRecordFactory, CheckInFactory
from tests.factories.grades import GradeFactory
from tests.factories.tasks import PersonalTaskFactory, create_assigned_task
from tests.factories.tickets import TicketFactory, create_attachment
from tests.factories.voice import FeedbackFactory, PollFactory, VoteFactory
from tests.support.database import count_rows
from tests.support.responses import get_item_values


@pytest.fixture
def delete_data(client, student_headers):
    return lambda headers=student_headers: client.delete("/me", headers=headers)


def test_guest_is_refused(delete_data, guest_headers):
    assert delete_data(guest_headers).status_code == 401


def test_device_id_is_optional(delete_data, student_headers):
    assert delete_data({"Authorization": student_headers["Authorization"]}).status_code == 204


def test_every_token_is_revoked(client, student, student_headers, delete_data):
    all_headers = [student_headers, create_headers(student)]

    delete_data()

    assert [client.get("/me", headers=headers).status_code for headers in all_headers] == [401, 401]


def test_personal_tasks_and_their_tombstones_are_deleted(student, delete_data):
    PersonalTaskFactory(user_id=student.id)
    PersonalTaskFactory(user_id=student.id, deleted=True)

    delete_data()

    assert count_rows(Task) == 0


def test_assigned_tasks_stay(student, delete_data):
    create_assigned_task(student.student_id)

    delete_data()

    assert count_rows(Task) == 1


def test_tickets_are_deleted_with_their_messages(student, delete_data):
    create_attachment(student, TicketFactory(owner=student))

    delete_data()

    assert [count_rows(model) for model in (Ticket, TicketMessage, Attachment)] == [0, 0, 0]


def test_sent_received_and_unused_files_are_deleted_from_disk(student, delete_data):
    ticket = TicketFactory(owner=student)
    attachments = [
        create_attachment(student, ticket),
        create_attachment(UserFactory(is_staff=True), ticket),
        create_attachment(student),
    ]
    paths = [get_file_path(attachment.id) for attachment in attachments]

    delete_data()

    assert [path for path in paths if path.exists()] == []


def test_named_feedback_becomes_anonymous(student, delete_data):
    feedback = FeedbackFactory(user_id=student.id)

    delete_data()

    assert (feedback.anonymous, feedback.user_id) == (True, None)


def test_preferences_are_deleted_for_only_the_account_devices(
    student, student_headers, delete_data
):
    known_device_id, other_device_id = uuid4(), uuid4()
    db.session.add(KnownDevice(email=student.email, device_id=known_device_id))
    db.session.add(KnownDevice(email=UserFactory().email, device_id=other_device_id))
    for device_id in (UUID(student_headers["X-Device-Id"]), known_device_id, other_device_id):
        save_preferences(device_id, dict.fromkeys(Category, True), push_token=None)
    db.session.commit()

    delete_data()

    assert db.session.scalars(select(NotificationPreferences.device_id)).all() == [other_device_id]


def test_attendance_check_ins_and_votes_stay(student, delete_data):
    records = [
        AttendanceRecordFactory(user_id=student.id),
        CheckInFactory(user_id=student.id),
        VoteFactory(user_id=student.id, option=PollFactory().options[0]),
    ]

    delete_data()

    assert [record.user_id for record in records] == [student.id] * 3


def test_signing_in_again_shows_the_same_grades(client, student, delete_data):
    grade = GradeFactory(student_id=student.student_id)
    delete_data()

    response = client.get("/me/grades", headers=create_headers(student))

    assert get_item_values(response, "id") == [str(grade.id)]


def test_data_of_another_account_stays(delete_data):
    ticket = TicketFactory()
    PersonalTaskFactory(user_id=ticket.user_id)
    path = get_file_path(create_attachment(ticket.owner, ticket).id)

    delete_data()

    assert (count_rows(Task), count_rows(Ticket), path.exists()) == (1, 1, True)


def test_file_that_staff_sent_stays_when_they_delete_their_data(delete_data):
    staff_user = UserFactory(is_staff=True)
    path = get_file_path(create_attachment(staff_user, TicketFactory()).id)

    delete_data(create_headers(staff_user))

    assert path.exists()


def test_command_deletes_the_data_of_an_email(app, student):
    TicketFactory(owner=student)

    result = app.test_cli_runner().invoke(args=["privacy", "delete-data", student.email.upper()])

    assert (result.exit_code, count_rows(Ticket)) == (0, 0)


def test_command_names_an_unknown_email(app):
    result = app.test_cli_runner().invoke(args=["privacy", "delete-data", "x@college.example"])

    assert result.exit_code == 1
    assert "No account has email=x@college.example" in result.output
