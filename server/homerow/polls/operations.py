"""Listing, editing and counting the results of polls."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    JSON,
    DateTime,
    Uuid,
    and_,
    any_,
    bindparam,
    exists,
    func,
    inspect,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from homerow.core.clock import get_current_time
from homerow.core.records import save_record
from homerow.core.rows import fetch_rows
from homerow.core.schemas import Values
from homerow.errors import ApiError, InvalidFieldsError
from homerow.extensions import db
from homerow.polls.models import Poll, PollOption, Vote

CLOSED_POLL_LISTING_PERIOD = timedelta(days=30)

NOW = bindparam("now", type_=DateTime(timezone=True))
IS_POLL_LISTED = and_(Poll.opens_at <= NOW, Poll.closes_at >= NOW - CLOSED_POLL_LISTING_PERIOD)

VOTE_COUNT = select(func.count()).where(Vote.option_id == PollOption.id).scalar_subquery()
OPTION_RESULT = func.json_build_object(
    "option_id", PollOption.id, "label", PollOption.label, "vote_count", VOTE_COUNT
)
# The vote count of each option in display order, as a column of any statement that selects Poll.
POLL_RESULTS = (
    select(func.json_agg(aggregate_order_by(OPTION_RESULT, PollOption.position), type_=JSON))
    .where(PollOption.poll_id == Poll.id)
    .label("results")
)
SELECT_RESULTS = select(Poll.id, POLL_RESULTS).where(
    Poll.id == any_(bindparam("poll_ids", type_=ARRAY(Uuid)))
)


def count_votes(poll_ids: list[UUID]) -> dict[UUID, list[Values]]:
    """Return POLL_RESULTS by poll ID. A poll that has been deleted has an empty list."""
    rows = fetch_rows(SELECT_RESULTS, poll_ids=poll_ids)
    return defaultdict(list, {row["id"]: row["results"] for row in rows})


def get_poll_results(poll_id: UUID) -> list[Values]:
    return count_votes([poll_id])[poll_id]


def list_current_polls() -> list[Values]:
    """Return open polls by soonest close, then closed polls by latest close, with their results."""
    now = get_current_time()
    polls = db.session.scalars(select(Poll).where(IS_POLL_LISTED), {"now": now}).all()
    results_by_poll_id = count_votes([poll.id for poll in polls if poll.closes_at <= now])
    return [
        {
            "id": poll.id,
            "question": poll.question,
            "kind": poll.kind,
            "opens_at": poll.opens_at,
            "closes_at": poll.closes_at,
            "options": poll.options,
            "results": results_by_poll_id.get(poll.id),
        }
        for poll in sorted(
            polls, key=lambda poll: (poll.closes_at <= now, abs(poll.closes_at - now), poll.id)
        )
    ]


def save_poll(poll: Poll, values: Values) -> Poll:
    """Save poll. Changed options get new IDs, so a vote for an outdated label is refused."""
    if values["closes_at"] <= values["opens_at"]:
        raise InvalidFieldsError({"closesAt": ["Must be after the poll opens."]})
    if inspect(poll).persistent:
        # Without the lock, two concurrent edits would each add their own options.
        db.session.refresh(poll, with_for_update=True)

    options = poll.options
    labels = [option["label"] for option in values["options"]]
    if labels != [option.label for option in options]:
        lock_editable_options(poll)
        options = [PollOption(label=label, position=index) for index, label in enumerate(labels)]
    return save_record(poll, values | {"options": options})


def lock_editable_options(poll: Poll) -> None:
    """Block votes on poll until the transaction ends, or raise a 409 ApiError if it has any."""
    option_ids = db.session.scalars(
        select(PollOption.id).where(PollOption.poll_id == poll.id).with_for_update()
    ).all()
    if db.session.scalar(select(exists().where(Vote.option_id.in_(option_ids)))):
        raise ApiError(
            409,
            "poll_options_frozen",
            f"The options of the poll with id={poll.id} cannot change, because it has votes",
            field_errors={"options": ["Options can't change after the first vote."]},
        )
