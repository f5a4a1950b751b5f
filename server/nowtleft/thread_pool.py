"""Moves blocking work off gevent's event loop, where it would stall every socket."""

from collections.abc import Callable
from threading import Lock
from typing import TypeVar

import gevent

Result = TypeVar("Result")

call_lock = Lock()
"""One call at a time leaves a core for the event loop, and bounds the process's memory."""


def call_in_native_thread(function: Callable[[], Result]) -> Result:
    def capture_outcome() -> Result | Exception:
        # gevent would also log a raised exception as unhandled.
        try:
            return function()
        except Exception as error:
            return error

    outcome = gevent.get_hub().threadpool.apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


def run_in_thread_pool(function: Callable[[], Result]) -> Result:
    """Run CPU-bound work, one call at a time."""
    with call_lock:
        return call_in_native_thread(function)
