"""Skips best-effort calls to a failing dependency, so that requests do not each wait for it."""

import logging
from collections.abc import Callable
from time import monotonic

OPEN_DURATION_SECONDS = 2

logger = logging.getLogger(__name__)


class CircuitBreaker:
    def __init__(self, name: str, error_types: tuple[type[Exception], ...]) -> None:
        self.name = name
        self.error_types = error_types
        self.open_until: float | None = None

    def call(self, function: Callable[[], object]) -> None:
        """After a failure, only one call every OPEN_DURATION_SECONDS tries the dependency."""
        if self.open_until is not None:
            if monotonic() < self.open_until:
                return
            self.open_until = monotonic() + OPEN_DURATION_SECONDS
        try:
            function()
        except self.error_types as error:
            logger.error("%s failed with %s", self.name, error)
            self.open_until = monotonic() + OPEN_DURATION_SECONDS
        else:
            self.open_until = None
