"""Real Celery and gunicorn processes that share TEST_REDIS_URL."""

import os

import pytest
from sqlalchemy import text

from homerow.announcements.models import Category
from homerow.extensions import db
from tests.factories.content import AnnouncementFactory
from tests.support.broadcasts import URGENT_EVENT, connect_guest_socket, post_urgent_announcement
from tests.support.celery_processes import run_celery
from tests.support.database import WAIT_FOR_BLOCKED_TRANSACTION
from tests.support.servers import STARTUP_TIMEOUT_SECONDS, run_gunicorn


@pytest.fixture
def redis_environment(environment):
    return environment | {"REDIS_URL": os.environ["TEST_REDIS_URL"]}


@pytest.fixture
def receive_event(redis_environment):
    with run_gunicorn(redis_environment) as server, connect_guest_socket(server) as receive_event:
        yield receive_event


def test_event_reaches_a_socket_of_another_server(redis_environment, staff_headers, receive_event):
    with run_gunicorn(redis_environment) as other_server:
        post_urgent_announcement(other_server, staff_headers)

    assert receive_event() == URGENT_EVENT


def test_worker_sends_a_notice_while_a_maintenance_job_is_blocked(redis_environment, receive_event):
    with (
        run_celery(redis_environment, "worker --queues notifications --concurrency 1 -n first"),
        run_celery(redis_environment, "worker --queues maintenance --concurrency 1 -n second"),
        run_celery(redis_environment, "beat"),
        db.engine.begin() as connection,
    ):
        connection.execute(text(f"SET LOCAL statement_timeout = '{STARTUP_TIMEOUT_SECONDS}s'"))
        connection.execute(text("LOCK TABLE sign_in_codes"))
        with run_celery(redis_environment, "call delete_expired_credentials --queue maintenance"):
            connection.execute(WAIT_FOR_BLOCKED_TRANSACTION)

        AnnouncementFactory(category=Category.URGENT)

        assert receive_event() == URGENT_EVENT
