"""Signals for the packages that depend on payouts. Receivers run inside the transaction."""

from blinker import Signal

payout_status_reported = Signal(
    "Sent with the Payout when a webhook reports its outcome. The same report can repeat."
)

bank_details_updated = Signal(
    "Sent with the locked Vendor, once, when its account is active with new bank details."
)
