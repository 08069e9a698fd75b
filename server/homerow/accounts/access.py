"""Identification of the caller of a request."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import Request, request, session
from flask_login import current_user
from flask_smorest import Blueprint

from homerow.accounts.models import SignedInUser
from homerow.accounts.tokens import find_token_user
from homerow.core.openapi import BEARER_SECURITY
from homerow.core.sessions import is_console_request
from homerow.errors import ApiError

View = Callable[..., Any]


def get_request_token(request: Request) -> str:
    """Return the session's token under /console and the bearer token elsewhere, or ""."""
    if is_console_request(request):
        return session.get("token", "")
    # request.authorization raises ValueError for Basic credentials that are not ASCII.
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return token.strip() if scheme.lower() == "bearer" else ""


def load_user_from_request(request: Request) -> SignedInUser | None:
    token = get_request_token(request)
    return find_token_user(token) if token else None


def find_request_user() -> SignedInUser | None:
    user = current_user._get_current_object()
    return user if user.is_authenticated else None


def get_signed_in_user() -> SignedInUser:
    user = find_request_user()
    if user is None:
        raise ApiError(401, "unauthorized", "The bearer token is missing, expired or revoked")
    return user


def get_optional_user() -> SignedInUser | None:
    """Return None for a guest. An invalid token is a 401, so it never acts as a guest."""
    return get_signed_in_user() if "Authorization" in request.headers else None


def get_staff_user() -> SignedInUser:
    user = get_signed_in_user()
    if not user.is_staff:
        raise ApiError(403, "staff_required", "The account has no staff access")
    return user


def inject_user(
    view: View, get_user: Callable[[], SignedInUser | None], security: list[Any]
) -> View:
    @wraps(view)
    def call_view(*args: Any, **kwargs: Any) -> Any:
        return view(*args, user=get_user(), **kwargs)

    return Blueprint.doc(security=security)(call_view)


def require_user(view: View) -> View:
    """Pass the signed-in user to view as the keyword argument `user`."""
    return inject_user(view, get_signed_in_user, [BEARER_SECURITY])


def allow_guest(view: View) -> View:
    """Pass the signed-in user, or None for a guest, to view as the keyword argument `user`."""
    return inject_user(view, get_optional_user, [{}, BEARER_SECURITY])
