"""JSON logs that hold no credentials and no personal data.

An exception's text and a library's arguments can quote the request, so neither is written.
Gunicorn's master imports this module, so it depends on the standard library alone.
"""

import json
import logging
import re
from collections.abc import Iterator, Mapping
from contextvars import ContextVar
from datetime import UTC, datetime
from traceback import walk_tb
from typing import Any

REDACTED = "[redacted]"
MAXIMUM_CAUSE_COUNT = 5

PREFORMATTED_INPUT = re.compile(
    r"(?<=Invalid request from ).*|^.+(?= is not an accepted origin)", re.S
)
"""The client's input in the messages that gunicorn and Engine.IO format before logging."""

VERBOSE_LIBRARIES = ["celery", "engineio.server", "flask-limiter", "socketio.server"]

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


def iterate_causes(exception: BaseException | None) -> Iterator[BaseException]:
    for _ in range(MAXIMUM_CAUSE_COUNT):
        if exception is None:
            return
        yield exception
        exception = exception.__cause__ or exception.__context__


def describe_exception(exception: BaseException) -> str:
    """Return the types of exception and its causes, such as OperationalError < AdminShutdown."""
    return " < ".join(type(cause).__name__ for cause in iterate_causes(exception))


def list_frames(exception: BaseException) -> list[str]:
    return [
        f"{frame.f_globals.get('__name__')}.{frame.f_code.co_name}:{line_number}"
        for frame, line_number in walk_tb(exception.__traceback__)
    ]


def format_message(record: logging.LogRecord) -> str:
    """A library's INFO messages are about its own start and stop, so they keep their arguments."""
    is_trusted = record.name.startswith("nowtleft") or record.levelno == logging.INFO

    def sanitize(value: object) -> object:
        if isinstance(value, BaseException):
            return describe_exception(value)
        return value if is_trusted or isinstance(value, int | float) else REDACTED

    template = PREFORMATTED_INPUT.sub(
        REDACTED, record.msg if isinstance(record.msg, str) else str(sanitize(record.msg))
    )
    if isinstance(record.args, Mapping):
        return template % {name: sanitize(value) for name, value in record.args.items()}
    return template % tuple(map(sanitize, record.args)) if record.args else template


class JsonFormatter(logging.Formatter):
    """Pass extra={"fields": {...}} to add keys to a line."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "pid": record.process,
            "requestId": request_id.get(),
            "message": format_message(record),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (exception := record.exc_info[1]):
            entry.update(exception=describe_exception(exception), stack=list_frames(exception))
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for library_name in VERBOSE_LIBRARIES:
        logging.getLogger(library_name).setLevel(logging.WARNING)
