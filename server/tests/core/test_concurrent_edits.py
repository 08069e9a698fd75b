from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import delete, text, update

from homerow.events.models import Event
from homerow.extensions import db
from tests.factories.content import EventFactory
from tests.support.database import WAIT_FOR_BLOCKED_TRANSACTION


def replace_during_statement(app, event, body, headers, statement):
    """Send the PUT while another transaction has executed statement and not yet committed."""

    def send_request():
        with app.app_context():
            return app.test_client().put(f"/admin/events/{event.id}", json=body, headers=headers)

    with ThreadPoolExecutor() as executor, db.engine.begin() as connection:
        connection.execute(text("SET LOCAL statement_timeout = '60s'"))
        connection.execute(statement)
        future = executor.submit(send_request)
        connection.execute(WAIT_FOR_BLOCKED_TRANSACTION)
    return future.result()


def test_replacement_of_a_concurrently_deleted_record_returns_404(app, client, staff_headers):
    event = EventFactory()
    body = client.get(f"/events/{event.id}").json | {"title": "Careers fair"}

    response = replace_during_statement(app, event, body, staff_headers, delete(Event))

    assert response.status_code == 404


def test_later_replacement_overwrites_every_field(app, client, staff_headers):
    event = EventFactory(venue="Main Hall")
    body = client.get(f"/events/{event.id}").json | {"title": "Careers fair"}

    replace_during_statement(app, event, body, staff_headers, update(Event).values(venue="Lab 2"))
    db.session.refresh(event)

    assert (event.title, event.venue) == ("Careers fair", "Main Hall")
