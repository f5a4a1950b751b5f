import { queryOptions, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchLiveSession } from '@api/endpoints/live';
import type { LiveSession } from '@api/endpoints/live';
import { queryClient } from '@api/queryClient';
import { useSocketEvent } from '@api/socket';
import { selectLatest } from '@api/versionedList';
import { SECOND_MS } from '@utils/time';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

// An ended session stays in the cache, so that a late event cannot reopen it.
const liveSessionOptions = queryOptions({
  queryKey: ['live-session'],
  queryFn: fetchLiveSession,
});

function selectOpenSession(session?: LiveSession | null): LiveSession | null {
  return session && !session.endedAt ? session : null;
}

export function cacheLiveSession(received: LiveSession): void {
  const { queryKey } = liveSessionOptions;
  const cached = queryClient.getQueryData(queryKey);
  if (cached && cached.id !== received.id && received.endedAt) {
    return;
  }
  // A response in flight may be older than `received`.
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(
    queryKey,
    cached?.id === received.id ? selectLatest(cached, received) : received,
  );
}

export function refetchLiveSession(): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: liveSessionOptions.queryKey,
  });
}

/** The open session, or null while Live mode is off. */
export function useLiveSession(): UseQueryResult<LiveSession | null> {
  return useQuery({ ...liveSessionOptions, select: selectOpenSession });
}

/** Applies socket events, and polls for lost ones while a session is open. */
export function useLiveSessionSync(): void {
  useQuery({
    ...liveSessionOptions,
    refetchInterval: ({ state }) =>
      selectOpenSession(state.data) ? POLL_INTERVAL_MS : false,
  });
  useSocketEvent('live:update', cacheLiveSession);
}
