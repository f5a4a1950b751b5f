import type { FlashListProps } from '@shopify/flash-list';
import type { Listing } from '@api/endpoints/listings';
import { useNow } from '@api/serverClock';
import { ReorderingList, SectionHeader } from '@components/ui';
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

type ListingRow =
  | { type: 'header'; id: string; title: string; count: number }
  | { type: Listing['status']; id: string; listing: Listing };

/** Empty groups are omitted. */
function createRows(listings: Listing[], now: Date): ListingRow[] {
  return GROUPS.flatMap(({ status, title }): ListingRow[] => {
    const rows = listings
      .filter(listing => getListingStatus(listing, now) === status)
      .map(listing => ({ type: status, id: listing.id, listing }));
    return rows.length === 0
      ? []
      : [{ type: 'header', id: status, title, count: rows.length }, ...rows];
  });
}

interface ListingGroupsProps
  extends Omit<FlashListProps<ListingRow>, 'data' | 'renderItem'> {
  listings: Listing[];
}

export function ListingGroups({ listings, ...listProps }: ListingGroupsProps) {
  const now = useNow(STATUS_INTERVAL_MS);
  const priceSheet = useSheet<Listing>();
  const endSheet = useSheet<Listing>();

  function renderRow(row: ListingRow) {
    if (row.type === 'header') {
      return <SectionHeader title={row.title} count={row.count} />;
    }
    return row.type === 'ended' ? (
      <EndedListingCard listing={row.listing} />
    ) : (
      <ListingCard
        // A recycled card would keep another listing's pending quantity.
        key={row.id}
        listing={row.listing}
        now={now}
        onReprice={priceSheet.open}
        onEnd={endSheet.open}
      />
    );
  }

  return (
    <>
      <ReorderingList
        rows={createRows(listings, now)}
        getItemType={row => (row.type === 'sold_out' ? 'live' : row.type)}
        renderItem={({ item }) => renderRow(item)}
        {...listProps}
      />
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
