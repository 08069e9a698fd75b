from typing import Any

from flask import Response
from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from homerow.accounts.models import Student
from homerow.core.csv_export import create_csv_response, stream_rows
from homerow.core.schemas import Values
from homerow.submissions.models import Submission
from homerow.submissions.queries import build_filter_conditions


def create_submission_export(
    filename: str,
    model: type[Submission],
    parent: InstrumentedAttribute[Any],
    leading_columns: Values,
    filters: Values,
) -> Response:
    """Return a CSV download, oldest first. leading_columns may belong to the parent's table."""
    columns_by_header = leading_columns | {
        "Student ID": model.student_id,
        "Name": Student.display_name,
        "Recorded at": model.recorded_at,
        "Received at": model.received_at,
        "Verified": model.verified,
        "Received late": model.received_late,
        "Added by staff": model.added_by_staff,
    }
    statement = (
        select(*columns_by_header.values())
        .select_from(model)
        .join(parent)
        .outerjoin(model.student)
        .where(*build_filter_conditions(model, **filters))
        .order_by(model.recorded_at, model.id)
    )
    return create_csv_response(filename, list(columns_by_header), stream_rows(statement))
