"""Creation and deletion of development, test and benchmark databases."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url, text

from homerow.extensions import db


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the PostgreSQL server in database_url."""
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"Cannot connect to {make_url(database_url)}: {reason}") from None


def create_missing_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database named after TEST_DATABASE_URL, then drop it."""
    base_url = make_url(os.environ.get("TEST_DATABASE_URL", "postgresql:///homerow_test"))
    name = f"{base_url.database}_{uuid4().hex[:8]}"
    database_url = base_url.set(database=name).render_as_string(hide_password=False)
    create_missing_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def drop_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))


def delete_all_rows() -> None:
    tables = reversed(db.metadata.sorted_tables)
    db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
    db.session.commit()
