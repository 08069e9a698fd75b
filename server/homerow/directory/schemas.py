from marshmallow import fields
from marshmallow.validate import Range

from homerow.core.schemas import MAX_BODY_LENGTH, EmailAddress, RecordSchema, Text
from homerow.directory.models import MAX_FAQ_POSITION


class ClubSchema(RecordSchema):
    name = Text(required=True)
    description = Text(MAX_BODY_LENGTH, min_length=0, required=True)
    meeting_info = Text(min_length=0, required=True)


class StaffClubSchema(ClubSchema):
    description = Text(MAX_BODY_LENGTH, min_length=0, load_default="")
    meeting_info = Text(min_length=0, load_default="")


class ContactSchema(RecordSchema):
    name = Text(required=True)
    role = Text(required=True)
    email = EmailAddress(required=True)
    office_hours = Text(min_length=0, required=True)


class StaffContactSchema(ContactSchema):
    office_hours = Text(min_length=0, load_default="")


class FaqSchema(RecordSchema):
    question = Text(required=True)
    answer = Text(MAX_BODY_LENGTH, required=True)
    position = fields.Integer(required=True)


class StaffFaqSchema(FaqSchema):
    position = fields.Integer(
        strict=True,
        validate=Range(0, MAX_FAQ_POSITION),
        metadata={"description": "If omitted: last for a new record, unchanged for a stored one."},
    )
