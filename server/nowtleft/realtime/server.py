"""The Socket.IO server and the wrapper for acknowledged client events."""

from collections.abc import Callable
from typing import Any
from urllib.parse import urlsplit

from flask import Flask
from flask_socketio import SocketIO
from marshmallow import Schema

from nowtleft.api.error_handlers import convert_to_api_error
from nowtleft.config import Config
from nowtleft.database import transaction
from nowtleft.services import Services

MAXIMUM_PACKET_BYTES = 16 * 1024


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
    return SocketIO(app, **options)


def create_event_handler(
    schema: Schema, handle_payload: Callable[[dict[str, Any]], Any]
) -> Callable[..., dict[str, Any]]:
    """Return a socket handler that validates with schema and runs handle_payload in a transaction.

    The acknowledgement is {ok: true, data} or {ok: false, status, error}.
    """

    def handle_event(payload: Any = None, *_: Any) -> dict[str, Any]:
        try:
            with transaction():
                result = handle_payload(schema.load(payload))
        except Exception as exception:
            error = convert_to_api_error(exception)
            return {"ok": False, "status": error.status_code, "error": error.to_dict()}
        return {"ok": True, "data": result}

    return handle_event
