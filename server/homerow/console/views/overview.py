"""The first page, which shows what needs attention."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from flask_admin import expose
from sqlalchemy import ColumnElement, func, select

from homerow.attendance.models import AttendanceRecord
from homerow.check_ins.models import CheckIn
from homerow.college_records.kinds import ImportKind
from homerow.college_records.models import FAILED_OUTCOMES, ImportRun
from homerow.console.views.base import ConsoleView
from homerow.console.views.imports import KIND_LABELS
from homerow.console.views.voice import pair_with_results
from homerow.core.clock import convert_to_college_time, get_current_time
from homerow.events.models import Event
from homerow.extensions import db
from homerow.feedback.models import Feedback
from homerow.grades.models import GradeSync
from homerow.polls.models import Poll
from homerow.submissions.queries import build_filter_conditions, get_day_start
from homerow.tickets.models import Ticket, TicketStatus

MAX_TICKET_COUNT = 5
MAX_POLL_COUNT = 4
# The age at which the app warns students.
MAX_SYNC_AGE = timedelta(hours=24)


def count_matching_rows(*conditions: ColumnElement[bool]) -> int:
    return db.session.scalars(select(func.count()).where(*conditions)).one()


def list_day_events(day: date) -> Sequence[Any]:
    """Return (event, check-in count) for each event that overlaps day."""
    check_in_count = select(func.count()).where(CheckIn.event_id == Event.id).scalar_subquery()
    return db.session.execute(
        select(Event, check_in_count)
        .where(Event.end_at > get_day_start(day))
        .where(Event.start_at < get_day_start(day + timedelta(days=1)))
        .order_by(Event.start_at, Event.id)
    ).all()


def list_oldest_open_tickets() -> Sequence[Ticket]:
    return db.session.scalars(
        select(Ticket)
        .where(Ticket.status == TicketStatus.OPEN)
        .order_by(Ticket.last_message_at, Ticket.id)
        .limit(MAX_TICKET_COUNT)
    ).all()


def list_open_polls() -> Sequence[Poll]:
    now = get_current_time()
    return db.session.scalars(
        select(Poll)
        .where(Poll.opens_at <= now, Poll.closes_at > now)
        .order_by(Poll.closes_at, Poll.id)
        .limit(MAX_POLL_COUNT)
    ).all()


def list_failed_imports() -> list[ImportRun]:
    """Return the latest run of each kind, previews excluded, if that run failed."""
    statement = select(ImportRun).where(~ImportRun.is_dry_run).order_by(ImportRun.started_at.desc())
    runs = [db.session.scalar(statement.filter_by(kind=kind).limit(1)) for kind in ImportKind]
    return [run for run in runs if run and run.outcome in FAILED_OUTCOMES]


class OverviewView(ConsoleView):
    icon = "house"

    @expose("/")
    def index_view(self) -> str:
        today = convert_to_college_time(get_current_time()).date()
        attendance_conditions = build_filter_conditions(AttendanceRecord, today, today)
        synced_at = db.session.scalar(select(GradeSync.synced_at))
        return self.render(
            "console/overview.html",
            today=today,
            open_ticket_count=count_matching_rows(Ticket.status == TicketStatus.OPEN),
            attendance_count=count_matching_rows(*attendance_conditions),
            unread_feedback_count=count_matching_rows(~Feedback.is_read),
            grades_synced_at=synced_at,
            is_sync_stale=synced_at and get_current_time() - synced_at > MAX_SYNC_AGE,
            failed_imports=list_failed_imports(),
            kind_labels=KIND_LABELS,
            events=list_day_events(today),
            tickets=list_oldest_open_tickets(),
            polls=pair_with_results(list_open_polls()),
        )
