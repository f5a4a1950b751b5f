"""What the public may see. A field that is not listed here never leaves the server."""

from typing import Any

from marshmallow import fields, post_dump, validate

from nowtleft.api.fields import Latitude, Longitude
from nowtleft.api.pagination import PageQuerySchema, PageSchema
from nowtleft.api.schemas import RequestSchema, ResponseSchema
from nowtleft.clock import get_now
from nowtleft.dishes.models import Allergen, DietaryTag
from nowtleft.dishes.schemas import DishSummarySchema
from nowtleft.listings.models import Listing, ListingFulfilment, ListingStatus
from nowtleft.vendors.cities import CityName

DEFAULT_RADIUS_KM = 5
MAXIMUM_RADIUS_KM = 25


class LocationRequestSchema(RequestSchema):
    lat = Latitude(required=True)
    lng = Longitude(required=True)


class NearbyQuerySchema(LocationRequestSchema, PageQuerySchema):
    radius_km = fields.Float(
        load_default=DEFAULT_RADIUS_KM,
        validate=validate.Range(0, MAXIMUM_RADIUS_KM, min_inclusive=False),
    )
    dietary_tags = fields.List(
        fields.Enum(DietaryTag, by_value=True), data_key="dietaryTag", load_default=list
    )
    excluded_allergens = fields.List(
        fields.Enum(Allergen, by_value=True), data_key="excludeAllergen", load_default=list
    )
    fulfilment = fields.String(
        load_default=None,
        validate=validate.OneOf(
            [ListingFulfilment.COLLECT.value, ListingFulfilment.DELIVERY.value]
        ),
    )


class PublicVendorSchema(ResponseSchema):
    id = fields.UUID()
    business_name = fields.String()
    cuisine = fields.String()
    address = fields.String()
    postcode = fields.String()
    city = fields.Enum(CityName, by_value=True)
    lat = fields.Float()
    lng = fields.Float()
    hygiene_rating = fields.Integer()


class PublicListingSchema(ResponseSchema):
    id = fields.UUID()
    status = fields.Enum(ListingStatus, by_value=True)
    available_count = fields.Integer()
    price_pence = fields.Integer()
    menu_price_pence = fields.Integer()
    window_start = fields.AwareDateTime()
    window_end = fields.AwareDateTime()
    fulfilment = fields.Enum(ListingFulfilment, by_value=True)
    description = fields.String()
    allergens = fields.List(fields.Enum(Allergen, by_value=True), attribute="dish.allergens")
    dish = fields.Nested(DishSummarySchema)
    vendor = fields.Nested(PublicVendorSchema)
    version = fields.Integer()

    @post_dump(pass_original=True)
    def withdraw_if_unorderable(
        self, data: dict[str, Any], listing: Listing, **_: Any
    ) -> dict[str, Any]:
        if listing.has_ended(get_now()) or not listing.vendor.is_approved:
            data.update(status=ListingStatus.ENDED.value, availableCount=0)
        return data


class NearbyListingSchema(PublicListingSchema):
    distance_km = fields.Float()


class NearbyListingPageSchema(PageSchema):
    items = fields.List(fields.Nested(NearbyListingSchema))
