from sqlalchemy import select

from nowtleft.database import db
from nowtleft.device_tokens.models import DeviceToken
from tests.clients import create_vendor_client
from tests.factories import create_vendor


def register_token(client, token):
    response = client.put("/device-tokens", json={"token": token, "platform": "ios"})
    assert response.status_code == 204


def get_registrations():
    return set(db.session.execute(select(DeviceToken.vendor_id, DeviceToken.token)))


def test_each_phone_keeps_its_latest_token(vendor, vendor_client):
    register_token(create_vendor_client(vendor), "other-phone")

    for token in ("first", "second", "second"):
        register_token(vendor_client, token)

    assert get_registrations() == {(vendor.id, "other-phone"), (vendor.id, "second")}


def test_token_moves_to_the_account_that_registered_it_last(vendor, vendor_client):
    register_token(create_vendor_client(create_vendor()), "phone")

    register_token(vendor_client, "phone")

    assert get_registrations() == {(vendor.id, "phone")}


def test_signing_out_removes_the_token(vendor_client):
    register_token(vendor_client, "phone")

    vendor_client.post("/auth/logout")

    assert get_registrations() == set()
