"""Polls, feedback and outcomes."""

from collections.abc import Sequence
from uuid import UUID

from flask import Response, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from flask_admin.helpers import get_redirect_target

from homerow.console.fields import FeedbackLinksField, MultilineField, PollOptionsField
from homerow.console.views.base import ListView, PublishedResourceView, ResourceView
from homerow.core.clock import get_current_time
from homerow.core.pagination import Page
from homerow.core.schemas import Values
from homerow.extensions import db
from homerow.feedback.export import export_feedback
from homerow.feedback.operations import list_feedback, set_feedback_read_status
from homerow.outcomes.admin_routes import OUTCOMES
from homerow.outcomes.models import Outcome
from homerow.polls.admin_routes import POLLS
from homerow.polls.models import Poll, PollKind
from homerow.polls.operations import count_votes


def pair_with_results(polls: Sequence[Poll]) -> list[tuple[Poll, list[Values]]]:
    results_by_poll_id = count_votes([poll.id for poll in polls])
    return [(poll, results_by_poll_id[poll.id]) for poll in polls]


class PollView(ResourceView):
    resource = POLLS
    icon = "vote"
    noun = "poll"
    create_label = "Add poll"
    search_columns = [Poll.question]
    form_args = {
        "question": {},
        "options": {
            "field_class": PollOptionsField,
            "description": "One on each line. They can't change after the first vote.",
        },
        "opens_at": {"label": "Opens", "default": get_current_time},
        "closes_at": {"label": "Closes"},
        "kind": {"label": "Shown as", "choices": {kind.value: kind.title() for kind in PollKind}},
    }

    def list_records(self, filters: Values, cursor: str | None) -> Page:
        page = super().list_records(filters, cursor)
        return Page(items=pair_with_results(page["items"]), next_cursor=page["next_cursor"])


class FeedbackView(ListView):
    icon = "message-square"

    def list_records(self, filters: Values, cursor: str | None) -> Page:
        return list_feedback(cursor)

    @expose("/read-status", methods=["POST"])
    def set_read_status(self) -> ResponseReturnValue:
        for feedback_id in request.form.getlist("id", type=UUID):
            set_feedback_read_status(feedback_id, is_read=request.form["status"] == "read")
        db.session.commit()
        return redirect(get_redirect_target() or url_for(".index_view"))

    @expose("/feedback.csv")
    def export_records(self) -> Response:
        return export_feedback()


class OutcomeView(PublishedResourceView):
    resource = OUTCOMES
    icon = "circle-check"
    noun = "outcome"
    create_label = "Add outcome"
    search_columns = [Outcome.you_said, Outcome.we_did]
    form_args = {
        "you_said": {
            "label": "You said",
            "field_class": MultilineField,
            "description": "Everyone sees this, so sum it up in your own words.",
        },
        "we_did": {"label": "We did", "field_class": MultilineField},
        "feedback_ids": {
            "label": "Feedback that this answers",
            "field_class": FeedbackLinksField,
            "description": "Its senders see that their feedback led to this.",
        },
        "published_at": PublishedResourceView.PUBLISHED_AT_ARGS,
    }
