from datetime import datetime
from pathlib import Path
from typing import Any

from flask import current_app
from sqlalchemy import func, select

from homerow.accounts.models import Student
from homerow.college_records.findings import describe_findings
from homerow.college_records.models import ImportKind, ImportOutcome, ImportRun, ImportSource
from homerow.college_records.parser import GradeRow, ParseRequest, ProgressRow, StudentRow
from homerow.college_records.parser_process import run_parser_process
from homerow.college_records.staging import count_differences, replace_rows, stage_rows
from homerow.core.records import save_record
from homerow.core.schemas import MAX_TITLE_LENGTH, UNSTORABLE_CHARACTER
from homerow.extensions import db
from homerow.grades.models import Grade, ModuleProgress
from homerow.grades.operations import set_grade_sync_time
from homerow.modules.models import Module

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

    csv_content, report = run_parser_process(request)
    run.faults, run.fault_count = report.faults.items, report.faults.count
    run.skipped_rows, run.skipped_count = report.skipped_rows.items, report.skipped_rows.count
    if run.fault_count:
        run.outcome = ImportOutcome.REJECTED
    else:
        run.outcome = apply_rows(run, csv_content, confirm_removals)
    db.session.commit()
    return run


def create_parse_request(kind: ImportKind, path: Path) -> ParseRequest:
    modules = db.session.execute(select(Module.code, Module.id))
    return ParseRequest(
        kind=kind,
        path=path.absolute(),
        email_domain=current_app.config["COLLEGE_EMAIL_DOMAIN"],
        time_zone=current_app.config["COLLEGE_TIME_ZONE"],
        date_order=current_app.config["COLLEGE_DATE_ORDER"],
        student_ids=set(db.session.scalars(select(Student.student_id))),
        module_ids_by_code={module.code: module.id for module in modules},
    )


def apply_rows(run: ImportRun, csv_content: bytes, confirm_removals: bool) -> ImportOutcome:
    db.session.execute(select(func.pg_advisory_xact_lock(IMPORT_LOCK_KEY)))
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


def describe_failure(run: ImportRun) -> list[str]:
    """Return the reasons why run was refused, or no lines if it was not."""
    if run.outcome == ImportOutcome.UNCONFIRMED:
        return [
            f"The file would remove {run.removed_count:,} of the {run.previous_count:,} stored "
            "rows. If it is complete, import it again and confirm the removals."
        ]
    return describe_findings(run.faults, run.fault_count)
