"""The application factory."""

from importlib import import_module
from pathlib import Path
from types import ModuleType

from flask import Flask
from flask_smorest import Api
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from homerow.accounts.access import load_user_from_request
from homerow.config import Settings
from homerow.console.registration import register_console
from homerow.core.database import ENGINE_OPTIONS
from homerow.core.mail import Mailer, send_smtp_message
from homerow.core.openapi import create_api
from homerow.core.rate_limits import register_rate_limits
from homerow.core.request_input import register_request_input
from homerow.core.responses import set_default_headers
from homerow.core.sessions import ConsoleSessionInterface
from homerow.core.sockets import register_sockets
from homerow.errors import register_error_handlers
from homerow.extensions import db, login_manager, mail, migrate

PACKAGE_DIRECTORY = Path(__file__).parent
MAX_JSON_BODY_BYTES = 256 * 1024


def create_app(settings: Settings, mailer: Mailer = send_smtp_message) -> Flask:
    app = Flask("homerow", static_folder=None)
    app.config.update(
        settings,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        # Flask-Mail defaults MAIL_DEBUG to app.debug, and it prints each message with its code.
        MAIL_DEBUG=False,
        SQLALCHEMY_DATABASE_URI=make_url(settings["DATABASE_URL"]).set("postgresql+psycopg"),
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
    )
    # iOS drops the Authorization header on a redirect, so routing never redirects.
    app.url_map.strict_slashes = False
    app.url_map.merge_slashes = False
    app.session_interface = ConsoleSessionInterface()
    app.extensions["mailer"] = mailer

    db.init_app(app)
    migrate.init_app(app, db, directory=str(PACKAGE_DIRECTORY.parent / "migrations"))
    mail.init_app(app)
    login_manager.init_app(app, add_context_processor=False)
    login_manager.request_loader(load_user_from_request)
    register_sockets(app)
    register_request_input(app)
    register_rate_limits(app)
    register_features(app, create_api(app))
    register_console(app)
    register_error_handlers(app)
    app.after_request(set_default_headers)

    if proxy_count := settings["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, proxy_count, proxy_count)  # type: ignore[method-assign]
    return app


def register_features(app: Flask, api: Api) -> None:
    for module in import_feature_modules("routes") + import_feature_modules("admin_routes"):
        api.register_blueprint(module.blueprint)
    for module in import_feature_modules("commands"):
        for command_group in module.COMMAND_GROUPS:
            app.cli.add_command(command_group)


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import homerow.<feature>.<module_name> from each feature package that has it."""
    paths = sorted(PACKAGE_DIRECTORY.glob(f"*/{module_name}.py"))
    return [import_module(f"homerow.{path.parent.name}.{module_name}") for path in paths]
