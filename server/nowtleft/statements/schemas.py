from marshmallow import fields

from nowtleft.api.pagination import PageSchema
from nowtleft.api.schemas import ResponseSchema
from nowtleft.dishes.models import Category
from nowtleft.orders.models import OrderFulfilment
from nowtleft.sales.schemas import AmountsSchema
from nowtleft.statements.models import PayoutState


class StatementLineSchema(AmountsSchema):
    order_id = fields.UUID()
    payable_at = fields.AwareDateTime()
    dish_name = fields.String()
    dish_category = fields.Enum(Category, by_value=True)
    fulfilment = fields.Enum(OrderFulfilment, by_value=True)
    quantity = fields.Integer()
    unit_price_pence = fields.Integer()
    is_no_show = fields.Boolean()
    is_late = fields.Boolean(metadata={"description": "payableAt is before periodStart."})


class StatementSchema(AmountsSchema):
    id = fields.UUID()
    vendor_id = fields.UUID()
    reference = fields.String()
    period_start = fields.Date()
    period_end = fields.Date()
    order_count = fields.Integer()
    status = fields.Enum(
        PayoutState,
        by_value=True,
        metadata={"description": "A statement with nothing due is paid, with no paidAt."},
    )
    paid_at = fields.AwareDateTime(allow_none=True)
    failure_reason = fields.String(allow_none=True)
    created_at = fields.AwareDateTime()


class StatementDetailSchema(StatementSchema):
    lines = fields.List(fields.Nested(StatementLineSchema))


class StatementPageSchema(PageSchema):
    items = fields.List(fields.Nested(StatementSchema))


class BalanceSchema(ResponseSchema):
    next_statement_date = fields.Date()
    upcoming_pence = fields.Integer(metadata={"description": "The next statement's net so far."})
    pending_pence = fields.Integer()
    failed_pence = fields.Integer()
