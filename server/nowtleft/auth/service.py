"""Sign-up, sign-in and password changes.

Each function opens its own transaction after the password hashing, which is too slow to hold a
database connection for.
"""

from nowtleft.auth.address_limits import PASSWORD_ATTEMPT_LIMIT
from nowtleft.auth.codes import check_code, consume_code
from nowtleft.auth.models import AuthSession
from nowtleft.auth.passwords import attempt_password, hash_password
from nowtleft.auth.reauthentication import IdentityProof
from nowtleft.auth.sessions import Authentication, issue_token, revoke_sessions, start_session
from nowtleft.clock import get_now
from nowtleft.database import db, transaction
from nowtleft.errors import ConflictError, UnauthenticatedError
from nowtleft.mail.outbox import Email, queue_email
from nowtleft.vendors.models import Vendor
from nowtleft.vendors.service import (
    find_vendor_by_email,
    lock_existing_vendor,
    lock_vendor,
    update_vendor,
)

PASSWORD_CHANGED_EMAIL = Email(
    subject="Your Nowtleft password was changed",
    heading="Your password was changed",
    paragraphs=["Any other phones on your account have been signed out."],
    footnote="If this wasn't you, reset your password from the app's sign-in screen now.",
)


def sign_up(email: str, code: str, password: str | None = None) -> Authentication:
    code_id = check_code(email, code)
    password_hash = hash_password(password) if password else None
    with transaction():
        consume_code(code_id)
        if find_vendor_by_email(email):
            raise ConflictError("account_exists", "You already have an account. Sign in instead.")
        vendor = Vendor(email=email, password_hash=password_hash, created_at=get_now())
        db.session.add(vendor)
        return start_session(vendor)


def log_in_with_code(email: str, code: str) -> Authentication:
    code_id = check_code(email, code)
    with transaction():
        vendor = lock_registered_vendor(email)
        consume_code(code_id)
        return start_session(vendor)


def log_in_with_password(email: str, password: str) -> Authentication:
    vendor = find_vendor_by_email(email)
    password_hash = vendor.password_hash if vendor else None
    if attempt_password(email, password_hash, password) and vendor:
        with transaction():
            # A reset or deletion during the hashing must not be followed by a new session.
            if lock_vendor(vendor.id).password_hash == password_hash:
                return start_session(vendor)
    raise UnauthenticatedError("invalid_credentials", "That email and password don't match.")


def reset_password(email: str, code: str, password: str) -> Authentication:
    code_id = check_code(email, code)
    password_hash = hash_password(password)
    with transaction():
        vendor = lock_registered_vendor(email)
        consume_code(code_id)
        revoke_sessions(vendor)
        store_password_hash(vendor, password_hash)
        return start_session(vendor)


def change_password(
    auth_session: AuthSession, proof: IdentityProof, password: str
) -> Authentication:
    password_hash = hash_password(password)
    with transaction():
        vendor = lock_existing_vendor(auth_session.vendor_id)
        proof.consume()
        revoke_sessions(vendor, kept_session=auth_session)
        store_password_hash(vendor, password_hash)
        return issue_token(auth_session)


def lock_registered_vendor(email: str) -> Vendor:
    """The error reveals that email is unregistered, so the caller must have checked its code."""
    vendor = find_vendor_by_email(email)
    if vendor is None:
        raise ConflictError("signup_required", "There's no account for this email yet.")
    return lock_existing_vendor(vendor.id)


def store_password_hash(vendor: Vendor, password_hash: str) -> None:
    update_vendor(vendor, password_hash=password_hash)
    PASSWORD_ATTEMPT_LIMIT.reset_count(vendor.email)
    queue_email(vendor.email, PASSWORD_CHANGED_EMAIL)
