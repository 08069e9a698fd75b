from marshmallow import fields

from homerow.core.schemas import HttpUrl, RecordSchema, Text
from homerow.resources.models import ResourceType


class ResourceSchema(RecordSchema):
    title = Text(required=True)
    type = fields.Enum(ResourceType, by_value=True, required=True)
    module_id = fields.UUID(required=True, allow_none=True)
    url = HttpUrl(required=True)


class StaffResourceSchema(ResourceSchema):
    module_id = fields.UUID(load_default=None)
