"""Uploads that are previewed first. The file is kept under its run's ID until it is confirmed."""

from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from flask import current_app
from werkzeug.datastructures import FileStorage

from homerow.college_records.kinds import ImportKind
from homerow.college_records.models import ImportOutcome, ImportRun, ImportSource
from homerow.college_records.operations import get_modification_time, import_file
from homerow.core.clock import get_current_time

PREVIEW_LIFETIME = timedelta(minutes=30)
CONFIRMABLE_OUTCOMES = {ImportOutcome.PREVIEWED, ImportOutcome.UNCONFIRMED}


def get_preview_directory() -> Path:
    return current_app.config["UPLOAD_DIRECTORY"] / "import-previews"


def get_preview_path(run_id: UUID) -> Path:
    return get_preview_directory() / str(run_id)


def preview_upload(kind: ImportKind, file: FileStorage) -> ImportRun:
    get_preview_directory().mkdir(mode=0o700, parents=True, exist_ok=True)
    path = get_preview_path(uuid4())
    file.save(path)
    return import_upload(kind, path, file.filename, dry_run=True, confirm_removals=False)


def confirm_preview(preview: ImportRun, *, confirm_removals: bool) -> ImportRun | None:
    """Import the file of preview. Return None if it is expired, discarded or already confirmed."""
    try:
        # The rename is atomic, so only one of two concurrent confirmations gets the file.
        path = get_preview_path(preview.id).rename(get_preview_path(uuid4()))
    except FileNotFoundError:
        return None
    return import_upload(
        preview.kind, path, preview.filename, dry_run=False, confirm_removals=confirm_removals
    )


def import_upload(
    kind: ImportKind, path: Path, filename: str | None, *, dry_run: bool, confirm_removals: bool
) -> ImportRun:
    # A new modification time keeps delete_expired_previews from deleting the file mid-import.
    path.touch()
    run = import_file(
        kind,
        path,
        ImportSource.UPLOAD,
        filename=filename,
        dry_run=dry_run,
        confirm_removals=confirm_removals,
    )
    if run.outcome in CONFIRMABLE_OUTCOMES:
        path.rename(get_preview_path(run.id))
    else:
        path.unlink()
    return run


def discard_preview(run_id: UUID) -> None:
    get_preview_path(run_id).unlink(missing_ok=True)


def delete_expired_previews() -> None:
    for path in get_preview_directory().glob("*"):
        with suppress(FileNotFoundError):
            if get_modification_time(path) < get_current_time() - PREVIEW_LIFETIME:
                path.unlink()
