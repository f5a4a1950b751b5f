"""Moves CPU-bound work off gevent's event loop, where it would stall every socket."""

from collections.abc import Callable
from threading import Lock
from typing import TypeVar

import gevent

Result = TypeVar("Result")

call_lock = Lock()
"""One call at a time leaves a core for the event loop, and bounds the process's memory."""


def run_in_thread_pool(function: Callable[[], Result]) -> Result:
    with call_lock:
        return gevent.get_hub().threadpool.apply(function)
