"""Namespaces, rooms, and publishing an event once its transaction has committed."""

import json
from typing import Any
from uuid import UUID

from nowtleft.database import call_after_commit, db
from nowtleft.realtime.managers import BATCH_EVENT, CREDENTIAL_REVOKED_EVENT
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


def emit_batch(events: list[Any]) -> None:
    # Socket.IO would search every value of a list for bytes, which takes longer than encoding it.
    get_services().event_publisher.emit(BATCH_EVENT, json.dumps(events), VENDOR_NAMESPACE)


def publish_event(event: str, payload: Any, namespace: str, room: str | list[str]) -> None:
    """Add an event to the one Redis message that the current transaction sends on commit."""
    events = db.session.info["events"]
    if not events:
        call_after_commit(lambda: emit_batch(events))
    events.append([event, payload, namespace, room])


def publish_to_vendor(vendor_id: UUID, event: str, payload: Any) -> None:
    publish_event(event, payload, VENDOR_NAMESPACE, get_vendor_room(vendor_id))


def disconnect_credential(credential_id: UUID, namespace: str) -> None:
    publish_event(CREDENTIAL_REVOKED_EVENT, None, namespace, get_credential_room(credential_id))
