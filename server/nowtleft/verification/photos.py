"""Kitchen photos. They are private, so they are served only through signed links that expire."""

from collections.abc import Sequence
from datetime import timedelta
from hmac import compare_digest
from uuid import UUID

from sqlalchemy import select

from nowtleft.clock import get_now
from nowtleft.config import get_config
from nowtleft.database import db
from nowtleft.errors import FieldError, NotFoundError
from nowtleft.photos.storage import PhotoKind, delete_photo, get_photo_path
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


def list_photos(*vendor_ids: UUID) -> Sequence[VerificationPhoto]:
    return db.session.scalars(
        select(VerificationPhoto)
        .where(VerificationPhoto.vendor_id.in_(vendor_ids))
        .order_by(VerificationPhoto.position)
    ).all()


def replace_photos(vendor_id: UUID, kept_ids: Sequence[UUID], new_ids: Sequence[UUID]) -> None:
    """Make the vendor's photos kept_ids followed by new_ids, which are already in storage."""
    earlier_photos = {photo.id: photo for photo in list_photos(vendor_id)}
    if not earlier_photos.keys() >= set(kept_ids):
        raise FieldError("photos", "One of your earlier photos has gone. Please add it again.")
    for position, photo_id in enumerate([*kept_ids, *new_ids]):
        photo = earlier_photos.pop(photo_id, None) or VerificationPhoto(
            id=photo_id, vendor_id=vendor_id, taken_at=get_now()
        )
        photo.position = position
        db.session.add(photo)
    for photo in earlier_photos.values():
        db.session.delete(photo)
        delete_photo(PhotoKind.VERIFICATION, photo.id)
