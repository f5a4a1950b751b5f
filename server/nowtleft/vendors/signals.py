"""Signals for the packages that depend on vendors. Receivers run inside the transaction."""

from blinker import Signal

vendor_changed = Signal(
    "Sent with the locked Vendor after its public details, coordinates or status change. "
    "previous_coordinates is its position before the change."
)
