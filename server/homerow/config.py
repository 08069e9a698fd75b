"""Validation of the environment variables that configure the server."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo, available_timezones

from marshmallow import EXCLUDE, Schema, ValidationError, fields, post_load, validates_schema
from marshmallow.validate import Length, OneOf, Range, Regexp

Settings = dict[str, Any]


class SettingsSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    DATABASE_URL = fields.String(
        required=True, validate=Regexp("postgresql://", error="Must start with postgresql://.")
    )
    SECRET_KEY = fields.String(required=True, validate=Length(min=16))
    PUBLIC_URL = fields.Url(required=True, schemes={"http", "https"}, require_tld=False)
    DEPARTMENT_NAME = fields.String(required=True)
    DEPARTMENT_EMAIL = fields.Email(required=True)
    COLLEGE_EMAIL_DOMAIN = fields.String(
        required=True,
        validate=Regexp(r"[A-Za-z0-9.-]+$", error="Must be a domain name, without an @."),
    )
    COLLEGE_TIME_ZONE = fields.String(
        required=True,
        validate=OneOf(available_timezones(), error="Must be an IANA name such as Europe/London."),
    )
    MAIL_SERVER = fields.String(required=True)
    UPLOAD_DIRECTORY = fields.String(required=True)

    MAIL_PORT = fields.Integer(load_default=587, validate=Range(1, 65535))
    MAIL_USE_TLS = fields.Boolean(load_default=True)
    MAIL_USE_SSL = fields.Boolean(load_default=False)
    MAIL_USERNAME = fields.String(load_default=None)
    MAIL_PASSWORD = fields.String(load_default=None)
    MAIL_DEFAULT_SENDER = fields.String(load_default=None)
    DEPARTMENT_PHONE = fields.String(load_default=None)
    DEPARTMENT_OFFICE = fields.String(load_default=None)
    REDIS_URL = fields.String(
        load_default=None,
        validate=Regexp("rediss?://", error="Must start with redis:// or rediss://."),
    )
    WEB_CONCURRENCY = fields.Integer(load_default=1, validate=Range(min=1))
    TRUSTED_PROXY_COUNT = fields.Integer(load_default=0, validate=Range(min=0))
    COLLEGE_EXPORT_DIRECTORY = fields.String(load_default=None)
    COLLEGE_DATE_ORDER = fields.String(load_default=None, validate=OneOf(["DMY", "MDY"]))

    @validates_schema
    def validate_worker_count(self, settings: Settings, **kwargs: Any) -> None:
        if settings["WEB_CONCURRENCY"] > 1 and not settings["REDIS_URL"]:
            raise ValidationError("More than one worker requires REDIS_URL.", "WEB_CONCURRENCY")

    @post_load
    def normalize_values(self, settings: Settings, **kwargs: Any) -> Settings:
        department_sender = (settings["DEPARTMENT_NAME"], settings["DEPARTMENT_EMAIL"])
        return settings | {
            "PUBLIC_URL": settings["PUBLIC_URL"].rstrip("/"),
            "COLLEGE_EMAIL_DOMAIN": settings["COLLEGE_EMAIL_DOMAIN"].lower(),
            "COLLEGE_TIME_ZONE": ZoneInfo(settings["COLLEGE_TIME_ZONE"]),
            "UPLOAD_DIRECTORY": Path(settings["UPLOAD_DIRECTORY"]).resolve(),
            "MAIL_DEFAULT_SENDER": settings["MAIL_DEFAULT_SENDER"] or department_sender,
        }


def load_settings(environment: Mapping[str, str]) -> Settings:
    """Return the validated settings, or exit with one line for each invalid variable."""
    try:
        return SettingsSchema().load({name: value for name, value in environment.items() if value})
    except ValidationError as error:
        lines = [f"Setting {name}: {messages[0]}" for name, messages in error.messages_dict.items()]
        raise SystemExit("\n".join(lines)) from None
