import { useNavigation } from '@react-navigation/native';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StatusBanners } from '@app/StatusBanners';
import { spacing } from '@app/theme';
import {
  EmptyState,
  ListCard,
  listContentStyle,
  ListRow,
  PullToRefresh,
  QueryBoundary,
  Screen,
  ScrollScreen,
  SkeletonList,
  TabHeader,
} from '@components/ui';
import { ListingGroups } from '../components/ListingGroups';
import { YesterdayCard } from '../components/YesterdayCard';
import { useTodayListings } from '../hooks/useListings';
import { refetchListings } from '../listingCache';

interface ListingsScreenProps {
  headerAction?: ReactNode;
}

export function ListingsScreen({ headerAction }: ListingsScreenProps) {
  const navigation = useNavigation();
  const query = useTodayListings();
  const header = <TabHeader title="Listings" trailing={headerAction} />;
  const pastListingsLink = (
    <ListCard>
      <ListRow
        title="Past listings"
        subtitle="List any of them again"
        icon={RotateCcwClock}
        onPress={() => navigation.navigate('PastListings')}
      />
    </ListCard>
  );

  if (query.data?.length) {
    return (
      <Screen header={header}>
        <ListingGroups
          listings={query.data}
          contentContainerStyle={listContentStyle}
          refreshControl={<PullToRefresh onRefresh={refetchListings} />}
          ListHeaderComponent={
            <>
              <StatusBanners bannerStyle={styles.notice} />
              <YesterdayCard style={styles.notice} />
            </>
          }
          ListFooterComponent={pastListingsLink}
          ListFooterComponentStyle={styles.footer}
        />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header} onRefresh={refetchListings}>
      <StatusBanners />
      <YesterdayCard />
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList hasAction />}
        errorTitle="We couldn't load your listings"
      >
        {() => (
          <>
            <EmptyState
              art="main"
              sideArt={['sushi', 'pastry']}
              title="Nothing listed today"
              message="Got meals left? Nearby customers see them as soon as you post."
              action={{
                label: 'List a dish',
                icon: Plus,
                onPress: () => navigation.navigate('NewListing'),
              }}
            />
            {pastListingsLink}
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.cardGap },
  footer: { marginTop: spacing.cardGap },
});
