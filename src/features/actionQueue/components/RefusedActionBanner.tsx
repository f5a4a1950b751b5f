import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@components/ui';
import { formatRefusalTitle } from '../actionText';
import { useRefusedActions } from '../hooks/useActionQueue';
import { dismissRefusedAction } from '../queueStore';

interface RefusedActionBannerProps {
  /** Limits the banner to one order's actions. */
  orderId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Explains the oldest refused action. Dismissing it shows the next. */
export function RefusedActionBanner({
  orderId,
  style,
}: RefusedActionBannerProps) {
  const refusals = useRefusedActions().filter(
    ({ action, isDismissed }) =>
      !isDismissed && (orderId === undefined || action.orderId === orderId),
  );
  if (refusals.length === 0) {
    return null;
  }

  const [{ action, reason }] = refusals;
  const hasMore = refusals.length > 1;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={formatRefusalTitle(action)}
      message={hasMore ? `${reason} (1 of ${refusals.length})` : reason}
      action={{
        label: hasMore ? 'Next' : 'Dismiss',
        onPress: () => dismissRefusedAction(action),
      }}
      style={style}
    />
  );
}
