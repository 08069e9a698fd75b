from uuid import UUID

from sqlalchemy import select

from homerow.core.clock import get_current_time
from homerow.core.pagination import Page, select_page
from homerow.core.records import save_record
from homerow.core.schemas import Values
from homerow.errors import InvalidFieldsError
from homerow.extensions import db
from homerow.feedback.models import Feedback
from homerow.outcomes.models import Outcome


def list_published_outcomes(cursor: str | None) -> Page:
    statement = select(Outcome).where(Outcome.published_at <= get_current_time())
    return select_page(statement, [Outcome.published_at, Outcome.id], cursor)


def save_outcome(outcome: Outcome, values: Values) -> Outcome:
    attributes = dict(values)
    if "feedback_ids" in attributes:
        attributes["feedback"] = load_feedback(attributes.pop("feedback_ids"))
    return save_record(outcome, attributes)


def load_feedback(feedback_ids: list[UUID]) -> list[Feedback]:
    statement = select(Feedback).where(Feedback.id.in_(feedback_ids)).order_by(Feedback.id)
    records = list(db.session.scalars(statement))
    if unknown_ids := set(feedback_ids) - {record.id for record in records}:
        messages = [f"No feedback has id={unknown_id}." for unknown_id in sorted(unknown_ids)]
        raise InvalidFieldsError({"feedbackIds": messages})
    return records
