from marshmallow import fields
from marshmallow.validate import Length

from homerow.core.schemas import MAX_BODY_LENGTH, RecordSchema, Text, Timestamp

MAX_LINKED_FEEDBACK_COUNT = 500


class OutcomeSchema(RecordSchema):
    you_said = Text(MAX_BODY_LENGTH, required=True)
    we_did = Text(MAX_BODY_LENGTH, required=True)
    published_at = Timestamp(required=True)
    feedback_ids = fields.List(fields.UUID(), required=True)


class StaffOutcomeSchema(OutcomeSchema):
    published_at = Timestamp(
        metadata={"description": "If omitted: now for a new record, unchanged for a stored one."}
    )
    feedback_ids = fields.List(
        fields.UUID(),
        validate=Length(max=MAX_LINKED_FEEDBACK_COUNT),
        metadata={"description": "If omitted: none for a new record, unchanged for a stored one."},
    )
