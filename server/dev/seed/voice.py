from datetime import timedelta
from uuid import uuid4

from dev.logins import STUDENT_EMAIL, UNLINKED_EMAIL
from dev.seed.times import get_relative_time
from homerow.accounts.operations import get_or_create_user
from homerow.extensions import db
from homerow.feedback.models import Feedback
from homerow.outcomes.models import Outcome
from homerow.polls.models import Poll, PollKind, Vote
from homerow.polls.operations import save_poll
from homerow.polls.voting import cast_vote

POLL_DURATION = timedelta(days=14)

# age in days, sender's email (None if anonymous), topic, text
UNREAD_FEEDBACK = [
    (0, None, "Labs and equipment", "Lab 4 is so cold in the mornings that we keep our coats on."),
    (
        1,
        STUDENT_EMAIL,
        "Teaching",
        "The worked examples in Database Design really help. Could the slides go up the day before?",
    ),
    (
        2,
        None,
        "Timetable",
        "The three-hour gap on Thursdays is hard if you travel in. Could the lab start earlier?",
    ),
    (
        3,
        UNLINKED_EMAIL,
        "Teaching",
        "I joined this term. A catch-up session on Git would be great.",
    ),
    (
        4,
        None,
        "Assessment",
        "Please share the marking scheme when coursework is set, not the week it's due.",
    ),
]

# age in days, sender's email (None if anonymous), topic, you said, we did
OUTCOMES = [
    (
        4,
        STUDENT_EMAIL,
        "Labs and equipment",
        "The labs close too early before deadlines.",
        "Labs 1 and 4 now stay open until 20:00, Monday to Thursday.",
    ),
    (
        28,
        None,
        "Assessment",
        "Three deadlines fell in the same week.",
        "Term 2 deadlines are now spread over five weeks.",
    ),
    (
        40,
        None,
        "Assessment",
        "Past papers are hard to find.",
        "Past papers are now in Resources, and you can filter them by module.",
    ),
    (
        53,
        None,
        "Labs and equipment",
        "We need more sockets.",
        "Every desk in B14 now has power and USB-C.",
    ),
]


def create_poll(
    kind: PollKind, question: str, closing_day_offset: int, vote_counts: dict[str, int]
) -> Poll:
    closes_at = get_relative_time(closing_day_offset, 17)
    values = {
        "kind": kind,
        "question": question,
        "opens_at": closes_at - POLL_DURATION,
        "closes_at": closes_at,
        "options": [{"label": label} for label in vote_counts],
    }
    poll = save_poll(Poll(), values)
    db.session.add_all(
        Vote(
            poll_id=poll.id,
            option_id=option.id,
            device_id=uuid4(),
            is_first_on_device=True,
            answered_at=poll.opens_at + timedelta(hours=index),
        )
        for option in poll.options
        for index in range(vote_counts[option.label])
    )
    return poll


def create_feedback(age_days: int, email: str | None, topic: str, text: str) -> Feedback:
    feedback = Feedback(
        topic=topic,
        text=text,
        anonymous=email is None,
        user_id=get_or_create_user(email).id if email else None,
        created_at=get_relative_time(-age_days, 14 if email else 0),
    )
    db.session.add(feedback)
    return feedback


def seed_polls() -> None:
    create_poll(
        PollKind.POLL,
        "When should the open lab run?",
        4,
        {"Weekday evenings": 41, "Saturday mornings": 17, "Lunchtimes": 28},
    )
    survey = create_poll(
        PollKind.SURVEY,
        "Which workshop should come next?",
        9,
        {"Cyber security": 76, "Game development": 46, "Cloud basics": 25},
    )
    cast_vote(survey.id, survey.options[0].id, uuid4(), get_or_create_user(STUDENT_EMAIL))
    create_poll(
        PollKind.POLL,
        "Where should this year's trip go?",
        -6,
        {"A games studio": 71, "Bletchley Park": 54, "A data centre": 22, "A robotics lab": 36},
    )


def seed_voice() -> None:
    seed_polls()
    for age_days, email, topic, text in UNREAD_FEEDBACK:
        create_feedback(age_days, email, topic, text)
    for age_days, email, topic, you_said, we_did in OUTCOMES:
        feedback = create_feedback(age_days + 14, email, topic, you_said)
        feedback.is_read = True
        published_at = get_relative_time(-age_days, 11)
        db.session.add(
            Outcome(
                you_said=you_said, we_did=we_did, published_at=published_at, feedback=[feedback]
            )
        )
