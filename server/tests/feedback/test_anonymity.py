from datetime import UTC, datetime
from uuid import UUID

import pytest
import requests
from sqlalchemy import select

from homerow.extensions import db
from homerow.feedback.models import Feedback
from homerow.feedback.operations import anonymize_user_feedback
from tests.factories.accounts import UserFactory
from tests.factories.voice import FeedbackFactory, create_feedback_body
from tests.support.responses import get_item_values
from tests.support.servers import run_gunicorn

# 00:30 on 2 July in Europe/London.
SUBMISSION_TIME = datetime(2027, 7, 1, 23, 30, tzinfo=UTC)
COLLEGE_DAY_START = datetime(2027, 7, 1, 23, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(SUBMISSION_TIME, tick=False)


def get_stored_row():
    return db.session.execute(select(Feedback.__table__)).one()._asdict()


def build_anonymous_row(body):
    return body | {
        "id": UUID(body["id"]),
        "anonymous": True,
        "user_id": None,
        "created_at": COLLEGE_DAY_START,
        "is_read": False,
    }


def test_anonymous_row_has_no_sender_or_time_of_day(client, student_headers):
    body = create_feedback_body(anonymous=True)

    client.post("/feedback", json=body, headers=student_headers)

    assert get_stored_row() == build_anonymous_row(body)


def test_named_feedback_from_a_guest_has_no_user(client, guest_headers):
    client.post("/feedback", json=create_feedback_body(), headers=guest_headers)

    assert get_stored_row()["user_id"] is None


def test_anonymized_row_equals_an_anonymous_row(client, student, student_headers):
    body = create_feedback_body()
    client.post("/feedback", json=body, headers=student_headers)

    anonymize_user_feedback(student.id)
    db.session.commit()

    assert get_stored_row() == build_anonymous_row(body)


def test_anonymizing_keeps_the_feedback_of_another_user(student):
    FeedbackFactory(user_id=UserFactory().id)
    expected_row = get_stored_row()

    anonymize_user_feedback(student.id)
    db.session.commit()

    assert get_stored_row() == expected_row


def test_staff_list_order_ignores_arrival_within_a_day(client, staff_headers, time_machine):
    feedback_ids = [str(UUID(int=number)) for number in [2, 3, 1]]
    for feedback_id in feedback_ids:
        time_machine.shift(60)
        client.post("/feedback", json=create_feedback_body(id=feedback_id, anonymous=True))

    response = client.get("/admin/feedback", headers=staff_headers)

    assert get_item_values(response, "id") == sorted(feedback_ids, reverse=True)


def test_access_log_omits_the_route(environment, tmp_path):
    log_path = tmp_path / "access.log"
    log_environment = environment | {"GUNICORN_CMD_ARGS": f"--access-logfile={log_path}"}

    with run_gunicorn(log_environment) as server:
        requests.post(f"{server.url}/feedback", json=create_feedback_body(anonymous=True))
        requests.get(f"{server.url}/clubs")

    assert "/clubs" in log_path.read_text()
    assert "/feedback" not in log_path.read_text()
