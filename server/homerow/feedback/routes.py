import logging

from flask.blueprints import BlueprintSetupState
from flask_smorest import Blueprint
from limits import parse

from homerow.accounts.access import get_optional_user
from homerow.core.openapi import BEARER_SECURITY, document_errors
from homerow.core.rate_limits import enforce_address_limit
from homerow.core.schemas import Values
from homerow.extensions import db
from homerow.feedback.models import Feedback
from homerow.feedback.operations import submit_feedback
from homerow.feedback.schemas import FeedbackRequestSchema, FeedbackSchema

FEEDBACK_PATH = "/feedback"
FEEDBACK_POSTS_PER_ADDRESS = parse("300/minute")

blueprint = Blueprint("feedback", __name__)


@blueprint.post(FEEDBACK_PATH)
@blueprint.doc(security=[{}, BEARER_SECURITY])
@blueprint.arguments(FeedbackRequestSchema)
@blueprint.response(201, FeedbackSchema)
@blueprint.alt_response(
    200, schema=FeedbackSchema, description="The id and content are already stored", success=True
)
@document_errors(409)
def create_feedback(values: Values) -> tuple[Feedback, int]:
    """Send feedback. For anonymous feedback, the token is ignored"""
    enforce_address_limit(FEEDBACK_POSTS_PER_ADDRESS, "feedback_posts")
    user = None if values["anonymous"] else get_optional_user()
    feedback, is_created = submit_feedback(values, user)
    db.session.commit()
    return feedback, 201 if is_created else 200


def is_loggable_request(record: logging.LogRecord) -> bool:
    # gunicorn passes the request's fields as record.args, with the path under "U".
    return not (isinstance(record.args, dict) and record.args["U"].rstrip("/") == FEEDBACK_PATH)


@blueprint.record_once
def register_access_log_filter(state: BlueprintSetupState) -> None:
    """Omit the route from gunicorn's access log, which would record the sender's IP address."""
    logging.getLogger("gunicorn.access").addFilter(is_loggable_request)
