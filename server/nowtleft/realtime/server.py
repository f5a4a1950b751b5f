"""The Socket.IO server and the wrapper for acknowledged client events."""

from collections.abc import Callable
from secrets import token_hex
from typing import Any
from urllib.parse import urlsplit

from flask import Flask
from flask_socketio import SocketIO
from marshmallow import Schema
from socketio.exceptions import ConnectionRefusedError

from nowtleft.api.body_limits import validate_json_shape
from nowtleft.api.error_handlers import convert_to_api_error
from nowtleft.config import Config
from nowtleft.database import transaction
from nowtleft.logs import request_id
from nowtleft.realtime.limits import limit_handshakes, limit_packets
from nowtleft.services import Services

MAXIMUM_PACKET_BYTES = 16 * 1024


def refuse_connection(exception: Any) -> None:
    """Answer a handshake whose handler failed, which would otherwise wait forever."""
    raise ConnectionRefusedError(convert_to_api_error(exception).code)


def create_socketio(app: Flask, config: Config, services: Services) -> SocketIO:
    def is_origin_allowed(origin: str | None, environ: dict[str, Any]) -> bool:
        # React Native on Android sends the server's own URL as the Origin header.
        is_own_origin = urlsplit(origin or "").netloc == environ.get("HTTP_HOST")
        return is_own_origin or bool({origin, "*"} & {config.public_url, *config.cors_origins})

    options: dict[str, Any] = {
        "async_mode": "gevent",
        "async_handlers": False,
        "client_manager": services.socket_manager,
        "cors_allowed_origins": is_origin_allowed,
        "max_http_buffer_size": MAXIMUM_PACKET_BYTES,
        "transports": ["websocket"],
    }
    socketio = SocketIO(app, **options)
    socketio.on_error_default(refuse_connection)
    limit_handshakes(app)
    limit_packets(services.socket_manager.server, config.socket_packets_per_minute)
    return socketio


def create_event_handler(
    schema: Schema, handle_payload: Callable[[dict[str, Any]], Any]
) -> Callable[..., dict[str, Any]]:
    """Return a socket handler that validates with schema and runs handle_payload in a transaction.

    The acknowledgement is {ok: true, data} or {ok: false, status, error}.
    """

    def handle_event(payload: Any = None, *_: Any) -> dict[str, Any]:
        request_id.set(token_hex(16))
        try:
            validate_json_shape(payload)
            with transaction():
                result = handle_payload(schema.load(payload))
        except Exception as exception:
            error = convert_to_api_error(exception)
            return {"ok": False, "status": error.status_code, "error": error.to_dict()}
        return {"ok": True, "data": result}

    return handle_event
