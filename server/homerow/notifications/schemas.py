from marshmallow import fields
from marshmallow.validate import OneOf, Regexp

from homerow.announcements.models import Category
from homerow.core.schemas import CamelCaseSchema, Text
from homerow.notifications.models import NotificationKind

MAX_PUSH_TOKEN_LENGTH = 4_096

NotificationCategoriesSchema = CamelCaseSchema.from_dict(
    {category.value: fields.Boolean(required=True) for category in Category},
    name="NotificationCategories",
)


class NotificationPreferencesSchema(CamelCaseSchema):
    categories = fields.Nested(NotificationCategoriesSchema, required=True)


class NotificationPreferencesRequestSchema(NotificationPreferencesSchema):
    push_token = Text(MAX_PUSH_TOKEN_LENGTH, load_default=None)


class NotificationSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    category = fields.Enum(Category, by_value=True, required=True)
    kind = fields.Enum(NotificationKind, by_value=True, required=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    item_type = fields.String(required=True, validate=OneOf(["announcement", "event", "deadline"]))
    item_id = fields.UUID(required=True)


class NotificationFeedQuerySchema(CamelCaseSchema):
    cursor = Text(
        load_default="0",
        validate=Regexp("^[0-9]{1,18}$", error="Not a cursor of this list."),
        metadata={"description": "The nextCursor of the previous response."},
    )


class NotificationFeedSchema(CamelCaseSchema):
    items = fields.Nested(NotificationSchema, many=True, required=True)
    next_cursor = fields.String(
        required=True, metadata={"description": "Never null. Store it for the next request."}
    )
    has_more = fields.Boolean(required=True)
