from typing import Any
from uuid import UUID

from flask import Response, request
from flask_smorest import Blueprint

from nowtleft.api.idempotency import IdempotencyHeaderSchema
from nowtleft.api.pagination import Page, PageQuerySchema, ShortListQuerySchema, slice_page
from nowtleft.auth.guards import get_current_vendor, vendor_required
from nowtleft.database import transaction
from nowtleft.photos.routes import JPEG_SCHEMA
from nowtleft.photos.storage import PhotoKind, create_photo_response
from nowtleft.photos.uploads import accept_photos
from nowtleft.platform_keys.guards import platform_key_required
from nowtleft.platform_keys.models import Scope
from nowtleft.vendors.models import Vendor
from nowtleft.vendors.schemas import VendorSchema
from nowtleft.verification import photo_links, photos, review, schemas, submission
from nowtleft.verification.models import VerificationPhoto

SUBMISSION_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": schemas.VerificationRequestSchema}},
}

blueprint = Blueprint("verification", __name__)


@blueprint.post("/verification")
@vendor_required
@accept_photos(submission.MAXIMUM_PHOTO_COUNT)
@blueprint.doc(requestBody=SUBMISSION_BODY)
@blueprint.arguments(IdempotencyHeaderSchema(), location="headers")
@blueprint.response(200, VendorSchema)
def submit_verification(headers: dict[str, Any]) -> Vendor:
    """Submit or resubmit the business for review, with 3 to 10 photos in all"""
    parsed_submission = submission.parse_submission(request.form, request.files.getlist("photos"))
    with transaction():
        return submission.submit_verification(
            get_current_vendor().id, parsed_submission, headers["idempotency_key"]
        )


@blueprint.post("/verification/check")
@vendor_required
@blueprint.arguments(schemas.BusinessDetailsRequestSchema())
@blueprint.response(200, schemas.BusinessDetailsRequestSchema)
def check_business_details(body: dict[str, Any]) -> dict[str, Any]:
    """Validate business details and get their canonical form, without saving them"""
    return body


@blueprint.get("/verification/photos")
@vendor_required
@blueprint.arguments(ShortListQuerySchema(), location="query")
@blueprint.response(200, schemas.VerificationPhotoPageSchema)
def list_verification_photos(query: dict[str, Any]) -> Page[VerificationPhoto]:
    """List the photos of the latest submission"""
    return slice_page(photos.list_submitted_photos(get_current_vendor().id), **query)


@blueprint.get("/photos/verification/<uuid:photo_id>.jpg")
@blueprint.arguments(schemas.PhotoLinkQuerySchema(), location="query")
@blueprint.response(200, JPEG_SCHEMA, content_type="image/jpeg")
def get_verification_photo(query: dict[str, Any], photo_id: UUID) -> Response:
    """Get a kitchen photo by its signed link"""
    photo_links.verify_photo_link(photo_id, **query)
    return create_photo_response(PhotoKind.VERIFICATION, photo_id)


@blueprint.get("/platform/verifications")
@platform_key_required(Scope.REVIEWER)
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, schemas.PendingReviewPageSchema)
def list_pending_reviews(query: dict[str, Any]) -> Page[review.PendingReview]:
    """List the applications and changes that await review, oldest first"""
    return review.list_pending_reviews(**query)


@blueprint.post("/platform/verifications/<uuid:vendor_id>/approve")
@platform_key_required(Scope.REVIEWER)
@blueprint.arguments(schemas.ApprovalRequestSchema())
@blueprint.response(200, VendorSchema)
@transaction()
def approve_vendor(body: dict[str, Any], vendor_id: UUID) -> Vendor:
    """Approve a submission and set the coordinates of the premises"""
    return review.approve_vendor(vendor_id, **body)


@blueprint.post("/platform/verifications/<uuid:vendor_id>/reject")
@platform_key_required(Scope.REVIEWER)
@blueprint.arguments(schemas.RejectionRequestSchema())
@blueprint.response(200, VendorSchema)
@transaction()
def reject_vendor(body: dict[str, Any], vendor_id: UUID) -> Vendor:
    """Reject a submission, with a reason that the vendor reads"""
    return review.reject_vendor(vendor_id, **body)
