import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import type { Listing } from '@api/endpoints/listings';
import { useClock, useNow } from '@api/serverClock';
import { useSessionTask } from '@api/sessionTask';
import { subscribeToSocketEvent } from '@api/socket';
import type { Unsubscribe } from '@services/types';
import { formatIsoDate, SECOND_MS } from '@utils/time';
import {
  cacheListing,
  createDayOptions,
  pastListingsOptions,
} from '../listingCache';
import { getListingStatus, STATUS_INTERVAL_MS } from '../listingStatus';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

function sortNewestFirst(listings: Listing[]): Listing[] {
  return [...listings].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
      first.id.localeCompare(second.id),
  );
}

function useDayListings(date: string): UseQueryResult<Listing[]> {
  return useQuery({ ...createDayOptions(date), select: sortNewestFirst });
}

/** Today's listings of every status, newest first. */
export function useTodayListings(): UseQueryResult<Listing[]> {
  return useDayListings(useClock().today);
}

export function useYesterdayListings(): UseQueryResult<Listing[]> {
  const yesterdayEnd = new Date(Date.parse(useClock().dayStart) - 1);
  return useDayListings(formatIsoDate(yesterdayEnd));
}

export function usePastListings(): UseInfiniteQueryResult<Listing[]> {
  return useInfiniteQuery(pastListingsOptions);
}

/** The listings that customers can order now. Empty until they have loaded. */
export function useLiveListings(): Listing[] {
  const now = useNow(STATUS_INTERVAL_MS);
  const { data: listings = [] } = useTodayListings();
  return listings.filter(listing => getListingStatus(listing, now) === 'live');
}

function subscribeToListingEvents(): Unsubscribe {
  return subscribeToSocketEvent('listing:update', cacheListing);
}

/** Applies socket events, and polls for lost ones while a listing is unended. */
export function useListingSync(): void {
  useQuery({
    ...createDayOptions(useClock().today),
    refetchInterval: ({ state }) =>
      state.data?.some(listing => listing.status !== 'ended')
        ? POLL_INTERVAL_MS
        : false,
  });
  useSessionTask(subscribeToListingEvents);
}
