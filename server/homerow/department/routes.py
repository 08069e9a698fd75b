from flask import Config, current_app
from flask_smorest import Blueprint
from sqlalchemy import select

from homerow.core.responses import cache_public_response
from homerow.department.schemas import ConfigSchema
from homerow.extensions import db

blueprint = Blueprint("department", __name__)


@blueprint.get("/config")
@cache_public_response
@blueprint.response(200, ConfigSchema)
def get_config() -> Config:
    """Read the department's name, contacts, email domain and time zone"""
    return current_app.config


@blueprint.get("/health")
@blueprint.response(204)
def check_health() -> None:
    """Check that the server and its database answer"""
    db.session.execute(select(1))
