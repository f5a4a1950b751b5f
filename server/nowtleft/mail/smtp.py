"""Mail delivery by SMTP."""

from flask import Flask, current_app
from flask_mail import Mail, Message

from nowtleft.config import Config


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
    current_app.extensions["mail"].send(message)
