import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import type { Listing } from '@api/endpoints/listings';
import { getServerNow } from '@api/serverClock';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import {
  AppBar,
  createPagingProps,
  EmptyState,
  listContentStyle,
  ListGap,
  PullToRefresh,
  QueryBoundary,
  Screen,
  SectionHeader,
  SkeletonList,
} from '@components/ui';
import { formatIsoDate, formatRelativeDate } from '@utils/time';
import { EndedListingCard } from '../components/EndedListingCard';
import { usePastListings } from '../hooks/useListings';

interface PastListingRowProps {
  listing: Listing;
  previousListing: Listing | undefined;
}

function PastListingRow({ listing, previousListing }: PastListingRowProps) {
  const isFirstOfDay =
    !previousListing ||
    formatIsoDate(previousListing.windowEnd) !==
      formatIsoDate(listing.windowEnd);

  return (
    <>
      {isFirstOfDay && (
        <SectionHeader
          title={formatRelativeDate(listing.windowEnd, getServerNow())}
          style={styles.day}
        />
      )}
      <EndedListingCard listing={listing} />
    </>
  );
}

export function PastListingsScreen({
  navigation,
}: PrivateScreenProps<'PastListings'>) {
  const query = usePastListings();

  return (
    <Screen header={<AppBar title="Past listings" />}>
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList hasAction style={listContentStyle} />}
        errorTitle="We couldn't load your past listings"
      >
        {listings =>
          listings.length === 0 ? (
            <EmptyState
              art="hourglass"
              title="No past listings yet"
              message="What you post today shows here from tomorrow, ready to list again."
              action={{
                label: 'List a dish',
                icon: Plus,
                onPress: () => navigation.navigate('NewListing'),
              }}
            />
          ) : (
            <FlashList
              data={listings}
              keyExtractor={listing => listing.id}
              renderItem={({ item, index }) => (
                <PastListingRow
                  listing={item}
                  previousListing={listings[index - 1]}
                />
              )}
              contentContainerStyle={listContentStyle}
              ItemSeparatorComponent={ListGap}
              refreshControl={<PullToRefresh onRefresh={query.refetch} />}
              {...createPagingProps(query)}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { marginBottom: spacing.cardGap },
});
