"""Handling of a request's raw input, before any schema reads it."""

from flask import Flask, request

from homerow.accounts.access import find_request_user
from homerow.extensions import db


def prepare_request_body() -> None:
    """Keep a client that stalls before the end of its body from holding a database connection."""
    if request.method not in {"POST", "PUT"}:
        return
    if request.mimetype == "multipart/form-data":
        # An upload is read after its sender is authorised, so that transaction ends first.
        find_request_user()
        db.session.commit()
    else:
        request.get_data()


def register_request_input(app: Flask) -> None:
    """Call before registering any hook that queries the database."""
    app.before_request(prepare_request_body)
