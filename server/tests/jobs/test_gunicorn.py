import socket

import pytest

from homerow.announcements.models import Category
from homerow.jobs import create_celery
from tests.factories.content import AnnouncementFactory
from tests.support.broadcasts import URGENT_EVENT, connect_guest_socket, post_urgent_announcement
from tests.support.servers import run_gunicorn


def test_scheduler_runs_in_the_web_worker_without_redis(live_server):
    with connect_guest_socket(live_server) as receive_event:
        AnnouncementFactory(category=Category.URGENT)

        assert receive_event() == URGENT_EVENT


def test_celery_is_refused_without_redis(app):
    with pytest.raises(SystemExit, match="REDIS_URL"):
        create_celery(app)


def test_socket_disconnection_logs_no_error(environment, capfd):
    with run_gunicorn(environment) as server, connect_guest_socket(server):
        pass

    assert [line for line in capfd.readouterr().err.splitlines() if "[INFO]" not in line] == []


def test_publishing_works_while_redis_is_down(environment, staff_headers):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{refusing_socket.getsockname()[1]}"
        with (
            run_gunicorn(environment | {"REDIS_URL": redis_url}) as server,
            connect_guest_socket(server) as receive_event,
        ):
            response = post_urgent_announcement(server, staff_headers)

            assert (response.status_code, receive_event()) == (201, URGENT_EVENT)
