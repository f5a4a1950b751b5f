"""Rate limits on all traffic. Each process counts in its own memory, so none waits for Redis."""

from collections.abc import Callable
from ipaddress import IPv6Network
from math import ceil
from time import monotonic
from typing import Any, TypeVar

from flask import Flask, current_app, request

from nowtleft.config import get_config
from nowtleft.errors import RateLimitError

WINDOW_SECONDS = 60
MAXIMUM_KEY_COUNT = 100_000

View = TypeVar("View", bound=Callable[..., Any])


class WindowCounter:
    """Counts per key in fixed windows. A window ends early once it has MAXIMUM_KEY_COUNT keys."""

    def __init__(self) -> None:
        self.start_window()

    def start_window(self) -> None:
        self.counts: dict[str, int] = {}
        self.window_end = monotonic() + WINDOW_SECONDS

    def count(self, key: str, limit: int) -> None:
        """Raise RateLimitError if key has been counted limit times in this window."""
        if monotonic() >= self.window_end or len(self.counts) >= MAXIMUM_KEY_COUNT:
            self.start_window()
        self.counts[key] = self.counts.get(key, 0) + 1
        if self.counts[key] > limit:
            raise RateLimitError(
                "That's too many requests. Please wait a minute and try again.",
                retry_after_seconds=ceil(self.window_end - monotonic()),
            )


public_request_counter = WindowCounter()
vendor_request_counter = WindowCounter()
socket_packet_counter = WindowCounter()


def get_client_network() -> str:
    """Return the IPv4 address, or the /64 of an IPv6 address, all of which one client controls."""
    address = request.remote_addr or ""
    if ":" not in address or "." in address:
        return address
    try:
        return str(IPv6Network((address, 64), strict=False))
    except ValueError:
        return address


def count_public_request() -> None:
    public_request_counter.count(get_client_network(), get_config().public_requests_per_minute)


def count_vendor_request(auth_session_id: str) -> None:
    vendor_request_counter.count(auth_session_id, get_config().vendor_requests_per_minute)


def exempt_from_public_limit(view: View) -> View:
    vars(view)["is_exempt_from_public_limit"] = True
    return view


def is_exempt_route() -> bool:
    view = current_app.view_functions.get(request.endpoint or "")
    return getattr(view, "is_exempt_from_public_limit", False)


def count_failed_authentication() -> None:
    """Only failures count on a guarded route, so they never lock out a valid credential."""
    if is_exempt_route():
        count_public_request()


def limit_public_request() -> None:
    if not is_exempt_route():
        count_public_request()


def init_traffic_limits(app: Flask) -> None:
    app.before_request(limit_public_request)
