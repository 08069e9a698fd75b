from collections.abc import Sequence

from sqlalchemy import select

from homerow.core.clock import get_current_time
from homerow.deadlines.models import Deadline
from homerow.extensions import db


def list_upcoming_deadlines() -> Sequence[Deadline]:
    return db.session.scalars(
        select(Deadline)
        .where(Deadline.due_at >= get_current_time())
        .order_by(Deadline.due_at, Deadline.id)
    ).all()
