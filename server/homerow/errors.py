"""The API's error format: {"code", "message", "fieldErrors"?}. The console gets a page instead."""

from typing import Any

from flask import Flask, Response, current_app, jsonify, render_template, request
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException

from homerow.core.sessions import is_console_request

FieldErrors = dict[str, list[str]]

HTTP_ERROR_CODES = {
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    500: "internal_error",
}


class ApiError(Exception):
    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        field_errors: FieldErrors | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.retry_after_seconds = retry_after_seconds


class InvalidFieldsError(ApiError):
    def __init__(self, field_errors: FieldErrors) -> None:
        message = f"Invalid fields: {', '.join(field_errors)}"
        super().__init__(422, "validation_failed", message, field_errors=field_errors)


def flatten_field_errors(messages: dict[Any, Any], prefix: str = "") -> FieldErrors:
    """Convert marshmallow's nested messages to dotted paths such as "options.0.label"."""
    field_errors: FieldErrors = {}
    for name, value in messages.items():
        if isinstance(value, dict):
            field_errors |= flatten_field_errors(value, f"{prefix}{name}.")
        else:
            field_errors[f"{prefix}{name}"] = value
    return field_errors


def render_error(error: ApiError) -> Response:
    if is_console_request(request):
        return Response(render_template("console/error.html", status=error.status))
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.field_errors:
        body["fieldErrors"] = error.field_errors
    return jsonify(body)


def handle_api_error(error: ApiError) -> Response:
    response = render_error(error)
    response.status_code = error.status
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(max(1, error.retry_after_seconds))
    return response


def handle_http_exception(error: HTTPException) -> Response:
    # webargs attaches {location: messages} for the one request location that failed validation.
    if messages_by_location := getattr(error, "data", {}).get("messages"):
        (messages,) = messages_by_location.values()
        if isinstance(messages, dict):
            return handle_api_error(InvalidFieldsError(flatten_field_errors(messages)))
        return handle_api_error(ApiError(422, "request_malformed", messages[0]))

    # Status 400 is reserved for a wrong email domain.
    status = 422 if error.code == 400 else error.code or 500
    code = HTTP_ERROR_CODES.get(status, "request_malformed")
    response = handle_api_error(ApiError(status, code, error.description or error.name))
    response.allow.update(getattr(error, "valid_methods", None) or [])
    return response


def handle_database_error(error: Exception) -> Response:
    current_app.logger.error("Database unavailable: %s", error)
    return handle_api_error(ApiError(503, "database_unavailable", "The database is unavailable"))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(exc.OperationalError, handle_database_error)
    app.register_error_handler(exc.TimeoutError, handle_database_error)
