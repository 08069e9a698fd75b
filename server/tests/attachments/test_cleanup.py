import pytest
import time_machine

from homerow.attachments.models import Attachment
from homerow.attachments.operations import delete_unused_attachments
from homerow.attachments.storage import get_file_path
from homerow.extensions import db
from tests.factories.tickets import TicketFactory, create_attachment
from tests.support.database import count_rows
from tests.support.times import get_offset_time


def run_cleanup(age_hours):
    with time_machine.travel(get_offset_time(hours=age_hours)):
        delete_unused_attachments()


@pytest.mark.parametrize(("age_hours", "expected_state"), [(23, (1, True)), (25, (0, False))])
def test_unused_upload_is_deleted_after_24_hours(student, age_hours, expected_state):
    path = get_file_path(create_attachment(student).id)

    run_cleanup(age_hours)

    assert (count_rows(Attachment), path.exists()) == expected_state


def test_attached_file_is_kept(student):
    path = get_file_path(create_attachment(student, TicketFactory(owner=student)).id)

    run_cleanup(age_hours=25)

    assert (count_rows(Attachment), path.exists()) == (1, True)


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
def test_file_without_a_row_is_deleted_after_24_hours(student, age_hours, is_kept):
    attachment = create_attachment(student)
    db.session.delete(attachment)
    db.session.commit()

    run_cleanup(age_hours)

    assert get_file_path(attachment.id).exists() is is_kept
