"""The current time, and conversion to COLLEGE_TIME_ZONE."""

from datetime import UTC, datetime

from flask import current_app


def get_current_time() -> datetime:
    return datetime.now(UTC)


def convert_to_college_time(timestamp: datetime) -> datetime:
    return timestamp.astimezone(current_app.config["COLLEGE_TIME_ZONE"])
