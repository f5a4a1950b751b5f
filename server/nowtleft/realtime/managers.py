"""Socket.IO client managers, which carry events between processes through Redis."""

from typing import Any

import socketio

from nowtleft.config import Config

CREDENTIAL_REVOKED_EVENT = "credential:revoked"
PUBLISH_TIMEOUT_SECONDS = 0.5


class RevokingManager(socketio.Manager):
    """Disconnects the addressed sockets instead of sending them CREDENTIAL_REVOKED_EVENT.

    Socket.IO can disconnect a socket in another process by id, but not by room.
    """

    def emit(
        self, event: str, data: Any, namespace: str, room: Any = None, *args: Any, **kwargs: Any
    ) -> None:
        if event == CREDENTIAL_REVOKED_EVENT:
            self.disconnect_room(namespace, room)
        else:
            super().emit(event, data, namespace, room, *args, **kwargs)

    def disconnect_room(self, namespace: str, room: str) -> None:
        server: Any = self.server
        for socket_id, _ in list(self.get_participants(namespace, room)):
            server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


class RevokingRedisManager(socketio.RedisManager, RevokingManager):
    """Receives each event from Redis, then delivers it through RevokingManager."""


def create_socket_manager(config: Config) -> socketio.Manager:
    return RevokingRedisManager(
        config.redis_url, channel=get_channel_name(config), redis_options={"socket_timeout": None}
    )


def create_event_publisher(config: Config) -> socketio.Manager:
    """Return a separate client, since the timeout that publishing needs would break listening."""
    return socketio.RedisManager(
        config.redis_url,
        channel=get_channel_name(config),
        write_only=True,
        redis_options={
            "socket_timeout": PUBLISH_TIMEOUT_SECONDS,
            "socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS,
        },
    )


def get_channel_name(config: Config) -> str:
    return f"{config.redis_namespace}:events"
