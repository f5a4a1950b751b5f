import pytest

from tests.account_actions import request_code
from tests.factories import create_vendor


def post_code_request(client, email, ip_address="192.0.2.1"):
    return client.post(
        "/auth/code", json={"email": email}, environ_base={"REMOTE_ADDR": ip_address}
    )


def post_password(client, password, email="chef@example.com"):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_sixth_code_for_an_address_is_refused_from_any_ip(client, mailer):
    for index in range(5):
        post_code_request(client, "chef@example.com", f"192.0.2.{index}")

    response = post_code_request(client, " CHEF@example.com", "192.0.2.99")

    assert (response.status_code, len(mailer.messages)) == (429, 5)


def test_code_requests_are_limited_per_ip(client, config, monkeypatch):
    monkeypatch.setattr(config, "auth_rate_limit_per_ip", "2 per hour")

    statuses = [post_code_request(client, f"{index}@example.com").status_code for index in range(3)]

    assert statuses == [202, 202, 429]


@pytest.mark.parametrize("email", ["chef@example.com", "unknown@example.com"])
def test_eleventh_password_attempt_is_refused(client, email):
    create_vendor(email="chef@example.com", password="correct horse")
    for _ in range(10):
        post_password(client, "wrong", email)

    assert post_password(client, "correct horse", email).status_code == 429


def test_correct_passwords_do_not_count_towards_the_limit(client):
    create_vendor(email="chef@example.com", password="correct horse")

    statuses = {post_password(client, "correct horse").status_code for _ in range(11)}

    assert statuses == {200}


def test_code_signs_in_while_passwords_are_limited(client, mailer, vendor):
    for _ in range(11):
        post_password(client, "wrong", vendor.email)
    code = request_code(client, mailer, vendor.email)

    response = client.post("/auth/login", json={"email": vendor.email, "code": code})

    assert response.status_code == 200
