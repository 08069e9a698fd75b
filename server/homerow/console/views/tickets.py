from uuid import UUID

from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from flask_admin.helpers import get_form_data, validate_form_on_submit

from homerow.accounts.access import get_staff_user
from homerow.attachments.downloads import create_download_url
from homerow.console.fields import MultilineField
from homerow.console.forms import create_form_class
from homerow.console.views.base import ListView, derive_record_id
from homerow.core.pagination import Page
from homerow.core.schemas import Values
from homerow.extensions import db
from homerow.tickets.operations import close_ticket, get_ticket, list_all_tickets, reply_to_ticket
from homerow.tickets.publishing import publish_ticket_change
from homerow.tickets.schemas import NewTicketMessageSchema, TicketQuerySchema

ReplyForm = create_form_class(
    NewTicketMessageSchema, {"body": {"label": "Your reply", "field_class": MultilineField}}
)


class TicketView(ListView):
    icon = "life-buoy"
    filter_form_class = create_form_class(TicketQuerySchema, {"status": {}})

    def list_records(self, filters: Values, cursor: str | None) -> Page:
        return list_all_tickets(filters.get("status"), cursor)

    @expose("/<uuid:id>", methods=["GET", "POST"])
    def answer_ticket(self, id: UUID) -> ResponseReturnValue:
        form = ReplyForm(get_form_data())
        if not validate_form_on_submit(form):
            ticket = get_ticket(get_staff_user(), id)
            return self.render("console/ticket.html", ticket=ticket, form=form)
        change = reply_to_ticket(get_staff_user(), id, form.values | {"id": derive_record_id()})
        db.session.commit()
        publish_ticket_change(change)
        flash("Reply sent.", "success")
        return redirect(url_for(".answer_ticket", id=id))

    @expose("/<uuid:id>/close", methods=["POST"])
    def close_ticket(self, id: UUID) -> ResponseReturnValue:
        change = close_ticket(get_staff_user(), id)
        db.session.commit()
        publish_ticket_change(change)
        flash("Ticket closed. It reopens if the student replies.", "success")
        return redirect(url_for(".index_view"))

    @expose("/attachments/<uuid:id>")
    def download_attachment(self, id: UUID) -> ResponseReturnValue:
        return redirect(create_download_url(get_staff_user(), id))
