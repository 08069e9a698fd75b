"""Cookie sessions, which exist under /console only."""

from flask import Flask, Request
from flask.sessions import SecureCookieSession, SecureCookieSessionInterface

CONSOLE_PATH = "/console"


def is_console_request(request: Request) -> bool:
    return request.path == CONSOLE_PATH or request.path.startswith(f"{CONSOLE_PATH}/")


class ConsoleSessionInterface(SecureCookieSessionInterface):
    def open_session(self, app: Flask, request: Request) -> SecureCookieSession | None:
        return super().open_session(app, request) if is_console_request(request) else None

    def get_cookie_path(self, app: Flask) -> str:
        return CONSOLE_PATH

    def get_cookie_samesite(self, app: Flask) -> str:
        return "Lax"

    def get_cookie_secure(self, app: Flask) -> bool:
        return app.config["PUBLIC_URL"].startswith("https://")
