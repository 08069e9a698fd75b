"""Rendering and SMTP delivery of mail."""

import smtplib
import ssl
from collections.abc import Callable
from typing import Any

import gevent
from flask import current_app, render_template
from flask_mail import Connection, Message

from homerow.errors import ApiError

SMTP_TIMEOUT_SECONDS = 8

Mailer = Callable[[Message], None]


class SmtpConnection(Connection):
    """Adds a socket timeout and certificate verification, which Flask-Mail lacks."""

    def configure_host(self) -> smtplib.SMTP:
        address = (self.mail.server, self.mail.port)
        host: smtplib.SMTP
        if self.mail.use_ssl:
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
            if self.mail.use_tls:
                host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def send_smtp_message(message: Message) -> None:
    # The socket timeout bounds each SMTP command; gevent.Timeout bounds their total.
    with (
        gevent.Timeout(SMTP_TIMEOUT_SECONDS, TimeoutError("SMTP exchange timed out")),
        SmtpConnection(current_app.extensions["mail"]) as connection,
    ):
        connection.send(message)


def send_mail(recipient: str, subject: str, template_name: str, **context: Any) -> None:
    """Send templates/mail/<template_name>.txt and .html, or raise a 503 ApiError.

    Commit first, so that a slow SMTP server holds no database connection.
    """
    message = Message(
        subject,
        recipients=[recipient],
        body=render_template(f"mail/{template_name}.txt", **context),
        html=render_template(f"mail/{template_name}.html", subject=subject, **context),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
    try:
        current_app.extensions["mailer"](message)
    except OSError as error:
        current_app.logger.error("SMTP delivery of %s failed: %r", template_name, error)
        raise ApiError(
            503, "mail_unavailable", "The SMTP server did not accept the mail"
        ) from error
