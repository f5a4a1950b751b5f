import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { StyleProp, ViewStyle } from 'react-native';
import { useConnectionStatus } from '@api/connectionStatus';
import { Banner } from '@components/ui';
import { formatActionCount } from '@features/actionQueue/actionText';
import { usePendingActions } from '@features/actionQueue/hooks/useActionQueue';

const MESSAGES = {
  offline: "We'll catch up when you're back.",
  reconnecting: 'Trying to reconnect…',
};

interface OfflineBannerProps {
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ style }: OfflineBannerProps) {
  const status = useConnectionStatus();
  const pendingCount = formatActionCount(usePendingActions());
  if (status === 'connected') {
    return null;
  }
  return (
    <Banner
      icon={WifiOff}
      title="Offline."
      message={
        pendingCount
          ? `${pendingCount} will send when you're back.`
          : MESSAGES[status]
      }
      style={style}
    />
  );
}
