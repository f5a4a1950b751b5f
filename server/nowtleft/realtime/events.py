"""Namespaces, rooms, and publishing an event once its transaction has committed."""

from typing import Any
from uuid import UUID

from nowtleft.database import call_after_commit
from nowtleft.realtime.managers import CREDENTIAL_REVOKED_EVENT
from nowtleft.services import get_services

VENDOR_NAMESPACE = "/"
MARKETPLACE_NAMESPACE = "/marketplace"
PLATFORM_NAMESPACE = "/platform"

CREDENTIAL_ROOM_PREFIX = "credential:"


def get_vendor_room(vendor_id: UUID) -> str:
    return f"vendor:{vendor_id}"


def get_credential_room(credential_id: UUID) -> str:
    """Return the room of the sockets that authenticated with one auth session or platform key."""
    return f"{CREDENTIAL_ROOM_PREFIX}{credential_id}"


def publish_event(event: str, payload: Any, namespace: str, room: str | list[str]) -> None:
    publisher = get_services().event_publisher
    call_after_commit(lambda: publisher.emit(event, payload, namespace=namespace, room=room))


def publish_to_vendor(vendor_id: UUID, event: str, payload: Any) -> None:
    publish_event(event, payload, VENDOR_NAMESPACE, get_vendor_room(vendor_id))


def disconnect_credential(credential_id: UUID, namespace: str) -> None:
    publish_event(CREDENTIAL_REVOKED_EVENT, None, namespace, get_credential_room(credential_id))
