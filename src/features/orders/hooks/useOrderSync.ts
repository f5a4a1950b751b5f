import { useEffect } from 'react';
import { queryClient } from '@api/queryClient';
import { useSocketEvent } from '@api/socket';
import { subscribeToActionResults } from '@features/actionQueue/replay';
import { useTodayListings } from '@features/listings/hooks/useListings';
import { MINUTE_MS, SECOND_MS } from '@utils/time';
import { cacheOrder, currentOrdersOptions } from '../orderCache';
import { useIsTakingOrders } from './useIsTakingOrders';

const ACTIVE_POLL_INTERVAL_MS = 10 * SECOND_MS;
/** Covers a listing that another phone posted, if that event was lost too. */
const IDLE_POLL_INTERVAL_MS = MINUTE_MS;

function pollOrders(): void {
  queryClient.refetchQueries(
    { queryKey: currentOrdersOptions.queryKey },
    { cancelRefetch: false },
  );
}

/** Keeps the cached orders current. Call it once while signed in. */
export function useOrderSync(): void {
  // The order that sold a listing out can be the one whose event was lost.
  const { data: listings = [] } = useTodayListings();
  const hasSoldOutListing = listings.some(
    ({ status }) => status === 'sold_out',
  );
  const isActive = useIsTakingOrders() || hasSoldOutListing;

  // Each cache write restarts `refetchInterval`, so a stream of events would
  // postpone the poll that finds a lost one.
  useEffect(() => {
    const timer = setInterval(
      pollOrders,
      isActive ? ACTIVE_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isActive]);

  useSocketEvent('order:new', cacheOrder);
  useSocketEvent('order:update', cacheOrder);
  useSocketEvent('order:arrived', cacheOrder);
  useEffect(
    () => subscribeToActionResults(({ order }) => order && cacheOrder(order)),
    [],
  );
}
