"""Signals for the packages that depend on listings. Receivers run inside the transaction."""

from blinker import Signal

listing_changed = Signal("Sent with the Listing after it is posted or changed in any way.")
