from datetime import UTC, datetime
from uuid import uuid4

import pytest

from homerow.polls.models import Vote
from tests.factories.accounts import UserFactory, create_headers
from tests.factories.voice import PollFactory, VoteFactory
from tests.support.database import count_rows, record_statements
from tests.support.responses import get_error, get_item_values
from tests.support.times import get_offset_time

DEVICE_ID = uuid4()
FROZEN_TIME = datetime(2027, 1, 11, 9, tzinfo=UTC)


def post_vote(client, poll, headers, option_index=0):
    body = {"optionId": str(poll.options[option_index].id)}
    return client.post(f"/polls/{poll.id}/vote", json=body, headers=headers)


def list_chosen_option_ids(client, headers):
    return get_item_values(client.get("/votes", headers=headers), "optionId")


def test_vote_returns_results_that_include_it(client, poll, guest_headers):
    VoteFactory(option=poll.options[0])

    response = post_vote(client, poll, guest_headers)

    assert response.status_code == 201
    assert response.json["results"] == [
        {"optionId": str(poll.options[0].id), "label": "Yes", "voteCount": 2},
        {"optionId": str(poll.options[1].id), "label": "No", "voteCount": 0},
    ]


@pytest.mark.parametrize("second_caller", ["guest", "account"])
@pytest.mark.parametrize("first_caller", ["guest", "account"])
def test_second_vote_on_a_device_returns_409(client, poll, student, first_caller, second_caller):
    users = {"guest": None, "account": student}
    post_vote(client, poll, create_headers(users[first_caller], DEVICE_ID))

    response = post_vote(client, poll, create_headers(users[second_caller], DEVICE_ID), 1)

    assert get_error(response) == (409, "vote_duplicate")
    assert count_rows(Vote) == 1


def test_account_cannot_vote_again_on_another_device(client, poll, student):
    post_vote(client, poll, create_headers(student))

    assert get_error(post_vote(client, poll, create_headers(student))) == (409, "vote_duplicate")


def test_each_account_on_a_shared_device_can_vote(client, poll):
    users = UserFactory.create_batch(3)

    responses = [post_vote(client, poll, create_headers(user, DEVICE_ID)) for user in users]

    assert [response.status_code for response in responses] == [201, 201, 201]


def test_account_vote_in_another_poll_does_not_permit_a_second_vote(client, poll, student):
    post_vote(client, PollFactory(), create_headers(student, DEVICE_ID))
    post_vote(client, poll, create_headers(None, DEVICE_ID))

    assert post_vote(client, poll, create_headers(student, DEVICE_ID)).status_code == 409


def test_vote_before_the_poll_opens_returns_403(client, guest_headers):
    poll = PollFactory(opens_at=get_offset_time(hours=1))

    assert get_error(post_vote(client, poll, guest_headers)) == (403, "poll_not_open")


def test_vote_at_the_opening_time_is_accepted(client, guest_headers, time_machine):
    time_machine.move_to(FROZEN_TIME, tick=False)
    poll = PollFactory(opens_at=FROZEN_TIME)

    assert post_vote(client, poll, guest_headers).status_code == 201


def test_vote_at_the_closing_time_returns_403(client, guest_headers, time_machine):
    time_machine.move_to(FROZEN_TIME, tick=False)
    poll = PollFactory(closes_at=FROZEN_TIME)

    assert get_error(post_vote(client, poll, guest_headers)) == (403, "poll_closed")


def test_option_of_another_poll_is_a_field_error(client, poll, guest_headers):
    body = {"optionId": str(PollFactory().options[0].id)}

    response = client.post(f"/polls/{poll.id}/vote", json=body, headers=guest_headers)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["optionId"])


def test_vote_in_an_unknown_poll_returns_404(client, poll, guest_headers):
    body = {"optionId": str(poll.options[0].id)}

    response = client.post(f"/polls/{uuid4()}/vote", json=body, headers=guest_headers)

    assert response.status_code == 404


def test_vote_without_a_device_id_is_a_field_error(client, poll):
    assert list(post_vote(client, poll, {}).json["fieldErrors"]) == ["X-Device-Id"]


def test_invalid_token_does_not_vote_as_a_guest(client, poll, guest_headers):
    response = post_vote(client, poll, guest_headers | {"Authorization": "Bearer revoked"})

    assert (response.status_code, count_rows(Vote)) == (401, 0)


def test_listed_vote_has_the_choice_and_current_results(client, poll, guest_headers):
    post_vote(client, poll, guest_headers, 1)
    VoteFactory.create_batch(2, option=poll.options[0])

    (vote,) = client.get("/votes", headers=guest_headers).json["items"]

    assert (vote["pollId"], vote["optionId"]) == (str(poll.id), str(poll.options[1].id))
    assert [result["voteCount"] for result in vote["results"]] == [2, 1]


def test_account_vote_is_listed_on_another_device(client, poll, student):
    post_vote(client, poll, create_headers(student))

    assert list_chosen_option_ids(client, create_headers(student)) == [str(poll.options[0].id)]


def test_guest_vote_is_listed_after_sign_in(client, poll, student):
    post_vote(client, poll, create_headers(None, DEVICE_ID))

    option_ids = list_chosen_option_ids(client, create_headers(student, DEVICE_ID))

    assert option_ids == [str(poll.options[0].id)]


def test_account_vote_takes_precedence_over_the_guest_vote_of_the_device(client, poll, student):
    post_vote(client, poll, create_headers(None, DEVICE_ID), 0)
    post_vote(client, poll, create_headers(student), 1)

    option_ids = list_chosen_option_ids(client, create_headers(student, DEVICE_ID))

    assert option_ids == [str(poll.options[1].id)]


def test_account_vote_is_hidden_from_a_guest_on_the_device(client, poll, student):
    post_vote(client, poll, create_headers(student, DEVICE_ID))

    assert list_chosen_option_ids(client, create_headers(None, DEVICE_ID)) == []


def test_account_vote_is_hidden_from_another_account_on_the_device(client, poll, student):
    post_vote(client, poll, create_headers(student, DEVICE_ID))

    assert list_chosen_option_ids(client, create_headers(UserFactory(), DEVICE_ID)) == []


def test_guest_vote_is_hidden_from_another_device(client, poll):
    post_vote(client, poll, create_headers())

    assert list_chosen_option_ids(client, create_headers()) == []


def test_vote_list_runs_one_statement_for_any_vote_count(client):
    for poll in PollFactory.create_batch(5):
        VoteFactory(option=poll.options[0], device_id=DEVICE_ID)

    with record_statements() as statements:
        option_ids = list_chosen_option_ids(client, create_headers(None, DEVICE_ID))

    assert (len(option_ids), len(statements)) == (5, 1)
