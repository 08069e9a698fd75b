"""Handling of a request's raw input, before any schema reads it."""

from typing import Any

from flask import Flask, Request, current_app, request
from flask_smorest import Blueprint
from marshmallow import Schema
from werkzeug.exceptions import RequestEntityTooLarge

from homerow.accounts.access import find_request_user
from homerow.errors import ApiError
from homerow.extensions import db

MULTIPART_OVERHEAD_BYTES = 16 * 1024


@Blueprint.ARGUMENTS_PARSER.location_loader("json")
def load_json_body(request: Request, schema: Schema) -> Any:
    try:
        return Blueprint.ARGUMENTS_PARSER.load_json(request, schema)
    except (RecursionError, ValueError) as error:
        message = "The JSON body exceeds the parser's nesting depth or integer length"
        raise ApiError(422, "request_malformed", message) from error


def prepare_request_body() -> None:
    """Keep a client that stalls before the end of its body from holding a database connection."""
    if request.method not in {"POST", "PUT"}:
        return
    if request.mimetype == "multipart/form-data":
        # An upload is read after its sender is authorised, so that transaction ends first.
        find_request_user()
        db.session.commit()
    else:
        buffer_request_body()


def buffer_request_body() -> None:
    max_byte_count = current_app.config["MAX_CONTENT_LENGTH"]
    # Werkzeug truncates a chunked body at the limit, so only a further byte shows an excess.
    request.max_content_length = max_byte_count + 1
    if len(request.get_data()) > max_byte_count:
        raise RequestEntityTooLarge


def set_upload_limit(max_file_bytes: int) -> None:
    """Allow the request a body of one file. Call before the body is parsed."""
    request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES


def register_request_input(app: Flask) -> None:
    """Call before registering any hook that queries the database."""
    app.before_request(prepare_request_body)
