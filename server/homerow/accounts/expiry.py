from sqlalchemy import delete

from homerow.accounts.models import SignInCode, SignInFailure, Token
from homerow.accounts.sign_in import CODE_LIFETIME, LOCK_WINDOW
from homerow.core.clock import get_current_time
from homerow.extensions import db


def delete_expired_credentials() -> None:
    """Delete the codes, failures and tokens that sign-in no longer reads."""
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.sent_at <= now - CODE_LIFETIME))
    db.session.execute(delete(SignInFailure).where(SignInFailure.failed_at <= now - LOCK_WINDOW))
    db.session.execute(delete(Token).where(Token.expires_at <= now))
    db.session.commit()
