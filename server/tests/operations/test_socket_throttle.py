import socket

import gevent

from nowtleft.realtime.limits import throttle_connection


def test_read_waits_in_proportion_to_the_previous_one(monkeypatch):
    delays = []
    monkeypatch.setattr(gevent, "sleep", delays.append)
    client, server = socket.socketpair()
    environ = {"gunicorn.socket": server}
    throttle_connection(environ)

    with client, server:
        client.sendall(bytes(2048))
        environ["gunicorn.socket"].recv(1024)
        environ["gunicorn.socket"].recv(1024)

    assert delays == [0, 1 / 64]


def test_compression_is_not_negotiated():
    environ = {"HTTP_SEC_WEBSOCKET_EXTENSIONS": "permessage-deflate"}

    throttle_connection(environ)

    assert environ == {}
