from contextlib import contextmanager

import requests
import socketio

from tests.support.servers import STARTUP_TIMEOUT_SECONDS

URGENT_EVENT = ["notifications:changed", {"categories": ["urgent"]}]


@contextmanager
def connect_guest_socket(server):
    """Yield a function that returns the socket's next [event name, payload]."""
    with socketio.SimpleClient(reconnection=False, handle_sigint=False) as client:
        client.connect(server.url, transports=["websocket"], wait_timeout=STARTUP_TIMEOUT_SECONDS)
        yield lambda: client.receive(timeout=STARTUP_TIMEOUT_SECONDS)


def post_urgent_announcement(server, staff_headers):
    return requests.post(
        f"{server.url}/admin/announcements",
        json={"title": "Lab 2 is closed", "body": "Use room B14.", "category": "urgent"},
        headers=staff_headers,
        timeout=STARTUP_TIMEOUT_SECONDS,
    )
