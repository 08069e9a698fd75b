from collections import Counter

import pytest
import requests

from homerow.feedback.models import Feedback
from tests.factories.voice import create_feedback_body
from tests.support.database import count_rows
from tests.support.responses import get_error
from tests.support.servers import run_concurrently


def test_repeated_request_returns_200_and_the_stored_feedback(client, student_headers):
    body = create_feedback_body()
    first_response = client.post("/feedback", json=body, headers=student_headers)

    response = client.post("/feedback", json=body, headers=student_headers)

    assert (first_response.status_code, response.status_code) == (201, 200)
    assert response.json == first_response.json


def test_stored_id_with_other_text_returns_409(client):
    body = create_feedback_body()
    client.post("/feedback", json=body)

    response = client.post("/feedback", json=body | {"text": "Lab 1 is too warm."})

    assert get_error(response) == (409, "id_conflict")


def test_concurrent_repeats_store_one(live_server):
    body = create_feedback_body(anonymous=True)

    responses = run_concurrently(lambda: requests.post(f"{live_server.url}/feedback", json=body))

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 49}
    assert count_rows(Feedback) == 1


@pytest.mark.parametrize(
    ("code_point_count", "expected_status"), [(9, 422), (10, 201), (1_000, 201), (1_001, 422)]
)
def test_length_counts_code_points_after_trimming(client, code_point_count, expected_status):
    body = create_feedback_body(text=f"  {'😀' * code_point_count}\n")

    assert client.post("/feedback", json=body).status_code == expected_status


@pytest.mark.parametrize(("anonymous", "expected_status"), [(True, 201), (False, 401)])
def test_invalid_token_fails_named_feedback_only(client, anonymous, expected_status):
    body = create_feedback_body(anonymous=anonymous)

    response = client.post("/feedback", json=body, headers={"Authorization": "Bearer revoked"})

    assert response.status_code == expected_status


def test_one_address_is_limited_to_300_posts_a_minute(client, time_machine):
    time_machine.move_to("2027-01-11T09:00:00Z", tick=False)

    responses = [client.post("/feedback", json=create_feedback_body()) for _ in range(301)]

    assert [response.status_code for response in responses] == [201] * 300 + [429]
