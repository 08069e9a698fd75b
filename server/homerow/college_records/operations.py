from datetime import UTC, datetime
from pathlib import Path
from typing import Any
from uuid import UUID

from flask import current_app
from sqlalchemy import func, select

from homerow.accounts.models import Student
from homerow.college_records.findings import describe_findings
from homerow.college_records.holds import list_held_results, update_result_holds
from homerow.college_records.kinds import ImportKind
from homerow.college_records.models import ImportOutcome, ImportRun, ImportSource
from homerow.college_records.parser import GradeRow, ParseRequest, ProgressRow, StudentRow
from homerow.college_records.parser_process import run_parser_process
from homerow.college_records.staging import count_differences, replace_rows, stage_rows
from homerow.core.clock import get_current_time
from homerow.core.pagination import Page, select_page
from homerow.core.records import save_record
from homerow.core.schemas import MAX_TITLE_LENGTH, UNSTORABLE_CHARACTER
from homerow.errors import ApiError
from homerow.extensions import db
from homerow.grades.models import Grade, ModuleProgress
from homerow.grades.operations import set_grade_sync_time
from homerow.modules.models import CREDITS_PER_YEAR, Module

IMPORT_LOCK_KEY = func.hashtext("college_records.import")
TABLES_AND_COLUMN_NAMES: dict[ImportKind, tuple[Any, tuple[str, ...]]] = {
    ImportKind.STUDENTS: (Student.__table__, StudentRow._fields),
    ImportKind.GRADES: (Grade.__table__, GradeRow._fields),
    ImportKind.PROGRESS: (ModuleProgress.__table__, ProgressRow._fields),
}


def import_file(
    kind: ImportKind,
    path: Path,
    source: ImportSource,
    *,
    filename: str | None = None,
    file_modified_at: datetime | None = None,
    dry_run: bool = False,
    confirm_removals: bool = False,
) -> ImportRun:
    """Replace every record of kind with the rows at path, or change nothing, and return the run.

    Commits twice: the log entry first, so that it survives a killed process and no connection is
    held during parsing, and then the records together with the outcome.
    """
    request = create_parse_request(kind, path)
    run = ImportRun(
        kind=kind,
        source=source,
        filename=UNSTORABLE_CHARACTER.sub("", filename or path.name)[:MAX_TITLE_LENGTH],
        file_modified_at=file_modified_at,
        is_dry_run=dry_run,
    )
    db.session.add(run)
    db.session.commit()

    try:
        csv_content, report = run_parser_process(request)
    except InterruptedError as error:
        raise ApiError(503, "import_interrupted", "A shutdown interrupted the import") from error
    if file_modified_at and get_modification_time(path) != file_modified_at:
        report.faults.add_finding("The file was rewritten while it was being read.")
    db.session.execute(select(func.pg_advisory_xact_lock(IMPORT_LOCK_KEY)))
    if not request.module_ids_by_code.items() <= lock_module_ids().items():
        report.faults.add_finding("A module was changed during the import. Import the file again.")
    run.faults, run.fault_count = report.faults.items, report.faults.count
    run.skipped_rows, run.skipped_count = report.skipped_rows.items, report.skipped_rows.count
    if run.fault_count:
        run.outcome = ImportOutcome.REJECTED
    else:
        run.outcome = apply_rows(run, csv_content, confirm_removals)
    if kind == ImportKind.GRADES:
        update_result_holds(run.outcome, report)
    db.session.commit()
    return run


def get_modification_time(path: Path) -> datetime:
    return datetime.fromtimestamp(path.stat().st_mtime, UTC)


def lock_module_ids() -> dict[str, UUID]:
    """Return the module IDs by code, and block their deletion until the transaction ends."""
    statement = select(Module.code, Module.id).with_for_update(read=True, key_share=True)
    return {module.code: module.id for module in db.session.execute(statement)}


def create_parse_request(kind: ImportKind, path: Path) -> ParseRequest:
    return ParseRequest(
        kind=kind,
        path=path.absolute(),
        email_domain=current_app.config["COLLEGE_EMAIL_DOMAIN"],
        current_time=get_current_time(),
        time_zone=current_app.config["COLLEGE_TIME_ZONE"],
        date_order=current_app.config["COLLEGE_DATE_ORDER"],
        max_credits=CREDITS_PER_YEAR,
        student_ids=set(db.session.scalars(select(Student.student_id))),
        module_ids_by_code=lock_module_ids(),
        held_results=list_held_results() if kind == ImportKind.PROGRESS else frozenset(),
    )


def apply_rows(run: ImportRun, csv_content: bytes, confirm_removals: bool) -> ImportOutcome:
    table, column_names = TABLES_AND_COLUMN_NAMES[run.kind]
    staged = stage_rows(table, column_names, csv_content)
    save_record(run, count_differences(table, staged))
    if run.is_dry_run:
        return ImportOutcome.PREVIEWED
    if run.needs_confirmation and not confirm_removals:
        return ImportOutcome.UNCONFIRMED
    replace_rows(table, staged)
    if run.kind == ImportKind.GRADES:
        set_grade_sync_time(run.file_modified_at or run.started_at)
    return ImportOutcome.APPLIED


def list_import_runs(cursor: str | None) -> Page:
    return select_page(select(ImportRun), [ImportRun.started_at, ImportRun.id], cursor)


def describe_failure(run: ImportRun) -> list[str]:
    """Return the reasons why run was refused, or no lines if it was not."""
    if run.outcome == ImportOutcome.UNCONFIRMED:
        return [
            f"The file would remove {run.removed_count:,} of the {run.previous_count:,} stored "
            "rows. If it is complete, import it again and confirm the removals."
        ]
    return describe_findings(run.faults, run.fault_count)
