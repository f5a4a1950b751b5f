"""A locked vendor's two sets of kitchen photos, submitted and approved, which can overlap."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from nowtleft.clock import get_now
from nowtleft.database import db
from nowtleft.errors import FieldError
from nowtleft.photos.storage import PhotoKind, delete_photo
from nowtleft.verification.models import VerificationPhoto


def list_submitted_photos(*vendor_ids: UUID) -> Sequence[VerificationPhoto]:
    return db.session.scalars(
        select(VerificationPhoto)
        .where(VerificationPhoto.vendor_id.in_(vendor_ids), VerificationPhoto.position.is_not(None))
        .order_by(VerificationPhoto.position)
    ).all()


def list_all_photos(vendor_id: UUID) -> Sequence[VerificationPhoto]:
    return db.session.scalars(select(VerificationPhoto).filter_by(vendor_id=vendor_id)).all()


def has_photo_changes(vendor_id: UUID) -> bool:
    return any(photo.position != photo.approved_position for photo in list_all_photos(vendor_id))


def submit_photos(vendor_id: UUID, kept_ids: Sequence[UUID], new_ids: Sequence[UUID]) -> None:
    """Make the submitted photos kept_ids followed by new_ids, which are already in storage."""
    earlier_photos = list_all_photos(vendor_id)
    if not {photo.id for photo in earlier_photos}.issuperset(kept_ids):
        raise FieldError("photos", "One of your earlier photos has gone. Please add it again.")
    positions = {photo_id: position for position, photo_id in enumerate([*kept_ids, *new_ids])}
    for photo in earlier_photos:
        set_positions(photo, positions.get(photo.id), photo.approved_position)
    db.session.add_all(
        VerificationPhoto(
            id=photo_id, vendor_id=vendor_id, position=positions[photo_id], taken_at=get_now()
        )
        for photo_id in new_ids
    )


def approve_submitted_photos(vendor_id: UUID) -> None:
    for photo in list_all_photos(vendor_id):
        set_positions(photo, photo.position, photo.position)


def restore_approved_photos(vendor_id: UUID) -> None:
    for photo in list_all_photos(vendor_id):
        set_positions(photo, photo.approved_position, photo.approved_position)


def erase_photos(vendor_id: UUID) -> None:
    for photo in list_all_photos(vendor_id):
        set_positions(photo, None, None)


def set_positions(
    photo: VerificationPhoto, position: int | None, approved_position: int | None
) -> None:
    """A photo that is in neither set is deleted."""
    photo.position = position
    photo.approved_position = approved_position
    if position is None and approved_position is None:
        db.session.delete(photo)
        delete_photo(PhotoKind.VERIFICATION, photo.id)
