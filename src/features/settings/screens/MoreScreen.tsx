import { queryClient } from '@api/queryClient';
import { StatusBanners } from '@app/StatusBanners';
import { ListCard, ScrollScreen, TabHeader } from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';
import { DishesRow } from '@features/dishes/components/DishesRow';
import { LiveModeRow } from '@features/liveMode/components/LiveModeRow';
import { OrderHistoryRow } from '@features/orders/components/OrderHistoryRow';
import { PayoutsRow } from '@features/statements/components/PayoutsRow';
import { ProfileCard } from '../components/ProfileCard';
import { SettingsSection } from '../components/SettingsSection';
import { SetupCard } from '../components/SetupCard';

export function MoreScreen() {
  const vendor = useVendor();

  return (
    <ScrollScreen
      header={<TabHeader title="More" />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <ProfileCard vendor={vendor} />
      <StatusBanners />
      <SetupCard vendor={vendor} />
      <ListCard>
        <DishesRow />
        <LiveModeRow />
        <OrderHistoryRow />
        <PayoutsRow />
      </ListCard>
      <SettingsSection />
    </ScrollScreen>
  );
}
