"""Mail delivery by SMTP."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from nowtleft.config import Config

SOCKET_TIMEOUT_SECONDS = 10


class VerifyingConnection(Connection):
    """Flask-Mail's own connection accepts any certificate and has no timeout."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SOCKET_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def init_mail(app: Flask, config: Config) -> None:
    app.config.update(
        MAIL_SERVER=config.smtp_host,
        MAIL_PORT=config.smtp_port,
        MAIL_USE_TLS=config.smtp_use_tls,
        MAIL_USERNAME=config.smtp_username,
        MAIL_PASSWORD=config.smtp_password and config.smtp_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=config.mail_sender,
    )
    Mail(app)


def send_by_smtp(message: Message) -> None:
    with VerifyingConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
