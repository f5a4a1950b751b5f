"""HTTP and socket clients that call the application in process."""

from concurrent.futures import ThreadPoolExecutor
from secrets import token_urlsafe

from flask import current_app
from flask.testing import FlaskClient

from nowtleft.auth.sessions import start_session
from nowtleft.database import db, transaction
from nowtleft.platform_keys.service import create_platform_key


class ApiClient(FlaskClient):
    def open(self, *args, **kwargs):
        """Give each request its own application context and database session, as in production."""
        with self.application.app_context():
            return super().open(*args, **kwargs)


class SocketClient:
    def __init__(self, app, namespace, auth):
        self.app = app
        self.namespace = namespace
        with app.app_context():
            self.client = app.extensions["socketio"].test_client(app, namespace, auth=auth)
        self.received = []

    def is_connected(self):
        return self.client.is_connected(self.namespace)

    def emit(self, event, *arguments):
        """Send event and return its acknowledgement."""
        with self.app.app_context():
            return self.client.emit(event, *arguments, namespace=self.namespace, callback=True)

    def get_payloads(self, event):
        """Return the payload of every event of this name received so far."""
        self.received += self.client.get_received(self.namespace)
        return [packet["args"][0] for packet in self.received if packet["name"] == event]

    def close(self):
        if self.is_connected():
            self.client.disconnect(self.namespace)


def create_vendor_client(vendor):
    with transaction():
        token = start_session(vendor).token
    client = current_app.test_client()
    client.token = token
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_platform_client(*scopes):
    secret = token_urlsafe()
    with transaction():
        create_platform_key("Test", secret, list(scopes))
    client = current_app.test_client()
    client.secret = secret
    client.environ_base["HTTP_X_API_KEY"] = secret
    return client


def run_concurrently(functions):
    """Call each function on its own thread and database connection, and return the results."""
    db.session.commit()
    with ThreadPoolExecutor(max_workers=8) as executor:
        futures = [executor.submit(function) for function in functions]
        return [future.result() for future in futures]
