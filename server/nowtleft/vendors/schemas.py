from marshmallow import fields

from nowtleft.api.pagination import PageSchema
from nowtleft.api.schemas import RequestSchema, ResponseSchema
from nowtleft.vendors.cities import CityName
from nowtleft.vendors.models import ListingBlocker, PayoutStatus, VerificationStatus


class NotificationSwitchesSchema(RequestSchema):
    notify_new_orders = fields.Boolean()
    notify_arrivals = fields.Boolean()
    notify_messages = fields.Boolean()
    notify_sound = fields.Boolean()
    notify_unseen_by_email = fields.Boolean()
    notify_statements_by_email = fields.Boolean()


class VendorSchema(ResponseSchema, NotificationSwitchesSchema):
    id = fields.UUID()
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
    payout_account_id = fields.String(allow_none=True)
    payout_status = fields.Enum(PayoutStatus, by_value=True)
    listing_blocker = fields.Enum(ListingBlocker, by_value=True, allow_none=True)
    created_at = fields.AwareDateTime()


class VendorUpdateSchema(NotificationSwitchesSchema):
    pass


class CitySchema(ResponseSchema):
    name = fields.Enum(CityName, by_value=True)
    lat = fields.Float(attribute="centre.lat")
    lng = fields.Float(attribute="centre.lng")
    radius_km = fields.Integer()
    core_districts = fields.List(fields.String())
    edge_districts = fields.List(fields.String())


class CityPageSchema(PageSchema):
    items = fields.List(fields.Nested(CitySchema))
