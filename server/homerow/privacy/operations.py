from uuid import UUID

from sqlalchemy import delete, select

from homerow.accounts.models import KnownDevice, SignedInUser, User
from homerow.accounts.tokens import revoke_user_tokens
from homerow.attachments.storage import delete_files
from homerow.errors import ApiError
from homerow.extensions import db
from homerow.feedback.operations import anonymize_user_feedback
from homerow.notifications.preferences import delete_preferences
from homerow.tasks.operations import delete_personal_tasks
from homerow.tickets.operations import delete_user_tickets


def delete_user_data(user: User | SignedInUser, request_device_id: UUID | None = None) -> None:
    """Delete what templates/privacy.html promises: the rows, a commit, and then the files."""
    revoke_user_tokens(user.id)
    delete_personal_tasks(user.id)
    attachment_ids = delete_user_tickets(user.id)
    anonymize_user_feedback(user.id)
    for device_id in db.session.scalars(
        delete(KnownDevice).where(KnownDevice.email == user.email).returning(KnownDevice.device_id)
    ):
        delete_preferences(device_id)
    if request_device_id:
        delete_preferences(request_device_id)
    db.session.commit()
    delete_files(attachment_ids)


def delete_data_by_email(email: str) -> None:
    user = db.session.scalar(select(User).where(User.email == email))
    if user is None:
        raise ApiError(404, "not_found", f"No account has email={email}")
    delete_user_data(user)
