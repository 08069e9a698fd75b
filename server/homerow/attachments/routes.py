from functools import wraps
from typing import Any
from uuid import UUID

from flask import Response, send_from_directory
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from homerow.accounts.access import View, require_user
from homerow.accounts.models import SignedInUser
from homerow.attachments.downloads import create_download_url, get_signed_attachment
from homerow.attachments.models import Attachment
from homerow.attachments.operations import store_attachment
from homerow.attachments.schemas import (
    AttachmentSchema,
    AttachmentUploadSchema,
    DownloadQuerySchema,
    DownloadUrlSchema,
)
from homerow.attachments.storage import get_attachment_directory
from homerow.attachments.validation import MAX_FILE_BYTES, AttachmentTooLargeError
from homerow.core.openapi import document_errors
from homerow.core.request_input import set_upload_limit
from homerow.core.schemas import Values
from homerow.extensions import db

blueprint = Blueprint("attachments", __name__)


def allow_file_body(view: View) -> View:
    """Raise the request body limit to one file, before view parses the body."""

    @wraps(view)
    def call_view(*args: Any, **kwargs: Any) -> Any:
        set_upload_limit(MAX_FILE_BYTES)
        try:
            return view(*args, **kwargs)
        except RequestEntityTooLarge as error:
            raise AttachmentTooLargeError from error

    return call_view


@blueprint.post("/attachments")
@require_user
@allow_file_body
@blueprint.arguments(AttachmentUploadSchema, location="files", as_kwargs=True)
@blueprint.response(201, AttachmentSchema)
@document_errors(403)
def upload_attachment(user: SignedInUser, file: FileStorage) -> Attachment:
    """Upload a file of up to 10 MB, which expires unless a message uses it within 24 hours"""
    attachment = store_attachment(user, file)
    db.session.commit()
    return attachment


@blueprint.get("/attachments/<uuid:id>/url")
@require_user
@blueprint.response(200, DownloadUrlSchema)
@document_errors(403)
def get_download_url(user: SignedInUser, id: UUID) -> Values:
    """Get a download URL that lasts 5 minutes"""
    return {"url": create_download_url(user, id)}


@blueprint.get("/attachments/<uuid:id>/content")
@blueprint.arguments(DownloadQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="*/*")
@document_errors(403)
def download_attachment(id: UUID, signature: str) -> Response:
    """Download a file through its signed URL"""
    attachment = get_signed_attachment(id, signature)
    response = send_from_directory(
        get_attachment_directory(),
        str(attachment.id),
        as_attachment=True,
        download_name=attachment.filename,
        conditional=False,
    )
    response.headers["Cache-Control"] = "no-store"
    return response
