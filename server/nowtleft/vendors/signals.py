from blinker import Signal

vendor_changed = Signal()
"""Sent inside the transaction when a vendor's public details, coordinates or status change.

The sender is the Vendor, whose row is locked.
"""
