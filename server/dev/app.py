"""Development entry point: prints mail instead of sending it, and allows the browser preview."""

from flask import Flask
from flask_cors import CORS
from flask_mail import Message

import homerow.app
from dev.settings import get_dev_environment
from homerow.config import load_settings


def print_message(message: Message) -> None:
    print(f"\nMail to {', '.join(map(str, message.recipients))}\n{message.body}\n", flush=True)


def create_app() -> Flask:
    app = homerow.app.create_app(load_settings(get_dev_environment()), mailer=print_message)
    CORS(
        app,
        origins=[r"^http://(localhost|127\.0\.0\.1):\d+$"],
        expose_headers=["Retry-After", "Date"],
    )
    return app
