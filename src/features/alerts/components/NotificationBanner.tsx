import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner, Button, Sheet, Text } from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';
import { useServices } from '@services/ServicesContext';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { AlertTips } from './AlertTips';

interface NotificationBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Offers notifications once the vendor can list, and warns while they are denied. */
export function NotificationBanner({ style }: NotificationBannerProps) {
  const { push } = useServices();
  const canList = useVendor().listingBlocker === null;
  const { status, requestPermission } = useNotificationPermission();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function acceptNotifications(): void {
    setIsSheetVisible(false);
    requestPermission();
  }

  return (
    <>
      {status === 'denied' && (
        <Banner
          icon={BellOff}
          title="Notifications are off."
          message="You may miss orders and arrivals."
          action={{ label: 'Settings', onPress: () => push.openSettings() }}
          style={style}
        />
      )}
      {status === 'undetermined' && canList && (
        <Banner
          tone="brand"
          icon={Bell}
          title="Never miss an order."
          message="Get this phone ready for alerts."
          action={{ label: 'Set up', onPress: () => setIsSheetVisible(true) }}
          style={style}
        />
      )}
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Never miss an order"
        footer={
          <Button
            label="Turn on notifications"
            icon={Bell}
            onPress={acceptNotifications}
          />
        }
      >
        <Text variant="bodyLarge" tone="secondary">
          We only notify you about new orders, people arriving and messages.
        </Text>
        <AlertTips />
      </Sheet>
    </>
  );
}
