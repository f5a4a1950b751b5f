import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { Order } from '@api/endpoints/orders';
import { Banner } from '@components/ui';
import { formatPence } from '@utils/money';

interface OrderOutcomeProps {
  order: Order;
}

/** Says whether the vendor is paid for an order that was not handed over. */
export function OrderOutcome({ order }: OrderOutcomeProps) {
  if (order.status === 'cancelled') {
    return (
      <Banner
        tone="danger"
        icon={Ban}
        title="Cancelled, so you aren't paid."
        message={`The customer gets a refund. Reason: ${order.cancelReason}`}
      />
    );
  }
  if (order.status !== 'no_show') {
    return null;
  }
  return order.payableAt ? (
    <Banner
      tone="brand"
      icon={CircleCheck}
      title={`You're still paid ${formatPence(order.vendorNetPence)}.`}
      message="Nobody collected it, but you had it ready."
    />
  ) : (
    <Banner
      icon={Ban}
      title="You aren't paid for this one."
      message="It wasn't marked ready, and nobody collected it."
    />
  );
}
