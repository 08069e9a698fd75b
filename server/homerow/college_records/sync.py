"""The scheduled import of the files in COLLEGE_EXPORT_DIRECTORY."""

from datetime import datetime, timedelta
from pathlib import Path
from typing import NamedTuple

from flask import current_app
from sqlalchemy import ColumnElement, func, select

from homerow.college_records.findings import Finding
from homerow.college_records.kinds import ImportKind
from homerow.college_records.models import (
    FAILED_OUTCOMES,
    ImportOutcome,
    ImportRun,
    ImportSource,
)
from homerow.college_records.operations import describe_failure, get_modification_time, import_file
from homerow.core.clock import get_current_time
from homerow.core.mail import send_mail
from homerow.extensions import db

MIN_FILE_AGE = timedelta(minutes=1)
SYNC_LOCK_KEY = func.hashtext("college_records.sync")
IS_SYNC_RUN = ImportRun.source == ImportSource.SYNC


class ExportFile(NamedTuple):
    modified_at: datetime
    path: Path


def sync_export_directory() -> None:
    """Import each new export once, and mail each failure once. Commits."""
    directory = current_app.config["COLLEGE_EXPORT_DIRECTORY"]
    if not directory:
        return
    # The lock has its own connection, so that it outlasts the session's commits.
    with db.engine.begin() as connection:
        if connection.scalar(select(func.pg_try_advisory_xact_lock(SYNC_LOCK_KEY))):
            import_new_exports(Path(directory))
            mail_failures()


def import_new_exports(directory: Path) -> None:
    for kind in ImportKind:
        try:
            export = find_export(directory, kind)
        except OSError as error:
            log_unreadable_directory(directory, kind, error)
            return
        if export is None:
            continue
        if get_current_time() - export.modified_at < MIN_FILE_AGE:
            # The file may be incomplete, and the later kinds depend on it.
            return
        run = find_export_run(kind, export) or import_file(
            kind, export.path, ImportSource.SYNC, file_modified_at=export.modified_at
        )
        if kind == ImportKind.GRADES and is_unresolved_failure(run):
            # Only a stored unreleased grade hides a module's result, so progress would disclose it.
            return


def find_export(directory: Path, kind: ImportKind) -> ExportFile | None:
    """Return the newer of <kind>.csv and <kind>.xlsx."""
    exports = [
        ExportFile(get_modification_time(path), path)
        for path in directory.iterdir()
        if path.name.lower() in {f"{kind}.csv", f"{kind}.xlsx"}
    ]
    return max(exports, default=None)


def find_latest_run(*conditions: ColumnElement[bool]) -> ImportRun | None:
    statement = select(ImportRun).where(ImportRun.outcome != ImportOutcome.UNFINISHED, *conditions)
    return db.session.scalar(statement.order_by(ImportRun.started_at.desc()).limit(1))


def find_export_run(kind: ImportKind, export: ExportFile) -> ImportRun | None:
    """Return the run that has already read this version of the file."""
    return find_latest_run(ImportRun.kind == kind, ImportRun.file_modified_at == export.modified_at)


def is_unresolved_failure(run: ImportRun) -> bool:
    return run.outcome in FAILED_OUTCOMES and not find_latest_run(
        ImportRun.kind == run.kind,
        ImportRun.outcome == ImportOutcome.APPLIED,
        ImportRun.started_at > run.started_at,
    )


def log_unreadable_directory(directory: Path, kind: ImportKind, error: OSError) -> None:
    message = f"The export directory can't be read: {error.strerror}."
    faults = [Finding(row=None, column=None, message=message)]
    latest_run = find_latest_run(IS_SYNC_RUN)
    if latest_run is None or latest_run.faults != faults:
        db.session.add(
            ImportRun(
                kind=kind,
                source=ImportSource.SYNC,
                filename=directory.name,
                outcome=ImportOutcome.REJECTED,
                faults=faults,
                fault_count=len(faults),
            )
        )


def mail_failures() -> None:
    """Mail the failures that no earlier sync has mailed. An SMTP error leaves them for the next."""
    runs = db.session.scalars(
        select(ImportRun).where(
            IS_SYNC_RUN,
            ImportRun.outcome.in_(FAILED_OUTCOMES),
            ImportRun.failure_mailed_at.is_(None),
        )
    ).all()
    db.session.commit()
    for run in runs:
        send_mail(
            current_app.config["DEPARTMENT_EMAIL"],
            f"Homerow didn't import {run.filename}",
            "import_failure",
            run=run,
            reasons=describe_failure(run),
        )
        run.failure_mailed_at = get_current_time()
        db.session.commit()
