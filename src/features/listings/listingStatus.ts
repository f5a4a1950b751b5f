import type { Listing } from '@api/endpoints/listings';

/** A listing is ended from `windowEnd`, even before the server reports it. */
export function getListingStatus(
  listing: Listing,
  now: Date,
): Listing['status'] {
  return Date.parse(listing.windowEnd) <= now.getTime()
    ? 'ended'
    : listing.status;
}
