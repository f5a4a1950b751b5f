import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Order } from '@api/endpoints/orders';
import { Badge } from '@components/ui';
import { formatAllergens } from '@features/dishes/labels';
import { formatTime, formatTimeAgo, MINUTE_MS } from '@utils/time';
import { getUrgency, isOrderOpen } from '../orderStatus';
import { formatFulfilment } from '../orderText';

interface OrderBadgeProps {
  order: Order;
}

interface TimedBadgeProps extends OrderBadgeProps {
  now: Date;
}

export function ArrivalBadge({ order, now }: TimedBadgeProps) {
  if (order.arrivedAt === null || !isOrderOpen(order)) {
    return null;
  }
  const event = order.fulfilment === 'delivery' ? 'Rider arrived' : 'Arrived';
  return (
    <Badge
      tone="accent"
      icon={BellRing}
      label={`${event} ${formatTimeAgo(order.arrivedAt, now)}`}
    />
  );
}

export function UrgencyBadge({ order, now }: TimedBadgeProps) {
  const urgency = getUrgency(order, now);
  if (urgency === 'normal') {
    return null;
  }
  const remainingMs = Date.parse(order.collectBy) - now.getTime();
  const deadline = formatTime(order.noShowDeadline);
  const labels = {
    dueSoon: `Due in ${Math.ceil(remainingMs / MINUTE_MS)} min`,
    overdue: `Overdue · no-show at ${deadline}`,
    expired: `No-show since ${deadline}`,
  };
  return (
    <Badge
      tone={urgency === 'dueSoon' ? 'warning' : 'danger'}
      icon={AlarmClock}
      label={labels[urgency]}
    />
  );
}

export function FulfilmentBadge({ order }: OrderBadgeProps) {
  const label = formatFulfilment(order);
  if (order.fulfilment === 'collect') {
    return <Badge icon={ShoppingBag} label={label} />;
  }
  const isRiderComing = order.riderStatus === 'assigned';
  return (
    <Badge
      tone="info"
      icon={Bike}
      label={isRiderComing ? `${label} · rider on the way` : label}
    />
  );
}

export function LiveBadge({ order }: OrderBadgeProps) {
  return order.source === 'live_link' ? (
    <Badge tone="live" icon={Radio} label="From your live" />
  ) : null;
}

export function AllergenBadge({ order: { allergens } }: OrderBadgeProps) {
  const label = formatAllergens(allergens);
  return allergens.length === 0 ? (
    <Badge label={label} />
  ) : (
    <Badge tone="warning" icon={TriangleAlert} label={label} />
  );
}

export function WaitingToSendBadge() {
  return <Badge tone="warning" icon={Clock} label="Waiting to send" />;
}
