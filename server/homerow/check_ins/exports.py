from flask import Response

from homerow.check_ins.models import CheckIn
from homerow.core.schemas import Values
from homerow.events.models import Event
from homerow.submissions.exports import create_submission_export


def create_check_in_export(event: Event, filters: Values) -> Response:
    return create_submission_export(
        f"check-ins {event.title}.csv",
        CheckIn,
        CheckIn.event,
        {"Event": Event.title},
        filters | {"event_id": event.id},
    )
