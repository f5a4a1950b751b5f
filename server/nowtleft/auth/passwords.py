"""Password hashing."""

from functools import cache
from secrets import token_hex

from werkzeug.security import check_password_hash, generate_password_hash

from nowtleft.auth.address_limits import PASSWORD_ATTEMPT_LIMIT
from nowtleft.database import release_connection
from nowtleft.thread_pool import run_in_thread_pool


def hash_password(password: str) -> str:
    return run_in_thread_pool(lambda: generate_password_hash(password))


@cache
def get_unmatchable_hash() -> str:
    return hash_password(token_hex())


def verify_password(password_hash: str | None, password: str) -> bool:
    """Take the same time when password_hash is None, so timing does not reveal an account."""
    compared_hash = password_hash or get_unmatchable_hash()
    return run_in_thread_pool(lambda: check_password_hash(compared_hash, password))


def attempt_password(email: str, password_hash: str | None, password: str) -> bool:
    """Verify password within the limit for email. Call it outside a transaction."""
    PASSWORD_ATTEMPT_LIMIT.count_attempt(email)
    release_connection()
    is_correct = verify_password(password_hash, password)
    if is_correct:
        PASSWORD_ATTEMPT_LIMIT.reset_count(email)
    return is_correct
