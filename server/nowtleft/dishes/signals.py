"""Signals for the packages that depend on dishes. Receivers run inside the transaction."""

from blinker import Signal

dish_changed = Signal("Sent with the locked Dish after an edit, including a photo change.")
