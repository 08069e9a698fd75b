from flask import current_app
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from homerow.accounts.models import SignedInUser, User
from homerow.accounts.tokens import revoke_user_tokens
from homerow.errors import ApiError
from homerow.extensions import db


def validate_college_domain(email: str) -> None:
    college_domain = current_app.config["COLLEGE_EMAIL_DOMAIN"]
    if email.partition("@")[2] != college_domain:
        raise ApiError(400, "email_domain_not_allowed", f"email must end with @{college_domain}")


def get_or_create_user(email: str) -> User:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(select(User).where(User.email == email)).one()


def grant_staff_access(email: str) -> None:
    validate_college_domain(email)
    user = get_or_create_user(email)
    if not user.is_staff:
        user.is_staff = True
        # Existing tokens have the longer student lifetime.
        revoke_user_tokens(user.id)


def revoke_staff_access(email: str) -> None:
    user = db.session.scalar(select(User).where(User.email == email, User.is_staff))
    if user is None:
        raise ApiError(404, "not_found", f"No staff account has email={email}")
    user.is_staff = False
    revoke_user_tokens(user.id)


def revoke_colleague_access(user: SignedInUser, email: str) -> None:
    """Revoke the access of email only if user keeps theirs, so that one staff account remains."""
    # The row locks serialise two accounts that revoke each other concurrently.
    staff_emails = db.session.scalars(
        select(User.email).where(User.is_staff).order_by(User.id).with_for_update(key_share=True)
    )
    if user.email not in set(staff_emails) - {email}:
        raise ApiError(403, "own_access_required", "An account cannot revoke its own staff access")
    revoke_staff_access(email)
