"""Sends codes through a real SMTP server on this machine."""

import re
import socket
import ssl
from contextlib import ExitStack
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller

from nowtleft.database import db
from nowtleft.mail.models import OutgoingEmail
from nowtleft.mail.smtp import send_by_smtp


class Mailbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def trusted_authority(monkeypatch, tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


@pytest.fixture
def start_smtp_server(app, monkeypatch):
    """Return a function that starts a STARTTLS server and sends the app's mail to it."""

    def start(certificate):
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate.configure_cert(tls_context)
        controller = Controller(
            Mailbox(), "127.0.0.1", find_free_port(), tls_context=tls_context, require_starttls=True
        )
        controller.start()
        cleanup.callback(controller.stop)
        monkeypatch.setattr(app.extensions["mail"], "server", controller.hostname)
        monkeypatch.setattr(app.extensions["mail"], "port", controller.port)
        services = replace(app.extensions["services"], send_mail=send_by_smtp)
        monkeypatch.setitem(app.extensions, "services", services)
        return controller.handler

    with ExitStack() as cleanup:
        yield start


@pytest.fixture
def code_message(client, start_smtp_server, trusted_authority):
    mailbox = start_smtp_server(trusted_authority.issue_cert("127.0.0.1"))
    client.post("/auth/code", json={"email": "chef@example.com"})
    (message,) = mailbox.messages
    return message


def test_code_sent_by_smtp_signs_up(client, code_message):
    code = re.search("[0-9]{6}", code_message.get_body(["plain"]).get_content())[0]

    response = client.post("/auth/signup", json={"email": code_message["To"], "code": code})

    assert response.status_code == 201


def test_code_email_has_the_code_in_its_html_part(code_message):
    code = code_message["Subject"].split()[0]

    assert f">{code}<" in code_message.get_body(["html"]).get_content()


@pytest.mark.parametrize(
    ("is_trusted", "host_name"), [(False, "127.0.0.1"), (True, "mail.example")]
)
def test_mail_stays_queued_when_the_certificate_is_not_valid(
    client, start_smtp_server, trusted_authority, is_trusted, host_name
):
    authority = trusted_authority if is_trusted else trustme.CA()
    mailbox = start_smtp_server(authority.issue_cert(host_name))

    client.post("/auth/code", json={"email": "chef@example.com"})

    assert (mailbox.messages, db.session.query(OutgoingEmail).count()) == ([], 1)
