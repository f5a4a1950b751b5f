import { formatOrderProgress, formatSender } from '@features/chat/chatText';
import {
  formatCustomer,
  formatOrderItems,
  formatOrderLabel,
} from '@features/orders/orderText';
import { formatCount } from '@utils/text';
import { ALERT_KINDS } from './orderAlerts';
import type { OrderAlert } from './orderAlerts';

const NOUNS = { arrival: 'arrival', order: 'new order', message: 'message' };

interface AlertText {
  title: string;
  body: string;
}

export function formatAlert({ kind, order }: OrderAlert): AlertText {
  if (kind === 'order') {
    return { title: 'New order', body: formatOrderProgress(order) };
  }
  if (kind === 'message' && order.lastIncomingMessage) {
    const { senderRole, body } = order.lastIncomingMessage;
    return { title: `Message from ${formatSender(order, senderRole)}`, body };
  }
  return order.fulfilment === 'delivery'
    ? { title: 'A rider has arrived', body: formatOrderLabel(order) }
    : {
        title: `${formatCustomer(order)} has arrived`,
        body: formatOrderItems(order),
      };
}

/** "Also 2 new orders, 1 message". Empty for no alerts. */
export function formatOtherAlerts(alerts: OrderAlert[]): string {
  const counts = ALERT_KINDS.flatMap(kind => {
    const count = alerts.filter(alert => alert.kind === kind).length;
    return count > 0 ? [formatCount(count, NOUNS[kind])] : [];
  });
  return counts.length > 0 ? `Also ${counts.join(', ')}` : '';
}
