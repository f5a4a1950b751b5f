import { queryOptions } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { MINUTE_MS, SECOND_MS } from '@utils/time';
import { fetchClock } from './endpoints/clock';
import type { Clock } from './endpoints/clock';
import { queryClient } from './queryClient';

interface ServerClock extends Clock {
  /** Server time minus device time. */
  offsetMs: number;
}

const CLOCK_QUERY_KEY = ['clock'];
const MIN_REFETCH_INTERVAL_MS = 5 * SECOND_MS;
const MAX_REFETCH_INTERVAL_MS = 15 * MINUTE_MS;

function getCachedClock(): ServerClock | undefined {
  return queryClient.getQueryData<ServerClock>(CLOCK_QUERY_KEY);
}

/** The current time, corrected by the last known offset. It works offline. */
export function getServerNow(): Date {
  return new Date(Date.now() + (getCachedClock()?.offsetMs ?? 0));
}

async function synchronizeClock(): Promise<ServerClock> {
  const requestedAt = Date.now();
  const clock = await fetchClock();
  const midpoint = (requestedAt + Date.now()) / 2;

  const previousClock = getCachedClock();
  if (previousClock && previousClock.today !== clock.today) {
    // Listings, orders and totals are all scoped to the current day.
    queryClient.invalidateQueries({
      predicate: query => query.queryKey[0] !== CLOCK_QUERY_KEY[0],
    });
  }
  return { ...clock, offsetMs: Math.round(Date.parse(clock.now) - midpoint) };
}

function getRefetchInterval(): number | false {
  const clock = getCachedClock();
  if (!clock) {
    return false;
  }
  const untilDayEndMs = Date.parse(clock.dayEnd) - getServerNow().getTime();
  return Math.min(
    Math.max(untilDayEndMs, MIN_REFETCH_INTERVAL_MS),
    MAX_REFETCH_INTERVAL_MS,
  );
}

export const clockQueryOptions = queryOptions({
  queryKey: CLOCK_QUERY_KEY,
  queryFn: synchronizeClock,
  refetchInterval: getRefetchInterval,
  refetchIntervalInBackground: true,
});

export const ClockContext = createContext<ServerClock | null>(null);

/** The London day's boundaries. For the current time, call `useNow`. */
export function useClock(): ServerClock {
  const clock = useContext(ClockContext);
  if (!clock) {
    throw new Error('useClock was called outside SignedInProvider');
  }
  return clock;
}

/** The server's current time, updated every `intervalMs`. */
export function useNow(intervalMs: number): Date {
  const { offsetMs } = useClock();
  const [now, setNow] = useState(getServerNow);
  const [appliedOffsetMs, setAppliedOffsetMs] = useState(offsetMs);
  if (appliedOffsetMs !== offsetMs) {
    setAppliedOffsetMs(offsetMs);
    setNow(getServerNow());
  }

  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
