import type { Order } from '@api/endpoints/orders';
import { useClock } from '@api/serverClock';
import { useIsCompactLayout } from '@app/theme';
import { AppBar, Badge } from '@components/ui';
import { formatDate, formatIsoDate } from '@utils/time';
import { formatCustomer, formatStatus } from '../orderText';

const STATUS_TONES = {
  placed: 'accent',
  ready: 'brand',
  collected: 'brand',
  cancelled: 'danger',
  no_show: 'warning',
} as const;

interface OrderAppBarProps {
  order: Order;
}

export function OrderAppBar({ order }: OrderAppBarProps) {
  const isCompact = useIsCompactLayout();
  const isFromToday = formatIsoDate(order.createdAt) === useClock().today;
  const status = formatStatus(order);
  const subtitle = [
    isCompact && status,
    !isFromToday && formatDate(order.createdAt),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <AppBar
      title={formatCustomer(order)}
      subtitle={subtitle}
      trailing={
        !isCompact && <Badge label={status} tone={STATUS_TONES[order.status]} />
      }
    />
  );
}
