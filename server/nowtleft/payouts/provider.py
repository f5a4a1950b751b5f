"""The interface to the payout company. docs/payout-provider.md gives its HTTP contract."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Literal, Protocol
from uuid import UUID


class ProviderError(Exception):
    pass


class ProviderUnavailableError(ProviderError):
    """The outcome is unknown: the request may have taken effect. Retry with the same key."""


class ProviderRefusalError(ProviderError):
    """The provider refused the request, which had no effect and never will."""


class InvalidWebhookError(Exception):
    """The signature is missing, wrong or too old, or the body is not a valid event."""


@dataclass(frozen=True)
class PayoutAccount:
    id: str
    status: Literal["incomplete", "active"]
    version: int
    """Increases with every change to the account, which orders reports that arrive late."""
    bank_details_version: int
    """Increases each time the vendor saves bank details."""


class PayoutOutcome(StrEnum):
    """FAILED and RETURNED are final. PAID can only become RETURNED."""

    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    RETURNED = "returned"
    """The vendor's bank sent the money back."""


@dataclass(frozen=True)
class Payout:
    id: str
    idempotency_key: str
    status: PayoutOutcome
    failure_reason: str | None = None


class PayoutProvider(Protocol):
    """Every method except verify_webhook is a network call that can raise ProviderError."""

    def create_account(self, vendor_id: UUID, email: str) -> PayoutAccount:
        """Repeating the call for vendor_id returns the same account."""

    def create_onboarding_link(self, account_id: str, return_url: str) -> str:
        """Return the URL of the hosted page that takes bank details."""

    def get_account_status(self, account_id: str) -> PayoutAccount: ...

    def create_payout(
        self, account_id: str, amount_pence: int, reference: str, idempotency_key: str
    ) -> Payout:
        """Repeating idempotency_key pays nothing more, and returns the payout's current state."""

    def verify_webhook(self, body: bytes, signature: str) -> PayoutAccount | Payout | None:
        """Return the resource that an event reports, or None for an unknown type of event."""
