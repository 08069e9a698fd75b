from uuid import uuid4

from factory import LazyFunction, SelfAttribute, Sequence

from homerow.core.clock import get_current_time
from homerow.feedback.models import Feedback
from homerow.outcomes.models import Outcome
from homerow.polls.models import Poll, PollKind, PollOption, Vote
from tests.factories.base import BaseFactory
from tests.support.times import get_offset_time


class PollFactory(BaseFactory):
    class Meta:
        model = Poll

    question = Sequence(lambda index: f"Question {index}")
    kind = PollKind.POLL
    opens_at = LazyFunction(lambda: get_offset_time(days=-60))
    closes_at = LazyFunction(lambda: get_offset_time(days=2))
    options = LazyFunction(
        lambda: [PollOption(label="Yes", position=0), PollOption(label="No", position=1)]
    )


class VoteFactory(BaseFactory):
    """A guest's vote for the PollOption passed as `option`."""

    class Meta:
        model = Vote
        exclude = ("option",)

    poll_id = SelfAttribute("option.poll_id")
    option_id = SelfAttribute("option.id")
    device_id = LazyFunction(uuid4)
    is_first_on_device = True
    answered_at = LazyFunction(get_current_time)


class FeedbackFactory(BaseFactory):
    class Meta:
        model = Feedback

    topic = "Teaching"
    text = Sequence(lambda index: f"Feedback text {index}")
    anonymous = False
    created_at = LazyFunction(get_current_time)


class OutcomeFactory(BaseFactory):
    class Meta:
        model = Outcome

    you_said = Sequence(lambda index: f"Request {index}")
    we_did = "Change"


def create_feedback_body(**values):
    """Return a valid body for POST /feedback."""
    return {
        "id": str(uuid4()),
        "topic": "Labs and equipment",
        "text": "Lab 4 is too cold.",
        "anonymous": False,
        **values,
    }


def create_poll_body(labels):
    """Return the body of an open poll for POST /admin/polls."""
    return {
        "question": "When should the open lab run?",
        "kind": "poll",
        "opensAt": get_offset_time(days=-1).isoformat(),
        "closesAt": get_offset_time(days=1).isoformat(),
        "options": [{"label": label} for label in labels],
    }
