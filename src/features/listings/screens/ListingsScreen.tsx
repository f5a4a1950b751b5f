import { useNavigation } from '@react-navigation/native';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StatusBanners } from '@app/StatusBanners';
import {
  EmptyState,
  ListCard,
  ListRow,
  QueryBoundary,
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

  return (
    <ScrollScreen
      header={<TabHeader title="Listings" trailing={headerAction} />}
      onRefresh={refetchListings}
    >
      <StatusBanners />
      <YesterdayCard />
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList hasAction />}
        errorTitle="We couldn't load your listings"
      >
        {listings => (
          <>
            {listings.length === 0 ? (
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
            ) : (
              <ListingGroups listings={listings} />
            )}
            <ListCard>
              <ListRow
                title="Past listings"
                subtitle="List any of them again"
                icon={RotateCcwClock}
                onPress={() => navigation.navigate('PastListings')}
              />
            </ListCard>
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
