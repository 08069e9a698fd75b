from flask import Response
from sqlalchemy import select

from homerow.accounts.models import Student, User
from homerow.core.csv_export import create_csv_response, stream_rows
from homerow.feedback.models import Feedback
from homerow.feedback.operations import SORT_COLUMNS

COLUMNS_BY_HEADER = {
    "ID": Feedback.id,
    "Sent": Feedback.created_at,
    "Topic": Feedback.topic,
    "Feedback": Feedback.text,
    "Anonymous": Feedback.anonymous,
    "Name": Student.display_name,
    "Email": User.email,
    "Read": Feedback.is_read,
}


def export_feedback() -> Response:
    statement = (
        select(*COLUMNS_BY_HEADER.values())
        .outerjoin(Feedback.user)
        .outerjoin(User.student)
        .order_by(*(column.desc() for column in SORT_COLUMNS))
    )
    return create_csv_response("feedback.csv", list(COLUMNS_BY_HEADER), stream_rows(statement))
