"""Base schemas and field types shared by every feature."""

import re
from datetime import UTC, datetime
from functools import cache
from typing import Any

from marshmallow import Schema, ValidationError, fields, pre_load
from marshmallow.validate import URL, Length, Regexp

MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 20_000
MAX_URL_LENGTH = 2_000
SUPPORTED_YEARS = range(1970, 2200)
# PostgreSQL text holds neither NUL nor an unpaired surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")

Values = dict[str, Any]


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class Text(fields.String):
    """A trimmed string whose length, in code points, is within min_length and max_length."""

    def __init__(
        self, max_length: int = MAX_TITLE_LENGTH, *, min_length: int = 1, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.validators.insert(0, Length(min_length, max_length))

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs).strip()
        if UNSTORABLE_CHARACTER.search(text):
            raise ValidationError("Must not contain a NUL character or an unpaired surrogate.")
        return text


class EmailAddress(Text):
    """A trimmed, lowercase ASCII address without quoting or routing syntax."""

    def __init__(self, **kwargs: Any) -> None:
        pattern = r"^[A-Za-z0-9_+'-]+(\.[A-Za-z0-9_+'-]+)*@[A-Za-z0-9.-]+$"
        validator = Regexp(pattern, error="Not a valid email address.")
        super().__init__(254, validate=validator, **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(*args, **kwargs).lower()


class HttpUrl(Text):
    def __init__(self, **kwargs: Any) -> None:
        validator = URL(
            schemes={"http", "https"}, require_tld=False, error="Must be an http or https URL."
        )
        super().__init__(MAX_URL_LENGTH, validate=validator, metadata={"format": "uri"}, **kwargs)


class UppercaseCode(Text):
    """A case-insensitive code, such as a module's, converted to uppercase."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(20, **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(*args, **kwargs).upper()


class StudentId(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=Regexp("^[0-9]{7}$", error="Must be exactly 7 digits."), **kwargs)


class Timestamp(fields.AwareDateTime):
    """An ISO 8601 time with an offset, converted to UTC in both directions."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> datetime:
        timestamp = super()._deserialize(*args, **kwargs)
        if timestamp.year not in SUPPORTED_YEARS:
            raise ValidationError(
                f"Year must be between {SUPPORTED_YEARS[0]} and {SUPPORTED_YEARS[-1]}."
            )
        return timestamp.astimezone(UTC)

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return value.astimezone(UTC).isoformat() if value else None


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        # The default accessor adds two calls for each field of each row of a list.
        if type(obj) is dict and attr in obj:
            return obj[attr]
        return super().get_attribute(obj, attr, default)


class RecordSchema(CamelCaseSchema):
    """A record with a server-generated id. A fetched record is valid input for a replacement."""

    id = fields.UUID(required=True, dump_only=True)

    @pre_load
    def drop_read_only_fields(self, body: Any, **kwargs: Any) -> Any:
        if not isinstance(body, dict):
            return body
        read_only_keys = {field.data_key for field in self.fields.values() if field.dump_only}
        return {key: value for key, value in body.items() if key not in read_only_keys}


class DeviceHeaderSchema(Schema):
    device_id = fields.UUID(required=True, data_key="X-Device-Id")


class CursorQuerySchema(CamelCaseSchema):
    cursor = Text(2_000, metadata={"description": "The nextCursor of the previous page."})


@cache
def create_list_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the schema of {"items": [...]}."""
    return CamelCaseSchema.from_dict(
        {"items": fields.Nested(item_schema, many=True, required=True)},
        name=item_schema.__name__.removesuffix("Schema") + "List",
    )


@cache
def create_page_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the schema of {"items": [...], "nextCursor": ...}."""
    return create_list_schema(item_schema).from_dict(
        {"next_cursor": fields.String(required=True, allow_none=True)},
        name=item_schema.__name__.removesuffix("Schema") + "Page",
    )
