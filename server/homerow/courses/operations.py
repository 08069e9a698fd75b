from collections.abc import Sequence

from sqlalchemy import select

from homerow.courses.models import Course
from homerow.extensions import db


def list_active_courses() -> Sequence[Course]:
    return db.session.scalars(
        select(Course).where(Course.archived_at.is_(None)).order_by(Course.code)
    ).all()
