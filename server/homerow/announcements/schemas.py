from marshmallow import fields

from homerow.announcements.models import Category
from homerow.core.schemas import (
    MAX_BODY_LENGTH,
    CursorQuerySchema,
    HttpUrl,
    RecordSchema,
    Text,
    Timestamp,
)


class AnnouncementSchema(RecordSchema):
    title = Text(required=True)
    body = Text(MAX_BODY_LENGTH, required=True)
    category = fields.Enum(Category, by_value=True, required=True)
    published_at = Timestamp(
        metadata={"description": "If omitted: now for a new record, unchanged for a stored one."}
    )
    pinned = fields.Boolean(load_default=False)
    attachment_url = HttpUrl(load_default=None)


class AnnouncementQuerySchema(CursorQuerySchema):
    category = fields.Enum(Category, by_value=True)
