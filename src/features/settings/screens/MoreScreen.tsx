import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { queryClient } from '@api/queryClient';
import { StatusBanners } from '@app/StatusBanners';
import { ListCard, ListRow, ScrollScreen, TabHeader } from '@components/ui';
import { SignOutSheet } from '@features/auth/components/SignOutSheet';
import { useVendor } from '@features/auth/hooks/useVendor';
import { DishesRow } from '@features/dishes/components/DishesRow';
import { LiveModeRow } from '@features/liveMode/components/LiveModeRow';
import { ProfileCard } from '../components/ProfileCard';

export function MoreScreen() {
  const vendor = useVendor();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <ScrollScreen
      header={<TabHeader title="More" />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <ProfileCard vendor={vendor} />
      <StatusBanners />
      <ListCard>
        <DishesRow />
        <LiveModeRow />
      </ListCard>
      <ListCard>
        <ListRow
          title="Sign out"
          subtitle={vendor.email}
          icon={LogOut}
          tone="danger"
          hasChevron={false}
          onPress={() => setIsSignOutVisible(true)}
        />
      </ListCard>
      <SignOutSheet
        isVisible={isSignOutVisible}
        onClose={() => setIsSignOutVisible(false)}
      />
    </ScrollScreen>
  );
}
