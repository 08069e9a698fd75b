"""Real servers on loopback ports, for tests that need concurrency or a protocol peer."""

import email
import email.policy
import os
import socket
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from threading import Barrier
from types import SimpleNamespace

import requests
from aiosmtpd.controller import Controller

SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_gunicorn(environment):
    """Yield the url and process of a gunicorn that has answered /health."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", f"--bind=fd://{listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, "REDIS_URL": "", **environment, "PUBLIC_URL": url},
            pass_fds=[listener.fileno()],
        )
    with process:
        try:
            requests.get(f"{url}/health", timeout=STARTUP_TIMEOUT_SECONDS)
            yield SimpleNamespace(url=url, process=process)
        finally:
            process.terminate()


@contextmanager
def run_smtp_server(**smtp_options):
    """Yield the port of an aiosmtpd server and the list of messages that it has received."""
    messages = []

    async def store_message(server, session, envelope):
        messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    handler = SimpleNamespace(handle_DATA=store_message)
    controller = Controller(handler, "127.0.0.1", find_free_port(), **smtp_options)
    controller.start()
    try:
        yield SimpleNamespace(port=controller.port, messages=messages)
    finally:
        controller.stop()


def run_concurrently(send_request, request_count=50):
    """Call send_request from request_count threads at once, and return the results."""
    barrier = Barrier(request_count)

    def send_after_barrier(_index):
        barrier.wait()
        return send_request()

    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(send_after_barrier, range(request_count)))
