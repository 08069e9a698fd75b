"""Sign-in to the console with the emailed code."""

from datetime import timedelta
from uuid import UUID, uuid4

from flask import (
    Blueprint,
    current_app,
    flash,
    redirect,
    render_template,
    request,
    session,
    url_for,
)
from flask.typing import ResponseReturnValue
from flask_admin.helpers import get_form_data, get_redirect_target, validate_form_on_submit
from werkzeug import Response

from homerow.accounts.routes import enforce_code_request_limit
from homerow.accounts.schemas import CodeRequestSchema, CodeVerificationSchema
from homerow.accounts.sign_in import send_sign_in_code, verify_sign_in_code
from homerow.accounts.tokens import issue_token, revoke_token
from homerow.console.forms import create_form_class
from homerow.console.wording import describe_error
from homerow.core.sessions import CONSOLE_PATH
from homerow.errors import ApiError
from homerow.extensions import db

DEVICE_COOKIE_NAME = "homerow_device"
DEVICE_COOKIE_LIFETIME = timedelta(days=365)

EmailForm = create_form_class(CodeRequestSchema, {"email": {"label": "College email"}})
CodeForm = create_form_class(
    CodeVerificationSchema, {"email": {}, "code": {"label": "Six-digit code"}}
)

blueprint = Blueprint("sign_in", __name__, url_prefix=CONSOLE_PATH)


@blueprint.route("/sign-in", methods=["GET", "POST"])
def request_code() -> ResponseReturnValue:
    form = EmailForm(get_form_data())
    if validate_form_on_submit(form):
        with form.catch_api_error("email"):
            send_code_unless_recent(form.values["email"])
            session["email"] = form.values["email"]
            return redirect(url_for(".verify_code", next=get_redirect_target("next")))
    return render_template("console/sign_in_email.html", form=form)


@blueprint.route("/sign-in/code", methods=["GET", "POST"])
def verify_code() -> ResponseReturnValue:
    if "email" not in session:
        return redirect(url_for(".request_code"))
    form = CodeForm(get_form_data(), email=session["email"])
    if validate_form_on_submit(form):
        with form.catch_api_error("code"):
            return start_session(**form.values)
    return render_template("console/sign_in_code.html", form=form)


@blueprint.post("/sign-out")
def end_session() -> Response:
    revoke_token(session.pop("token", ""))
    db.session.commit()
    return redirect(url_for(".request_code"))


def send_code_unless_recent(email: str) -> None:
    enforce_code_request_limit()
    try:
        send_sign_in_code(email)
    except ApiError as error:
        if error.code != "sign_in_code_resend_too_soon":
            raise
        flash(describe_error(error), "warning")


def start_session(email: str, code: str) -> Response:
    device_id = request.cookies.get(DEVICE_COOKIE_NAME, uuid4(), type=UUID)
    user = verify_sign_in_code(email, code, device_id)
    del session["email"]
    # Checked after the code, so that only the mailbox's owner learns whether it has staff access.
    if not user.is_staff:
        db.session.commit()
        flash(f"{email} has no staff access. Students sign in with the Homerow app.", "danger")
        return redirect(url_for(".request_code"))
    session["token"] = issue_token(user)
    db.session.commit()
    response = redirect(get_redirect_target("next") or url_for("console_overview.index_view"))
    response.set_cookie(
        DEVICE_COOKIE_NAME,
        str(device_id),
        max_age=DEVICE_COOKIE_LIFETIME,
        path=CONSOLE_PATH,
        secure=current_app.session_interface.get_cookie_secure(current_app),
        httponly=True,
        samesite="Lax",
    )
    return response
