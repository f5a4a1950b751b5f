"""Moves CPU-bound work off gevent's event loop, where it would stall every socket."""

from collections.abc import Callable
from threading import BoundedSemaphore
from typing import TypeVar

import gevent

Result = TypeVar("Result")

MAXIMUM_CONCURRENT_CALLS = 2
"""Bounds the memory that password hashing and image decoding use in one process."""

call_semaphore = BoundedSemaphore(MAXIMUM_CONCURRENT_CALLS)


def run_in_thread_pool(function: Callable[[], Result]) -> Result:
    with call_semaphore:
        return gevent.get_hub().threadpool.apply(function)
