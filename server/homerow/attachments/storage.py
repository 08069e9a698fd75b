"""The attachment files in UPLOAD_DIRECTORY."""

from collections.abc import Iterable
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID

from flask import current_app
from werkzeug.datastructures import FileStorage


def get_attachment_directory() -> Path:
    return current_app.config["UPLOAD_DIRECTORY"] / "attachments"


def get_file_path(attachment_id: UUID) -> Path:
    return get_attachment_directory() / str(attachment_id)


def write_file(attachment_id: UUID, file: FileStorage) -> None:
    get_attachment_directory().mkdir(mode=0o700, parents=True, exist_ok=True)
    file.save(get_file_path(attachment_id))


def delete_files(attachment_ids: Iterable[UUID]) -> None:
    """Call after the commit that deletes the rows, so that no row lacks its file."""
    for attachment_id in attachment_ids:
        get_file_path(attachment_id).unlink(missing_ok=True)


def delete_orphaned_files(stored_ids: Iterable[UUID], modified_before: datetime) -> None:
    stored_paths = set(map(get_file_path, stored_ids))
    for path in set(get_attachment_directory().glob("*")) - stored_paths:
        with suppress(FileNotFoundError):
            if path.is_file() and path.stat().st_mtime < modified_before.timestamp():
                path.unlink()
