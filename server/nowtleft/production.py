"""The real implementation of each service."""

from datetime import UTC, datetime

from nowtleft.config import Config
from nowtleft.jobs import send_task
from nowtleft.mail.smtp import send_by_smtp
from nowtleft.payouts.http_provider import HttpPayoutProvider
from nowtleft.realtime.managers import create_event_publisher, create_socket_manager
from nowtleft.services import Services
from nowtleft.system.releases import get_configured_releases


def create_payout_provider(config: Config) -> HttpPayoutProvider:
    return HttpPayoutProvider(
        config.payout_provider_url,
        config.payout_provider_secret.get_secret_value(),
        config.payout_provider_timeout_seconds,
    )


def create_services(config: Config) -> Services:
    return Services(
        get_now=lambda: datetime.now(UTC),
        send_mail=send_by_smtp,
        send_task=send_task,
        socket_manager=create_socket_manager(config),
        event_publisher=create_event_publisher(config),
        payout_provider=create_payout_provider(config),
        get_releases=lambda: get_configured_releases(config),
    )
