from marshmallow import Schema, fields
from marshmallow.validate import Regexp

from homerow.core.schemas import CamelCaseSchema, EmailAddress, Text, Timestamp


class UserSchema(CamelCaseSchema):
    """studentId, displayName and programmeYear are null until the student list has the email."""

    id = fields.UUID(required=True)
    email = fields.String(required=True)
    student_id = fields.String(required=True, allow_none=True)
    display_name = fields.String(required=True, allow_none=True)
    programme_year = fields.Integer(required=True, allow_none=True)
    is_staff = fields.Boolean(required=True)
    created_at = Timestamp(required=True)


class CodeRequestSchema(CamelCaseSchema):
    email = EmailAddress(required=True)


class CodeVerificationSchema(CodeRequestSchema):
    code = Text(required=True, validate=Regexp("^[0-9]{6}$", error="Must be exactly 6 digits."))


class OptionalDeviceHeaderSchema(Schema):
    device_id = fields.UUID(data_key="X-Device-Id")


class SessionSchema(CamelCaseSchema):
    token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)
