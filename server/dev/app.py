"""The real application with stand-ins for external services, and the /dev routes."""

from dataclasses import replace

from flask import Flask

from dev import routes
from dev.clock import get_shifted_now
from dev.config import DevelopmentConfig
from dev.inbox import add_to_inbox
from dev.payout_provider import api as payout_provider_api
from dev.payout_provider import controls as payout_provider_controls
from dev.payout_provider import hosted_page as payout_provider_page
from dev.releases import get_overridden_releases
from dev.simulator import routes as simulator_routes
from dev.tasks import send_or_run_task
from nowtleft.app import create_app
from nowtleft.production import create_services

BLUEPRINTS = [
    payout_provider_api.blueprint,
    payout_provider_controls.blueprint,
    payout_provider_page.blueprint,
    routes.blueprint,
    simulator_routes.blueprint,
]


def create_development_app() -> Flask:
    config = DevelopmentConfig()
    services = replace(
        create_services(config),
        get_now=get_shifted_now,
        get_releases=get_overridden_releases,
        send_mail=add_to_inbox,
        send_task=send_or_run_task,
    )
    app = create_app(config, services)
    app.config.update(SEND_FILE_MAX_AGE_DEFAULT=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
