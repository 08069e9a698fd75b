import os
from tempfile import TemporaryDirectory

import pytest
from flask import Flask
from sqlalchemy import NullPool, make_url

from dev.database import delete_all_rows
from dev.settings import DEFAULT_ENVIRONMENT
from homerow.extensions import db
from tests.faults.services import PostgresCluster, RedisServer
from tests.support.servers import run_gunicorn

collect_ignore_glob = [] if os.environ.get("TEST_REDIS_URL") else ["test_*.py"]


@pytest.fixture(scope="session")
def postgres_cluster():
    # The cluster's system user cannot enter pytest's own temporary directory.
    with TemporaryDirectory() as directory:
        cluster = PostgresCluster(directory)
        cluster.start()
        yield cluster
        cluster.stop()


@pytest.fixture
def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    server.start()
    yield server
    server.stop()


@pytest.fixture(autouse=True)
def app(postgres_cluster):
    """Binds db and the factories to the private cluster. Requests go to gunicorn."""
    app = Flask(__name__)
    app.config.update(
        SQLALCHEMY_DATABASE_URI=make_url(postgres_cluster.url).set("postgresql+psycopg"),
        SQLALCHEMY_ENGINE_OPTIONS={"poolclass": NullPool},
    )
    db.init_app(app)
    with app.app_context():
        db.create_all()
        yield app
        db.session.rollback()
        delete_all_rows()


@pytest.fixture
def private_environment(postgres_cluster, redis_server, tmp_path):
    return DEFAULT_ENVIRONMENT | {
        "DATABASE_URL": postgres_cluster.url,
        "REDIS_URL": redis_server.url,
        "UPLOAD_DIRECTORY": str(tmp_path / "uploads"),
    }


@pytest.fixture
def live_server(private_environment):
    with run_gunicorn(private_environment) as server:
        yield server
