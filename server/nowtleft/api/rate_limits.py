"""Limits on sign-in attempts, counted in Redis, or in each process while Redis is down."""

from math import ceil
from time import time

from flask import Flask
from flask_limiter import Limiter

from nowtleft.api.traffic_limits import get_client_network
from nowtleft.config import Config

REDIS_TIMEOUT_SECONDS = 0.5

limiter = Limiter(get_client_network)


def get_seconds_until(timestamp: float) -> int:
    return max(1, ceil(timestamp - time()))


def init_rate_limits(app: Flask, config: Config) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=config.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{config.redis_namespace}:limits",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
