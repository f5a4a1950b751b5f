from typing import Any

from marshmallow import fields, validate

from nowtleft.api.fields import BoundedInteger, Text, Timestamp
from nowtleft.api.idempotency import IdempotencyKey
from nowtleft.api.pagination import PageSchema
from nowtleft.api.schemas import NullOmittingSchema, RequestSchema, ResponseSchema
from nowtleft.orders.models import SenderRole
from nowtleft.orders.schemas import MessagePreviewSchema

MAXIMUM_MESSAGE_LENGTH = 1000
MAXIMUM_SEQUENCE = 2**31 - 1


class PlatformRole(fields.Enum[SenderRole]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(SenderRole, by_value=True, **kwargs)
        self.validators.append(validate.NoneOf([SenderRole.VENDOR], error="Use customer or rider."))


class ChatMessageSchema(MessagePreviewSchema):
    order_id = fields.UUID()
    sequence = fields.Integer()
    client_id = fields.String()
    read_at = fields.AwareDateTime(allow_none=True)


class ChatMessagePageSchema(PageSchema):
    items = fields.List(fields.Nested(ChatMessageSchema))


class ReadReceiptSchema(ResponseSchema):
    order_id = fields.UUID()
    reader_role = fields.Enum(SenderRole, by_value=True)
    up_to_sequence = fields.Integer()
    read_at = fields.AwareDateTime()


class BaseMessageRequestSchema(RequestSchema):
    client_id = IdempotencyKey(required=True)
    body = Text(max_length=MAXIMUM_MESSAGE_LENGTH, is_multiline=True, required=True)


class MessageRequestSchema(BaseMessageRequestSchema):
    occurred_at = Timestamp(allow_none=True)


class ChatSendSchema(MessageRequestSchema):
    order_id = fields.UUID(required=True)


class PlatformMessageRequestSchema(BaseMessageRequestSchema):
    sender_role = PlatformRole(required=True)


class ReadRequestSchema(NullOmittingSchema):
    up_to_sequence = BoundedInteger(0, MAXIMUM_SEQUENCE, allow_none=True)


class ChatReadSchema(ReadRequestSchema):
    order_id = fields.UUID(required=True)


class PlatformReadRequestSchema(ReadRequestSchema):
    reader_role = PlatformRole(required=True)
