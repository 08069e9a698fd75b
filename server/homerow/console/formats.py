"""Template filters. Every time is shown in COLLEGE_TIME_ZONE."""

from collections.abc import Callable
from datetime import datetime

from homerow.console.wording import reword_message
from homerow.core.clock import convert_to_college_time, get_current_time

SECONDS_BY_UNIT = {"day": 86_400, "hour": 3_600, "minute": 60}


def format_college_time(timestamp: datetime, pattern: str = "%H:%M") -> str:
    return convert_to_college_time(timestamp).strftime(pattern)


def format_day(timestamp: datetime) -> str:
    day = convert_to_college_time(timestamp).date()
    today = convert_to_college_time(get_current_time()).date()
    if day == today:
        return "today"
    return day.strftime("%a %-d %b" if day.year == today.year else "%a %-d %b %Y")


def format_day_and_time(timestamp: datetime) -> str:
    return f"{format_day(timestamp)} at {format_college_time(timestamp)}"


def format_number(number: int) -> str:
    return f"{number:,}"


def format_quantity(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_age(timestamp: datetime) -> str:
    age_seconds = int((get_current_time() - timestamp).total_seconds())
    for unit, unit_seconds in SECONDS_BY_UNIT.items():
        if age_seconds >= unit_seconds:
            return format_quantity(age_seconds // unit_seconds, unit)
    return "under a minute"


TEMPLATE_FILTERS: dict[str, Callable[..., str]] = {
    "age": format_age,
    "college_time": format_college_time,
    "day": format_day,
    "day_and_time": format_day_and_time,
    "number": format_number,
    "quantity": format_quantity,
    "reword": reword_message,
}
