from marshmallow import fields

from homerow.core.schemas import RecordSchema, Text, UppercaseCode


class CourseSchema(RecordSchema):
    code = UppercaseCode(required=True)
    title = Text(required=True)


class StaffCourseSchema(CourseSchema):
    archived = fields.Boolean(load_default=False)
