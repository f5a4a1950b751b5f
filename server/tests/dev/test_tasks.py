from dataclasses import replace

from dev.tasks import send_or_run_task
from nowtleft.services import get_services


def test_development_mail_is_delivered_before_the_response(app, client, mailer, monkeypatch):
    services = replace(get_services(), send_task=send_or_run_task)
    monkeypatch.setitem(app.extensions, "services", services)

    client.post("/auth/code", json={"email": "chef@example.com"})

    assert [message.recipients for message in mailer.messages] == [["chef@example.com"]]
