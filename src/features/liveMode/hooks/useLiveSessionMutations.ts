import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import {
  closeLiveSession,
  openLiveSession,
  updateFeaturedListings,
} from '@api/endpoints/live';
import type { LiveSession } from '@api/endpoints/live';
import { getErrorMessage } from '@api/errors';
import { getServerNow } from '@api/serverClock';
import { showErrorToast, showSuccessToast } from '@components/ui';
import { refetchListings } from '@features/listings/listingCache';
import { formatCount } from '@utils/text';
import { cacheLiveSession, refetchLiveSession } from './useLiveSession';

type FeaturedListingsMutation = UseMutationResult<LiveSession, Error, string[]>;

/** Mutations in one scope run in order, so the last tap wins. */
const scope = { id: 'live-session' };

function reportFailure(title: string, error: Error): void {
  showErrorToast(title, getErrorMessage(error));
  refetchLiveSession();
  refetchListings();
}

export function useOpenLiveSession(): FeaturedListingsMutation {
  return useMutation({
    scope,
    mutationFn: openLiveSession,
    onSuccess: cacheLiveSession,
    onError: error => reportFailure("Couldn't turn on Live mode", error),
  });
}

export function useUpdateFeaturedListings(
  token: string,
): FeaturedListingsMutation {
  return useMutation({
    scope,
    mutationFn: listingIds => updateFeaturedListings(token, listingIds),
    onSuccess: cacheLiveSession,
    onError: error => reportFailure("Couldn't change what's featured", error),
  });
}

export function useCloseLiveSession(): UseMutationResult<
  void,
  Error,
  LiveSession
> {
  return useMutation({
    scope,
    mutationFn: session => closeLiveSession(session.token),
    onSuccess: (_, session) => {
      // The response has no body. No later event may outrank the closed state.
      cacheLiveSession({
        ...session,
        endedAt: getServerNow().toISOString(),
        version: Number.MAX_SAFE_INTEGER,
      });
      showSuccessToast(
        'Live mode is off',
        session.orderCount > 0
          ? `Your live brought in ${formatCount(session.orderCount, 'order')}.`
          : undefined,
      );
    },
  });
}
