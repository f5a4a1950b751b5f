from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from nowtleft.api.fields import BoundedInteger, Timestamp, validate_year
from nowtleft.api.idempotency import IdempotencyKey
from nowtleft.api.pagination import PageQuerySchema, PageSchema
from nowtleft.api.schemas import NullOmittingSchema, RequestSchema, ResponseSchema
from nowtleft.dishes.schemas import Description, DishSummarySchema
from nowtleft.listings.models import ListingFulfilment, ListingStatus
from nowtleft.listings.rules import MAXIMUM_QUANTITY, QUANTITY_RANGE_MESSAGE

MAXIMUM_BATCH_SIZE = 100


class Quantity(BoundedInteger):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(1, MAXIMUM_QUANTITY, QUANTITY_RANGE_MESSAGE, **kwargs)


class ListingDraftSchema(NullOmittingSchema):
    dish_id = fields.UUID(required=True)
    quantity = Quantity(required=True)
    price_pence = fields.Integer(
        strict=True,
        allow_none=True,
        metadata={"description": "20% to 70% of the menu price. Defaults to 50%."},
    )
    window_start = Timestamp(allow_none=True, metadata={"description": "Defaults to now."})
    window_end = Timestamp(required=True)
    fulfilment = fields.Enum(ListingFulfilment, by_value=True, required=True)
    description = Description()


class ListingRequestSchema(ListingDraftSchema):
    client_id = IdempotencyKey(allow_none=True)


class ListingBatchRequestSchema(RequestSchema):
    items = fields.List(
        fields.Nested(ListingDraftSchema),
        required=True,
        validate=validate.Length(1, MAXIMUM_BATCH_SIZE, error="Post {min} to {max} at a time."),
    )
    client_id = IdempotencyKey(allow_none=True)


class ListingUpdateRequestSchema(NullOmittingSchema):
    quantity = Quantity(allow_none=True)
    quantity_change = BoundedInteger(
        -MAXIMUM_QUANTITY,
        MAXIMUM_QUANTITY,
        allow_none=True,
        metadata={"description": "Added to the current quantity, so concurrent edits all count."},
    )
    price_pence = fields.Integer(strict=True, allow_none=True)
    description = Description()

    @validates_schema
    def validate_single_quantity_field(self, body: dict[str, Any], **_: Any) -> None:
        if body.get("quantity") is not None and body.get("quantity_change") is not None:
            raise ValidationError("Send quantity or quantityChange, not both.", "quantityChange")


class ListingQuerySchema(PageQuerySchema):
    day = fields.Date(
        data_key="date",
        load_default=None,
        validate=validate_year,
        metadata={"description": "A London date. Defaults to today."},
    )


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


class ListingPageSchema(PageSchema):
    items = fields.List(fields.Nested(ListingSchema))
