"""Bearer tokens, stored as SHA-256 hashes."""

import hashlib
import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select

from homerow.accounts.models import Token, User
from homerow.core.clock import get_current_time
from homerow.extensions import db

STUDENT_TOKEN_LIFETIME = timedelta(days=90)
STAFF_TOKEN_LIFETIME = timedelta(hours=12)

# Built once, because every signed-in request runs it.
SELECT_TOKEN_USER = (
    select(User)
    .join(Token)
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


def find_token_user(token: str) -> User | None:
    parameters = {"token_hash": hash_token(token), "now": get_current_time()}
    return db.session.scalar(SELECT_TOKEN_USER, parameters)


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
