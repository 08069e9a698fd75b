from marshmallow import fields

from homerow.accounts.schemas import UserSchema
from homerow.core.schemas import CamelCaseSchema, Text, Timestamp

MIN_TEXT_LENGTH = 10
MAX_TEXT_LENGTH = 1_000


class FeedbackRequestSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    topic = Text(required=True)
    text = Text(MAX_TEXT_LENGTH, min_length=MIN_TEXT_LENGTH, required=True)
    anonymous = fields.Boolean(required=True)


class FeedbackSchema(FeedbackRequestSchema):
    created_at = Timestamp(
        required=True,
        metadata={"description": "For anonymous feedback, the start of the day in college time."},
    )


class FeedbackReadStatusSchema(CamelCaseSchema):
    is_read = fields.Boolean(required=True)


class StaffFeedbackSchema(FeedbackSchema, FeedbackReadStatusSchema):
    user_id = fields.UUID(required=True, allow_none=True)
    user = fields.Nested(UserSchema, required=True, allow_none=True)
