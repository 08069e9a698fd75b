"""The connection pool, and the transaction mode of a request."""

from functools import cache
from time import monotonic
from typing import Any

import psycopg
from flask import has_request_context, request
from flask_sqlalchemy.session import Session
from sqlalchemy import Engine, QueuePool, event
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry

ENGINE_OPTIONS = {
    "pool_size": 10,
    "max_overflow": 0,
    "pool_timeout": 10,
    "hide_parameters": True,
    "connect_args": {"connect_timeout": 5},
}
READ_METHODS = {"GET", "HEAD", "OPTIONS"}
MAX_IDLE_SECONDS_WITHOUT_PING = 1


class RequestSession(Session):
    """Runs the statements of a read request in autocommit mode.

    Under READ COMMITTED each statement has its own snapshot, so a transaction would only add two
    round trips, and its ROLLBACK would discard psycopg's prepared statements.
    """

    def get_bind(self, *args: Any, **kwargs: Any) -> Engine:
        is_read_request = has_request_context() and request.method in READ_METHODS
        return get_autocommit_engine(self._db.engine) if is_read_request else self._db.engine


@cache
def get_autocommit_engine(engine: Engine) -> Engine:
    return engine.execution_options(isolation_level="AUTOCOMMIT")


@event.listens_for(QueuePool, "checkin")
def record_idle_start(connection: psycopg.Connection, entry: ConnectionPoolEntry) -> None:
    entry.info["idle_since"] = monotonic()


@event.listens_for(QueuePool, "checkout")
def ping_idle_connection(
    connection: psycopg.Connection, entry: ConnectionPoolEntry, *args: Any
) -> None:
    """Act as pool_pre_ping does, except on a connection that another request has just used."""
    if monotonic() - entry.info.get("idle_since", 0) < MAX_IDLE_SECONDS_WITHOUT_PING:
        return
    try:
        connection.autocommit = True
        connection.execute("SELECT 1")
        connection.autocommit = False
    except psycopg.OperationalError as error:
        raise InvalidatePoolError from error
