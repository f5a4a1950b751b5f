import { fetchDayListings, fetchPastListings } from '@api/endpoints/listings';
import type { Listing } from '@api/endpoints/listings';
import { createPagedListOptions, fetchAllPages } from '@api/pagination';
import { queryClient } from '@api/queryClient';
import { clockQueryOptions } from '@api/serverClock';
import {
  createVersionedListOptions,
  upsertByVersion,
} from '@api/versionedList';
import { formatIsoDate } from '@utils/time';

export const pastListingsOptions = createPagedListOptions(
  ['listings', 'past'],
  fetchPastListings,
);

export function createDayOptions(date: string) {
  return createVersionedListOptions(['listings', 'day', date], () =>
    fetchAllPages(cursor => fetchDayListings(date, cursor)),
  );
}

export function cacheListing(listing: Listing): void {
  const { queryKey } = createDayOptions(formatIsoDate(listing.windowEnd));
  queryClient.setQueryData(queryKey, listings =>
    upsertByVersion(listings, listing),
  );
}

/** For code outside React. Empty until the listings have loaded. */
export function getCachedTodayListings(): Listing[] {
  const clock = queryClient.getQueryData(clockQueryOptions.queryKey);
  const options = clock && createDayOptions(clock.today);
  return (options && queryClient.getQueryData(options.queryKey)) ?? [];
}

export function refetchListings(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['listings'] });
}
