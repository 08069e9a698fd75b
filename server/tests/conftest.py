import pytest
from flask import Flask
from flask.testing import FlaskClient
from flask_migrate import upgrade

from dev.database import create_temporary_database, delete_all_rows
from dev.settings import DEFAULT_ENVIRONMENT
from homerow.app import create_app
from homerow.config import load_settings
from homerow.core.responses import clear_public_responses
from homerow.extensions import db
from tests.factories.accounts import UserFactory, create_headers, create_student_user
from tests.support.servers import run_gunicorn, run_smtp_server


class IsolatedClient(FlaskClient):
    """Gives each request its own app context, so it shares no user or session with the test."""

    def open(self, *args, **kwargs):
        clear_public_responses()
        with self.application.app_context():
            response = super().open(*args, **{"buffered": True, **kwargs})
        db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def environment(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield DEFAULT_ENVIRONMENT | {
            "DATABASE_URL": database_url,
            "UPLOAD_DIRECTORY": str(tmp_path_factory.mktemp("uploads")),
            "MAIL_USE_TLS": "false",
        }


@pytest.fixture(scope="session")
def migrated_app(environment):
    app = create_app(load_settings(environment))
    app.testing = True
    app.test_client_class = IsolatedClient
    with app.app_context():
        upgrade()
        engine = db.engine
    yield app
    engine.dispose()


@pytest.fixture
def outbox():
    """The flask_mail.Message objects that the in-process app has sent."""
    return []


@pytest.fixture(autouse=True)
def app(migrated_app: Flask, outbox):
    """The app with a pushed context. Tests commit, so every table is emptied afterwards."""
    migrated_app.extensions["mailer"] = outbox.append
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        delete_all_rows()
    for limiter in migrated_app.extensions["rate_limiters"]:
        limiter.storage.reset()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def student():
    """A user whose email is on the student list."""
    return create_student_user()


@pytest.fixture
def guest_headers():
    return create_headers()


@pytest.fixture
def student_headers(student):
    return create_headers(student)


@pytest.fixture
def staff_headers():
    return create_headers(UserFactory(is_staff=True))


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def live_server(environment, smtp_server):
    """The production entry point under gunicorn, on the test database."""
    with run_gunicorn(environment | {"MAIL_PORT": str(smtp_server.port)}) as server:
        yield server
