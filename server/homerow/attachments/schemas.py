from flask_smorest.fields import Upload
from marshmallow import fields

from homerow.core.schemas import CamelCaseSchema, Text


class AttachmentUploadSchema(CamelCaseSchema):
    file = Upload(required=True)


class AttachmentSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    filename = fields.String(required=True)
    size_bytes = fields.Integer(required=True)


class DownloadUrlSchema(CamelCaseSchema):
    url = fields.String(required=True)


class DownloadQuerySchema(CamelCaseSchema):
    signature = Text(required=True)
