from datetime import UTC
from typing import Any
from uuid import UUID

from flask import Response, flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose

from homerow.check_ins.admin_routes import SVG_CONTENT_TYPE
from homerow.check_ins.codes import regenerate_check_in_code, render_qr_svg
from homerow.check_ins.operations import count_check_ins
from homerow.console.fields import MultilineField
from homerow.console.views.base import ResourceView
from homerow.core.records import get_record
from homerow.core.schemas import Values
from homerow.events.admin_routes import EVENTS
from homerow.events.models import Event
from homerow.events.operations import get_default_check_in_window
from homerow.extensions import db


def get_custom_check_in_times(event: Event) -> Values:
    defaults = get_default_check_in_window(event.start_at, event.end_at)
    stored_times = {name: getattr(event, name) for name in defaults}
    return {name: time for name, time in stored_times.items() if time != defaults[name]}


class EventView(ResourceView):
    resource = EVENTS
    icon = "calendar-days"
    noun = "event"
    create_label = "Add event"
    edit_template = "console/event_form.html"
    search_columns = [Event.title, Event.venue]
    form_args = {
        "title": {},
        "venue": {"description": "Students are told if the venue or the start changes."},
        "start_at": {"label": "Starts", "description": "If this moves, check-in moves with it."},
        "end_at": {"label": "Ends"},
        "description": {"field_class": MultilineField},
        "check_in_opens_at": {
            "label": "Check-in opens",
            "description": "If empty, 15 minutes before the start.",
        },
        "check_in_closes_at": {"label": "Check-in closes", "description": "If empty, at the end."},
    }

    def on_form_prefill(self, form: Any, id: str) -> None:
        """Leave default check-in times empty, so that save_event derives them again."""
        custom_times = get_custom_check_in_times(self.get_one(id))
        for field in (form.check_in_opens_at, form.check_in_closes_at):
            field.data = custom_times.get(field.name)

    def save_values(self, record: Any, values: Values) -> None:
        """Keep each unedited custom check-in time at its offset from start_at."""
        custom_times = get_custom_check_in_times(record) if record.start_at else {}
        shifted_times = {
            name: values["start_at"] + (time.astimezone(UTC) - record.start_at)
            for name, time in custom_times.items()
            if values.get(name) == time.astimezone(UTC)
        }
        super().save_values(record, values | shifted_times)

    @expose("/<uuid:id>/display")
    def show_display(self, id: UUID) -> str:
        event = get_record(Event, id)
        return self.render(
            "console/venue_display.html", event=event, check_in_count=count_check_ins(event)
        )

    @expose("/<uuid:id>/qr.svg")
    def get_qr_code(self, id: UUID) -> Response:
        return Response(render_qr_svg(get_record(Event, id)), content_type=SVG_CONTENT_TYPE)

    @expose("/<uuid:id>/check-in-code", methods=["POST"])
    def replace_code(self, id: UUID) -> ResponseReturnValue:
        regenerate_check_in_code(get_record(Event, id))
        db.session.commit()
        flash("The event has a new code. Replace any printed copies.", "success")
        return redirect(url_for(".edit_view", id=id))
