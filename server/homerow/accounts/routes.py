from uuid import UUID

from flask import request
from flask_smorest import Blueprint
from limits import parse

from homerow.accounts.access import get_request_token, require_user
from homerow.accounts.models import SignedInUser
from homerow.accounts.schemas import (
    CodeRequestSchema,
    CodeVerificationSchema,
    OptionalDeviceHeaderSchema,
    SessionSchema,
    UserSchema,
)
from homerow.accounts.sign_in import send_sign_in_code, verify_sign_in_code
from homerow.accounts.tokens import issue_token, revoke_token
from homerow.core.openapi import document_errors
from homerow.core.rate_limits import enforce_address_limit
from homerow.core.schemas import Values
from homerow.extensions import db

CODE_REQUESTS_PER_ADDRESS = parse("3000/hour")

blueprint = Blueprint("accounts", __name__)


def enforce_code_request_limit() -> None:
    enforce_address_limit(CODE_REQUESTS_PER_ADDRESS, "code_requests")


@blueprint.post("/auth/request-code")
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
@document_errors(400)
def request_code(email: str) -> None:
    """Email a sign-in code"""
    enforce_code_request_limit()
    send_sign_in_code(email)


@blueprint.post("/auth/verify")
@blueprint.arguments(OptionalDeviceHeaderSchema, location="headers", as_kwargs=True)
@blueprint.arguments(CodeVerificationSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
@document_errors(400)
def verify_code(email: str, code: str, device_id: UUID | None = None) -> Values:
    """Exchange a sign-in code for a bearer token"""
    user = verify_sign_in_code(email, code, device_id)
    token = issue_token(user)
    db.session.commit()
    return {"token": token, "user": user}


@blueprint.post("/auth/sign-out")
@require_user
@blueprint.response(204)
def sign_out(user: SignedInUser) -> None:
    """Revoke the request's token"""
    revoke_token(get_request_token(request))
    db.session.commit()


@blueprint.get("/me")
@require_user
@blueprint.response(200, UserSchema)
def get_account(user: SignedInUser) -> SignedInUser:
    """Read the signed-in account"""
    return user
