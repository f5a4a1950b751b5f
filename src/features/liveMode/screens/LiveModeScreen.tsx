import { useNow } from '@api/serverClock';
import { QueryBoundary } from '@components/ui';
import { useTodayListings } from '@features/listings/hooks/useListings';
import {
  getListingStatus,
  STATUS_INTERVAL_MS,
} from '@features/listings/listingStatus';
import { LiveModeFrame } from '../components/LiveModeFrame';
import { LiveSetup } from '../components/LiveSetup';
import { OpenLiveSession } from '../components/OpenLiveSession';
import { useLiveSession } from '../hooks/useLiveSession';

export function LiveModeScreen() {
  const sessionQuery = useLiveSession();
  const listingsQuery = useTodayListings();
  const now = useNow(STATUS_INTERVAL_MS);
  const { data: session } = sessionQuery;

  if (session === undefined || listingsQuery.data === undefined) {
    return (
      <LiveModeFrame>
        <QueryBoundary<unknown>
          query={session === undefined ? sessionQuery : listingsQuery}
          errorTitle="We couldn't load Live mode"
        >
          {() => null}
        </QueryBoundary>
      </LiveModeFrame>
    );
  }

  const listings = listingsQuery.data.filter(
    listing => getListingStatus(listing, now) !== 'ended',
  );
  return session ? (
    <OpenLiveSession key={session.id} session={session} listings={listings} />
  ) : (
    <LiveSetup listings={listings.filter(({ status }) => status === 'live')} />
  );
}
