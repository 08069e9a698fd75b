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
from homerow.events.admin_routes import EVENTS
from homerow.events.models import Event
from homerow.events.operations import get_default_check_in_window
from homerow.extensions import db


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
        "start_at": {"label": "Starts"},
        "end_at": {"label": "Ends"},
        "description": {"field_class": MultilineField},
        "check_in_opens_at": {
            "label": "Check-in opens",
            "description": "If empty, 15 minutes before the start.",
        },
        "check_in_closes_at": {"label": "Check-in closes", "description": "If empty, at the end."},
    }

    def on_form_prefill(self, form: Any, id: str) -> None:
        """Leave default check-in times empty, so that they follow the event if it is moved."""
        defaults = get_default_check_in_window(form.start_at.object_data, form.end_at.object_data)
        for name, default_time in defaults.items():
            if form[name].object_data == default_time:
                form[name].data = None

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
