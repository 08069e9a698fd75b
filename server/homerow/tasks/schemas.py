from marshmallow import fields
from marshmallow.validate import OneOf

from homerow.core.schemas import (
    MAX_BODY_LENGTH,
    CamelCaseSchema,
    RecordSchema,
    StudentId,
    Text,
    Timestamp,
)
from homerow.tasks.models import TaskSource


class TaskContentSchema(CamelCaseSchema):
    title = Text(required=True)
    notes = Text(MAX_BODY_LENGTH, min_length=0, load_default=None)
    due_at = Timestamp(load_default=None)


class TaskEditSchema(TaskContentSchema, RecordSchema):
    id = fields.UUID(dump_only=True)
    source = fields.Enum(TaskSource, by_value=fields.String, dump_only=True)
    done = fields.Boolean(required=True)
    deleted = fields.Boolean(load_default=False)
    updated_at = Timestamp(required=True)


class TaskSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    notes = fields.String(required=True, allow_none=True)
    due_at = Timestamp(required=True, allow_none=True)
    source = fields.Enum(TaskSource, by_value=fields.String, required=True)
    done = fields.Boolean(required=True)
    deleted = fields.Boolean(required=True)
    updated_at = Timestamp(
        required=True,
        metadata={"description": "The Unix epoch for an assigned task that was never edited."},
    )


class NewTaskAssignmentSchema(TaskContentSchema):
    student_ids = fields.List(
        StudentId(), load_default=None, metadata={"description": "Required without programmeYear."}
    )
    programme_year = fields.Integer(validate=OneOf([1, 2]), load_default=None)


class TaskAssignmentSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    notes = fields.String(required=True, allow_none=True)
    due_at = Timestamp(required=True, allow_none=True)
    programme_year = fields.Integer(required=True, allow_none=True)
    assigned_count = fields.Integer(required=True)
    done_count = fields.Integer(required=True)
    created_at = Timestamp(required=True)
