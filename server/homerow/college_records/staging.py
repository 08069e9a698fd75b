"""Set-based comparison and replacement of a table's rows, through a temporary table."""

from collections.abc import Sequence
from contextlib import closing

from sqlalchemy import Column, ColumnElement, MetaData, Table, and_, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.schema import CreateTable

from homerow.core.schemas import Values
from homerow.extensions import db


def stage_rows(table: Table, column_names: Sequence[str], csv_content: bytes) -> Table:
    """Load csv_content into a copy of table that lasts until the transaction ends."""
    staged = Table(
        f"staged_{table.name}",
        MetaData(),
        *(Column(column.name, column.type, primary_key=column.primary_key) for column in table.c),
        prefixes=["TEMPORARY"],
        postgresql_on_commit="DROP",
    )
    db.session.execute(CreateTable(staged))
    # FORCE_NOT_NULL reads an empty field as an empty string.
    required_names = [column.name for column in table.c if not column.nullable]
    copy_statement = (
        f"COPY {staged.name} ({', '.join(column_names)}) FROM STDIN "
        f"(FORMAT csv, ENCODING 'UTF8', FORCE_NOT_NULL ({', '.join(required_names)}))"
    )
    with closing(db.session.connection().connection.cursor()) as cursor:
        with cursor.copy(copy_statement) as copy:
            copy.write(csv_content)
        cursor.execute(f"ANALYZE {staged.name}")
    return staged


def match_keys(table: Table, staged: Table) -> ColumnElement[bool]:
    return and_(*(column == staged.c[column.name] for column in table.primary_key))


def match_values(table: Table, staged: Table) -> ColumnElement[bool]:
    return and_(*(column.is_not_distinct_from(staged.c[column.name]) for column in table.c))


def count_differences(table: Table, staged: Table) -> Values:
    is_stored = table.c.student_id.is_not(None)
    is_staged = staged.c.student_id.is_not(None)
    is_equal = match_values(table, staged)
    statement = select(
        func.count().filter(~is_stored).label("added_count"),
        func.count().filter(is_stored, is_staged, ~is_equal).label("changed_count"),
        func.count().filter(~is_staged).label("removed_count"),
        func.count().filter(is_equal).label("unchanged_count"),
    ).select_from(table.join(staged, match_keys(table, staged), full=True))
    return db.session.execute(statement).one()._asdict()


def replace_rows(table: Table, staged: Table) -> None:
    # A changed row is deleted and inserted, so that two students can exchange unique emails.
    is_unchanged = exists().where(match_keys(table, staged), match_values(table, staged))
    db.session.execute(delete(table).where(~is_unchanged))
    db.session.execute(
        insert(table)
        .from_select(staged.c.keys(), select(staged))
        .on_conflict_do_nothing(constraint=table.primary_key)
    )
