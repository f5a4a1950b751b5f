"""Limits on the size and shape of a request body."""

from typing import Any

from flask import Flask, request
from werkzeug.exceptions import RequestEntityTooLarge

from nowtleft.errors import FieldError

MAXIMUM_BODY_BYTES = 256 * 1024
"""A route that takes photos raises this for its own request."""

MAXIMUM_JSON_DEPTH = 10
MAXIMUM_JSON_VALUE_COUNT = 2000
"""Bounds the time that validation takes, and the number of field errors in its response."""

NESTING_MESSAGE = "The JSON is nested too deeply."


def validate_json_shape(document: Any) -> None:
    values = [document]
    value_count = 0
    for _ in range(MAXIMUM_JSON_DEPTH + 1):
        containers = [value for value in values if isinstance(value, dict | list)]
        if not containers:
            return
        value_count += sum(map(len, containers))
        if value_count > MAXIMUM_JSON_VALUE_COUNT:
            raise FieldError("body", f"The JSON has more than {MAXIMUM_JSON_VALUE_COUNT} values.")
        values = [
            value
            for container in containers
            for value in (container.values() if isinstance(container, dict) else container)
        ]
    raise FieldError("body", NESTING_MESSAGE)


def receive_body() -> None:
    """Read the body before a guard takes a database connection, which a slow client would hold."""
    if request.method == "GET" or request.mimetype == "multipart/form-data":
        return
    # Werkzeug truncates a chunked body at its limit, so one extra byte reveals a longer one.
    request.max_content_length = MAXIMUM_BODY_BYTES + 1
    if len(request.get_data()) > MAXIMUM_BODY_BYTES:
        raise RequestEntityTooLarge
    validate_json_shape(request.get_json(silent=True))


def init_body_limits(app: Flask) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAXIMUM_BODY_BYTES
    app.before_request(receive_body)
