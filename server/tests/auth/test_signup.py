import pytest

from nowtleft.database import db
from nowtleft.vendors.models import Vendor
from tests.account_actions import get_field_names, request_code

EMAIL = "chef@example.com"


@pytest.fixture
def credentials(client, mailer):
    return {"email": EMAIL, "code": request_code(client, mailer, EMAIL)}


def test_requesting_a_code_creates_no_account(credentials):
    assert db.session.query(Vendor).count() == 0


def test_signup_creates_an_unsubmitted_vendor(client, credentials):
    response = client.post("/auth/signup", json=credentials)

    vendor = response.json["vendor"]
    assert response.status_code == 201
    assert (vendor["verificationStatus"], vendor["hasPassword"]) == ("unsubmitted", False)


def test_signup_stores_the_email_trimmed_and_in_lower_case(client, credentials):
    response = client.post("/auth/signup", json=credentials | {"email": " Chef@Example.com "})

    assert response.json["vendor"]["email"] == "chef@example.com"


def test_signup_password_signs_in(client, credentials):
    client.post("/auth/signup", json=credentials | {"password": " pâté & peas "})

    response = client.post("/auth/login", json={"email": EMAIL, "password": " pâté & peas "})

    assert response.status_code == 200


@pytest.mark.parametrize("password", ["short", " " * 8, "x" * 129, "nul\x00character"])
def test_unusable_password_is_a_field_error(client, credentials, password):
    response = client.post("/auth/signup", json=credentials | {"password": password})

    assert get_field_names(response) == {"password"}


@pytest.mark.parametrize("email", ["a\x00@example.com", "\ud800@example.com", "   ", "chef"])
def test_odd_email_is_a_field_error(client, email):
    assert get_field_names(client.post("/auth/code", json={"email": email})) == {"email"}


def test_code_refused_at_login_for_a_new_address_still_signs_up(client, credentials):
    login = client.post("/auth/login", json=credentials)

    signup = client.post("/auth/signup", json=credentials)

    assert (login.status_code, login.json["code"]) == (409, "signup_required")
    assert signup.status_code == 201


def test_code_refused_at_signup_for_a_registered_address_still_signs_in(client, mailer, vendor):
    credentials = {"email": vendor.email, "code": request_code(client, mailer, vendor.email)}
    signup = client.post("/auth/signup", json=credentials)

    login = client.post("/auth/login", json=credentials)

    assert (signup.status_code, signup.json["code"]) == (409, "account_exists")
    assert login.status_code == 200


def test_auth_subject_is_the_email_address(vendor, vendor_client):
    assert vendor_client.get("/me").json["authSubject"] == vendor.email
