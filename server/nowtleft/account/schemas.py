from marshmallow import fields

from nowtleft.account.deletion_blockers import BlockerCode
from nowtleft.api.schemas import ResponseSchema


class DeletionBlockerSchema(ResponseSchema):
    code = fields.Enum(BlockerCode, by_value=True)
    message = fields.String()


class DeletionCheckSchema(ResponseSchema):
    open_order_count = fields.Integer()
    unpaid_balance_pence = fields.Integer()
    blockers = fields.List(fields.Nested(DeletionBlockerSchema))
