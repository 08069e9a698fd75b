import csv
import io

import pytest

from tests.factories.accounts import create_student_user
from tests.factories.voice import FeedbackFactory, create_feedback_body
from tests.support.database import record_statements
from tests.support.responses import get_item_values


def download_rows(client, headers):
    content = client.get("/admin/feedback.csv", headers=headers).data.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(content)))


def test_staff_see_the_sender_of_named_feedback(client, student, student_headers, staff_headers):
    client.post("/feedback", json=create_feedback_body(), headers=student_headers)

    (sender,) = get_item_values(client.get("/admin/feedback", headers=staff_headers), "user")

    assert (sender["email"], sender["displayName"]) == (student.email, student.student.display_name)


@pytest.mark.parametrize("is_read", [True, False])
def test_staff_set_the_read_status(client, staff_headers, is_read):
    path = f"/admin/feedback/{FeedbackFactory(is_read=not is_read).id}/read-status"

    client.put(path, json={"isRead": is_read}, headers=staff_headers)

    response = client.get("/admin/feedback", headers=staff_headers)
    assert get_item_values(response, "isRead") == [is_read]


def test_list_runs_two_statements_for_any_sender_count(client, staff_headers):
    for _ in range(5):
        FeedbackFactory(user_id=create_student_user().id)

    with record_statements() as statements:
        client.get("/admin/feedback", headers=staff_headers)

    assert len(statements) == 2


def test_csv_has_a_sender_for_named_feedback_only(client, student, staff_headers):
    FeedbackFactory(user_id=student.id)
    FeedbackFactory(anonymous=True)

    rows = download_rows(client, staff_headers)

    assert {row["Anonymous"]: row["Email"] for row in rows} == {"Yes": "", "No": student.email}


def test_csv_escapes_a_formula(client, staff_headers):
    FeedbackFactory(text="=SUM(A1:A9)")

    assert download_rows(client, staff_headers)[0]["Feedback"] == "'=SUM(A1:A9)"


@pytest.mark.parametrize("path", ["/admin/feedback", "/admin/feedback.csv"])
def test_student_cannot_read_feedback(client, student_headers, path):
    assert client.get(path, headers=student_headers).status_code == 403
