import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';
import { DAY_MS, SECOND_MS } from '@utils/time';
import { isServerUnavailable } from './errors';

const MAX_RETRY_COUNT = 2;

// A retry in the background would pause, and a paused query is not polled.
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return (
    failureCount < MAX_RETRY_COUNT &&
    isServerUnavailable(error) &&
    onlineManager.isOnline() &&
    focusManager.isFocused()
  );
}

// networkMode 'always' makes a request fail when offline instead of pausing,
// so a screen shows an error rather than an endless loading state.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 30 * SECOND_MS,
      gcTime: 7 * DAY_MS,
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
      retry: shouldRetryQuery,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/**
 * Refetches after a known change. Invalidation alone would join a first
 * request that is in flight, whose response may predate the change.
 */
export async function restartQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/**
 * Refetches after possible changes. A first request that is in flight may predate
 * them, so it is repeated when it ends; cancelling it would delay the first render.
 */
export async function invalidateAllQueries(): Promise<void> {
  const loadingQueries = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: query => query.state.data === undefined,
  });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({
    predicate: query => loadingQueries.includes(query),
  });
}
