import json
import logging

import pytest

from nowtleft.logs import JsonFormatter

SECRET = "chef@example.com"


def format_entry(logger_name, message, *arguments, exception=None):
    exc_info = exception and (type(exception), exception, exception.__traceback__)
    record = logging.LogRecord(logger_name, logging.ERROR, "", 0, message, arguments, exc_info)
    return json.loads(JsonFormatter().format(record))


def test_exception_is_logged_by_type_and_stack_without_its_text():
    with pytest.raises(ValueError, match=SECRET) as caught:
        raise ValueError(SECRET) from KeyError(SECRET)

    entry = format_entry("nowtleft.example", "failed", exception=caught.value)

    assert entry["exception"] == "ValueError < KeyError"
    assert "test_exception_is_logged" in entry["stack"][-1]
    assert SECRET not in str(entry)


def test_exception_argument_is_logged_by_type():
    entry = format_entry("nowtleft.example", "id=%s: %s", "a1", ValueError(SECRET))

    assert entry["message"] == "id=a1: ValueError"


@pytest.mark.parametrize(
    ("message", "arguments", "expected_message"),
    [
        (
            "Error handling request %s in %d",
            (f"/l/{SECRET}", 7),
            "Error handling request [redacted] in 7",
        ),
        ("Task raised %(exc)s", ({"exc": SECRET},), "Task raised [redacted]"),
        (f"Invalid request from ip=192.0.2.1: {SECRET}", (), "Invalid request from [redacted]"),
        (f"{SECRET} is not an accepted origin.", (), "[redacted] is not an accepted origin."),
        (ValueError(SECRET), (), "ValueError"),
    ],
)
def test_library_error_is_logged_without_its_input(message, arguments, expected_message):
    assert format_entry("library", message, *arguments)["message"] == expected_message
