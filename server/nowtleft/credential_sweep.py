"""Disconnects sockets whose credential has expired, or was revoked while Redis was down."""

import logging
from collections.abc import Callable
from typing import Any
from uuid import UUID

import gevent
from flask import Flask

from nowtleft.auth.sessions import filter_active_session_ids
from nowtleft.platform_keys.service import filter_active_key_ids
from nowtleft.realtime.events import (
    CREDENTIAL_ROOM_PREFIX,
    PLATFORM_NAMESPACE,
    VENDOR_NAMESPACE,
    get_credential_room,
)
from nowtleft.services import get_services

SWEEP_INTERVAL_SECONDS = 30

ACTIVE_ID_FILTERS: dict[str, Callable[[set[UUID]], set[UUID]]] = {
    VENDOR_NAMESPACE: filter_active_session_ids,
    PLATFORM_NAMESPACE: filter_active_key_ids,
}

logger = logging.getLogger(__name__)


def disconnect_inactive_credentials() -> None:
    manager: Any = get_services().socket_manager
    for namespace, filter_active_ids in ACTIVE_ID_FILTERS.items():
        credential_ids = {
            UUID(room.removeprefix(CREDENTIAL_ROOM_PREFIX))
            for room in manager.rooms.get(namespace, {})
            if room and room.startswith(CREDENTIAL_ROOM_PREFIX)
        }
        for credential_id in credential_ids - filter_active_ids(credential_ids):
            manager.disconnect_room(namespace, get_credential_room(credential_id))


def start_credential_sweep(app: Flask) -> None:
    def run_sweep_loop() -> None:
        while True:
            gevent.sleep(SWEEP_INTERVAL_SECONDS)
            try:
                with app.app_context():
                    disconnect_inactive_credentials()
            except Exception:
                logger.exception("credential sweep failed")

    gevent.spawn(run_sweep_loop)
