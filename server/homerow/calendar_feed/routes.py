from flask import Response
from flask_smorest import Blueprint

from homerow.calendar_feed.operations import build_calendar
from homerow.core.responses import cache_public_response

blueprint = Blueprint("calendar_feed", __name__)


@blueprint.get("/calendar.ics")
@cache_public_response
@blueprint.response(200, {"type": "string"}, content_type="text/calendar")
def get_calendar() -> Response:
    """Read recent and upcoming events and deadlines as an iCalendar feed"""
    return Response(build_calendar().to_ical(), mimetype="text/calendar")
