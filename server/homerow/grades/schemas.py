from marshmallow import fields

from homerow.core.schemas import CamelCaseSchema, Timestamp
from homerow.grades.models import ProgressStatus


class ModuleReferenceSchema(CamelCaseSchema):
    module_id = fields.UUID(required=True)
    module_code = fields.String(required=True)
    module_title = fields.String(required=True)


class GradeSchema(ModuleReferenceSchema):
    id = fields.UUID(required=True)
    assessment = fields.String(required=True)
    score = fields.Float(required=True)
    letter = fields.String(
        required=True, metadata={"description": "Such as A or Merit. Empty if there is none."}
    )
    released_at = Timestamp(required=True)
    synced_at = Timestamp(required=True)


class GradeListSchema(CamelCaseSchema):
    items = fields.Nested(GradeSchema, many=True, required=True)
    synced_at = Timestamp(
        required=True, allow_none=True, metadata={"description": "Null until the first import."}
    )


class ModuleProgressSchema(ModuleReferenceSchema):
    year = fields.Integer(required=True)
    term = fields.Integer(required=True)
    credits = fields.Integer(required=True)
    status = fields.Enum(ProgressStatus, by_value=fields.String, required=True)
    credits_earned = fields.Integer(required=True)


class YearProgressSchema(CamelCaseSchema):
    year = fields.Integer(required=True)
    credits_earned = fields.Integer(required=True)
    credits_required = fields.Integer(required=True)
    percent = fields.Integer(required=True)


class ProgressSchema(CamelCaseSchema):
    items = fields.Nested(ModuleProgressSchema, many=True, required=True)
    years = fields.Nested(YearProgressSchema, many=True, required=True)
