"""Form fields whose text differs from the value that a schema loads."""

import re
from typing import Any
from uuid import UUID

from dateutil.tz import datetime_exists
from flask import current_app
from sqlalchemy import select
from wtforms import DateTimeLocalField, SelectMultipleField, TextAreaField

from homerow.core.clock import convert_to_college_time
from homerow.core.schemas import SUPPORTED_YEARS
from homerow.extensions import db
from homerow.feedback.models import Feedback
from homerow.feedback.operations import SORT_COLUMNS, list_feedback

INPUT_TIME_FORMAT = "%Y-%m-%dT%H:%M"


class CollegeTimeField(DateTimeLocalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            format=INPUT_TIME_FORMAT, tz=current_app.config["COLLEGE_TIME_ZONE"], **kwargs
        )

    def process_formdata(self, valuelist: list[str]) -> None:
        stored_time = self.object_data and convert_to_college_time(self.object_data)
        if stored_time and valuelist == [stored_time.strftime(INPUT_TIME_FORMAT)]:
            # The input omits the seconds and the offset, so parsing it could move the time.
            self.data = self.object_data
            return
        super().process_formdata(valuelist)
        if self.data and self.data.year in SUPPORTED_YEARS and not datetime_exists(self.data):
            raise ValueError("This time doesn't exist, because the clocks go forward that night.")


class MultilineField(TextAreaField):
    def process_formdata(self, valuelist: list[str]) -> None:
        # Browsers submit each line break as CRLF.
        self.data = "".join(valuelist).replace("\r\n", "\n")


class LinesField(TextAreaField):
    """A list with one item on each line."""

    data: list[Any]

    def _value(self) -> str:
        return self.raw_data[0] if self.raw_data else "\n".join(self.data or [])

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = [line for line in "".join(valuelist).splitlines() if line.strip()]


class PollOptionsField(LinesField):
    def process_data(self, value: Any) -> None:
        self.data = self.object_data = [option.label for option in value or []]

    def process_formdata(self, valuelist: list[str]) -> None:
        super().process_formdata(valuelist)
        self.data = [{"label": line} for line in self.data]


class StudentIdsField(LinesField):
    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = re.findall(r"[^\s,;]+", "".join(valuelist))


class FeedbackLinksField(SelectMultipleField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(coerce=lambda value: UUID(str(value)), validate_choice=False, **kwargs)

    def list_options(self) -> list[Feedback]:
        """Return the selected feedback, followed by the rest of the newest page."""
        selected = db.session.scalars(
            select(Feedback).where(Feedback.id.in_(self.data or [])).order_by(*SORT_COLUMNS)
        )
        return list(dict.fromkeys([*selected, *list_feedback(None)["items"]]))
