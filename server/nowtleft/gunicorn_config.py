"""Gunicorn settings: gunicorn -c python:nowtleft.gunicorn_config. WEB_CONCURRENCY sets the workers.

Never enable preload_app, or import the application here. Either imports psycopg and redis before
gevent patches the standard library.
"""

import gc
import logging
from typing import Any

import gevent
from gunicorn import glogging

from nowtleft.logs import JsonFormatter

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.5


class JsonLogger(glogging.Logger):
    def setup(self, settings: Any) -> None:
        super().setup(settings)  # type: ignore[no-untyped-call]
        for handler in self.error_log.handlers:
            handler.setFormatter(JsonFormatter())


def log_greenlet_error(_context: object, *exception_info: Any) -> None:
    logging.getLogger(__name__).error("unhandled exception in a greenlet", exc_info=exception_info)


def close_sockets_on_shutdown(worker: Any) -> None:
    """Make clients reconnect elsewhere. Gunicorn would wait graceful_timeout for each to leave."""
    engine = worker.wsgi.extensions["socketio"].server.eio
    while True:
        gevent.sleep(SHUTDOWN_POLL_INTERVAL_SECONDS)
        if not worker.alive:
            for connection_id in list(engine.sockets):
                gevent.spawn(engine.disconnect, connection_id)


def post_worker_init(worker: Any) -> None:
    hub: Any = gevent.get_hub()
    hub.print_exception = log_greenlet_error
    gevent.spawn(close_sockets_on_shutdown, worker)
    # A full collection would otherwise visit every imported object, and stall all requests.
    gc.freeze()


worker_class = "gevent"
worker_connections = 10_000
# Longer than a client's idle timeout, so that no request races the connection's closing.
keepalive = 15
logger_class = JsonLogger
control_socket_disable = True
# TRUSTED_PROXY_COUNT alone decides which forwarded headers are believed.
forwarded_allow_ips = ""
