"""Generic record operations that report constraint violations as API errors."""

from typing import TypeVar
from uuid import UUID

from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from homerow.core.models import Record
from homerow.core.schemas import Values, convert_to_camel_case
from homerow.errors import ApiError, InvalidFieldsError
from homerow.extensions import db

RecordT = TypeVar("RecordT", bound=Record)


class RecordInUseError(ApiError):
    def __init__(self, record_id: UUID, referencing_table: str) -> None:
        message = f"id={record_id} is referenced by rows in {referencing_table}"
        super().__init__(409, "record_in_use", message)
        self.referencing_table = referencing_table


class RecordNotFoundError(ApiError):
    def __init__(self, model: type[Record], record_id: UUID) -> None:
        super().__init__(404, "not_found", f"No {model.__name__} has id={record_id}")


def get_record(model: type[RecordT], record_id: UUID) -> RecordT:
    record = db.session.get(model, record_id)
    if record is None:
        raise RecordNotFoundError(model, record_id)
    return record


def lock_record(model: type[Record], record_id: UUID) -> None:
    """Wait for any concurrent edit or deletion, and block others until the transaction ends."""
    # FOR NO KEY UPDATE does not block the insertion of rows that reference the record.
    db.session.execute(select(model.id).filter_by(id=record_id).with_for_update(key_share=True))


def save_record(record: RecordT, values: Values) -> RecordT:
    """Assign validated values to a new or stored record, and flush it."""
    for name, value in values.items():
        setattr(record, name, value)
    db.session.add(record)
    try:
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation | ForeignKeyViolation):
            raise
        db.session.rollback()
        raise convert_violation(error.orig) from error
    return record


def convert_violation(violation: UniqueViolation | ForeignKeyViolation) -> ApiError:
    # The naming convention is <kind>_<table>_<column>.
    column_name = str(violation.diag.constraint_name).partition(f"_{violation.diag.table_name}_")[2]
    field_name = convert_to_camel_case(column_name)
    if isinstance(violation, ForeignKeyViolation):
        return InvalidFieldsError({field_name: ["No record has this ID."]})
    return ApiError(
        409,
        "record_duplicate",
        f"Another record has the same {field_name}",
        field_errors={field_name: ["Already in use."]},
    )


def delete_record(record: Record) -> None:
    """Delete record, unless a foreign key without an ON DELETE action references it."""
    record_id = record.id
    db.session.delete(record)
    try:
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, ForeignKeyViolation):
            raise
        db.session.rollback()
        raise RecordInUseError(record_id, str(error.orig.diag.table_name)) from error
