"""Changes to a listing's sold_count. The caller holds the listing's row lock."""

from datetime import datetime

from nowtleft.errors import ConflictError
from nowtleft.listings.lifecycle import end_listing, record_listing_change
from nowtleft.listings.models import Listing, ListingStatus


def require_stock(listing: Listing, quantity: int, now: datetime) -> None:
    if listing.has_ended(now):
        raise ConflictError("listing_ended", f"listingId={listing.id} has ended.")
    if quantity > listing.available_count:
        raise ConflictError(
            "insufficient_stock" if listing.available_count else "sold_out",
            f"quantity={quantity} exceeds availableCount={listing.available_count} "
            f"for listingId={listing.id}.",
        )


def reserve_stock(listing: Listing, quantity: int) -> None:
    listing.sold_count += quantity
    record_listing_change(listing)


def release_stock(listing: Listing, quantity: int, *, should_end_listing: bool) -> None:
    """Publish one change, so that customers never see portions of a listing that is ending."""
    listing.sold_count -= quantity
    listing.has_run_out |= should_end_listing
    if should_end_listing and listing.status != ListingStatus.ENDED:
        end_listing(listing)
    else:
        record_listing_change(listing)
