from datetime import datetime, time
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from homerow.accounts.models import SignedInUser
from homerow.core.clock import convert_to_college_time, get_current_time
from homerow.core.pagination import Page, select_page
from homerow.core.records import get_record, save_record
from homerow.core.schemas import Values
from homerow.errors import ApiError
from homerow.extensions import db
from homerow.feedback.models import Feedback

# One day's anonymous rows share created_at, so their random IDs hide the order of arrival.
SORT_COLUMNS = (Feedback.created_at, Feedback.id)


def truncate_to_college_day(timestamp: datetime) -> datetime:
    college_time = convert_to_college_time(timestamp)
    return datetime.combine(college_time.date(), time.min, college_time.tzinfo)


def submit_feedback(values: Values, user: SignedInUser | None) -> tuple[Feedback, bool]:
    """Return the stored feedback, and whether this call created it."""
    now = get_current_time()
    created_at = truncate_to_college_day(now) if values["anonymous"] else now
    content = values | {"user_id": user.id if user and not values["anonymous"] else None}
    if feedback := db.session.scalar(
        insert(Feedback)
        .values(**content, created_at=created_at)
        .on_conflict_do_nothing()
        .returning(Feedback)
    ):
        return feedback, True
    if feedback := db.session.scalar(select(Feedback).filter_by(**content)):
        return feedback, False
    raise ApiError(409, "id_conflict", f"id={values['id']} is stored with other content")


def anonymize_user_feedback(user_id: UUID) -> None:
    """Make the named feedback of user_id identical to feedback that was sent anonymously."""
    for feedback in db.session.scalars(select(Feedback).where(Feedback.user_id == user_id)):
        feedback.anonymous = True
        feedback.user_id = None
        feedback.created_at = truncate_to_college_day(feedback.created_at)


def list_feedback(cursor: str | None) -> Page:
    return select_page(select(Feedback).options(joinedload(Feedback.user)), SORT_COLUMNS, cursor)


def set_feedback_read_status(feedback_id: UUID, *, is_read: bool) -> Feedback:
    return save_record(get_record(Feedback, feedback_id), {"is_read": is_read})
