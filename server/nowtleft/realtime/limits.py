"""Rate limits on socket traffic, which Flask's request hooks never see."""

from collections.abc import Iterable
from socket import socket
from typing import Any
from wsgiref.types import StartResponse, WSGIEnvironment

import gevent
from flask import Flask

from nowtleft.api.error_handlers import create_error_response
from nowtleft.api.traffic_limits import count_public_request, socket_packet_counter
from nowtleft.errors import RateLimitError

MAXIMUM_BYTES_PER_SECOND = 64 * 1024


class ThrottledSocket:
    """Slows reading. The WebSocket library buffers all that it can read, without yielding."""

    def __init__(self, connection: socket) -> None:
        self.connection = connection
        self.last_read_size = 0

    def recv(self, size: int) -> bytes:
        gevent.sleep(self.last_read_size / MAXIMUM_BYTES_PER_SECOND)
        data = self.connection.recv(size)
        self.last_read_size = len(data)
        return data

    def __getattr__(self, name: str) -> Any:
        return getattr(self.connection, name)


def throttle_connection(environ: WSGIEnvironment) -> None:
    # With compression, the bytes read would not bound the bytes buffered.
    environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
    if "gunicorn.socket" in environ:
        environ["gunicorn.socket"] = ThrottledSocket(environ["gunicorn.socket"])


def limit_handshakes(app: Flask) -> None:
    """Count each new connection as a public request, and throttle it."""
    handle_request = app.wsgi_app

    def count_handshake(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ["PATH_INFO"].startswith("/socket.io"):
            with app.request_context(environ):
                try:
                    count_public_request()
                except RateLimitError as error:
                    return create_error_response(error)(environ, start_response)
            throttle_connection(environ)
        return handle_request(environ, start_response)

    app.wsgi_app = count_handshake  # type: ignore[method-assign]


def limit_packets(server: Any, packets_per_minute: int) -> None:
    """Close a connection that exceeds packets_per_minute, whatever the packets contain."""
    handle_packet = server.eio.handlers["message"]

    def count_packet(connection_id: str, packet: str | bytes) -> None:
        try:
            socket_packet_counter.count(connection_id, packets_per_minute)
        except RateLimitError:
            server.eio.disconnect(connection_id)
        else:
            handle_packet(connection_id, packet)

    server.eio.on("message", count_packet)
