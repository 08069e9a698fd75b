from uuid import UUID

from flask import Response

from homerow.core.csv_export import document_csv_response
from homerow.core.pagination import Page
from homerow.core.schemas import CursorQuerySchema, create_page_schema
from homerow.core.staff_api import create_staff_blueprint
from homerow.extensions import db
from homerow.feedback import operations
from homerow.feedback.export import export_feedback
from homerow.feedback.models import Feedback
from homerow.feedback.schemas import FeedbackReadStatusSchema, StaffFeedbackSchema

blueprint = create_staff_blueprint("feedback")


@blueprint.get("/feedback")
@blueprint.arguments(CursorQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_page_schema(StaffFeedbackSchema))
def list_feedback(cursor: str | None = None) -> Page:
    """List feedback, newest first, 50 a page"""
    return operations.list_feedback(cursor)


@blueprint.get("/feedback.csv")
@document_csv_response
def download_feedback() -> Response:
    """Download all feedback, newest first"""
    return export_feedback()


@blueprint.put("/feedback/<uuid:id>/read-status")
@blueprint.arguments(FeedbackReadStatusSchema, as_kwargs=True)
@blueprint.response(200, StaffFeedbackSchema)
def set_read_status(id: UUID, is_read: bool) -> Feedback:
    """Mark feedback as read or unread"""
    feedback = operations.set_feedback_read_status(id, is_read=is_read)
    db.session.commit()
    return feedback
