"""The PayoutProvider that speaks the HTTP contract of docs/payout-provider.md."""

from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Any
from urllib.parse import quote
from uuid import UUID

import requests
from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from nowtleft.api.fields import BoundedInteger, StorableString
from nowtleft.api.schemas import RequestSchema
from nowtleft.payouts.provider import (
    InvalidWebhookError,
    Payout,
    PayoutAccount,
    PayoutOutcome,
    ProviderRefusalError,
    ProviderUnavailableError,
)
from nowtleft.payouts.webhook_signatures import verify_signature

MAXIMUM_VERSION = 2**31 - 1


class AccountSchema(RequestSchema):
    id = StorableString(required=True)
    status = fields.String(required=True, validate=validate.OneOf(["incomplete", "active"]))
    version = BoundedInteger(1, MAXIMUM_VERSION, required=True)
    bank_details_version = BoundedInteger(0, MAXIMUM_VERSION, required=True)


class PayoutSchema(RequestSchema):
    id = StorableString(required=True)
    idempotency_key = StorableString(required=True)
    status = fields.Enum(PayoutOutcome, by_value=True, required=True)
    failure_reason = StorableString(allow_none=True)


class LinkSchema(RequestSchema):
    url = fields.Url(required=True, require_tld=False, schemes={"http", "https"})


class RefusalSchema(RequestSchema):
    reason = StorableString(required=True)


class EventSchema(RequestSchema):
    type = fields.String(required=True)
    data = fields.Dict(required=True)


@dataclass(frozen=True)
class HttpPayoutProvider:
    base_url: str
    secret: str = field(repr=False)
    timeout_seconds: float

    def create_account(self, vendor_id: UUID, email: str) -> PayoutAccount:
        body = {"reference": str(vendor_id), "email": email}
        return PayoutAccount(**self.send("POST", "/accounts", AccountSchema, body, str(vendor_id)))

    def create_onboarding_link(self, account_id: str, return_url: str) -> str:
        path = f"{get_account_path(account_id)}/onboarding-links"
        return str(self.send("POST", path, LinkSchema, {"returnUrl": return_url})["url"])

    def get_account_status(self, account_id: str) -> PayoutAccount:
        return PayoutAccount(**self.send("GET", get_account_path(account_id), AccountSchema))

    def create_payout(
        self, account_id: str, amount_pence: int, reference: str, idempotency_key: str
    ) -> Payout:
        body = {"accountId": account_id, "amountPence": amount_pence, "reference": reference}
        return Payout(**self.send("POST", "/payouts", PayoutSchema, body, idempotency_key))

    def verify_webhook(self, body: bytes, signature: str) -> PayoutAccount | Payout | None:
        verify_signature(self.secret, body, signature)
        try:
            event = EventSchema(unknown=EXCLUDE).loads(body)
            if event["type"] == "account.updated":
                return PayoutAccount(**AccountSchema(unknown=EXCLUDE).load(event["data"]))
            if event["type"] == "payout.updated":
                return Payout(**PayoutSchema(unknown=EXCLUDE).load(event["data"]))
        except (ValueError, ValidationError) as error:
            raise InvalidWebhookError(f"The body is not a valid event: {error}") from error
        return None

    def send(
        self,
        method: str,
        path: str,
        response_schema: type[Schema],
        body: dict[str, Any] | None = None,
        idempotency_key: str | None = None,
    ) -> dict[str, Any]:
        """Only a well-formed 422 is a refusal.

        Any other failure, such as a proxy's 404, says nothing about an earlier request with the
        same key. Treating it as a refusal could pay a vendor twice.
        """
        try:
            response = requests.request(
                method,
                self.base_url.rstrip("/") + path,
                json=body,
                headers={
                    "Authorization": f"Bearer {self.secret}",
                    "Idempotency-Key": idempotency_key,
                },
                timeout=self.timeout_seconds,
                allow_redirects=False,
            )
            if response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
                refusal = RefusalSchema(unknown=EXCLUDE).load(response.json())
                raise ProviderRefusalError(refusal["reason"])
            response.raise_for_status()
            return dict(response_schema(unknown=EXCLUDE).load(response.json()))
        except (requests.RequestException, ValidationError) as error:
            raise ProviderUnavailableError(f"{method} {path} failed: {error}") from error


def get_account_path(account_id: str) -> str:
    return f"/accounts/{quote(account_id, safe='')}"
