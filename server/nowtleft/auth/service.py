from nowtleft.auth.passwords import verify_password
from nowtleft.auth.sessions import Authentication, start_session
from nowtleft.errors import UnauthenticatedError
from nowtleft.vendors.service import find_vendor_by_email


def log_in(email: str, password: str) -> Authentication:
    vendor = find_vendor_by_email(email)
    is_password_correct = verify_password(vendor.password_hash if vendor else None, password)
    if vendor is None or not is_password_correct:
        raise UnauthenticatedError("invalid_credentials", "That email and password don't match.")
    return start_session(vendor)
