from typing import Any

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields, validate, validates_schema

from nowtleft.api.fields import Latitude, Longitude, StorableString, Text, Timestamp
from nowtleft.api.pagination import PageSchema
from nowtleft.api.schemas import RequestSchema, ResponseSchema
from nowtleft.errors import FieldError
from nowtleft.vendors.cities import CityName, parse_postcode
from nowtleft.vendors.schemas import (
    HYGIENE_RATING_MESSAGE,
    BusinessDetailsSchema,
    HygieneDetailsSchema,
    ReviewedDetailsSchema,
)
from nowtleft.verification.photo_links import create_photo_link


class BusinessDetailsRequestSchema(BusinessDetailsSchema):
    @validates_schema(skip_on_field_errors=False)
    def normalize_postcode(self, body: dict[str, Any], **_: Any) -> None:
        """A post_load hook would not run when another field is invalid."""
        if "postcode" in body and "city" in body:
            try:
                body["postcode"] = parse_postcode(body["postcode"], body["city"])
            except FieldError as error:
                raise ValidationError(error.fields) from None


class VerificationRequestSchema(BusinessDetailsRequestSchema, HygieneDetailsSchema):
    hygiene_rating = fields.Integer(
        required=True,
        validate=validate.Range(0, 5, error=HYGIENE_RATING_MESSAGE),
        error_messages={"required": HYGIENE_RATING_MESSAGE, "invalid": HYGIENE_RATING_MESSAGE},
    )
    photos = fields.List(Upload())
    kept_photo_ids = fields.List(
        fields.UUID(), metadata={"description": "Photos of the earlier submission to keep."}
    )


class PhotoLinkQuerySchema(RequestSchema):
    expires = fields.Integer(load_default=0)
    signature = StorableString(load_default="")


class VerificationPhotoSchema(ResponseSchema):
    id = fields.UUID()
    url = fields.Function(
        create_photo_link, metadata={"type": "string", "description": "Expires after an hour."}
    )
    taken_at = fields.AwareDateTime()


class VerificationPhotoPageSchema(PageSchema):
    items = fields.List(fields.Nested(VerificationPhotoSchema))


class ApprovedDetailsSchema(ReviewedDetailsSchema):
    lat = fields.Float()
    lng = fields.Float()


class PendingReviewSchema(ResponseSchema):
    id = fields.UUID(attribute="vendor.id", dump_only=True)
    vendor_id = fields.UUID(attribute="vendor.id", metadata={"description": "The same as id."})
    email = fields.String(attribute="vendor.email")
    business_name = fields.String(attribute="vendor.business_name")
    phone = fields.String(attribute="vendor.phone")
    cuisine = fields.String(attribute="vendor.cuisine")
    submitted_at = fields.AwareDateTime(attribute="vendor.submitted_at")
    address = fields.String(attribute="submitted_details.address")
    postcode = fields.String(attribute="submitted_details.postcode")
    city = fields.Enum(CityName, by_value=True, attribute="submitted_details.city")
    hygiene_rating = fields.Integer(attribute="submitted_details.hygiene_rating")
    hygiene_register_id = fields.String(attribute="submitted_details.hygiene_register_id")
    is_edge_district = fields.Boolean()
    approved_details = fields.Nested(
        ApprovedDetailsSchema,
        allow_none=True,
        metadata={"description": "What the vendor trades on, when this review is of a change."},
    )
    photos = fields.List(fields.Nested(VerificationPhotoSchema))


class PendingReviewPageSchema(PageSchema):
    items = fields.List(fields.Nested(PendingReviewSchema))


class DecisionRequestSchema(RequestSchema):
    submitted_at = Timestamp(
        metadata={"description": "As listed. The decision gets 409 after a resubmission."}
    )


class ApprovalRequestSchema(DecisionRequestSchema):
    lat = Latitude(required=True)
    lng = Longitude(required=True)


class RejectionRequestSchema(DecisionRequestSchema):
    reason = Text(max_length=500, is_multiline=True, required=True)
