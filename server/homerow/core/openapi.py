"""The OpenAPI description, including the error responses of every operation."""

from collections.abc import Callable
from typing import Any

from apispec import BasePlugin
from flask import Flask
from flask_smorest import Api, Blueprint
from marshmallow import fields

from homerow.core.schemas import CamelCaseSchema

ERROR_DESCRIPTIONS = {
    400: "The email is outside the college domain",
    401: "The token is missing or invalid",
    403: "The request is refused",
    404: "The record does not exist",
    409: "The request duplicates or conflicts with a stored record",
    413: "The request body is too large",
    422: "The request is invalid",
    429: "A rate limit is exceeded; Retry-After gives the delay in seconds",
    503: "The database or the SMTP server is unavailable",
}
BEARER_SECURITY: dict[str, list[str]] = {"bearerToken": []}


class ErrorSchema(CamelCaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))


def document_errors(*statuses: int) -> Callable[..., Any]:
    """Document error statuses that list_implied_errors cannot derive from the route."""
    return Blueprint.doc(responses={status: f"Error{status}" for status in statuses})


def list_implied_errors(path: str, method: str, operation: dict[str, Any]) -> list[int]:
    is_implied_by_status = {
        401: "security" in operation,
        403: path.startswith("/admin/"),
        404: "{" in path,
        413: "requestBody" in operation,
        422: "requestBody" in operation or "parameters" in operation,
        429: method != "get",
        503: True,
    }
    return [status for status, is_implied in is_implied_by_status.items() if is_implied]


class ImpliedErrorsPlugin(BasePlugin):
    def operation_helper(
        self, path: str | None = None, operations: dict | None = None, **kwargs: Any
    ) -> None:
        for method, operation in (operations or {}).items():
            if str(path).startswith("/admin/"):
                operation["security"] = [BEARER_SECURITY]
            responses = {int(status): value for status, value in operation["responses"].items()}
            for status in list_implied_errors(str(path), method, operation):
                responses[status] = f"Error{status}"
            operation["responses"] = dict(sorted(responses.items()))


class HomerowApi(Api):
    ERROR_SCHEMA = ErrorSchema
    DEFAULT_ERROR_RESPONSE_NAME = None


def create_api(app: Flask) -> Api:
    api = HomerowApi(
        app,
        spec_kwargs={
            "title": "Homerow API",
            "version": "1.0.0",
            "openapi_version": "3.1.0",
            "extra_plugins": [ImpliedErrorsPlugin()],
        },
    )
    api.spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer"})
    for status, description in ERROR_DESCRIPTIONS.items():
        api.spec.components.response(
            f"Error{status}",
            {"description": description, "content": {"application/json": {"schema": ErrorSchema}}},
        )
    return api
