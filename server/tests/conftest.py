"""Tests run against a migrated PostgreSQL database of their own, emptied after each test."""

from uuid import uuid4

import pytest
from flask_migrate import upgrade
from sqlalchemy import text

from dev.config import DevelopmentConfig
from dev.databases import create_database, drop_database, replace_database_name
from dev.tasks import run_task_inline
from nowtleft.api.rate_limits import limiter
from nowtleft.app import create_app
from nowtleft.database import db
from nowtleft.photos.storage import get_file_system
from nowtleft.platform_keys.models import Scope
from nowtleft.realtime.managers import RevokingManager
from nowtleft.services import Services
from nowtleft.system.releases import get_configured_releases
from tests.clients import ApiClient, SocketClient, create_platform_client, create_vendor_client
from tests.factories import create_listing, create_vendor
from tests.fakes import FakeClock, FakeMailer, FakePayoutProvider
from tests.order_actions import place_order


@pytest.fixture(scope="session")
def config(tmp_path_factory):
    name = f"nowtleft_test_{uuid4().hex[:8]}"
    return DevelopmentConfig(
        database_url=replace_database_name(DevelopmentConfig().database_url, name),
        database_pool_size=10,
        redis_namespace=name,
        public_url="http://localhost",
        photo_storage_url=str(tmp_path_factory.mktemp("photos")),
    )


@pytest.fixture(scope="session")
def clock():
    return FakeClock()


@pytest.fixture(scope="session")
def mailer():
    return FakeMailer()


@pytest.fixture(scope="session")
def payout_provider(config):
    return FakePayoutProvider(config)


@pytest.fixture(scope="session")
def app(config, clock, mailer, payout_provider):
    socket_manager = RevokingManager()
    services = Services(
        get_now=clock.get_now,
        send_mail=mailer.send,
        send_task=run_task_inline,
        socket_manager=socket_manager,
        event_publisher=socket_manager,
        payout_provider=payout_provider,
        get_releases=lambda: get_configured_releases(config),
    )
    app = create_app(config, services)
    app.test_client_class = ApiClient
    create_database(config.database_url)
    with app.app_context():
        upgrade()
    yield app
    drop_database(config.database_url)


@pytest.fixture(autouse=True)
def isolate_test(app, clock, mailer, payout_provider):
    clock.reset()
    mailer.reset()
    payout_provider.reset()
    with app.app_context():
        yield
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()
        limiter.reset()
        for photo_path in get_file_system().find(""):
            get_file_system().rm_file(photo_path)


@pytest.fixture
def vendor():
    return create_vendor()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def vendor_client(vendor):
    return create_vendor_client(vendor)


@pytest.fixture
def platform_client():
    return create_platform_client(*Scope)


@pytest.fixture
def connect_socket(app):
    """Return a function that opens a socket, which is closed after the test."""
    sockets = []

    def connect(namespace="/", auth=None):
        sockets.append(SocketClient(app, namespace, auth))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.close()


@pytest.fixture
def vendor_socket(connect_socket, vendor_client):
    return connect_socket(auth={"token": vendor_client.token})


@pytest.fixture
def platform_socket(connect_socket, platform_client):
    return connect_socket("/platform", {"apiKey": platform_client.secret})


@pytest.fixture
def listing(vendor):
    """Five portions at £4.50, for collection or delivery from 20:00 to 21:00."""
    return create_listing(vendor)


@pytest.fixture
def order(listing):
    return place_order(listing)


@pytest.fixture
def delivery_order(listing):
    return place_order(listing, fulfilment="delivery", deliveryFeePence=300)
