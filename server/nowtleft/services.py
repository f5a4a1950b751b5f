"""The external dependencies that an entry point passes to create_app."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

import socketio
from flask import current_app
from flask_mail import Message

from nowtleft.payouts.provider import PayoutProvider
from nowtleft.system.releases import Release


@dataclass(frozen=True)
class Services:
    get_now: Callable[[], datetime]
    send_mail: Callable[[Message], None]
    send_task: Callable[[str, tuple[str, ...]], None]
    """Queues the Celery task with the given name and arguments."""
    socket_manager: socketio.Manager
    """Tracks this process's sockets and delivers published events to them."""
    event_publisher: socketio.Manager
    payout_provider: PayoutProvider
    get_releases: Callable[[], dict[str, Release]]
    """Returns the app's newest release for ios and for android."""


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
