"""Reads and stores a vendor's submission for review."""

from dataclasses import dataclass
from typing import Any, cast
from uuid import UUID

from marshmallow import ValidationError
from werkzeug.datastructures import FileStorage, MultiDict

from nowtleft.api.error_handlers import flatten_messages
from nowtleft.clock import get_now
from nowtleft.errors import FieldError, InvalidInputError
from nowtleft.photos.processing import process_photo
from nowtleft.photos.storage import PhotoKind, delete_photo, save_photo
from nowtleft.vendors.models import Vendor, VerificationStatus
from nowtleft.vendors.service import lock_existing_vendor, update_vendor
from nowtleft.verification.changes import update_profile
from nowtleft.verification.photos import submit_photos
from nowtleft.verification.schemas import VerificationRequestSchema

MINIMUM_PHOTO_COUNT = 3
MAXIMUM_PHOTO_COUNT = 10


@dataclass(frozen=True)
class Submission:
    profile: dict[str, Any]
    kept_photo_ids: list[UUID]
    new_photos: list[bytes]


def parse_submission(form: MultiDict[str, str], uploads: list[FileStorage]) -> Submission:
    """Validate the form and process the uploads, reporting every problem in one error."""
    errors: dict[str, list[str]] = {}
    kept_photo_ids = list(dict.fromkeys(form.getlist("keptPhotoIds")))
    try:
        profile = VerificationRequestSchema().load(
            {**form.to_dict(), "keptPhotoIds": kept_photo_ids}
        )
    except ValidationError as error:
        errors.update(flatten_messages(error.messages))
    try:
        new_photos = process_uploads(uploads, len(kept_photo_ids))
    except InvalidInputError as error:
        errors.update(error.fields)
    if errors:
        raise InvalidInputError(errors)
    return Submission(profile, cast(list[UUID], profile.pop("kept_photo_ids")), new_photos)


def process_uploads(uploads: list[FileStorage], kept_count: int) -> list[bytes]:
    """A bad upload is reported as photos.<index>, and by its position under photos."""
    if not MINIMUM_PHOTO_COUNT <= kept_count + len(uploads) <= MAXIMUM_PHOTO_COUNT:
        raise FieldError("photos", f"Add {MINIMUM_PHOTO_COUNT} to {MAXIMUM_PHOTO_COUNT} photos.")
    photos: list[bytes] = []
    errors: dict[str, list[str]] = {}
    for index, upload in enumerate(uploads):
        try:
            photos.append(process_photo(upload, f"photos.{index}"))
        except FieldError as error:
            summary = f"Photo {kept_count + index + 1}: {error.message}"
            errors.setdefault("photos", []).append(summary)
            errors.update(error.fields)
    if errors:
        raise InvalidInputError(errors)
    return photos


def submit_verification(
    vendor_id: UUID, submission: Submission, idempotency_key: str | None
) -> Vendor:
    """Replace the vendor's earlier submission, unless that had the same idempotency_key."""
    # Storage can be slow, so the files are written before the vendor is locked.
    new_photo_ids = [save_photo(PhotoKind.VERIFICATION, photo) for photo in submission.new_photos]
    vendor = lock_existing_vendor(vendor_id)
    if idempotency_key and idempotency_key == vendor.submission_key:
        for photo_id in new_photo_ids:
            delete_photo(PhotoKind.VERIFICATION, photo_id)
        return vendor

    vendor.submission_key = idempotency_key
    submit_photos(vendor.id, submission.kept_photo_ids, new_photo_ids)
    if vendor.is_approved:
        update_profile(vendor, submission.profile)
    else:
        update_vendor(
            vendor,
            **submission.profile,
            verification_status=VerificationStatus.PENDING,
            rejection_reason=None,
            submitted_at=get_now(),
            reviewed_at=None,
        )
    return vendor
