"""The limits on a listing. Each find function returns the vendor's error message, or None."""

from datetime import datetime, timedelta

from nowtleft.clock import get_day_end, get_latest_window_end, get_london_date
from nowtleft.errors import ForbiddenError, InvalidInputError
from nowtleft.money import calculate_price_bounds, format_pence
from nowtleft.vendors.models import ListingBlocker, Vendor

MAXIMUM_QUANTITY = 50
QUANTITY_RANGE_MESSAGE = f"Choose 1 to {MAXIMUM_QUANTITY} portions."
MINIMUM_DURATION = timedelta(minutes=15)
MAXIMUM_DURATION = timedelta(hours=4)
PAST_START_TOLERANCE = timedelta(seconds=60)

BLOCKER_MESSAGES = {
    ListingBlocker.VERIFICATION_REQUIRED: "You can post once we've approved your kitchen.",
    ListingBlocker.PAYOUT_REQUIRED: "Finish setting up payouts before you post.",
}


def validate_eligibility(vendor: Vendor) -> None:
    if blocker := vendor.listing_blocker:
        raise ForbiddenError(blocker.value, BLOCKER_MESSAGES[blocker])


def raise_field_errors(messages: dict[str, str | None]) -> None:
    """Raise one error for all the fields that have a message, if any has."""
    if fields := {name: [message] for name, message in messages.items() if message}:
        raise InvalidInputError(fields)


def find_price_error(price_pence: int, menu_price_pence: int) -> str | None:
    minimum_pence, maximum_pence = calculate_price_bounds(menu_price_pence)
    if minimum_pence <= price_pence <= maximum_pence:
        return None
    return f"Choose a price from {format_pence(minimum_pence)} to {format_pence(maximum_pence)}."


def find_quantity_error(quantity: int, sold_count: int) -> str | None:
    if sold_count and quantity < sold_count:
        return f"You've already sold {sold_count}, so you can't go lower than that."
    if not 1 <= quantity <= MAXIMUM_QUANTITY:
        return QUANTITY_RANGE_MESSAGE
    return None


def find_window_start_error(start: datetime, now: datetime) -> str | None:
    if start < now - PAST_START_TOLERANCE:
        return "That start time has passed."
    if start >= get_day_end(get_london_date(now)):
        return "Collection must start today."
    return None


def find_window_end_error(start: datetime, end: datetime, now: datetime) -> str | None:
    latest_end = get_latest_window_end(get_london_date(now))
    if latest_end - min(start, now) < MINIMUM_DURATION:
        return "There's less than 15 minutes of today left. You can list again after midnight."
    if end <= start:
        return "Collection must end after it starts."
    if end > latest_end:
        return "Collection must end by 23:58 today."
    if end - start < MINIMUM_DURATION:
        return "Give customers at least 15 minutes to collect."
    if end - start > MAXIMUM_DURATION:
        return "Collection can last 4 hours at most."
    return None
