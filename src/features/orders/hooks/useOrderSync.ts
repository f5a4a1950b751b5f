import { queryClient } from '@api/queryClient';
import { useSessionTask } from '@api/sessionTask';
import { subscribeToSocketEvent } from '@api/socket';
import { subscribeToActionResults } from '@features/actionQueue/replay';
import type { Unsubscribe } from '@services/types';
import { SECOND_MS } from '@utils/time';
import { cacheOrder, currentOrdersOptions } from '../orderCache';
import { hasListingWithStatus, isTakingOrders } from '../takingOrders';

const TICK_INTERVAL_MS = 10 * SECOND_MS;
/** Covers a listing that another phone posted, if that event was lost too. */
const TICKS_PER_IDLE_POLL = 6;

function startOrderSync(): Unsubscribe {
  let tickCount = 0;

  function pollOrders(): void {
    tickCount += 1;
    // The order that sold a listing out can be the one whose event was lost.
    const isActive = isTakingOrders() || hasListingWithStatus('sold_out');
    if (isActive || tickCount % TICKS_PER_IDLE_POLL === 0) {
      queryClient.refetchQueries(
        { queryKey: currentOrdersOptions.queryKey },
        { cancelRefetch: false },
      );
    }
  }

  // Each cache write restarts `refetchInterval`, so a stream of events would
  // postpone the poll that finds a lost one.
  const timer = setInterval(pollOrders, TICK_INTERVAL_MS);
  const subscriptions = [
    subscribeToSocketEvent('order:new', cacheOrder),
    subscribeToSocketEvent('order:update', cacheOrder),
    subscribeToSocketEvent('order:arrived', cacheOrder),
    subscribeToActionResults(({ order }) => order && cacheOrder(order)),
  ];

  return () => {
    clearInterval(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

/** Keeps the cached orders current until sign-out. */
export function useOrderSync(): void {
  useSessionTask(startOrderSync);
}
