from homerow.accounts.models import SignInFailure
from homerow.accounts.sign_in import MAX_FAILURES_PER_EMAIL
from homerow.extensions import db


def lock_email(email):
    db.session.add_all(SignInFailure(email=email) for _ in range(MAX_FAILURES_PER_EMAIL))
    db.session.commit()
