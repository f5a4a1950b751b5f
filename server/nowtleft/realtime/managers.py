"""Socket.IO client managers, which carry events between processes through Redis."""

import json
import logging
from collections.abc import Iterator
from time import sleep
from typing import Any

import socketio
from redis import Redis, RedisError

from nowtleft.circuit_breaker import CircuitBreaker
from nowtleft.config import Config

BATCH_EVENT = "batch"
"""Its data is a JSON array of [event, data, namespace, room], which are delivered in order."""

CREDENTIAL_REVOKED_EVENT = "credential:revoked"
PUBLISH_TIMEOUT_SECONDS = 0.5
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class RevokingManager(socketio.Manager):
    """Disconnects the addressed sockets instead of sending them CREDENTIAL_REVOKED_EVENT.

    Socket.IO can disconnect a socket in another process by id, but not by room.
    """

    def emit(
        self, event: str, data: Any, namespace: str, room: Any = None, *args: Any, **kwargs: Any
    ) -> None:
        if event == BATCH_EVENT:
            for batched_event in json.loads(data):
                # A subclass's emit would publish the event to Redis again.
                RevokingManager.emit(self, *batched_event)
        elif event == CREDENTIAL_REVOKED_EVENT:
            self.disconnect_room(namespace, room)
        elif any(self.get_participants(namespace, room)):
            # Every process gets every event, and the base class encodes it even for an empty room.
            super().emit(event, data, namespace, room, *args, **kwargs)

    def disconnect_room(self, namespace: str, room: str) -> None:
        server: Any = self.server
        for socket_id, _ in list(self.get_participants(namespace, room)):
            server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


class RevokingRedisManager(socketio.RedisManager, RevokingManager):
    """Receives each event from Redis, then delivers it through RevokingManager."""

    def _listen(self) -> Iterator[bytes]:
        """Reconnect at a fixed delay. The base class backs off to a minute without events."""
        client = Redis.from_url(
            self.redis_url,
            socket_timeout=None,
            socket_connect_timeout=RECONNECT_DELAY_SECONDS,
            socket_keepalive=True,
        )
        while True:
            try:
                with client.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():
                        yield message["data"]
            except RedisError as error:
                logger.error("listening for events failed with %s", error)
                sleep(RECONNECT_DELAY_SECONDS)


class RedisEventPublisher(socketio.PubSubManager):
    """Drops events while Redis is down or frozen. Clients recover them by polling."""

    def __init__(self, redis_url: str, channel: str) -> None:
        super().__init__(channel=channel, write_only=True)
        self.circuit = CircuitBreaker("publishing an event", (RedisError,))
        self.client = Redis.from_url(
            redis_url,
            socket_timeout=PUBLISH_TIMEOUT_SECONDS,
            socket_connect_timeout=PUBLISH_TIMEOUT_SECONDS,
        )

    def _publish(self, data: dict[str, Any]) -> None:
        self.circuit.call(lambda: self.client.publish(self.channel, json.dumps(data)))


def create_socket_manager(config: Config) -> socketio.Manager:
    return RevokingRedisManager(config.redis_url, channel=get_channel_name(config))


def create_event_publisher(config: Config) -> socketio.Manager:
    """Return a separate client, since the timeout that publishing needs would break listening."""
    return RedisEventPublisher(config.redis_url, get_channel_name(config))


def get_channel_name(config: Config) -> str:
    return f"{config.redis_namespace}:events"
