"""Staff's wording for the messages of marshmallow, Flask-Admin and the operations."""

import re

from flask import current_app

from homerow.errors import ApiError

REPLACEMENTS_BY_PATTERN = {
    r"Missing data for required field\.": "This can't be left empty.",
    r"Length must be between [01] and (\d+)\.": r"Use \1 characters or fewer.",
    r"Length must be between (\d+) and (\d+)\.": r"Enter between \1 and \2.",
    r"Longer than maximum length (\d+)\.": r"Enter no more than \1.",
    r"Must be greater than or equal to (.+) and less than or equal to (.+)\.": (
        r"Must be from \1 to \2."
    ),
    r"Not a valid integer value\.": "Enter a whole number.",
    r"Not a valid date value\.": "Enter a full date.",
    r"Not a valid datetime value\.": "Enter a full date and time.",
    r"Not a valid choice\.|Invalid [Cc]hoice.*|No record has this ID\.": "Choose from the list.",
    r"Record was successfully (created|saved)\.": "Saved.",
    r"Record was successfully deleted\.": "Deleted.",
    r"Record does not exist\.": "That item has been deleted.",
    r"Failed to (create|save) record\.": "Nothing was saved. Check the marked fields.",
}

MESSAGES_BY_ERROR_CODE = {
    "email_domain_not_allowed": "Use a college address that ends with @{domain}.",
    "mail_unavailable": "The code couldn't be emailed. Try again in a moment.",
    "rate_limit_exceeded": "Too many codes have been requested from this network. Try again later.",
    "sign_in_code_resend_too_soon": "A code was sent less than a minute ago. Use that one.",
    "sign_in_code_incorrect": "That code isn't right. Check the latest email.",
    "sign_in_code_expired": "That code has expired. Send a new one.",
    "sign_in_code_attempts_exceeded": "Too many wrong tries. Send a new code.",
    "sign_in_locked": "Too many wrong codes. Ask a colleague to unlock you, or try again tomorrow.",
    "own_access_required": "You can't remove your own access. Ask a colleague to do it.",
}

DELETE_REFUSALS_BY_TABLE = {
    "attendance_records": "it has attendance records. Edit it and tick Archived instead",
    "check_ins": "students have checked in to it",
    "votes": "students have voted in it",
    "grades": "it has grades",
    "module_progress": "it has progress records",
}


def reword_message(message: str) -> str:
    for pattern, replacement in REPLACEMENTS_BY_PATTERN.items():
        if match := re.fullmatch(pattern, message):
            return match.expand(replacement)
    return message


def describe_error(error: ApiError) -> str:
    """Return staff's wording for error. An error without one is re-raised for the error page."""
    if error.code not in MESSAGES_BY_ERROR_CODE:
        raise error
    domain = current_app.config["COLLEGE_EMAIL_DOMAIN"]
    return MESSAGES_BY_ERROR_CODE[error.code].format(domain=domain)


def describe_refused_delete(noun: str, referencing_table: str) -> str:
    reason = DELETE_REFUSALS_BY_TABLE.get(referencing_table, "other records use it")
    return f"This {noun} can't be deleted, because {reason}."
