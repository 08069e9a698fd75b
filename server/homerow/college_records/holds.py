"""Holds on module results whose grades an import read but did not store.

A stored unreleased grade hides its module's result from the student. A skipped or refused one
cannot, so a hold makes progress imports store that module as in progress instead.
"""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from homerow.college_records.models import FAILED_OUTCOMES, ImportOutcome, ResultHold
from homerow.college_records.parser import ParseReport, ResultKey
from homerow.extensions import db


def list_held_results() -> set[ResultKey]:
    rows = db.session.execute(select(ResultHold.student_id, ResultHold.module_code))
    return {ResultKey(*row) for row in rows}


def update_result_holds(outcome: ImportOutcome, report: ParseReport) -> None:
    """Record the outcome of a grades import. An applied one replaces every earlier hold."""
    if outcome == ImportOutcome.APPLIED:
        db.session.execute(delete(ResultHold))
        insert_holds(report.unmatched_results)
    elif outcome in FAILED_OUTCOMES:
        insert_holds(report.unmatched_results | report.unreleased_results)


def insert_holds(keys: set[ResultKey]) -> None:
    if keys:
        rows = [key._asdict() for key in keys]
        db.session.execute(insert(ResultHold).on_conflict_do_nothing(), rows)
