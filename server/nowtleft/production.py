"""The application with the real implementation of each service."""

import logging
from datetime import UTC, datetime

from flask import Flask
from pydantic import ValidationError

from nowtleft.app import create_app
from nowtleft.config import Config
from nowtleft.jobs import send_task
from nowtleft.logs import configure_logging
from nowtleft.mail.smtp import send_by_smtp
from nowtleft.payouts.http_provider import HttpPayoutProvider
from nowtleft.realtime.managers import create_event_publisher, create_socket_manager
from nowtleft.services import Services
from nowtleft.system.releases import get_configured_releases
from nowtleft.task_logging import init_task_logging

logger = logging.getLogger(__name__)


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


def load_config() -> Config:
    """Log the name of each bad setting, since the log shows only an exception's type."""
    try:
        return Config()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        logger.critical("invalid settings: %s", "; ".join(problems))
        raise


def create_production_app() -> Flask:
    configure_logging()
    config = load_config()
    logging.getLogger().setLevel(config.log_level)
    init_task_logging()
    return create_app(config, create_services(config))
