"""State that every development process shares through Redis."""

from functools import cache

from redis import Redis

from nowtleft.config import get_config


@cache
def connect_to_redis(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, decode_responses=True)


def get_redis() -> Redis:
    return connect_to_redis(get_config().redis_url)


def get_redis_key(name: str) -> str:
    return f"{get_config().redis_namespace}:dev:{name}"
