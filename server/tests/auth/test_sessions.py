from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from nowtleft.auth.models import AuthSession
from nowtleft.auth.sessions import issue_token
from nowtleft.auth.tasks import delete_expired_credentials
from nowtleft.credential_sweep import disconnect_inactive_credentials
from nowtleft.database import db
from nowtleft.errors import UnauthenticatedError
from tests.clients import create_vendor_client


def set_session_expiry(remaining_time):
    db.session.execute(update(AuthSession).values(expires_at=datetime.now(UTC) + remaining_time))
    db.session.commit()


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_missing_or_malformed_token_is_unauthenticated(client, headers):
    response = client.get("/me", headers=headers)

    assert (response.status_code, response.json["code"]) == (401, "unauthenticated")


def test_logout_revokes_the_token(vendor_client):
    vendor_client.post("/auth/logout")

    assert vendor_client.get("/me").status_code == 401


def test_logout_disconnects_the_socket(vendor_client, vendor_socket):
    vendor_client.post("/auth/logout")

    assert not vendor_socket.is_connected()


def test_logout_leaves_other_phones_connected(vendor, vendor_socket):
    create_vendor_client(vendor).post("/auth/logout")

    assert vendor_socket.is_connected()


def test_refresh_extends_the_session(vendor_client):
    set_session_expiry(timedelta(days=1))

    vendor_client.post("/auth/refresh")

    expires_at = db.session.query(AuthSession.expires_at).scalar()
    assert expires_at > datetime.now(UTC) + timedelta(days=29)


@pytest.mark.parametrize("auth", [None, "token", {}, {"token": 1}, {"token": "not-a-token"}])
def test_socket_refuses_an_invalid_handshake(connect_socket, auth):
    assert not connect_socket(auth=auth).is_connected()


def test_socket_refuses_a_revoked_token(connect_socket, vendor_client):
    vendor_client.post("/auth/logout")

    assert not connect_socket(auth={"token": vendor_client.token}).is_connected()


def test_sweep_disconnects_an_expired_session(vendor_socket):
    set_session_expiry(timedelta(minutes=-1))

    disconnect_inactive_credentials()

    assert not vendor_socket.is_connected()


def test_sweep_keeps_active_credentials_connected(vendor_socket, platform_socket):
    disconnect_inactive_credentials()

    assert vendor_socket.is_connected()
    assert platform_socket.is_connected()


@pytest.mark.parametrize(("remaining_minutes", "expected_count"), [(1, 1), (-1, 0)])
def test_job_deletes_only_expired_sessions(vendor_client, remaining_minutes, expected_count):
    set_session_expiry(timedelta(minutes=remaining_minutes))

    delete_expired_credentials()

    assert db.session.query(AuthSession).count() == expected_count


def test_session_revoked_during_a_request_gets_no_new_token(vendor_client):
    auth_session = db.session.query(AuthSession).one()
    vendor_client.post("/auth/logout")

    with pytest.raises(UnauthenticatedError):
        issue_token(auth_session)
