"""Signed download URLs, which work in a browser that sends no bearer token."""

from uuid import UUID

from flask import current_app
from itsdangerous import BadData, TimestampSigner
from sqlalchemy import bindparam, select

from homerow.accounts.models import SignedInUser
from homerow.attachments.models import Attachment
from homerow.core.records import RecordNotFoundError, get_record
from homerow.errors import ApiError
from homerow.extensions import db
from homerow.tickets.models import Ticket, TicketMessage

URL_LIFETIME_SECONDS = 5 * 60

SELECT_UPLOADER_AND_TICKET = (
    select(Attachment.uploader_id, Ticket)
    .outerjoin_from(Attachment, TicketMessage)
    .outerjoin(Ticket)
    .where(Attachment.id == bindparam("id"))
)


def create_signer(attachment_id: UUID) -> TimestampSigner:
    return TimestampSigner(current_app.config["SECRET_KEY"], salt=f"attachment:{attachment_id}")


def create_download_url(user: SignedInUser, attachment_id: UUID) -> str:
    """An attached file has the readers of its ticket; an unused one has only its uploader."""
    row = db.session.execute(SELECT_UPLOADER_AND_TICKET, {"id": attachment_id}).first()
    if row is None:
        raise RecordNotFoundError(Attachment, attachment_id)
    uploader_id, ticket = row
    is_readable = ticket.is_readable_by(user) if ticket else uploader_id == user.id
    if not is_readable:
        message = f"Attachment id={attachment_id} belongs to another account"
        raise ApiError(403, "attachment_forbidden", message)
    signature = create_signer(attachment_id).sign("download").decode()
    public_url = current_app.config["PUBLIC_URL"]
    return f"{public_url}/attachments/{attachment_id}/content?signature={signature}"


def get_signed_attachment(attachment_id: UUID, signature: str) -> Attachment:
    try:
        create_signer(attachment_id).unsign(signature, max_age=URL_LIFETIME_SECONDS)
    except BadData:
        message = f"signature is invalid or more than {URL_LIFETIME_SECONDS} seconds old"
        raise ApiError(403, "attachment_url_invalid", message) from None
    return get_record(Attachment, attachment_id)
