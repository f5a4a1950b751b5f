"""The /platform namespace, on which a key receives the events of its scopes."""

from typing import Any

from flask import request
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError

from nowtleft.platform_keys.models import Scope
from nowtleft.platform_keys.service import find_active_key
from nowtleft.realtime.events import PLATFORM_NAMESPACE, get_credential_room, publish_event


def get_scope_room(scope: Scope) -> str:
    return f"scope:{scope}"


def publish_to_platform(scopes: list[Scope], event: str, payload: Any) -> None:
    publish_event(event, payload, PLATFORM_NAMESPACE, [get_scope_room(scope) for scope in scopes])


def connect_platform(auth: Any = None) -> None:
    """Take the key from the handshake's auth.apiKey or its X-API-Key header."""
    match auth:
        case {"apiKey": str(secret)}:
            key = find_active_key(secret)
        case _:
            key = find_active_key(request.headers.get("X-API-Key", ""))
    if key is None:
        raise ConnectionRefusedError("unauthenticated")
    join_room(get_credential_room(key.id))
    for scope in key.scopes:
        join_room(get_scope_room(scope))


def register_socket_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", connect_platform, namespace=PLATFORM_NAMESPACE)
