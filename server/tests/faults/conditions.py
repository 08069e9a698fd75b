import time

from sqlalchemy import text

from homerow.extensions import db

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Timed out waiting for {description}"
        time.sleep(POLL_INTERVAL_SECONDS)


def wait_for_blocked_backend(wait_event):
    """Wait until pg_stat_activity has a PostgreSQL backend with wait_event."""
    statement = text("SELECT count(*) FROM pg_stat_activity WHERE wait_event = :wait_event")

    def count_backends():
        with db.engine.connect() as connection:
            return connection.scalar(statement, {"wait_event": wait_event})

    wait_until(count_backends, f"a backend with wait_event={wait_event}")
