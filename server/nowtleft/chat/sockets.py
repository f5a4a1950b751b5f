"""The acknowledged chat events that a vendor's phone sends."""

from typing import Any
from uuid import UUID

from flask_socketio import SocketIO

from nowtleft.auth.sockets import get_socket_vendor
from nowtleft.chat import service
from nowtleft.chat.schemas import ChatReadSchema, ChatSendSchema
from nowtleft.orders.models import Order, SenderRole
from nowtleft.orders.queries import get_vendor_access, lock_order
from nowtleft.realtime.events import VENDOR_NAMESPACE
from nowtleft.realtime.server import create_event_handler


def lock_socket_order(order_id: UUID) -> Order:
    return lock_order(order_id, get_vendor_access(get_socket_vendor().id))


def send_message(payload: dict[str, Any]) -> Any:
    order = lock_socket_order(payload.pop("order_id"))
    return service.message_schema.dump(service.send_vendor_message(order, **payload))


def mark_messages_read(payload: dict[str, Any]) -> None:
    order = lock_socket_order(payload.pop("order_id"))
    service.mark_messages_read(order, SenderRole.VENDOR, **payload)


def register_socket_handlers(socketio: SocketIO) -> None:
    socketio.on_event(
        "chat:send", create_event_handler(ChatSendSchema(), send_message), VENDOR_NAMESPACE
    )
    socketio.on_event(
        "chat:read", create_event_handler(ChatReadSchema(), mark_messages_read), VENDOR_NAMESPACE
    )
