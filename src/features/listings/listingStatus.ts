import type { Listing } from '@api/endpoints/listings';
import { SECOND_MS } from '@utils/time';

/** How often a screen reads the time that a status or a window depends on. */
export const STATUS_INTERVAL_MS = 5 * SECOND_MS;

/** A listing is ended from `windowEnd`, even before the server reports it. */
export function getListingStatus(
  listing: Listing,
  now: Date,
): Listing['status'] {
  return Date.parse(listing.windowEnd) <= now.getTime()
    ? 'ended'
    : listing.status;
}
