from uuid import uuid4

from homerow.feedback.models import Feedback
from tests.factories.voice import FeedbackFactory, OutcomeFactory
from tests.support.database import count_rows, record_statements
from tests.support.responses import get_item_values
from tests.support.times import get_offset_time

BODY = {"youSaid": "We need more sockets.", "weDid": "Every desk now has power."}


def list_feedback_ids(client):
    (feedback_ids,) = get_item_values(client.get("/outcomes"), "feedbackIds")
    return feedback_ids


def test_outcome_lists_each_linked_feedback_id_once(client, staff_headers):
    feedback_id = str(FeedbackFactory().id)
    body = BODY | {"feedbackIds": [feedback_id, feedback_id]}

    client.post("/admin/outcomes", json=body, headers=staff_headers)

    assert list_feedback_ids(client) == [feedback_id]


def test_outcome_without_links_has_empty_feedback_ids(client, staff_headers):
    client.post("/admin/outcomes", json=BODY, headers=staff_headers)

    assert list_feedback_ids(client) == []


def test_unknown_feedback_id_is_a_field_error(client, staff_headers):
    body = BODY | {"feedbackIds": [str(uuid4())]}

    response = client.post("/admin/outcomes", json=body, headers=staff_headers)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["feedbackIds"])


def test_replacement_without_feedback_ids_keeps_the_links(client, staff_headers):
    feedback = FeedbackFactory()
    outcome = OutcomeFactory(feedback=[feedback])

    client.put(f"/admin/outcomes/{outcome.id}", json=BODY, headers=staff_headers)

    assert list_feedback_ids(client) == [str(feedback.id)]


def test_replacement_with_empty_feedback_ids_removes_the_links(client, staff_headers):
    outcome = OutcomeFactory(feedback=[FeedbackFactory()])
    body = BODY | {"feedbackIds": []}

    client.put(f"/admin/outcomes/{outcome.id}", json=body, headers=staff_headers)

    assert list_feedback_ids(client) == []


def test_deleting_an_outcome_keeps_its_feedback(client, staff_headers):
    outcome = OutcomeFactory(feedback=[FeedbackFactory()])

    response = client.delete(f"/admin/outcomes/{outcome.id}", headers=staff_headers)

    assert (response.status_code, count_rows(Feedback)) == (204, 1)


def test_scheduled_outcome_is_not_listed(client):
    OutcomeFactory(published_at=get_offset_time(minutes=1))

    assert client.get("/outcomes").json == {"items": [], "nextCursor": None}


def test_pages_list_every_outcome_newest_first(client):
    outcomes = [OutcomeFactory(published_at=get_offset_time(days=-index)) for index in range(51)]

    first_page = client.get("/outcomes")
    last_page = client.get("/outcomes", query_string={"cursor": first_page.json["nextCursor"]})

    listed_ids = get_item_values(first_page, "id") + get_item_values(last_page, "id")
    assert listed_ids == [str(outcome.id) for outcome in outcomes]


def test_list_runs_two_statements_for_any_outcome_count(client):
    for feedback in FeedbackFactory.create_batch(5):
        OutcomeFactory(feedback=[feedback])

    with record_statements() as statements:
        client.get("/outcomes")

    assert len(statements) == 2
