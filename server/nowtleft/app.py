"""The application factory."""

from flask import Flask

from nowtleft.account import routes as account_routes
from nowtleft.api.body_limits import init_body_limits
from nowtleft.api.error_handlers import init_error_handlers
from nowtleft.api.http import init_http
from nowtleft.api.rate_limits import init_rate_limits
from nowtleft.api.request_logging import init_request_logging
from nowtleft.api.traffic_limits import init_traffic_limits
from nowtleft.auth import routes as auth_routes
from nowtleft.auth import sockets as auth_sockets
from nowtleft.auth import tasks as auth_tasks  # noqa: F401
from nowtleft.auth.guards import init_jwt
from nowtleft.chat import routes as chat_routes
from nowtleft.chat import sockets as chat_sockets
from nowtleft.config import Config
from nowtleft.database import init_database
from nowtleft.device_tokens import routes as device_token_routes
from nowtleft.dishes import routes as dish_routes
from nowtleft.jobs import init_celery
from nowtleft.listings import routes as listing_routes
from nowtleft.listings import tasks as listing_tasks  # noqa: F401
from nowtleft.live_sessions import page as live_page
from nowtleft.live_sessions import routes as live_session_routes
from nowtleft.mail.smtp import init_mail
from nowtleft.marketplace import feed as marketplace_feed
from nowtleft.marketplace import routes as marketplace_routes
from nowtleft.openapi import init_api
from nowtleft.orders import dish_edits as order_dish_edits  # noqa: F401
from nowtleft.orders import platform_routes as platform_order_routes
from nowtleft.orders import routes as order_routes
from nowtleft.orders import tasks as order_tasks  # noqa: F401
from nowtleft.payouts import routes as payout_routes
from nowtleft.payouts import tasks as payout_tasks  # noqa: F401
from nowtleft.photos import routes as photo_routes
from nowtleft.photos.storage import init_photo_storage
from nowtleft.platform_keys import sockets as platform_sockets
from nowtleft.platform_keys.commands import platform_key_commands
from nowtleft.realtime.server import create_socketio
from nowtleft.sales import routes as sales_routes
from nowtleft.services import Services
from nowtleft.statements import routes as statement_routes
from nowtleft.statements import tasks as statement_tasks  # noqa: F401
from nowtleft.system import routes as system_routes
from nowtleft.vendors import routes as vendor_routes
from nowtleft.verification import routes as verification_routes
from nowtleft.verification.commands import vendor_commands

BLUEPRINTS = [
    account_routes.blueprint,
    auth_routes.blueprint,
    dish_routes.blueprint,
    listing_routes.blueprint,
    chat_routes.blueprint,
    device_token_routes.blueprint,
    live_session_routes.blueprint,
    order_routes.blueprint,
    payout_routes.blueprint,
    marketplace_routes.blueprint,
    photo_routes.blueprint,
    platform_order_routes.blueprint,
    sales_routes.blueprint,
    statement_routes.blueprint,
    system_routes.blueprint,
    vendor_routes.blueprint,
    verification_routes.blueprint,
]

SOCKET_MODULES = [
    auth_sockets,
    chat_sockets,
    marketplace_feed,
    platform_sockets,
]


def create_app(config: Config, services: Services) -> Flask:
    app = Flask("nowtleft")
    app.secret_key = config.secret_key.get_secret_value()
    app.extensions.update(config=config, services=services)

    init_request_logging(app)
    init_traffic_limits(app)
    init_body_limits(app)
    init_database(app, config)
    init_celery(app, config)
    init_mail(app, config)
    init_photo_storage(app, config)
    init_jwt(app, config)
    init_rate_limits(app, config)
    init_api(app, BLUEPRINTS)
    app.register_blueprint(live_page.blueprint)
    init_error_handlers(app)
    app.cli.add_command(platform_key_commands)
    app.cli.add_command(vendor_commands)

    socketio = create_socketio(app, config, services)
    for module in SOCKET_MODULES:
        module.register_socket_handlers(socketio)

    init_http(app, config)
    return app
