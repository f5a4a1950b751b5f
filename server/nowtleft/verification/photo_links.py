"""Kitchen photos are private, so they are served only through signed links that expire."""

from datetime import timedelta
from hmac import compare_digest
from uuid import UUID

from nowtleft.clock import get_now
from nowtleft.config import get_config
from nowtleft.errors import NotFoundError
from nowtleft.photos.storage import PhotoKind, get_photo_path
from nowtleft.signing import calculate_keyed_hash
from nowtleft.verification.models import VerificationPhoto

LINK_LIFETIME = timedelta(hours=1)


def sign_photo_link(photo_id: UUID, expires: int) -> str:
    return calculate_keyed_hash("verification-photo", photo_id, expires)


def create_photo_link(photo: VerificationPhoto) -> str:
    expires = int((get_now() + LINK_LIFETIME).timestamp())
    return (
        f"{get_config().public_url}/photos/{get_photo_path(PhotoKind.VERIFICATION, photo.id)}"
        f"?expires={expires}&signature={sign_photo_link(photo.id, expires)}"
    )


def verify_photo_link(photo_id: UUID, expires: int, signature: str) -> None:
    is_signed = compare_digest(signature.encode(), sign_photo_link(photo_id, expires).encode())
    if not is_signed or expires <= get_now().timestamp():
        raise NotFoundError("photo")
