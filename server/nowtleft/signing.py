"""Hashes keyed with SECRET_KEY, which cannot be reversed or forged from the database alone."""

import hmac

from nowtleft.config import get_config


def calculate_keyed_hash(purpose: str, *values: object) -> str:
    """purpose keeps a hash made for one use from being valid for another."""
    key = get_config().secret_key.get_secret_value()
    message = "\n".join(map(str, [purpose, *values]))
    return hmac.new(key.encode(), message.encode(), "sha256").hexdigest()
