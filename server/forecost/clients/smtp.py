"""Sends mail through the server at SMTP_HOST."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

from forecost.settings import get_settings

TIMEOUT_SECONDS = 10.0


class MailUnavailableError(Exception):
    """The SMTP server did not accept the message."""


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts every certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.smtp_host, settings.smtp_port)
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=TIMEOUT_SECONDS, context=context)
            if settings.smtp_security == "tls"
            else smtplib.SMTP(*address, timeout=TIMEOUT_SECONDS)
        )
        if settings.smtp_security == "starttls":
            host.starttls(context=context)
        if settings.smtp_username and settings.smtp_password:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message, or raise `MailUnavailableError`."""
    message = Message(subject, [recipient], body, sender=get_settings().mail_sender)
    try:
        with _VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        # The server's reply can quote the recipient, who must not appear in the logs.
        raise MailUnavailableError(type(error).__name__) from None
