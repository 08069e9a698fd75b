"""Cache headers, and reuse of the serialised body of a public response."""

import gzip
from collections.abc import Callable
from functools import wraps
from threading import Condition
from typing import Any, NamedTuple

from cachetools import TTLCache, cached
from flask import Response, request
from flask_smorest import Blueprint
from werkzeug.http import generate_etag

PUBLIC_BODY_TTL_SECONDS = 1

public_bodies: TTLCache = TTLCache(maxsize=64, ttl=PUBLIC_BODY_TTL_SECONDS)
# Concurrent requests for an expired body wait on this condition while one of them rebuilds it.
public_bodies_condition = Condition()


class PublicBody(NamedTuple):
    content: bytes
    gzip_content: bytes
    content_type: str | None
    etag: str


def cache_public_response(view: Callable[..., Response]) -> Callable[..., Response]:
    """Serve a view that is the same for every caller: compressed, with an ETag, up to 1 s stale."""

    @cached(public_bodies, key=lambda **_: request.full_path, condition=public_bodies_condition)
    def build_body(**view_arguments: Any) -> PublicBody:
        response = view(**view_arguments)
        content = response.get_data()
        gzip_content = gzip.compress(content, compresslevel=6)
        return PublicBody(content, gzip_content, response.content_type, generate_etag(content))

    @wraps(view)
    def send_body(**view_arguments: Any) -> Response:
        body = build_body(**view_arguments)
        headers = {
            "ETag": f'W/"{body.etag}"',
            "Cache-Control": "no-cache",
            "Vary": "Accept-Encoding",
        }
        if request.if_none_match.contains_weak(body.etag):
            return Response(status=304, headers=headers)
        if request.accept_encodings["gzip"]:
            headers["Content-Encoding"] = "gzip"
            return Response(body.gzip_content, headers=headers, content_type=body.content_type)
        return Response(body.content, headers=headers, content_type=body.content_type)

    return Blueprint.doc(responses={304: {"description": "The ETag is current"}})(send_body)


def clear_public_responses() -> None:
    with public_bodies_condition:
        public_bodies.clear()


def set_default_headers(response: Response) -> Response:
    """Keep every response that has no cache policy of its own out of HTTP caches."""
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
