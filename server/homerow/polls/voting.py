"""Casting a vote, and listing a caller's votes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, exists, or_, select
from sqlalchemy.dialects.postgresql import distinct_on, insert

from homerow.accounts.models import SignedInUser
from homerow.core.clock import get_current_time
from homerow.core.records import get_record
from homerow.core.rows import fetch_row, fetch_rows
from homerow.core.schemas import Values
from homerow.errors import ApiError, InvalidFieldsError
from homerow.polls.models import Poll, PollOption, Vote
from homerow.polls.operations import IS_POLL_LISTED, NOW, POLL_RESULTS, get_poll_results

DEVICE_ID = bindparam("device_id", type_=Uuid())
USER_ID = bindparam("user_id", type_=Uuid())
IS_FIRST_DEVICE_VOTE = and_(Vote.device_id == DEVICE_ID, Vote.is_first_on_device)
HAS_ACCOUNT_VOTE_ON_DEVICE = exists().where(
    Vote.poll_id == Poll.id, IS_FIRST_DEVICE_VOTE, Vote.user_id.is_not(None)
)

# Inserts nothing for an unknown option, a poll that is not open, or a duplicate vote.
INSERT_VOTE = (
    insert(Vote)
    .from_select(
        ["poll_id", "option_id", "device_id", "user_id", "answered_at", "is_first_on_device"],
        select(
            Poll.id,
            PollOption.id,
            DEVICE_ID,
            USER_ID,
            NOW,
            or_(USER_ID.is_(None), ~HAS_ACCOUNT_VOTE_ON_DEVICE),
        )
        .join(Poll.options)
        .where(Poll.id == bindparam("poll_id"), PollOption.id == bindparam("option_id"))
        .where(Poll.opens_at <= NOW, Poll.closes_at > NOW)
        .with_for_update(read=True, key_share=True, of=PollOption),
    )
    .on_conflict_do_nothing()
    .returning(Vote.id)
)

SELECT_CALLER_VOTES = (
    select(Vote.poll_id, Vote.option_id, Vote.answered_at, POLL_RESULTS)
    .join(Poll, Poll.id == Vote.poll_id)
    .where(IS_POLL_LISTED)
    .where(or_(Vote.user_id == USER_ID, and_(IS_FIRST_DEVICE_VOTE, Vote.user_id.is_(None))))
    .ext(distinct_on(Vote.poll_id))
    .order_by(Vote.poll_id, Vote.user_id.nulls_last())
)


def cast_vote(poll_id: UUID, option_id: UUID, device_id: UUID, user: SignedInUser | None) -> Values:
    now = get_current_time()
    choice = {"poll_id": poll_id, "option_id": option_id}
    parameters = {**choice, "device_id": device_id, "user_id": user and user.id, "now": now}
    if not fetch_row(INSERT_VOTE, **parameters):
        validate_choice(get_record(Poll, poll_id), option_id, now)
        # The conflict may be with another account's concurrent vote on this device, which only a
        # new statement can see.
        if not fetch_row(INSERT_VOTE, **parameters):
            raise ApiError(
                409, "vote_duplicate", f"The account or device has voted in pollId={poll_id}"
            )
    return {**choice, "answered_at": now, "results": get_poll_results(poll_id)}


def validate_choice(poll: Poll, option_id: UUID, now: datetime) -> None:
    if now < poll.opens_at:
        raise ApiError(403, "poll_not_open", f"The poll opens at {poll.opens_at.isoformat()}")
    if now >= poll.closes_at:
        raise ApiError(403, "poll_closed", f"The poll closed at {poll.closes_at.isoformat()}")
    if option_id not in {option.id for option in poll.options}:
        raise InvalidFieldsError({"optionId": ["Not an option of this poll."]})


def list_caller_votes(device_id: UUID, user: SignedInUser | None) -> list[Values]:
    """Return, for each listed poll, the vote of user or else the guest vote of device_id."""
    parameters = {"device_id": device_id, "user_id": user and user.id, "now": get_current_time()}
    return fetch_rows(SELECT_CALLER_VOTES, **parameters)
