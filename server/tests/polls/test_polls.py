from uuid import uuid4

import pytest

from homerow.polls.models import Poll, PollOption, Vote
from tests.factories.voice import PollFactory, VoteFactory, create_poll_body
from tests.support.database import count_rows, record_statements
from tests.support.responses import get_error, get_item_values
from tests.support.times import get_offset_time


def get_listed_labels(client):
    (options,) = get_item_values(client.get("/polls"), "options")
    return [option["label"] for option in options]


def test_created_poll_is_listed_with_its_options_in_order(client, staff_headers):
    client.post("/admin/polls", json=create_poll_body(["C", "A", "B"]), headers=staff_headers)

    assert get_listed_labels(client) == ["C", "A", "B"]


def test_poll_that_has_not_opened_is_not_listed(client):
    PollFactory(opens_at=get_offset_time(minutes=1))

    assert client.get("/polls").json == {"items": []}


def test_open_poll_is_listed_without_results(client, poll):
    VoteFactory(option=poll.options[0])

    assert get_item_values(client.get("/polls"), "results") == [None]


def test_closed_poll_is_listed_with_results(client):
    VoteFactory(option=PollFactory(closes_at=get_offset_time(days=-29)).options[1])

    (results,) = get_item_values(client.get("/polls"), "results")

    assert [result["voteCount"] for result in results] == [0, 1]


def test_poll_closed_for_over_30_days_is_not_listed(client):
    PollFactory(closes_at=get_offset_time(days=-31))

    assert client.get("/polls").json == {"items": []}


def test_list_is_ordered_by_soonest_to_close_then_latest_closed(client):
    for day_offset in [-5, 5, -1, 2]:
        PollFactory(question=str(day_offset), closes_at=get_offset_time(days=day_offset))

    assert get_item_values(client.get("/polls"), "question") == ["2", "5", "-1", "-5"]


def test_list_runs_three_statements_for_any_poll_count(client):
    PollFactory.create_batch(5, closes_at=get_offset_time(days=-1))

    with record_statements() as statements:
        client.get("/polls")

    assert len(statements) == 3


def test_staff_read_the_results_of_an_open_poll(client, poll, staff_headers):
    VoteFactory.create_batch(2, option=poll.options[1])

    response = client.get(f"/admin/polls/{poll.id}/results", headers=staff_headers)

    assert get_item_values(response, "voteCount") == [0, 2]


def test_student_cannot_read_staff_results(client, poll, student_headers):
    assert client.get(f"/admin/polls/{poll.id}/results", headers=student_headers).status_code == 403


def test_results_of_an_unknown_poll_return_404(client, staff_headers):
    assert client.get(f"/admin/polls/{uuid4()}/results", headers=staff_headers).status_code == 404


def test_options_can_change_before_the_first_vote(client, poll, staff_headers):
    client.put(f"/admin/polls/{poll.id}", json=create_poll_body(["A", "B"]), headers=staff_headers)

    assert get_listed_labels(client) == ["A", "B"]


@pytest.mark.parametrize("labels", [["Yes", "Never"], ["No", "Yes"], ["Yes", "No", "Maybe"]])
def test_options_are_frozen_after_the_first_vote(client, poll, staff_headers, labels):
    VoteFactory(option=poll.options[0])
    body = create_poll_body(labels)

    response = client.put(f"/admin/polls/{poll.id}", json=body, headers=staff_headers)

    assert get_error(response) == (409, "poll_options_frozen")
    assert get_listed_labels(client) == ["Yes", "No"]


def test_date_change_after_a_vote_keeps_the_option_ids(client, poll, staff_headers):
    VoteFactory(option=poll.options[0])
    path = f"/admin/polls/{poll.id}"
    stored_poll = client.get(path, headers=staff_headers).json
    expected_poll = stored_poll | {"closesAt": get_offset_time(days=9).isoformat()}

    client.put(path, json=expected_poll, headers=staff_headers)

    assert client.get(path, headers=staff_headers).json == expected_poll


def test_poll_without_votes_is_deleted_with_its_options(client, poll, staff_headers):
    client.delete(f"/admin/polls/{poll.id}", headers=staff_headers)

    assert (count_rows(Poll), count_rows(PollOption)) == (0, 0)


def test_deleting_a_poll_with_votes_returns_409(client, poll, staff_headers):
    VoteFactory(option=poll.options[1])

    response = client.delete(f"/admin/polls/{poll.id}", headers=staff_headers)

    assert get_error(response) == (409, "record_in_use")
    assert (count_rows(PollOption), count_rows(Vote)) == (2, 1)


@pytest.mark.parametrize(
    ("labels", "expected_field_name"),
    [
        (["Yes"], "options"),
        (["Yes", " Yes "], "options"),
        ([str(index) for index in range(21)], "options"),
        (["Yes", " "], "options.1.label"),
    ],
)
def test_invalid_options_are_a_field_error(client, staff_headers, labels, expected_field_name):
    response = client.post("/admin/polls", json=create_poll_body(labels), headers=staff_headers)

    assert list(response.json["fieldErrors"]) == [expected_field_name]


def test_closing_before_opening_is_a_field_error(client, staff_headers):
    body = create_poll_body(["Yes", "No"]) | {"closesAt": get_offset_time(days=-2).isoformat()}

    response = client.post("/admin/polls", json=body, headers=staff_headers)

    assert list(response.json["fieldErrors"]) == ["closesAt"]
