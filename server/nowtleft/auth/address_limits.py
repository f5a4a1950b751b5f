"""Rate limits per email address. They apply whether or not the address is registered."""

from limits import parse_many

from nowtleft.api.rate_limits import get_seconds_until, limiter
from nowtleft.errors import RateLimitError
from nowtleft.signing import calculate_keyed_hash


class AddressLimit:
    def __init__(self, name: str, limits: str, message: str) -> None:
        self.name = name
        self.limits = parse_many(limits)
        self.message = message

    def count_attempt(self, email: str) -> None:
        key = calculate_keyed_hash(self.name, email)
        for limit in self.limits:
            if not limiter.limiter.hit(limit, key):
                reset_time = limiter.limiter.get_window_stats(limit, key).reset_time
                raise RateLimitError(self.message, get_seconds_until(reset_time))

    def reset_count(self, email: str) -> None:
        for limit in self.limits:
            limiter.limiter.clear(limit, calculate_keyed_hash(self.name, email))


CODE_REQUEST_LIMIT = AddressLimit(
    "code-requests",
    "5 per 10 minutes; 20 per day",
    "We've sent several codes already. Use the newest one, or try again later.",
)

PASSWORD_ATTEMPT_LIMIT = AddressLimit(
    "password-attempts",
    "10 per 15 minutes; 100 per day",
    "Too many wrong passwords. Use an email code instead, or try again later.",
)
