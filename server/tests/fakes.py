from dataclasses import replace
from datetime import UTC, datetime, timedelta

from dev.vendors import get_account_id
from nowtleft.payouts.provider import (
    Payout,
    PayoutAccount,
    PayoutOutcome,
    ProviderRefusalError,
    ProviderUnavailableError,
)
from nowtleft.production import create_payout_provider

DEFAULT_NOW = datetime(2027, 1, 13, 20, 0, tzinfo=UTC)
"""A Wednesday evening, when London time equals UTC."""


class FakeClock:
    def __init__(self):
        self.reset()

    def reset(self):
        self.now = DEFAULT_NOW

    def get_now(self):
        return self.now

    def set(self, iso_time):
        self.now = datetime.fromisoformat(iso_time).astimezone(UTC)

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.reset()

    def reset(self):
        self.messages = []
        self.is_down = False

    def send(self, message):
        if self.is_down:
            raise ConnectionRefusedError("the fake SMTP server is down")
        self.messages.append(message)


class FakePayoutProvider:
    """Keeps accounts and payouts in memory. Webhooks are verified by the real implementation."""

    def __init__(self, config):
        self.verify_webhook = create_payout_provider(config).verify_webhook
        self.reset()

    def reset(self):
        self.accounts = {}
        self.payouts = {}
        self.payout_requests = {}
        self.outcome = PayoutOutcome.PAID
        self.is_down = False
        self.is_timing_out_after_accepting = False
        self.refused_account_ids = set()

    def require_availability(self):
        if self.is_down:
            raise ProviderUnavailableError("the fake payout provider is down")

    def create_account(self, vendor_id, email):
        self.require_availability()
        account_id = get_account_id(vendor_id)
        return self.accounts.setdefault(account_id, PayoutAccount(account_id, "incomplete", 1, 0))

    def create_onboarding_link(self, account_id, return_url):
        self.require_availability()
        return f"https://payouts.example/onboarding/{account_id}"

    def get_account_status(self, account_id):
        self.require_availability()
        return self.get_account(account_id)

    def get_account(self, account_id):
        """An account that this fake did not create belongs to a vendor from create_vendor."""
        return self.accounts.get(account_id) or PayoutAccount(account_id, "active", 1, 0)

    def save_bank_details(self, account_id):
        """Act as a vendor who completes the hosted page, and return the account's new state."""
        account = self.get_account(account_id)
        self.accounts[account_id] = replace(
            account,
            status="active",
            version=account.version + 1,
            bank_details_version=account.bank_details_version + 1,
        )
        return self.accounts[account_id]

    def create_payout(self, account_id, amount_pence, reference, idempotency_key):
        self.require_availability()
        if account_id in self.refused_account_ids:
            raise ProviderRefusalError(f"account_id={account_id} cannot receive payouts")
        new_payout = Payout(f"payout_{idempotency_key}", idempotency_key, self.outcome)
        payout = self.payouts.setdefault(idempotency_key, new_payout)
        self.payout_requests.setdefault(idempotency_key, (account_id, amount_pence))
        if self.is_timing_out_after_accepting:
            raise ProviderUnavailableError("the fake payout provider timed out")
        return payout

    def settle_payout(self, idempotency_key, status):
        self.payouts[idempotency_key] = replace(self.payouts[idempotency_key], status=status)
        return self.payouts[idempotency_key]
