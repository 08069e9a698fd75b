"""The limits on an uploaded file's name, type and size."""

import os
import re
from urllib.parse import unquote

from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from homerow.errors import ApiError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_FILENAME_LENGTH = 255
ALLOWED_EXTENSIONS = (
    *("pdf", "png", "jpg", "jpeg", "heic", "heif"),
    *("txt", "log", "md", "csv"),
    *("doc", "docx", "xls", "xlsx", "ppt", "pptx", "odt", "ods", "odp"),
    "zip",
)
# Bidirectional controls are included because they can disguise the extension on screen.
CONTROL_CHARACTER = re.compile("[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
PATH_SEPARATOR = re.compile(r"[/\\]")


class AttachmentTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(413, "attachment_too_large", f"file exceeds {MAX_FILE_BYTES} bytes")


def validate_filename(file: FileStorage) -> str:
    """Return the name to display. React Native sends it percent-encoded."""
    path = CONTROL_CHARACTER.sub("", unquote(file.filename or ""))
    filename = PATH_SEPARATOR.split(path)[-1].strip()
    if len(filename) > MAX_FILENAME_LENGTH:
        message = f"filename exceeds {MAX_FILENAME_LENGTH} characters"
        raise ApiError(422, "attachment_name_too_long", message)
    # secure_filename reduces a non-Latin name to its extension, without the dot.
    extension = secure_filename(filename).rpartition(".")[2].lower()
    if extension not in ALLOWED_EXTENSIONS or not filename.lower().endswith(f".{extension}"):
        message = f"filename={filename} must have an extension in {', '.join(ALLOWED_EXTENSIONS)}"
        raise ApiError(422, "attachment_type_not_allowed", message)
    return filename


def validate_file_size(file: FileStorage) -> int:
    """Return the size in bytes."""
    size_bytes = file.stream.seek(0, os.SEEK_END)
    file.stream.seek(0)
    if size_bytes > MAX_FILE_BYTES:
        raise AttachmentTooLargeError
    if size_bytes == 0:
        raise ApiError(422, "attachment_empty", "file has 0 bytes")
    return size_bytes
