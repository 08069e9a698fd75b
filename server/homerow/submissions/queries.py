"""Filtering and paging of the staff lists."""

from datetime import date, datetime, time, timedelta
from typing import Any

from flask import current_app
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import selectinload

from homerow.core.pagination import Page, select_page
from homerow.core.schemas import Values
from homerow.submissions.models import Submission


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, current_app.config["COLLEGE_TIME_ZONE"])


def build_filter_conditions(
    model: type[Submission],
    from_date: date | None = None,
    to_date: date | None = None,
    **column_values: Any,
) -> list[ColumnElement[bool]]:
    conditions = [getattr(model, name) == value for name, value in column_values.items()]
    if from_date:
        conditions.append(model.recorded_at >= get_day_start(from_date))
    if to_date:
        conditions.append(model.recorded_at < get_day_start(to_date + timedelta(days=1)))
    return conditions


def list_submissions(model: type[Submission], filters: Values, cursor: str | None) -> Page:
    conditions = build_filter_conditions(model, **filters)
    statement = select(model).where(*conditions).options(selectinload("*"))
    return select_page(statement, [model.recorded_at, model.id], cursor)
