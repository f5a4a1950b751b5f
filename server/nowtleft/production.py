"""The real implementation of each service."""

from datetime import UTC, datetime

from nowtleft.config import Config
from nowtleft.jobs import send_task
from nowtleft.mail.smtp import send_by_smtp
from nowtleft.realtime.managers import create_event_publisher, create_socket_manager
from nowtleft.services import Services


def create_services(config: Config) -> Services:
    return Services(
        get_now=lambda: datetime.now(UTC),
        send_mail=send_by_smtp,
        send_task=send_task,
        socket_manager=create_socket_manager(config),
        event_publisher=create_event_publisher(config),
    )
