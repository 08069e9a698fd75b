from marshmallow import fields

from homerow.core.schemas import CamelCaseSchema


class ConfigSchema(CamelCaseSchema):
    department_name = fields.String(required=True, attribute="DEPARTMENT_NAME")
    department_email = fields.String(required=True, attribute="DEPARTMENT_EMAIL")
    department_phone = fields.String(required=True, allow_none=True, attribute="DEPARTMENT_PHONE")
    department_office = fields.String(required=True, allow_none=True, attribute="DEPARTMENT_OFFICE")
    email_domain = fields.String(required=True, attribute="COLLEGE_EMAIL_DOMAIN")
    time_zone = fields.String(required=True, attribute="COLLEGE_TIME_ZONE")
