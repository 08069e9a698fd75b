from marshmallow import fields
from marshmallow.validate import Length, OneOf, Range

from homerow.core.schemas import MAX_BODY_LENGTH, RecordSchema, Text, UppercaseCode
from homerow.modules.models import CREDITS_PER_YEAR


class ModuleSchema(RecordSchema):
    code = UppercaseCode(required=True)
    title = Text(required=True)
    year = fields.Integer(required=True, strict=True, validate=OneOf([1, 2]))
    term = fields.Integer(required=True, strict=True, validate=OneOf([1, 2, 3]))
    credits = fields.Integer(required=True, strict=True, validate=Range(0, CREDITS_PER_YEAR))
    description = Text(MAX_BODY_LENGTH, min_length=0, load_default="")
    outcomes = fields.List(Text(1_000), load_default=list, validate=Length(max=50))
