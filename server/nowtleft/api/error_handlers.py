"""Converts every exception to the one error shape: {code, message, fields}."""

import logging
from collections.abc import Iterator
from typing import Any

from flask import Flask, Response, jsonify
from flask_limiter import RateLimitExceeded
from marshmallow import ValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, InternalServerError, MethodNotAllowed

from nowtleft.api.body_limits import NESTING_MESSAGE
from nowtleft.api.rate_limits import get_seconds_until, limiter
from nowtleft.errors import (
    ApiError,
    FieldError,
    InvalidInputError,
    RateLimitError,
    UnavailableError,
)

HTTP_ERRORS = {
    404: ("not_found", "We couldn't find that."),
    413: ("too_large", "That's too big to send."),
    500: ("internal_error", "Something went wrong on our side. Please try again."),
}

logger = logging.getLogger(__name__)


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    """Yield a dotted field name for each list in marshmallow's nested messages."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_messages(
                nested_messages, path if key == "_schema" else (*path, str(key))
            )
    else:
        yield ".".join(path) or "body", messages


def convert_http_exception(exception: HTTPException) -> ApiError:
    # webargs attaches validation messages, keyed by request location.
    if messages_by_location := getattr(exception, "data", {}).get("messages"):
        (messages,) = messages_by_location.values()
        return InvalidInputError(dict(flatten_messages(messages)))
    status_code = exception.code or 500
    default = (exception.name.lower().replace(" ", "_"), f"{exception.name}.")
    error = ApiError(*HTTP_ERRORS.get(status_code, default))
    error.status_code = status_code
    return error


def convert_to_api_error(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case ValidationError():
            return InvalidInputError(dict(flatten_messages(exception.messages)))
        case RateLimitExceeded() if limiter.current_limit:
            return RateLimitError(
                "Too many tries. Please wait a few minutes and try again.",
                get_seconds_until(limiter.current_limit.reset_at),
            )
        case HTTPException():
            return convert_http_exception(exception)
        case RecursionError():
            return FieldError("body", NESTING_MESSAGE)
        case OperationalError() | PoolTimeoutError() | RedisError():
            logger.error("PostgreSQL or Redis is unavailable", exc_info=exception)
            return UnavailableError("unavailable", "We're having trouble. Please try again soon.")
        case _:
            logger.error("unhandled exception", exc_info=exception)
            return convert_http_exception(InternalServerError())


def create_error_response(exception: Exception) -> Response:
    error = convert_to_api_error(exception)
    response = jsonify(error.to_dict())
    response.status_code = error.status_code
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if isinstance(exception, MethodNotAllowed):
        response.allow.update(exception.valid_methods or ())
    return response


def init_error_handlers(app: Flask) -> None:
    # HTTPException is registered separately to replace flask-smorest's handler.
    app.register_error_handler(HTTPException, create_error_response)
    app.register_error_handler(Exception, create_error_response)
