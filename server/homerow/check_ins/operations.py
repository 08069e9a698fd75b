from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from homerow.accounts.models import SignedInUser
from homerow.check_ins.codes import verify_check_in_code
from homerow.check_ins.models import CheckIn
from homerow.core.clock import get_current_time
from homerow.core.schemas import Values
from homerow.errors import ApiError
from homerow.events.models import Event
from homerow.extensions import db
from homerow.submissions.operations import (
    create_idempotently,
    insert_device_submission,
    insert_staff_submission,
    validate_recorded_at,
)


def validate_check_in_window(event: Values, recorded_at: datetime) -> None:
    opens_at, closes_at = event["check_in_opens_at"], event["check_in_closes_at"]
    if recorded_at < opens_at:
        message = f"recordedAt is before checkInOpensAt={opens_at.isoformat()}"
        raise ApiError(403, "check_in_not_open", message)
    if recorded_at > closes_at:
        message = f"recordedAt is after checkInClosesAt={closes_at.isoformat()}"
        raise ApiError(403, "check_in_closed", message)


def create_check_in(values: Values, user: SignedInUser | None, device_id: UUID) -> Values:
    event = verify_check_in_code(values["event_id"], values["check_in_code"], device_id)
    validate_recorded_at(values["recorded_at"])
    validate_check_in_window(event, values["recorded_at"])
    return insert_device_submission(CheckIn, values, user) | {"event": event}


def record_check_in(
    values: Values, user: SignedInUser | None, device_id: UUID
) -> tuple[Values | CheckIn, bool]:
    """Store a device's submission. Return its record, and whether the record is new."""
    return create_idempotently(CheckIn, values, lambda: create_check_in(values, user, device_id))


def add_check_in_correction(event: Event, student_id: str) -> CheckIn:
    """Store a check-in that staff enter, which needs neither the code nor an open window."""
    recorded_at = min(event.start_at, get_current_time())
    values = {"event_id": event.id, "student_id": student_id, "recorded_at": recorded_at}
    return insert_staff_submission(CheckIn, values)


def count_check_ins(event: Event) -> int:
    return db.session.scalars(select(func.count()).where(CheckIn.event_id == event.id)).one()
