"""The base views: a filtered list, and a Flask-Admin model backend over a StaffResource."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid5

from flask import abort, flash, request, url_for
from flask_admin import BaseView, expose
from flask_admin.model import BaseModelView
from sqlalchemy import or_, select
from sqlalchemy.orm import InstrumentedAttribute, joinedload
from wtforms import SearchField

from homerow.console.forms import SchemaForm, create_form_class
from homerow.console.wording import describe_refused_delete
from homerow.core.clock import get_current_time
from homerow.core.models import Record
from homerow.core.pagination import Page, select_page
from homerow.core.records import RecordInUseError, lock_record
from homerow.core.schemas import CamelCaseSchema, Text, Values
from homerow.core.staff_api import StaffResource
from homerow.errors import ApiError
from homerow.extensions import db


def derive_record_id() -> UUID:
    """Return an ID that repeats only when one rendered form is resubmitted without an edit."""
    form_id = request.form.get("form_id", type=UUID) or abort(422)
    return uuid5(form_id, repr(request.form.to_dict(flat=False)))


class SearchSchema(CamelCaseSchema):
    search = Text()


class ConsoleView(BaseView):
    """A page whose menu entry shows `icon`, a symbol of static/icons/lucide.svg."""

    icon: str

    def __init__(self, *args: Any, slug: str, **kwargs: Any) -> None:
        self.slug = slug
        # The prefix keeps the blueprint's name distinct from those of the API.
        defaults: Values = {
            "endpoint": f"console_{slug}",
            "url": slug,
            "menu_icon_value": self.icon,
        }
        super().__init__(*args, **defaults | kwargs)


class ListView(ConsoleView):
    """Renders console/lists/<slug>.html with keyset paging, so no page counts the table."""

    filter_form_class = create_form_class(CamelCaseSchema, {})

    def list_records(self, filters: Values, cursor: str | None) -> Page:
        raise NotImplementedError

    @expose("/")
    def index_view(self) -> str:
        form = self.filter_form_class(request.args)
        page = Page(items=[], next_cursor=None)
        if form.validate():
            page = self.list_records(form.values, request.args.get("cursor"))
        return self.render(
            f"console/lists/{self.slug}.html",
            records=page["items"],
            next_cursor=page["next_cursor"],
            filter_form=form,
            filters={name: text for name, text in request.args.items() if text and name in form},
        )


class ResourceView(ListView, BaseModelView):
    """Validates with resource.schema, and writes only through resource.save and resource.delete."""

    resource: StaffResource
    noun: str
    create_label: str
    form_args: Any
    search_columns: Sequence[InstrumentedAttribute[Any]] = ()
    joined_relationships: Sequence[InstrumentedAttribute[Any]] = ()

    create_template = edit_template = "console/form.html"
    filter_form_class = create_form_class(SearchSchema, {"search": {"field_class": SearchField}})

    def __init__(self, name: str, category: str | None = None, *, slug: str) -> None:
        super().__init__(self.resource.model, name, category, slug=slug)

    def scaffold_form(self) -> type[SchemaForm]:
        return create_form_class(self.resource.schema, self.form_args)

    # Each list's template lays out its rows, so Flask-Admin's table has no columns.
    def scaffold_list_columns(self) -> list[str]:
        return []

    def scaffold_sortable_columns(self) -> dict[Any, Any]:
        return {}

    def get_pk_value(self, model: Any) -> str:
        return str(model.id)

    def get_one(self, id: str) -> Any:
        try:
            record_id = UUID(id)
        except ValueError:
            abort(404)
        if request.method == "POST":
            lock_record(self.resource.model, record_id)
        return db.session.get(self.resource.model, record_id)

    def list_records(self, filters: Values, cursor: str | None) -> Page:
        resource = self.resource
        statement = select(resource.model).options(*map(joinedload, self.joined_relationships))
        if search := filters.get("search"):
            matches = (column.icontains(search, autoescape=True) for column in self.search_columns)
            statement = statement.where(or_(*matches))
        sort_columns = [*resource.sort_columns, resource.model.id]
        return select_page(statement, sort_columns, cursor, is_descending=resource.is_descending)

    def create_form(self, obj: Any = None) -> Any:
        """Prefill the form from the query string."""
        form = super().create_form(obj)
        if request.method == "GET":
            form.process(request.args)
        return form

    @expose("/edit/", methods=["GET", "POST"])
    def edit_view(self) -> Any:
        if request.method == "POST" and self.get_one(request.args["id"]) is None:
            # Flask-Admin would redirect to the list, which discards the input.
            flash(f"This {self.noun} has been deleted. You can add it again below.", "danger")
            return_url = url_for(".index_view")
            return self.render(self.create_template, form=self.create_form(), return_url=return_url)
        return super().edit_view()

    def validate_form(self, form: Any) -> bool:
        is_valid = super().validate_form(form)
        if rendered_hashes := request.form.getlist("stored_hashes"):
            form.add_conflict_errors(rendered_hashes)
        return is_valid and not form.errors

    def create_model(self, form: Any) -> Any:
        model, record_id = self.resource.model, derive_record_id()
        return db.session.get(model, record_id) or self.update_model(form, model(id=record_id))

    def update_model(self, form: Any, model: Any) -> bool:
        try:
            self.save_values(model, form.values)
        except ApiError as error:
            if not error.field_errors:
                raise
            db.session.rollback()
            form.add_errors(error.field_errors)
            flash("Failed to save record.", "danger")
            return False
        db.session.commit()
        return True

    def save_values(self, record: Record, values: Values) -> None:
        self.resource.save(record, values)

    def delete_model(self, model: Any) -> bool:
        try:
            self.resource.delete(model)
        except RecordInUseError as error:
            flash(describe_refused_delete(self.noun, error.referencing_table), "danger")
            return False
        db.session.commit()
        return True


class PublishedResourceView(ResourceView):
    """An empty published_at publishes the record now, also if it was scheduled."""

    PUBLISHED_AT_ARGS = {"label": "Publish at", "description": "Leave empty to publish now."}

    def save_values(self, record: Record, values: Values) -> None:
        super().save_values(record, {"published_at": get_current_time()} | values)
