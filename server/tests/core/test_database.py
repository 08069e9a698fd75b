import pytest
from sqlalchemy import func, select

from dev.database import connect_to_server
from homerow.core import database
from homerow.extensions import db


def count_transactions(app, method):
    """Return the number of transactions that two statements of one request run in."""
    with app.app_context(), app.test_request_context(method=method):
        return len({db.session.scalar(select(func.txid_current())) for _ in range(2)})


def test_statements_of_a_read_request_share_no_transaction(app):
    assert count_transactions(app, "GET") == 2


@pytest.mark.parametrize("method", ["POST", "PUT", "DELETE"])
def test_write_request_has_one_transaction_on_a_connection_that_served_a_read(app, method):
    db.engine.dispose()
    count_transactions(app, "GET")

    assert count_transactions(app, method) == 1


def test_idle_connection_that_postgresql_closed_is_replaced(client, environment, monkeypatch):
    client.get("/courses")
    with connect_to_server(environment["DATABASE_URL"]) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [db.engine.url.database],
        )
    later_time = database.monotonic() + database.MAX_IDLE_SECONDS_WITHOUT_PING
    monkeypatch.setattr(database, "monotonic", lambda: later_time)

    assert client.get("/courses").status_code == 200
