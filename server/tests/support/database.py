from contextlib import contextmanager

from sqlalchemy import event, func, select, text

from homerow.extensions import db

WAIT_FOR_BLOCKED_TRANSACTION = text("""
    DO $$ BEGIN
        WHILE NOT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))
        LOOP PERFORM pg_sleep(0.05); END LOOP;
    END $$
""")


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


@contextmanager
def record_statements():
    """Yield a list that collects the SQL statements run inside the block."""
    statements = []

    def append_statement(connection, cursor, statement, *args):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", append_statement)
