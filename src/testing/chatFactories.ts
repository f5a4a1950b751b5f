import type { ChatMessage } from '@api/endpoints/chat';
import type { Order } from '@api/endpoints/orders';

/** An unread customer message of `order-1`. Its ids derive from `sequence`. */
export function createMessage(
  overrides: Partial<ChatMessage> = {},
): ChatMessage {
  const { sequence = 1 } = overrides;
  return {
    id: `message-${sequence}`,
    orderId: 'order-1',
    sequence,
    senderRole: 'customer',
    clientId: `client-${sequence}`,
    body: `Message ${sequence}`,
    sentAt: '2027-01-10T19:55:00Z',
    readAt: null,
    ...overrides,
  };
}

/** The messages from `firstSequence` to `lastSequence`, inclusive. */
export function createMessages(
  firstSequence: number,
  lastSequence: number,
): ChatMessage[] {
  return Array.from({ length: lastSequence - firstSequence + 1 }, (_, index) =>
    createMessage({ sequence: firstSequence + index }),
  );
}

/** The fields of an order whose only unread message is `message`. */
export function createUnreadFields(
  message = createMessage(),
): Pick<Order, 'unreadMessageCount' | 'lastIncomingMessage'> {
  return { unreadMessageCount: 1, lastIncomingMessage: message };
}
