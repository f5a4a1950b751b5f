"""Gives each request an id and one log line. The line has the route's pattern, never its URL."""

import logging
import re
from secrets import token_hex
from time import perf_counter

from flask import Flask, Response, g, request

from nowtleft.logs import request_id

REQUEST_ID_HEADER = "X-Request-ID"
ACCEPTED_REQUEST_ID = re.compile("[0-9a-fA-F-]{32,36}")

logger = logging.getLogger(__name__)


def start_request() -> None:
    given_id = request.environ.get("HTTP_X_REQUEST_ID", "")
    request_id.set(given_id if ACCEPTED_REQUEST_ID.fullmatch(given_id) else token_hex(16))
    g.request_started_at = perf_counter()


def log_request(response: Response) -> Response:
    response.headers.add(REQUEST_ID_HEADER, request_id.get())
    rule = request.url_rule
    is_passing_probe = request.path.startswith("/health") and response.status_code < 400
    if not is_passing_probe:
        fields = {
            "method": request.method if rule else None,
            "route": rule.rule if rule else None,
            "status": response.status_code,
            "durationMs": round((perf_counter() - g.request_started_at) * 1000, 1),
        }
        logger.info("request", extra={"fields": fields})
    return response


def init_request_logging(app: Flask) -> None:
    """Call it before anything else that registers request hooks, so that it wraps them all."""
    app.before_request(start_request)
    app.after_request(log_request)
