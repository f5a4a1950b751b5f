import type { SenderRole } from '@api/endpoints/chat';
import type { Order } from '@api/endpoints/orders';
import { isOrderOpen } from '@features/orders/orderStatus';
import {
  formatCustomer,
  formatOrderItems,
  formatStatus,
} from '@features/orders/orderText';
import { formatTime } from '@utils/time';

const COLLECTION_REPLIES = [
  "It's ready",
  'Two more minutes',
  'Come to the counter',
  "No problem, we'll keep it for you",
];
const DELIVERY_REPLIES = [
  "It's ready",
  'Two more minutes',
  'Bringing it out now',
  'Waiting for the rider',
];
const ENDED_REPLIES = ['Thank you!', 'Sorry about that', "We'll look into it"];

export function getQuickReplies(order: Order): string[] {
  if (!isOrderOpen(order)) {
    return ENDED_REPLIES;
  }
  return order.fulfilment === 'delivery'
    ? DELIVERY_REPLIES
    : COLLECTION_REPLIES;
}

export function formatSender(order: Order, senderRole: SenderRole): string {
  return { vendor: 'You', rider: 'Rider', customer: formatCustomer(order) }[
    senderRole
  ];
}

/** "Customer S", or "Customer S and rider" for a delivery. */
export function formatParticipants(order: Order): string {
  const customer = formatCustomer(order);
  return order.fulfilment === 'delivery' ? `${customer} and rider` : customer;
}

/** "2 × Katsu curry · collect by 21:00" or "2 × Katsu curry · collected". */
export function formatOrderProgress(order: Order): string {
  const progress = isOrderOpen(order)
    ? `collect by ${formatTime(order.collectBy)}`
    : formatStatus(order).toLowerCase();
  return `${formatOrderItems(order)} · ${progress}`;
}
