import { notifyManager } from '@tanstack/react-query';
import type { Listing } from '@api/endpoints/listings';
import { queryClient } from '@api/queryClient';
import { getServerNow } from '@api/serverClock';
import { getCachedTodayListings } from '@features/listings/listingCache';
import {
  getListingStatus,
  STATUS_INTERVAL_MS,
} from '@features/listings/listingStatus';
import type { Unsubscribe } from '@services/types';
import { currentOrdersOptions } from './orderCache';
import { isOrderOpen } from './orderStatus';

export function hasListingWithStatus(status: Listing['status']): boolean {
  const now = getServerNow();
  return getCachedTodayListings().some(
    listing => getListingStatus(listing, now) === status,
  );
}

/** True while there is a live listing or an open order. */
export function isTakingOrders(): boolean {
  const orders = queryClient.getQueryData(currentOrdersOptions.queryKey) ?? [];
  return orders.some(isOrderOpen) || hasListingWithStatus('live');
}

/** Calls `listener` whenever the result of `isTakingOrders` may have changed. */
export function subscribeToTakingOrders(listener: () => void): Unsubscribe {
  const scheduleListener = notifyManager.batchCalls(listener);
  const timer = setInterval(listener, STATUS_INTERVAL_MS);
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated') {
      scheduleListener();
    }
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
