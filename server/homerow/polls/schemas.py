from marshmallow import ValidationError, fields
from marshmallow.validate import Length

from homerow.core.schemas import CamelCaseSchema, RecordSchema, Text, Timestamp, Values
from homerow.polls.models import PollKind

MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 20


def validate_unique_labels(options: list[Values]) -> None:
    if len({option["label"] for option in options}) < len(options):
        raise ValidationError("Each option must be different.")


class PollOptionSchema(RecordSchema):
    label = Text(required=True)


class OptionResultSchema(CamelCaseSchema):
    option_id = fields.UUID(required=True)
    label = fields.String(required=True)
    vote_count = fields.Integer(required=True)


class StaffPollSchema(RecordSchema):
    question = Text(required=True)
    kind = fields.Enum(PollKind, by_value=True, load_default=PollKind.POLL)
    opens_at = Timestamp(required=True)
    closes_at = Timestamp(required=True)
    options = fields.List(
        fields.Nested(PollOptionSchema),
        required=True,
        validate=[Length(MIN_OPTION_COUNT, MAX_OPTION_COUNT), validate_unique_labels],
    )


class PollSchema(StaffPollSchema):
    kind = fields.Enum(PollKind, by_value=True, required=True)
    results = fields.List(
        fields.Nested(OptionResultSchema),
        required=True,
        allow_none=True,
        metadata={"description": "Null until the poll closes."},
    )


class VoteRequestSchema(CamelCaseSchema):
    option_id = fields.UUID(required=True)


class VoteSchema(CamelCaseSchema):
    poll_id = fields.UUID(required=True)
    option_id = fields.UUID(required=True)
    answered_at = Timestamp(required=True)
    results = fields.List(fields.Nested(OptionResultSchema), required=True)
