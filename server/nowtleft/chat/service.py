"""One thread per order. A writer holds the order's row lock, which serialises the thread."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import and_, delete, select, update

from nowtleft.api.pagination import Page, fetch_page
from nowtleft.chat.models import ChatMessage
from nowtleft.chat.schemas import MAXIMUM_SEQUENCE, ChatMessageSchema, ReadReceiptSchema
from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.errors import ConflictError
from nowtleft.orders.alerts import set_alerts_seen
from nowtleft.orders.arrivals import create_fulfilment_error
from nowtleft.orders.models import HAS_ENDED, IS_OPEN, MessagePreview, Order, SenderRole
from nowtleft.orders.publishing import publish_to_order_platforms, record_vendor_change
from nowtleft.realtime.events import publish_to_vendor

message_schema = ChatMessageSchema()
receipt_schema = ReadReceiptSchema()


@dataclass(frozen=True)
class ReadReceipt:
    order_id: UUID
    reader_role: SenderRole
    up_to_sequence: int
    read_at: datetime


def list_messages(order: Order, limit: int, cursor: str | None) -> Page[ChatMessage]:
    """Page from the latest message backwards, with each page in thread order."""
    statement = select(ChatMessage).where(ChatMessage.order_id == order.id)
    page = fetch_page(statement, [ChatMessage.sequence], limit, cursor, is_descending=True)
    return Page(page.items[::-1], page.next_cursor)


def publish_to_participants(order: Order, event: str, payload: Any) -> None:
    publish_to_vendor(order.vendor_id, event, payload)
    publish_to_order_platforms(order, event, payload)


def require_participant(order: Order, role: SenderRole) -> None:
    if role == SenderRole.RIDER and not order.is_delivery:
        raise create_fulfilment_error(order)


def find_message(order: Order, sender_role: SenderRole, client_id: str) -> ChatMessage | None:
    statement = select(ChatMessage).filter_by(
        order_id=order.id, sender_role=sender_role, client_id=client_id
    )
    return db.session.scalar(statement)


def append_message(order: Order, sender_role: SenderRole, client_id: str, body: str) -> ChatMessage:
    now = get_now()
    if order.chat_closes_at and order.chat_closes_at <= now:
        raise ConflictError("chat_closed", "This chat closed 24 hours after the order ended.")
    order.message_count += 1
    message = ChatMessage(
        order_id=order.id,
        sequence=order.message_count,
        sender_role=sender_role,
        client_id=client_id,
        body=body,
        sent_at=now,
    )
    db.session.add(message)
    db.session.flush()
    publish_to_participants(order, "chat:message", message_schema.dump(message))
    return message


def send_vendor_message(
    order: Order, client_id: str, body: str, occurred_at: datetime | None = None
) -> ChatMessage:
    """occurred_at is when a queued message was written, so that a later arrival stays unseen."""
    if first_message := find_message(order, SenderRole.VENDOR, client_id):
        return first_message
    message = append_message(order, SenderRole.VENDOR, client_id, body)
    if set_alerts_seen(order, occurred_at or message.sent_at):
        record_vendor_change(order)
    return message


def send_platform_message(
    order: Order, sender_role: SenderRole, client_id: str, body: str
) -> ChatMessage:
    require_participant(order, sender_role)
    if first_message := find_message(order, sender_role, client_id):
        return first_message
    message = append_message(order, sender_role, client_id, body)
    order.unread_message_count += 1
    order.last_incoming_message = MessagePreview(message.id, sender_role, body, message.sent_at)
    record_vendor_change(order)
    return message


def mark_messages_read(
    order: Order, reader_role: SenderRole, up_to_sequence: int = MAXIMUM_SEQUENCE
) -> None:
    """The vendor reads the customer's and rider's messages; either of them reads the vendor's."""
    require_participant(order, reader_role)
    now = get_now()
    is_vendor_reading = reader_role == SenderRole.VENDOR
    is_from_vendor = ChatMessage.sender_role == SenderRole.VENDOR
    read_sequences = db.session.scalars(
        update(ChatMessage)
        .where(
            ChatMessage.order_id == order.id,
            ChatMessage.sequence <= up_to_sequence,
            ChatMessage.read_at.is_(None),
            ~is_from_vendor if is_vendor_reading else is_from_vendor,
        )
        .values(read_at=now)
        .returning(ChatMessage.sequence)
    ).all()
    if not read_sequences:
        return
    receipt = ReadReceipt(order.id, reader_role, max(read_sequences), now)
    publish_to_participants(order, "chat:read", receipt_schema.dump(receipt))
    if is_vendor_reading:
        order.unread_message_count -= len(read_sequences)
        # An unattended phone with the chat open also reads, so alerts stay unseen.
        record_vendor_change(order)


def erase_vendor_chats(vendor_id: UUID) -> None:
    """Delete every message of the vendor's orders, and the copy of the last one on each order."""
    # IS_OPEN | HAS_ENDED matches every order, and lets PostgreSQL use the two partial indexes.
    has_messages = and_(Order.vendor_id == vendor_id, IS_OPEN | HAS_ENDED, Order.message_count > 0)
    order_ids = select(Order.id).where(has_messages)
    db.session.execute(delete(ChatMessage).where(ChatMessage.order_id.in_(order_ids)))
    db.session.execute(
        update(Order)
        .where(has_messages)
        .values(message_count=0, unread_message_count=0, last_incoming_message=None)
    )
