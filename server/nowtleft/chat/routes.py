from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from nowtleft.api.pagination import Page, PageQuerySchema
from nowtleft.auth.guards import vendor_required
from nowtleft.chat import service
from nowtleft.chat.models import ChatMessage
from nowtleft.chat.schemas import (
    ChatMessagePageSchema,
    ChatMessageSchema,
    MessageRequestSchema,
    PlatformMessageRequestSchema,
    PlatformReadRequestSchema,
    ReadRequestSchema,
)
from nowtleft.database import transaction
from nowtleft.orders.access import (
    get_current_vendor_access,
    get_platform_access,
    lock_platform_order,
)
from nowtleft.orders.models import SenderRole
from nowtleft.orders.queries import get_order, lock_order
from nowtleft.platform_keys.guards import platform_key_required, require_scope
from nowtleft.platform_keys.models import Scope

blueprint = Blueprint("chat", __name__)


@blueprint.get("/orders/<uuid:order_id>/messages")
@vendor_required
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, ChatMessagePageSchema)
def list_vendor_messages(query: dict[str, Any], order_id: UUID) -> Page[ChatMessage]:
    """List the latest messages in thread order. nextCursor gives earlier ones"""
    return service.list_messages(get_order(order_id, get_current_vendor_access()), **query)


@blueprint.post("/orders/<uuid:order_id>/messages")
@vendor_required
@blueprint.arguments(MessageRequestSchema())
@blueprint.response(201, ChatMessageSchema)
@transaction()
def send_vendor_message(body: dict[str, Any], order_id: UUID) -> ChatMessage:
    """Send a message, as the chat:send event does"""
    return service.send_vendor_message(lock_order(order_id, get_current_vendor_access()), **body)


@blueprint.post("/orders/<uuid:order_id>/messages/read")
@vendor_required
@blueprint.arguments(ReadRequestSchema(), required=False)
@blueprint.response(204)
@transaction()
def mark_read_by_vendor(body: dict[str, Any], order_id: UUID) -> None:
    """Mark incoming messages read, as the chat:read event does"""
    order = lock_order(order_id, get_current_vendor_access())
    service.mark_messages_read(order, SenderRole.VENDOR, **body)


@blueprint.get("/platform/orders/<uuid:order_id>/messages")
@platform_key_required(Scope.CUSTOMER, Scope.RIDER)
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, ChatMessagePageSchema)
def list_platform_messages(query: dict[str, Any], order_id: UUID) -> Page[ChatMessage]:
    """List the latest messages in thread order. nextCursor gives earlier ones"""
    return service.list_messages(get_order(order_id, get_platform_access()), **query)


@blueprint.post("/platform/orders/<uuid:order_id>/messages")
@platform_key_required(Scope.CUSTOMER, Scope.RIDER)
@blueprint.arguments(PlatformMessageRequestSchema())
@blueprint.response(201, ChatMessageSchema)
@transaction()
def send_platform_message(body: dict[str, Any], order_id: UUID) -> ChatMessage:
    """Send a message. The key needs the scope named by senderRole"""
    require_scope(Scope(body["sender_role"]))
    return service.send_platform_message(lock_platform_order(order_id), **body)


@blueprint.post("/platform/orders/<uuid:order_id>/messages/read")
@platform_key_required(Scope.CUSTOMER, Scope.RIDER)
@blueprint.arguments(PlatformReadRequestSchema())
@blueprint.response(204)
@transaction()
def mark_read_by_platform(body: dict[str, Any], order_id: UUID) -> None:
    """Mark the vendor's messages read. The key needs the scope named by readerRole"""
    require_scope(Scope(body["reader_role"]))
    service.mark_messages_read(lock_platform_order(order_id), **body)
