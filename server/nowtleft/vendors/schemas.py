from marshmallow import fields

from nowtleft.api.fields import BoundedInteger, Digits, Text
from nowtleft.api.pagination import PageSchema
from nowtleft.api.schemas import RequestSchema, ResponseSchema
from nowtleft.vendors.cities import CityName
from nowtleft.vendors.fields import LaunchCity, UkPhoneNumber
from nowtleft.vendors.models import ListingBlocker, PayoutStatus, VerificationStatus

HYGIENE_RATING_MESSAGE = (
    "Choose your rating, from 0 to 5. Not rated yet? You can join after your inspection."
)


class BusinessDetailsSchema(RequestSchema):
    business_name = Text(max_length=80, required=True)
    address = Text(max_length=200, required=True)
    postcode = Text(max_length=20, required=True)
    city = LaunchCity(required=True)
    phone = UkPhoneNumber(required=True)
    cuisine = Text(max_length=60, required=True)


class HygieneDetailsSchema(RequestSchema):
    hygiene_rating: fields.Integer = BoundedInteger(0, 5, HYGIENE_RATING_MESSAGE, required=True)
    hygiene_register_id = Digits(1, 8, "Enter your register ID, up to 8 digits.", required=True)


class ReviewedDetailsSchema(ResponseSchema):
    address = fields.String()
    postcode = fields.String()
    city = fields.Enum(CityName, by_value=True)
    hygiene_rating = fields.Integer()
    hygiene_register_id = fields.String()


class PendingChangeSchema(ReviewedDetailsSchema):
    status = fields.String(metadata={"enum": ["pending", "rejected"]})
    rejection_reason = fields.String(allow_none=True)


class NotificationSwitchesSchema(RequestSchema):
    notify_new_orders = fields.Boolean()
    notify_arrivals = fields.Boolean()
    notify_messages = fields.Boolean()
    notify_sound = fields.Boolean()
    notify_unseen_by_email = fields.Boolean()
    notify_statements_by_email = fields.Boolean()


class VendorSchema(ResponseSchema, NotificationSwitchesSchema):
    id = fields.UUID()
    auth_subject = fields.String(
        attribute="email", dump_only=True, metadata={"description": "What the vendor signs in as."}
    )
    email = fields.String()
    has_password = fields.Boolean()
    business_name = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)
    address = fields.String(allow_none=True)
    postcode = fields.String(allow_none=True)
    city = fields.Enum(CityName, by_value=True, allow_none=True)
    cuisine = fields.String(allow_none=True)
    lat = fields.Float(allow_none=True)
    lng = fields.Float(allow_none=True)
    hygiene_rating = fields.Integer(allow_none=True)
    hygiene_register_id = fields.String(allow_none=True)
    verification_status = fields.Enum(VerificationStatus, by_value=True)
    rejection_reason = fields.String(allow_none=True)
    submitted_at = fields.AwareDateTime(allow_none=True)
    reviewed_at = fields.AwareDateTime(allow_none=True)
    pending_change = fields.Nested(PendingChangeSchema, allow_none=True)
    payout_account_id = fields.String(allow_none=True)
    payout_status = fields.Enum(PayoutStatus, by_value=True)
    has_activated_payouts = fields.Boolean()
    listing_blocker = fields.Enum(ListingBlocker, by_value=True, allow_none=True)
    created_at = fields.AwareDateTime()


class VendorUpdateSchema(BusinessDetailsSchema, HygieneDetailsSchema, NotificationSwitchesSchema):
    """Load it with partial=True."""


class CitySchema(ResponseSchema):
    name = fields.Enum(CityName, by_value=True)
    lat = fields.Float(attribute="centre.lat")
    lng = fields.Float(attribute="centre.lng")
    radius_km = fields.Integer()
    core_districts = fields.List(fields.String())
    edge_districts = fields.List(fields.String())


class CityPageSchema(PageSchema):
    items = fields.List(fields.Nested(CitySchema))
