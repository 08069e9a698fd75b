"""The staff-only blueprint, and the five routes that every editable resource has."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from flask import request
from flask_smorest import Blueprint
from marshmallow import Schema
from sqlalchemy import select

from homerow.accounts.access import get_staff_user
from homerow.core.models import Record
from homerow.core.openapi import document_errors
from homerow.core.pagination import Page, SortColumns, select_page
from homerow.core.records import delete_record, get_record, lock_record, save_record
from homerow.core.schemas import CursorQuerySchema, Values, create_page_schema
from homerow.extensions import db


@dataclass(frozen=True)
class StaffResource:
    """The validation and operations that the staff API and the console share for one model."""

    model: type[Record]
    schema: type[Schema]
    sort_columns: SortColumns
    is_descending: bool = True
    save: Callable[[Any, Values], Any] = save_record
    delete: Callable[[Any], None] = delete_record


def create_staff_blueprint(name: str) -> Blueprint:
    """Return a blueprint under /admin whose routes all refuse guests and students."""
    blueprint = Blueprint(f"admin_{name}", __name__, url_prefix="/admin")

    @blueprint.before_request
    def require_staff() -> None:
        if request.method != "OPTIONS":
            get_staff_user()

    return blueprint


def add_resource_routes(blueprint: Blueprint, path: str, resource: StaffResource) -> None:
    record_path = f"{path}/<uuid:id>"

    @blueprint.get(path)
    @blueprint.arguments(CursorQuerySchema, location="query", as_kwargs=True)
    @blueprint.response(200, create_page_schema(resource.schema))
    def list_records(cursor: str | None = None) -> Page:
        """List the records, 50 a page"""
        sort_columns = [*resource.sort_columns, resource.model.id]
        return select_page(
            select(resource.model), sort_columns, cursor, is_descending=resource.is_descending
        )

    @blueprint.post(path)
    @blueprint.arguments(resource.schema)
    @blueprint.response(201, resource.schema)
    @document_errors(409)
    def create_record(values: Values) -> Record:
        """Create a record"""
        record = resource.save(resource.model(), values)
        db.session.commit()
        return record

    @blueprint.get(record_path)
    @blueprint.response(200, resource.schema)
    def read_record(id: UUID) -> Record:
        """Read a record"""
        return get_record(resource.model, id)

    @blueprint.put(record_path)
    @blueprint.arguments(resource.schema)
    @blueprint.response(200, resource.schema)
    @document_errors(409)
    def replace_record(values: Values, id: UUID) -> Record:
        """Replace a record"""
        lock_record(resource.model, id)
        record = resource.save(get_record(resource.model, id), values)
        db.session.commit()
        return record

    @blueprint.delete(record_path)
    @blueprint.response(204)
    @document_errors(409)
    def remove_record(id: UUID) -> None:
        """Delete a record"""
        resource.delete(get_record(resource.model, id))
        db.session.commit()
