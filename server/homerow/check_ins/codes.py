"""An event's check-in code: verification, regeneration and its QR code."""

import io
from uuid import UUID

import segno
from limits import parse
from sqlalchemy import bindparam, select

from homerow.core.rate_limits import enforce_rate_limit
from homerow.core.rows import fetch_row
from homerow.core.schemas import Values
from homerow.errors import ApiError
from homerow.events.models import Event, generate_check_in_code

WRONG_CODES_PER_DEVICE = parse("10/minute")

# FOR KEY SHARE blocks deletion of the event, and no other check-in, until the commit.
SELECT_EVENT_BY_CODE = (
    select(Event.title, Event.venue, Event.check_in_opens_at, Event.check_in_closes_at)
    .where(Event.id == bindparam("id"), Event.check_in_code == bindparam("code"))
    .with_for_update(read=True, key_share=True)
)


def verify_check_in_code(event_id: UUID, code: str, device_id: UUID) -> Values:
    event = fetch_row(SELECT_EVENT_BY_CODE, id=event_id, code=code)
    # Enforced after the query, so that concurrent guesses cannot all pass before one is counted.
    enforce_rate_limit(
        WRONG_CODES_PER_DEVICE, "wrong_check_in_codes", str(device_id), cost=0 if event else 1
    )
    if event is None:
        message = f"No Event has id={event_id} and the submitted code"
        raise ApiError(422, "check_in_code_unknown", message)
    return event


def regenerate_check_in_code(event: Event) -> None:
    event.check_in_code = generate_check_in_code()


def render_qr_svg(event: Event) -> bytes:
    qr_code = segno.make_qr(f"checkin:{event.id}:{event.check_in_code}", error="M")
    buffer = io.BytesIO()
    qr_code.save(buffer, kind="svg", light="white", omitsize=True, xmldecl=False)
    return buffer.getvalue()
