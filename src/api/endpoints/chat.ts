import { callApi } from '../client';
import type { Schemas } from '../types';

export type ChatMessage = Schemas['ChatMessage'];
export type ChatMessagePage = Schemas['ChatMessagePage'];
export type ReadReceipt = Schemas['ReadReceipt'];
export type SenderRole = ChatMessage['senderRole'];

/** The latest messages, or those before `cursor`. A page is oldest first. */
export function fetchMessages(
  orderId: string,
  cursor?: string,
): Promise<ChatMessagePage> {
  return callApi('get', '/orders/{order_id}/messages', {
    path: { order_id: orderId },
    query: { cursor },
  });
}

export function postMessage(
  orderId: string,
  body: Schemas['MessageRequest'],
): Promise<ChatMessage> {
  return callApi('post', '/orders/{order_id}/messages', {
    path: { order_id: orderId },
    body,
  });
}

export function postMessagesRead(
  orderId: string,
  upToSequence: number,
): Promise<void> {
  return callApi('post', '/orders/{order_id}/messages/read', {
    path: { order_id: orderId },
    body: { upToSequence },
  });
}
