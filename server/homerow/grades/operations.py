"""A student's view of their records. Each is one statement, so it never spans two imports."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Executable, and_, bindparam, join, select

from homerow.core.clock import get_current_time
from homerow.core.rows import fetch_rows
from homerow.core.schemas import Values
from homerow.extensions import db
from homerow.grades.constants import ProgressStatus
from homerow.grades.models import Grade, GradeSync, ModuleProgress
from homerow.modules.models import CREDITS_PER_YEAR, Module

IS_OWN_GRADE = Grade.student_id == bindparam("student_id")
IS_RELEASED = Grade.released_at <= bindparam("now")
MODULE_COLUMNS = (
    Module.id.label("module_id"),
    Module.code.label("module_code"),
    Module.title.label("module_title"),
)

# The outer join returns synced_at to a student who has no released grade.
SELECT_GRADES = (
    select(
        GradeSync.synced_at,
        *MODULE_COLUMNS,
        Grade.id,
        Grade.assessment,
        Grade.score,
        Grade.letter,
        Grade.released_at,
    )
    .select_from(GradeSync)
    .outerjoin(join(Grade, Module), and_(IS_OWN_GRADE, IS_RELEASED, Grade.score.is_not(None)))
    .order_by(Grade.released_at.desc(), Module.code, Grade.assessment, Grade.id)
)

# IS NOT TRUE also matches a null released_at.
HAS_HIDDEN_GRADE = Module.id.in_(
    select(Grade.module_id).where(IS_OWN_GRADE, IS_RELEASED.is_not(True))
)
SELECT_PROGRESS = (
    select(
        *MODULE_COLUMNS,
        Module.year,
        Module.term,
        Module.credits,
        ModuleProgress.status,
        ModuleProgress.credits_earned,
        HAS_HIDDEN_GRADE.label("has_hidden_grade"),
    )
    .outerjoin(
        ModuleProgress,
        and_(
            ModuleProgress.module_id == Module.id,
            ModuleProgress.student_id == bindparam("student_id"),
        ),
    )
    .order_by(Module.year, Module.term, Module.code)
)


def select_student_rows(statement: Executable, student_id: str | None) -> list[Values]:
    if student_id is None:
        return []
    return fetch_rows(statement, student_id=student_id, now=get_current_time())


def get_grades(student_id: str | None) -> Values:
    rows = select_student_rows(SELECT_GRADES, student_id)
    return {
        "items": [row for row in rows if row["id"]],
        "synced_at": rows[0]["synced_at"] if rows else None,
    }


def set_grade_sync_time(synced_at: datetime) -> None:
    db.session.merge(GradeSync(id=1, synced_at=synced_at))


def get_progress(student_id: str | None) -> Values:
    items = [get_visible_progress(row) for row in select_student_rows(SELECT_PROGRESS, student_id)]
    return {"items": items, "years": [summarize_year(year, items) for year in (1, 2)]}


def get_visible_progress(row: Values) -> Values:
    # A pass or a fail would disclose the hidden grade.
    if row["has_hidden_grade"]:
        return row | {"status": ProgressStatus.IN_PROGRESS, "credits_earned": 0}
    if row["status"] is None:
        return row | {"status": ProgressStatus.NOT_STARTED, "credits_earned": 0}
    return row


def summarize_year(year: int, items: Sequence[Values]) -> Values:
    credits_earned = sum(
        item["credits_earned"]
        for item in items
        if item["year"] == year and item["status"] == ProgressStatus.PASSED
    )
    return {
        "year": year,
        "credits_earned": credits_earned,
        "credits_required": CREDITS_PER_YEAR,
        "percent": min(100, round(100 * credits_earned / CREDITS_PER_YEAR)),
    }
