"""Only a job sends the notice of an announcement that is inserted without a request."""

from contextlib import contextmanager

import pytest

from homerow.announcements.models import Category
from tests.factories.content import AnnouncementFactory
from tests.faults.conditions import wait_until
from tests.support.broadcasts import URGENT_EVENT, connect_guest_socket
from tests.support.celery_processes import run_celery
from tests.support.servers import run_gunicorn

JOB_DATABASE_ERROR = "Database unavailable in send_announcement_notices"


@pytest.fixture
def run_celery_jobs(private_environment, live_server, redis_server):
    # capfd captures only the processes that the test's body starts.
    @contextmanager
    def run_processes():
        """Yield receive_event for a socket that has already received a notice from Celery."""
        with (
            run_celery(private_environment, "worker --concurrency 1"),
            run_celery(private_environment, "beat"),
            connect_guest_socket(live_server) as receive_event,
        ):
            wait_until(redis_server.has_socket_subscriber, "the web worker to subscribe")
            AnnouncementFactory()
            receive_event()
            yield receive_event

    return run_processes


@pytest.fixture
def wait_for_log(capfd):
    chunks = []

    def read_log():
        chunks.append(capfd.readouterr().err)
        return "".join(chunks)

    return lambda message: wait_until(lambda: message in read_log(), f"log message {message!r}")


def test_scheduler_resumes_after_postgres_restarts(
    wait_for_log, private_environment, postgres_cluster
):
    with (
        run_gunicorn(private_environment | {"REDIS_URL": ""}) as server,
        connect_guest_socket(server) as receive_event,
    ):
        with postgres_cluster.simulate_outage():
            wait_for_log(JOB_DATABASE_ERROR)

        AnnouncementFactory(category=Category.URGENT)

        assert receive_event() == URGENT_EVENT


def test_celery_resumes_after_postgres_restarts(wait_for_log, run_celery_jobs, postgres_cluster):
    with run_celery_jobs() as receive_event:
        with postgres_cluster.simulate_outage():
            wait_for_log(JOB_DATABASE_ERROR)

        AnnouncementFactory(category=Category.URGENT)

        assert receive_event() == URGENT_EVENT


def test_celery_and_sockets_resume_after_redis_restarts(
    wait_for_log, run_celery_jobs, redis_server
):
    with run_celery_jobs() as receive_event:
        with redis_server.simulate_outage():
            wait_for_log("consumer: Cannot connect to redis")
        wait_until(redis_server.has_socket_subscriber, "the web worker to resubscribe")

        AnnouncementFactory(category=Category.URGENT)

        assert receive_event() == URGENT_EVENT
