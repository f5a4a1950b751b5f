"""The key with which a client can repeat a create request safely."""

from typing import Any

from nowtleft.api.fields import Text
from nowtleft.api.schemas import RequestSchema


class IdempotencyKey(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, **kwargs)


class IdempotencyHeaderSchema(RequestSchema):
    idempotency_key = IdempotencyKey(data_key="Idempotency-Key", load_default=None)
