"""Bearer tokens, stored as SHA-256 hashes."""

import hashlib
import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select

from homerow.accounts.models import SignedInUser, Student, Token, User
from homerow.core.clock import get_current_time
from homerow.core.rows import fetch_row
from homerow.extensions import db

STUDENT_TOKEN_LIFETIME = timedelta(days=90)
STAFF_TOKEN_LIFETIME = timedelta(hours=12)

SELECT_TOKEN_USER = (
    select(User.id, User.email, User.is_staff, User.created_at)
    .add_columns(Student.student_id, Student.display_name, Student.programme_year)
    .join_from(User, Token)
    .outerjoin(User.student)
    .where(Token.token_hash == bindparam("token_hash"), Token.expires_at > bindparam("now"))
)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def issue_token(user: User) -> str:
    token = secrets.token_urlsafe(32)
    lifetime = STAFF_TOKEN_LIFETIME if user.is_staff else STUDENT_TOKEN_LIFETIME
    expires_at = get_current_time() + lifetime
    db.session.add(Token(token_hash=hash_token(token), user_id=user.id, expires_at=expires_at))
    return token


def find_token_user(token: str) -> SignedInUser | None:
    row = fetch_row(SELECT_TOKEN_USER, token_hash=hash_token(token), now=get_current_time())
    return SignedInUser(**row) if row else None


def list_valid_token_hashes(user_id: UUID) -> Sequence[str]:
    return db.session.scalars(
        select(Token.token_hash).where(
            Token.user_id == user_id, Token.expires_at > get_current_time()
        )
    ).all()


def revoke_token(token: str) -> None:
    db.session.execute(delete(Token).where(Token.token_hash == hash_token(token)))


def revoke_user_tokens(user_id: UUID) -> None:
    db.session.execute(delete(Token).where(Token.user_id == user_id))
