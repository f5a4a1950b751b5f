from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from nowtleft.api.fields import BoundedInteger, Digits, Text, Timestamp
from nowtleft.api.idempotency import IdempotencyKey
from nowtleft.api.pagination import MAXIMUM_PAGE_SIZE, PageLimit, PageQuerySchema, PageSchema
from nowtleft.api.schemas import NullOmittingSchema, RequestSchema, ResponseSchema
from nowtleft.config import RefundPolicy
from nowtleft.dishes.models import Allergen, Category
from nowtleft.orders.models import (
    OrderAction,
    OrderEventType,
    OrderFulfilment,
    OrderSource,
    OrderStatus,
    RiderStatus,
    SenderRole,
)

PICKUP_CODE_MESSAGE = "Enter the customer's 4-digit pickup code."
MAXIMUM_AMOUNT_PENCE = 100_000
MAXIMUM_REQUESTED_QUANTITY = 1000
"""A smaller quantity that exceeds the stock is a conflict rather than invalid input."""


class TimelineEntrySchema(ResponseSchema):
    type = fields.Enum(OrderEventType, by_value=True)
    occurred_at = fields.AwareDateTime()


class MessagePreviewSchema(ResponseSchema):
    id = fields.UUID()
    sender_role = fields.Enum(SenderRole, by_value=True)
    body = fields.String()
    sent_at = fields.AwareDateTime()


class BaseOrderSchema(ResponseSchema):
    id = fields.UUID()
    listing_id = fields.UUID()
    vendor_id = fields.UUID()
    dish_id = fields.UUID()
    dish_name = fields.String()
    dish_category = fields.Enum(Category, by_value=True)
    dish_photo_url = fields.String(attribute="dish.photo_url", allow_none=True)
    allergens = fields.List(fields.Enum(Allergen, by_value=True))
    co2_per_portion_kg = fields.Float()
    quantity = fields.Integer()
    unit_price_pence = fields.Integer()
    item_total_pence = fields.Integer()
    platform_fee_pence = fields.Integer()
    vendor_net_pence = fields.Integer()
    fulfilment = fields.Enum(OrderFulfilment, by_value=True)
    customer_initial = fields.String()
    pickup_code = fields.String()
    collect_by = fields.AwareDateTime()
    no_show_deadline = fields.AwareDateTime()
    status = fields.Enum(OrderStatus, by_value=True)
    source = fields.Enum(OrderSource, by_value=True)
    cancel_reason = fields.String(allow_none=True)
    customer_arrived_at = fields.AwareDateTime(allow_none=True)
    rider_id = fields.String(allow_none=True)
    rider_status = fields.Enum(RiderStatus, by_value=True, allow_none=True)
    rider_status_at = fields.AwareDateTime(allow_none=True)
    timeline = fields.List(fields.Nested(TimelineEntrySchema))
    created_at = fields.AwareDateTime()
    ready_at = fields.AwareDateTime(allow_none=True)
    ended_at = fields.AwareDateTime(allow_none=True)
    payable_at = fields.AwareDateTime(allow_none=True)
    chat_closes_at = fields.AwareDateTime(allow_none=True)
    version = fields.Integer()


class OrderSchema(BaseOrderSchema):
    allowed_actions = fields.List(fields.Enum(OrderAction, by_value=True))
    arrived_at = fields.AwareDateTime(allow_none=True)
    is_placement_unseen = fields.Boolean()
    is_arrival_unseen = fields.Boolean()
    unread_message_count = fields.Integer()
    last_incoming_message = fields.Nested(MessagePreviewSchema, allow_none=True)


class PlatformOrderSchema(BaseOrderSchema):
    delivery_fee_pence = fields.Integer()
    refund_policy = fields.Enum(RefundPolicy, by_value=True)
    is_refund_due = fields.Boolean()
    no_show_corrected_at = fields.AwareDateTime(allow_none=True)
    updated_at = fields.AwareDateTime()


class OrderPageSchema(PageSchema):
    items = fields.List(fields.Nested(OrderSchema))


class PlatformOrderPageSchema(PageSchema):
    items = fields.List(fields.Nested(PlatformOrderSchema))


class CurrentOrdersQuerySchema(PageQuerySchema):
    limit = PageLimit(MAXIMUM_PAGE_SIZE)


class PlatformOrdersQuerySchema(PageQuerySchema):
    updated_since = Timestamp(load_default=None)


class ReadyRequestSchema(RequestSchema):
    occurred_at = Timestamp(allow_none=True)


class CollectedRequestSchema(ReadyRequestSchema):
    pickup_code = Digits(4, 4, PICKUP_CODE_MESSAGE, allow_none=True)


class CancelRequestSchema(NullOmittingSchema):
    reason = Text(max_length=200, required=True)
    should_end_listing = fields.Boolean(data_key="endListing", allow_none=True)


class SeenOrderSchema(RequestSchema):
    id = fields.UUID(required=True)
    arrived_at = Timestamp(allow_none=True)


class SeenRequestSchema(RequestSchema):
    items = fields.List(
        fields.Nested(SeenOrderSchema),
        required=True,
        validate=validate.Length(max=MAXIMUM_PAGE_SIZE),
    )


class PlaceOrderRequestSchema(RequestSchema):
    listing_id = fields.UUID(required=True)
    quantity = BoundedInteger(1, MAXIMUM_REQUESTED_QUANTITY, required=True)
    fulfilment = fields.Enum(OrderFulfilment, by_value=True, required=True)
    customer_initial = Text(max_length=4, required=True)
    expected_price_pence = BoundedInteger(0, MAXIMUM_AMOUNT_PENCE, allow_none=True)
    delivery_fee_pence = BoundedInteger(0, MAXIMUM_AMOUNT_PENCE, allow_none=True)
    live_token = Text(max_length=128, allow_none=True)
    idempotency_key = IdempotencyKey(data_key="clientId", allow_none=True)

    @validates_schema
    def validate_delivery_fee(self, body: dict[str, Any], **_: Any) -> None:
        if body.get("delivery_fee_pence") and body["fulfilment"] != OrderFulfilment.DELIVERY:
            raise ValidationError("Only fulfilment=delivery has a fee.", "deliveryFeePence")


class RiderRequestSchema(RequestSchema):
    rider_id = Text(max_length=128, allow_none=True)
    status = fields.Enum(RiderStatus, by_value=True, required=True)

    @validates_schema
    def validate_rider_id(self, body: dict[str, Any], **_: Any) -> None:
        if body["status"] != RiderStatus.UNASSIGNED and not body.get("rider_id"):
            raise ValidationError(f"status={body['status']} requires riderId.", "riderId")
