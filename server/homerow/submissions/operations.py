"""The rules for storing an attendance record or a check-in."""

from collections.abc import Callable
from datetime import datetime, timedelta
from functools import cache
from typing import TypeVar

from sqlalchemy import Executable, select
from sqlalchemy.dialects.postgresql import insert

from homerow.accounts.models import SignedInUser
from homerow.core.clock import get_current_time
from homerow.core.records import get_record
from homerow.core.rows import fetch_row
from homerow.core.schemas import Values
from homerow.errors import ApiError
from homerow.extensions import db
from homerow.submissions.models import Submission

MAX_SUBMISSION_AGE = timedelta(hours=24)
MAX_CLOCK_SKEW = timedelta(minutes=5)

SubmissionT = TypeVar("SubmissionT", bound=Submission)


def validate_recorded_at(recorded_at: datetime) -> None:
    age = get_current_time() - recorded_at
    if -MAX_CLOCK_SKEW <= age <= MAX_SUBMISSION_AGE:
        return
    offset = "24 hours before" if age > MAX_SUBMISSION_AGE else "5 minutes after"
    raise ApiError(
        422,
        "recorded_at_out_of_range",
        f"recordedAt={recorded_at.isoformat()} is more than {offset} the server time",
        field_errors={"recordedAt": [f"More than {offset} the server time."]},
    )


def create_idempotently(
    model: type[SubmissionT], values: Values, create_record: Callable[[], Values]
) -> tuple[Values | SubmissionT, bool]:
    """Return the record, and whether it is new.

    A retry returns the stored record whichever rule now refuses it, because the clock, the course
    or the event may have changed since its response was lost.
    """
    try:
        return create_record(), True
    except ApiError:
        stored_record = db.session.scalar(select(model).filter_by(**values))
        if stored_record is None:
            raise
        return stored_record, False


def insert_device_submission(
    model: type[Submission], values: Values, user: SignedInUser | None
) -> Values:
    is_verified = user is not None and user.student_id == values["student_id"]
    return insert_submission(model, values | {"user_id": user and user.id, "verified": is_verified})


def insert_staff_submission(model: type[SubmissionT], values: Values) -> SubmissionT:
    row = insert_submission(model, values | {"added_by_staff": True, "verified": False})
    return get_record(model, row["id"])


@cache
def build_insert_statement(model: type[Submission]) -> Executable:
    return insert(model).on_conflict_do_nothing().returning(model.id)


def insert_submission(model: type[Submission], values: Values) -> Values:
    parameters = values | {"received_at": get_current_time()}
    if row := fetch_row(build_insert_statement(model), **parameters):
        return parameters | row

    unique_values = {name: values[name] for name in model.UNIQUE_COLUMN_NAMES}
    duplicate = db.session.scalar(select(model).filter_by(**unique_values))
    if duplicate is None:
        raise ApiError(409, "id_conflict", "id belongs to a record with other content")
    if values["verified"] and not duplicate.verified:
        duplicate.verified = True
        duplicate.user_id = values["user_id"]
        # Commit before raising so that verified survives the rollback.
        db.session.commit()
    raise ApiError(
        409,
        model.DUPLICATE_ERROR_CODE,
        f"studentId={duplicate.student_id} already has this {model.__name__}",
        field_errors={"studentId": ["Already recorded."]},
    )
