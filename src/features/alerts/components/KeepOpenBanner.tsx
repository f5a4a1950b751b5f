import Smartphone from 'lucide-react-native/icons/smartphone';
import type { StyleProp, ViewStyle } from 'react-native';
import { useClock } from '@api/serverClock';
import { createVendorStore } from '@api/vendorStore';
import { Banner } from '@components/ui';
import { useIsTakingOrders } from '@features/orders/hooks/useIsTakingOrders';
import { useServices } from '@services/ServicesContext';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

const useReminderStore = createVendorStore<{ dismissedDate: string | null }>({
  name: 'keep-open-reminder',
  version: 1,
  initialState: { dismissedDate: null },
});

interface KeepOpenBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** An iPhone's reminder. It returns each day, since other staff may be on shift. */
export function KeepOpenBanner({ style }: KeepOpenBannerProps) {
  const { platform } = useServices().config;
  const { today } = useClock();
  const { dismissedDate } = useReminderStore();
  const isTakingOrders = useIsTakingOrders();
  // The offer to turn on notifications gives the same advice.
  const isOfferVisible = useNotificationPermission().status === 'undetermined';

  if (
    platform !== 'ios' ||
    !isTakingOrders ||
    isOfferVisible ||
    dismissedDate === today
  ) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={Smartphone}
      title="Keep Nowtleft open."
      message="An iPhone can't alert you while it's locked or in another app."
      action={{
        label: 'Got it',
        onPress: () => useReminderStore.setState({ dismissedDate: today }),
      }}
      style={style}
    />
  );
}
