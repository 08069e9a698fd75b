from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from werkzeug.datastructures import FileStorage

from homerow.accounts.models import SignedInUser, User
from homerow.attachments.models import Attachment
from homerow.attachments.storage import delete_files, delete_orphaned_files, write_file
from homerow.attachments.validation import validate_file_size, validate_filename
from homerow.core.clock import get_current_time
from homerow.core.records import save_record
from homerow.errors import ApiError
from homerow.extensions import db

UNUSED_LIFETIME = timedelta(hours=24)
MAX_UNUSED_FILE_COUNT = 100
MAX_UNUSED_BYTES = 100 * 1024 * 1024


def store_attachment(user: SignedInUser, file: FileStorage) -> Attachment:
    filename = validate_filename(file)
    size_bytes = validate_file_size(file)
    enforce_unused_quota(user, size_bytes)
    attachment = save_record(
        Attachment(), {"uploader_id": user.id, "filename": filename, "size_bytes": size_bytes}
    )
    write_file(attachment.id, file)
    return attachment


def enforce_unused_quota(user: SignedInUser, added_bytes: int) -> None:
    # The row lock serialises the account's concurrent uploads, so each counts the previous one.
    db.session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))
    file_count, total_bytes = db.session.execute(
        select(func.count(), func.coalesce(func.sum(Attachment.size_bytes), 0)).where(
            Attachment.uploader_id == user.id, Attachment.message_id.is_(None)
        )
    ).one()
    if file_count >= MAX_UNUSED_FILE_COUNT or total_bytes + added_bytes > MAX_UNUSED_BYTES:
        raise ApiError(
            403,
            "attachment_quota_exceeded",
            f"Uploads that no message uses are limited to {MAX_UNUSED_FILE_COUNT} files"
            f" and {MAX_UNUSED_BYTES} bytes per account",
        )


def lock_unused_attachments(user: SignedInUser, attachment_ids: list[UUID]) -> Sequence[Attachment]:
    """Return the uploads for a new message, locked against other messages and the cleanup job."""
    if not attachment_ids:
        return []
    attachments = db.session.scalars(
        select(Attachment)
        .where(Attachment.id.in_(attachment_ids))
        .order_by(Attachment.uploaded_at, Attachment.id)
        .with_for_update()
    ).all()
    if any(attachment.uploader_id != user.id for attachment in attachments):
        raise ApiError(403, "attachment_forbidden", "attachmentIds has another account's upload")
    unused_ids = {attachment.id for attachment in attachments if attachment.message_id is None}
    if unused_ids != set(attachment_ids):
        message = "attachmentIds has an upload that is unknown, expired or already attached"
        raise ApiError(422, "attachment_unavailable", message)
    return attachments


def delete_unused_attachments() -> None:
    """Delete expired uploads that no message uses, commit, and delete files that have no row."""
    cutoff = get_current_time() - UNUSED_LIFETIME
    deleted_ids = db.session.scalars(
        delete(Attachment)
        .where(Attachment.message_id.is_(None), Attachment.uploaded_at < cutoff)
        .returning(Attachment.id)
    ).all()
    stored_ids = db.session.scalars(select(Attachment.id)).all()
    db.session.commit()
    delete_files(deleted_ids)
    # A recent file without a row may belong to an upload that has not committed yet.
    delete_orphaned_files(stored_ids, modified_before=cutoff)
