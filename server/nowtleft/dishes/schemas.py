from decimal import ROUND_HALF_UP, Decimal

from flask_smorest.fields import Upload
from marshmallow import fields, validate

from nowtleft.api.fields import BoundedInteger, Text
from nowtleft.api.pagination import PageSchema
from nowtleft.api.schemas import NullOmittingSchema, RequestSchema, ResponseSchema
from nowtleft.dishes.models import Allergen, Category, DietaryTag, ListingFulfilment

MAXIMUM_DESCRIPTION_LENGTH = 200
MINIMUM_MENU_PRICE_PENCE = 50
MAXIMUM_MENU_PRICE_PENCE = 50_000


class Description(Text):
    def __init__(self) -> None:
        super().__init__(
            min_length=0, max_length=MAXIMUM_DESCRIPTION_LENGTH, is_multiline=True, allow_none=True
        )


class DishRequestSchema(NullOmittingSchema):
    kept_null_names = ("custom_co2_per_portion_kg",)

    name = Text(min_length=2, max_length=60, required=True)
    category = fields.Enum(Category, by_value=True, required=True)
    dietary_tags = fields.List(fields.Enum(DietaryTag, by_value=True), allow_none=True)
    allergens = fields.List(
        fields.Enum(Allergen, by_value=True),
        required=True,
        error_messages={"required": "Choose the allergens it contains, or say that it has none."},
        metadata={"description": "An empty list declares that the dish has none of the 14."},
    )
    menu_price_pence = BoundedInteger(
        MINIMUM_MENU_PRICE_PENCE,
        MAXIMUM_MENU_PRICE_PENCE,
        "Enter a price from £0.50 to £500.00.",
        required=True,
    )
    default_description = Description()
    custom_co2_per_portion_kg = fields.Decimal(
        places=2,
        rounding=ROUND_HALF_UP,
        data_key="co2PerPortionKg",
        allow_none=True,
        validate=validate.Range(Decimal("0.01"), 50, error="Enter a figure from 0.01 to 50 kg."),
        metadata={
            "description": "Null or omitted uses the category's estimate.",
            # apispec would write the validator's Decimal bounds as strings.
            "minimum": 0.01,
            "maximum": 50,
        },
    )


class DishUpdateRequestSchema(DishRequestSchema):
    """Loaded with partial=True. The subclass gives it its own name in the OpenAPI document."""


class DishPhotoRequestSchema(RequestSchema):
    photo = Upload(required=True, error_messages={"required": "Choose a photo."})


class DishSummarySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    category = fields.Enum(Category, by_value=True)
    photo_url = fields.String(allow_none=True)
    dietary_tags = fields.List(fields.Enum(DietaryTag, by_value=True))
    allergens = fields.List(fields.Enum(Allergen, by_value=True))


class DishSchema(DishSummarySchema):
    vendor_id = fields.UUID()
    menu_price_pence = fields.Integer()
    default_description = fields.String()
    co2_per_portion_kg = fields.Float()
    custom_co2_per_portion_kg = fields.Float(allow_none=True)
    archived = fields.Boolean()
    listing_count = fields.Integer()
    last_quantity = fields.Integer(allow_none=True)
    last_price_pence = fields.Integer(allow_none=True)
    last_fulfilment = fields.Enum(ListingFulfilment, by_value=True, allow_none=True)
    last_duration_minutes = fields.Integer(allow_none=True)
    version = fields.Integer()
    created_at = fields.AwareDateTime()


class DishPageSchema(PageSchema):
    items = fields.List(fields.Nested(DishSchema))
