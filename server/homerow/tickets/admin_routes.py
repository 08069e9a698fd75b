from homerow.core.pagination import Page
from homerow.core.schemas import create_page_schema
from homerow.core.staff_api import create_staff_blueprint
from homerow.tickets.models import TicketStatus
from homerow.tickets.operations import list_all_tickets
from homerow.tickets.schemas import StaffTicketSchema, TicketQuerySchema

blueprint = create_staff_blueprint("tickets")


@blueprint.get("/tickets")
@blueprint.arguments(TicketQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_page_schema(StaffTicketSchema))
def list_tickets(status: TicketStatus | None = None, cursor: str | None = None) -> Page:
    """List every account's tickets, latest message first, 50 a page"""
    return list_all_tickets(status, cursor)
