"""Bearer-token authentication for the vendor's socket."""

from typing import Any
from uuid import UUID

from flask import session
from flask_jwt_extended import decode_token
from flask_socketio import SocketIO, join_room
from jwt import PyJWTError
from socketio.exceptions import ConnectionRefusedError

from nowtleft.auth.models import AuthSession
from nowtleft.auth.sessions import find_active_session
from nowtleft.errors import UnauthenticatedError
from nowtleft.realtime.events import VENDOR_NAMESPACE, get_credential_room, get_vendor_room
from nowtleft.vendors.models import Vendor


def find_handshake_session(auth: Any) -> AuthSession | None:
    try:
        claims = decode_token(auth["token"])
    except (TypeError, KeyError, UnicodeError, PyJWTError):
        return None
    return find_active_session(UUID(claims["sub"]))


def connect_vendor(auth: Any = None) -> None:
    auth_session = find_handshake_session(auth)
    if auth_session is None:
        raise ConnectionRefusedError("unauthenticated")
    session["auth_session_id"] = auth_session.id
    join_room(get_vendor_room(auth_session.vendor_id))
    join_room(get_credential_room(auth_session.id))


def get_socket_vendor() -> Vendor:
    """Return the vendor of the socket whose event is being handled."""
    auth_session = find_active_session(session["auth_session_id"])
    if auth_session is None:
        raise UnauthenticatedError
    return auth_session.vendor


def register_socket_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", connect_vendor, namespace=VENDOR_NAMESPACE)
