"""gunicorn settings. The app is not preloaded, so gevent patches before psycopg is imported."""

import os

from gunicorn.arbiter import Arbiter
from gunicorn.workers.base import Worker

from homerow.config import load_settings
from homerow.core.open_files import raise_open_file_limit

wsgi_app = "wsgi:app"
bind = f"127.0.0.1:{os.environ.get('PORT') or 8000}"
worker_class = "gevent"
# Each open app holds one WebSocket, which counts towards worker_connections.
worker_connections = 4000
# With keep-alive, a busy connection reacquires a pooled database connection ahead of waiting ones.
keepalive = 0
# Open WebSockets never finish by themselves, so every restart waits for the whole timeout.
graceful_timeout = 5
control_socket_disable = True


def on_starting(server: Arbiter) -> None:
    """Validate the settings once, before any worker is forked."""
    load_settings({**os.environ, "WEB_CONCURRENCY": str(server.cfg.workers)})
    raise_open_file_limit(2 * server.cfg.worker_connections)


def post_worker_init(worker: Worker) -> None:
    # Imported here, after gevent has patched the worker.
    from homerow.jobs import start_scheduler

    # After a syntax error under --reload, worker.wsgi is gunicorn's own error page.
    if getattr(worker.wsgi, "name", None) == "homerow" and not worker.wsgi.config["REDIS_URL"]:
        start_scheduler(worker.wsgi)
