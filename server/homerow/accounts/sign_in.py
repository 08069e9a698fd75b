"""Sign-in by emailed one-time code."""

import hmac
import math
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from flask import current_app
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from homerow.accounts.models import KnownDevice, SignInCode, SignInFailure, User
from homerow.accounts.operations import get_or_create_user, validate_college_domain
from homerow.core.clock import get_current_time
from homerow.core.mail import send_mail
from homerow.errors import ApiError
from homerow.extensions import db

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=60)
MAX_FAILURES_PER_CODE = 5
MAX_FAILURES_PER_EMAIL = 20
LOCK_WINDOW = timedelta(hours=24)


def compute_code_hmac(email: str, code: str) -> str:
    secret_key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(secret_key, f"{email}:{code}".encode(), "sha256").hexdigest()


def count_seconds_until(timestamp: datetime) -> int:
    return math.ceil((timestamp - get_current_time()).total_seconds())


def send_sign_in_code(email: str) -> None:
    """Replace the email's code, commit, and mail the new code."""
    validate_college_domain(email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hmac = compute_code_hmac(email, code)
    store_code(email, code_hmac)
    db.session.commit()
    try:
        send_mail(email, "Your Homerow sign-in code", "sign_in_code", code=code)
    except ApiError:
        # Delete the unsent code, so that a failed send starts no resend delay.
        db.session.execute(delete(SignInCode).filter_by(email=email, code_hmac=code_hmac))
        db.session.commit()
        raise


def store_code(email: str, code_hmac: str) -> None:
    now = get_current_time()
    values = {"code_hmac": code_hmac, "sent_at": now, "failed_attempt_count": 0}
    stored_email = db.session.scalar(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(
            index_elements=[SignInCode.email],
            set_=values,
            where=SignInCode.sent_at <= now - RESEND_DELAY,
        )
        .returning(SignInCode.email)
    )
    if stored_email is None:
        sent_at = db.session.get_one(SignInCode, email).sent_at
        raise ApiError(
            429,
            "sign_in_code_resend_too_soon",
            f"A code was sent to this email less than {RESEND_DELAY.seconds} seconds ago",
            retry_after_seconds=count_seconds_until(sent_at + RESEND_DELAY),
        )


def verify_sign_in_code(email: str, code: str, device_id: UUID | None) -> User:
    """Consume the email's code and return its user, who is created at the first sign-in."""
    validate_college_domain(email)
    # The row lock serialises concurrent guesses, so each sees the counts of the previous one.
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if device_id is None or db.session.get(KnownDevice, (email, device_id)) is None:
        enforce_email_lock(email)
    if stored_code and stored_code.failed_attempt_count >= MAX_FAILURES_PER_CODE:
        message = f"The code has had {MAX_FAILURES_PER_CODE} incorrect attempts"
        raise ApiError(422, "sign_in_code_attempts_exceeded", message)
    if stored_code is None or stored_code.sent_at + CODE_LIFETIME <= get_current_time():
        raise ApiError(422, "sign_in_code_expired", "The email has no unexpired, unused code")
    if not hmac.compare_digest(stored_code.code_hmac, compute_code_hmac(email, code)):
        stored_code.failed_attempt_count += 1
        db.session.add(SignInFailure(email=email))
        # Commit before raising, because the failed request's transaction is rolled back.
        db.session.commit()
        raise ApiError(422, "sign_in_code_incorrect", "The code is incorrect")

    db.session.delete(stored_code)
    if device_id:
        db.session.merge(KnownDevice(email=email, device_id=device_id))
    return get_or_create_user(email)


def enforce_email_lock(email: str) -> None:
    oldest_counted_failure_at = db.session.scalar(
        select(SignInFailure.failed_at)
        .where(SignInFailure.email == email)
        .where(SignInFailure.failed_at > get_current_time() - LOCK_WINDOW)
        .order_by(SignInFailure.failed_at.desc())
        .offset(MAX_FAILURES_PER_EMAIL - 1)
        .limit(1)
    )
    if oldest_counted_failure_at:
        raise ApiError(
            429,
            "sign_in_locked",
            f"The email has had {MAX_FAILURES_PER_EMAIL} incorrect codes in 24 hours",
            retry_after_seconds=count_seconds_until(oldest_counted_failure_at + LOCK_WINDOW),
        )


def list_locked_emails() -> Sequence[str]:
    return db.session.scalars(
        select(SignInFailure.email)
        .where(SignInFailure.failed_at > get_current_time() - LOCK_WINDOW)
        .group_by(SignInFailure.email)
        .having(func.count() >= MAX_FAILURES_PER_EMAIL)
        .order_by(SignInFailure.email)
    ).all()


def clear_email_lock(email: str) -> None:
    db.session.execute(delete(SignInFailure).where(SignInFailure.email == email))
