from marshmallow import fields

from nowtleft.api.schemas import ResponseSchema
from nowtleft.dishes.schemas import DishSummarySchema
from nowtleft.listings.models import ListingFulfilment, ListingStatus


class ListingSchema(ResponseSchema):
    id = fields.UUID()
    vendor_id = fields.UUID()
    dish_id = fields.UUID()
    dish = fields.Nested(DishSummarySchema)
    menu_price_pence = fields.Integer()
    price_pence = fields.Integer()
    quantity = fields.Integer()
    sold_count = fields.Integer()
    available_count = fields.Integer()
    window_start = fields.AwareDateTime()
    window_end = fields.AwareDateTime()
    fulfilment = fields.Enum(ListingFulfilment, by_value=True)
    description = fields.String()
    status = fields.Enum(ListingStatus, by_value=True)
    live_mode_featured = fields.Boolean()
    version = fields.Integer()
    created_at = fields.AwareDateTime()
