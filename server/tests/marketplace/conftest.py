import pytest


@pytest.fixture
def subscribe(connect_socket):
    """Return a function that opens a marketplace socket subscribed at the given coordinates."""

    def connect_subscriber(coordinates):
        socket = connect_socket("/marketplace")
        assert socket.emit("subscribe", coordinates._asdict()) == {"ok": True, "data": None}
        return socket

    return connect_subscriber
