"""A business clock that can be moved, and then runs on."""

from datetime import UTC, datetime, timedelta
from typing import cast

from dev.store import get_redis, get_redis_key

OFFSET_KEY = "clock-offset-seconds"


def get_shifted_now() -> datetime:
    offset_seconds = cast(str | None, get_redis().get(get_redis_key(OFFSET_KEY)))
    return datetime.now(UTC) + timedelta(seconds=float(offset_seconds or 0))


def set_clock(now: datetime | None) -> None:
    """Move the clock to now, or back to real time when now is None."""
    offset = now - datetime.now(UTC) if now else timedelta()
    get_redis().set(get_redis_key(OFFSET_KEY), offset.total_seconds())
