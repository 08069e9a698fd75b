"""Socket.IO connections. An event tells the app what to refetch, and is emitted after a commit."""

from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

from flask import Flask
from flask_socketio import join_room
from socketio import RedisManager

from homerow.accounts.tokens import hash_token, list_valid_token_hashes
from homerow.core.rate_limits import REDIS_TIMEOUT_SECONDS
from homerow.core.responses import clear_public_responses
from homerow.extensions import socketio

MAX_CLIENT_PACKET_BYTES = 4096


@socketio.on("connect")
def join_token_room(auth: Any = None) -> None:
    """Join the room named by the token's hash. emit_to_user validates the token on each event."""
    if isinstance(auth, dict) and isinstance(auth.get("token"), str):
        join_room(hash_token(auth["token"]))


def emit_to_user(user_id: UUID, event_name: str, payload: dict[str, Any]) -> None:
    for token_hash in list_valid_token_hashes(user_id):
        socketio.emit(event_name, payload, to=token_hash)


def emit_to_all(event_name: str, payload: dict[str, Any]) -> None:
    clear_public_responses()
    socketio.emit(event_name, payload)


def create_redis_manager(redis_url: str) -> RedisManager:
    """Return the relay between processes. If Redis is down, an emit reaches local sockets only."""
    return RedisManager(
        redis_url,
        # Channels span Redis databases, so the name includes the database number.
        channel=f"homerow-{urlsplit(redis_url).path.strip('/') or 0}",
        redis_options={
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )


def register_sockets(app: Flask) -> None:
    redis_url = app.config["REDIS_URL"]
    socketio.init_app(
        app,
        async_mode="gevent",
        transports=["websocket"],
        client_manager=create_redis_manager(redis_url) if redis_url else None,
        max_http_buffer_size=MAX_CLIENT_PACKET_BYTES,
        # A socket is authenticated by its token and never by a cookie, so its origin is irrelevant.
        cors_allowed_origins="*",
    )
