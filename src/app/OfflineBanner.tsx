import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { StyleProp, ViewStyle } from 'react-native';
import { useConnectionStatus } from '@api/connectionStatus';
import { Banner } from '@components/ui';

const MESSAGES = {
  offline: "We'll catch up when you're back.",
  reconnecting: 'Trying to reconnect…',
};

interface OfflineBannerProps {
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ style }: OfflineBannerProps) {
  const status = useConnectionStatus();
  if (status === 'connected') {
    return null;
  }
  return (
    <Banner
      icon={WifiOff}
      title="Offline."
      message={MESSAGES[status]}
      style={style}
    />
  );
}
