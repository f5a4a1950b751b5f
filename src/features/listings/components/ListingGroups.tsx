import Animated, { LinearTransition } from 'react-native-reanimated';
import type { Listing } from '@api/endpoints/listings';
import { useNow } from '@api/serverClock';
import { SectionHeader } from '@components/ui';
import { useSheet } from '../hooks/useSheet';
import { getListingStatus, STATUS_INTERVAL_MS } from '../listingStatus';
import { EndedListingCard } from './EndedListingCard';
import { ListingCard } from './ListingCard';
import { EndListingSheet, RepriceSheet } from './ListingSheets';

const GROUPS = [
  { status: 'live', title: 'Live now' },
  { status: 'sold_out', title: 'Sold out' },
  { status: 'ended', title: 'Ended' },
] as const;

export function ListingGroups({ listings }: { listings: Listing[] }) {
  const now = useNow(STATUS_INTERVAL_MS);
  const priceSheet = useSheet<Listing>();
  const endSheet = useSheet<Listing>();

  // One flat array, so that a card keeps its identity when it changes group.
  const rows = GROUPS.flatMap(({ status, title }) => {
    const members = listings.filter(
      listing => getListingStatus(listing, now) === status,
    );
    if (members.length === 0) {
      return [];
    }
    return [
      <SectionHeader key={status} title={title} count={members.length} />,
      ...members.map(listing => (
        <Animated.View key={listing.id} layout={LinearTransition}>
          {status === 'ended' ? (
            <EndedListingCard listing={listing} />
          ) : (
            <ListingCard
              listing={listing}
              now={now}
              onReprice={priceSheet.open}
              onEnd={endSheet.open}
            />
          )}
        </Animated.View>
      )),
    ];
  });

  return (
    <>
      {rows}
      {priceSheet.subject && (
        <RepriceSheet
          key={`price-${priceSheet.key}`}
          listing={priceSheet.subject}
          isVisible={priceSheet.isVisible}
          onClose={priceSheet.close}
        />
      )}
      {endSheet.subject && (
        <EndListingSheet
          key={`end-${endSheet.key}`}
          listing={endSheet.subject}
          isVisible={endSheet.isVisible}
          onClose={endSheet.close}
        />
      )}
    </>
  );
}
