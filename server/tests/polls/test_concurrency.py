from collections import Counter
from functools import partial
from uuid import uuid4

import requests

from homerow.polls.models import PollOption, Vote
from tests.factories.accounts import UserFactory, create_headers
from tests.factories.voice import PollFactory, create_poll_body
from tests.support.database import count_rows
from tests.support.servers import run_concurrently


def prepare_vote(server, poll, headers):
    body = {"optionId": str(poll.options[0].id)}
    return partial(requests.post, f"{server.url}/polls/{poll.id}/vote", json=body, headers=headers)


def prepare_edit(server, poll, labels, headers):
    body = create_poll_body(labels)
    return partial(requests.put, f"{server.url}/admin/polls/{poll.id}", json=body, headers=headers)


def count_statuses(prepared_requests):
    """Send prepared_requests concurrently, and count the responses by status."""
    queue = list(prepared_requests)
    responses = run_concurrently(lambda: queue.pop()(), len(queue))
    return Counter(response.status_code for response in responses)


def test_concurrent_votes_from_one_guest_store_one(live_server, poll, guest_headers):
    votes = [prepare_vote(live_server, poll, guest_headers)] * 50

    assert (count_statuses(votes), count_rows(Vote)) == ({201: 1, 409: 49}, 1)


def test_concurrent_votes_from_one_account_on_many_devices_store_one(live_server, poll, student):
    votes = [prepare_vote(live_server, poll, create_headers(student)) for _ in range(50)]

    assert (count_statuses(votes), count_rows(Vote)) == ({201: 1, 409: 49}, 1)


def test_concurrent_guest_and_account_votes_on_one_device_store_one(live_server, poll, student):
    device_id = uuid4()
    users = [None, student] * 25
    votes = [prepare_vote(live_server, poll, create_headers(user, device_id)) for user in users]

    assert (count_statuses(votes), count_rows(Vote)) == ({201: 1, 409: 49}, 1)


def test_concurrent_votes_from_accounts_on_one_device_are_all_stored(live_server, poll):
    device_id = uuid4()
    users = UserFactory.create_batch(20)
    votes = [prepare_vote(live_server, poll, create_headers(user, device_id)) for user in users]

    assert (count_statuses(votes), count_rows(Vote)) == ({201: 20}, 20)


def test_only_one_of_a_concurrent_vote_and_option_edit_succeeds(live_server, staff_headers):
    for poll in PollFactory.create_batch(20):
        vote = prepare_vote(live_server, poll, create_headers())
        edit = prepare_edit(live_server, poll, ["A", "B"], staff_headers)

        assert set(count_statuses([vote, edit])) in [{201, 409}, {422, 200}]


def test_concurrent_option_edits_leave_one_set_of_options(live_server, poll, staff_headers):
    edits = [prepare_edit(live_server, poll, ["A", label], staff_headers) for label in "BCDEFGHI"]

    assert (count_statuses(edits), count_rows(PollOption)) == ({200: 8}, 2)
