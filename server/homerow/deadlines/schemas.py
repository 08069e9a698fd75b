from marshmallow import fields

from homerow.core.schemas import MAX_BODY_LENGTH, RecordSchema, Text, Timestamp


class DeadlineSchema(RecordSchema):
    """previousDueAt is null except for 7 days after dueAt changes."""

    title = Text(required=True)
    module_id = fields.UUID(load_default=None)
    due_at = Timestamp(required=True)
    details = Text(MAX_BODY_LENGTH, min_length=0, load_default="")
    previous_due_at = Timestamp(
        required=True, dump_only=True, allow_none=True, attribute="previous_time"
    )
