"""Rate limits on socket traffic, which Flask's request hooks never see."""

from collections.abc import Iterable
from typing import Any
from wsgiref.types import StartResponse, WSGIEnvironment

from flask import Flask

from nowtleft.api.error_handlers import create_error_response
from nowtleft.api.traffic_limits import count_public_request, socket_packet_counter
from nowtleft.errors import RateLimitError


def limit_handshakes(app: Flask) -> None:
    """Count each new connection as a public request."""
    handle_request = app.wsgi_app

    def count_handshake(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ["PATH_INFO"].startswith("/socket.io"):
            with app.request_context(environ):
                try:
                    count_public_request()
                except RateLimitError as error:
                    return create_error_response(error)(environ, start_response)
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
