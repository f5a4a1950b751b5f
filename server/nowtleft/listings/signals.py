"""Signals for the packages that depend on listings. Receivers run inside the transaction."""

from blinker import Signal

listing_changed = Signal("Sent with the Listing after it is posted or changed in any way.")

listed_dish_changed = Signal(
    "Sent with the edited Dish once its unended listings are locked, so that a receiver sees "
    "every order that was placed before the edit."
)
