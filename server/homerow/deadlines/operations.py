from collections.abc import Sequence

from sqlalchemy import inspect, select

from homerow.announcements.models import Category
from homerow.core.clock import get_current_time
from homerow.core.records import save_record
from homerow.core.schemas import Values
from homerow.deadlines.models import Deadline
from homerow.extensions import db
from homerow.notifications.publishing import add_change_entry


def list_upcoming_deadlines() -> Sequence[Deadline]:
    return db.session.scalars(
        select(Deadline)
        .where(Deadline.due_at >= get_current_time())
        .order_by(Deadline.due_at, Deadline.id)
    ).all()


def save_deadline(deadline: Deadline, values: Values) -> Deadline:
    if not inspect(deadline).persistent:
        return save_record(deadline, values)

    is_moved = deadline.record_move(deadline.due_at, values["due_at"])
    deadline.record_revision(values)
    save_record(deadline, values)
    if is_moved:
        add_change_entry(deadline, Category.DEADLINES, is_moved=True)
    return deadline
