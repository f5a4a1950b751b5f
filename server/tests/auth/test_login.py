import pytest

from tests.factories import create_vendor


def test_login_returns_a_token_for_the_vendor(client):
    vendor = create_vendor(password="correct horse")

    body = client.post(
        "/auth/login", json={"email": vendor.email, "password": "correct horse"}
    ).json

    me = client.get("/me", headers={"Authorization": f"Bearer {body['token']}"})
    assert me.json["id"] == str(vendor.id)


def test_login_ignores_case_and_spaces_around_the_email(client):
    create_vendor(email="chef@example.com", password="correct horse")

    response = client.post(
        "/auth/login", json={"email": " Chef@Example.com ", "password": "correct horse"}
    )

    assert response.status_code == 200


@pytest.mark.parametrize("email", ["chef@example.com", "unknown@example.com"])
def test_failed_login_does_not_reveal_whether_the_email_is_registered(client, email):
    create_vendor(email="chef@example.com", password="correct horse")

    response = client.post("/auth/login", json={"email": email, "password": "wrong"})

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")
