from flask_smorest.fields import Upload
from marshmallow import fields

from homerow.college_records.models import ImportKind, ImportOutcome, ImportSource
from homerow.core.schemas import CamelCaseSchema, Timestamp


class ImportOptionsSchema(CamelCaseSchema):
    dry_run = fields.Boolean(load_default=False)
    confirm_removals = fields.Boolean(load_default=False)


class ImportUploadSchema(CamelCaseSchema):
    file = Upload(required=True)


class ImportFindingSchema(CamelCaseSchema):
    row = fields.Integer(required=True, allow_none=True)
    column = fields.String(required=True, allow_none=True)
    message = fields.String(required=True)


class ImportRunSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    kind = fields.Enum(ImportKind, by_value=fields.String, required=True)
    source = fields.Enum(ImportSource, by_value=fields.String, required=True)
    filename = fields.String(required=True)
    is_dry_run = fields.Boolean(required=True)
    started_at = Timestamp(required=True)
    outcome = fields.Enum(ImportOutcome, by_value=fields.String, required=True)
    needs_confirmation = fields.Boolean(
        required=True, metadata={"description": "The file removes over a fifth of the stored rows."}
    )
    added_count = fields.Integer(required=True)
    changed_count = fields.Integer(required=True)
    removed_count = fields.Integer(required=True)
    unchanged_count = fields.Integer(required=True)
    skipped_count = fields.Integer(required=True)
    fault_count = fields.Integer(required=True)
    skipped_rows = fields.Nested(ImportFindingSchema, many=True, required=True)
    faults = fields.Nested(ImportFindingSchema, many=True, required=True)
