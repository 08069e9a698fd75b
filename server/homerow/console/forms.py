"""Forms that are generated from a marshmallow schema, and validated by it."""

from collections.abc import Collection, Iterator, Mapping
from contextlib import contextmanager
from hashlib import sha256
from typing import Any

import wtforms
from flask_admin.form import BaseForm
from marshmallow import Schema, ValidationError, fields
from wtforms.validators import Optional

from homerow.console.fields import CollegeTimeField
from homerow.console.wording import describe_error, reword_message
from homerow.core.schemas import EmailAddress, HttpUrl, Timestamp, Values
from homerow.errors import ApiError, FieldErrors, flatten_field_errors
from homerow.submissions.schemas import CollegeDate

FIELD_CLASSES: dict[type[fields.Field], type[wtforms.Field]] = {
    CollegeDate: wtforms.DateField,
    EmailAddress: wtforms.EmailField,
    HttpUrl: wtforms.URLField,
    Timestamp: CollegeTimeField,
    fields.Boolean: wtforms.BooleanField,
    fields.Integer: wtforms.IntegerField,
}
CONFLICT_MESSAGE = (
    "Changed since you opened this page. Check it in a new tab, or save again to overwrite it."
)


def hash_stored_value(field: wtforms.Field) -> str:
    return sha256(f"{field.name}={field.object_data}".encode()).hexdigest()


class SchemaForm(BaseForm):
    """After a successful validate(), `values` holds what `schema` loaded."""

    schema: Schema
    values: Values

    def validate(self, extra_validators: Any = None) -> bool:
        super().validate(extra_validators)
        body = {
            data_key: field.data
            for data_key, field in self.get_fields_by_data_key().items()
            if field.data is not None and str(field.data).strip()
        }
        try:
            self.values = self.schema.load(body)
        except ValidationError as error:
            self.add_errors(flatten_field_errors(error.messages_dict))
        return not self.errors

    def get_fields_by_data_key(self) -> dict[str, wtforms.Field]:
        return {str(self.schema.fields[field.name].data_key): field for field in self}

    def add_errors(self, field_errors: FieldErrors) -> None:
        """Attach each field's first error. A path such as "options.2.label" numbers the entry."""
        for path, messages in field_errors.items():
            data_key, *item_path = path.split(".")
            prefix = f"Entry {int(item_path[0]) + 1}: " if item_path else ""
            field = self.get_fields_by_data_key()[data_key]
            field.errors = field.errors or [prefix + reword_message(messages[0])]

    @contextmanager
    def catch_api_error(self, data_key: str) -> Iterator[None]:
        """Attach an ApiError that the block raises to the field with data_key."""
        try:
            yield
        except ApiError as error:
            self.add_errors({data_key: [describe_error(error)]})

    def list_stored_hashes(self) -> list[str]:
        return [hash_stored_value(field) for field in self]

    def add_conflict_errors(self, rendered_hashes: Collection[str]) -> None:
        """Mark each field that would overwrite a value stored after the form was rendered."""
        for field in self:
            if hash_stored_value(field) not in rendered_hashes and field.data != field.object_data:
                field.errors = [*field.errors, CONFLICT_MESSAGE]


def parse_integer_choice(value: str | int) -> int | None:
    return int(value) if value else None


def create_field(
    schema_field: fields.Field, field_class: type[wtforms.Field] | None = None, **arguments: Any
) -> Any:
    if "choices" in arguments:
        field_class = wtforms.SelectField
        if isinstance(schema_field, fields.Integer):
            arguments["coerce"] = parse_integer_choice
    field_class = field_class or FIELD_CLASSES.get(type(schema_field), wtforms.StringField)
    # Optional drops the parse error of an empty input, which leaves the decision to the schema.
    return field_class(
        validators=[Optional()], render_kw={"required": schema_field.required}, **arguments
    )


def create_form_class(schema_class: type[Schema], form_args: Mapping[str, Any]) -> type[SchemaForm]:
    """form_args maps each name, in display order, to WTForms arguments and any `field_class`."""
    # A record's ID is never an input.
    schema = schema_class(partial=["id"])
    form_fields = {
        name: create_field(schema.fields[name], **arguments)
        for name, arguments in form_args.items()
    }
    return type(f"{schema_class.__name__}Form", (SchemaForm,), {"schema": schema, **form_fields})
