import { queryOptions } from '@tanstack/react-query';
import { fetchMessages } from '@api/endpoints/chat';
import type { ChatMessage, ReadReceipt } from '@api/endpoints/chat';
import { queryClient } from '@api/queryClient';
import { subscribeToSocketEvent } from '@api/socket';
import { subscribeToActionResults } from '@features/actionQueue/replay';
import type { Unsubscribe } from '@services/types';
import {
  addLatestPage,
  addMessages,
  applyReadReceipt,
  EMPTY_THREAD,
} from './thread';
import type { Thread } from './thread';

/** A refetch requests one page however many are loaded, unlike an infinite query. */
export function createThreadOptions(orderId: string) {
  return queryOptions({
    queryKey: ['chat', orderId],
    queryFn: async ({ client, queryKey }): Promise<Thread> => {
      const page = await fetchMessages(orderId);
      const thread = client.getQueryData<Thread>(queryKey) ?? EMPTY_THREAD;
      return addLatestPage(thread, page);
    },
    staleTime: 0,
  });
}

/** It starts a thread too, so that a received message can be read offline. */
function cacheMessage(message: ChatMessage): void {
  queryClient.setQueryData(
    createThreadOptions(message.orderId).queryKey,
    (thread = EMPTY_THREAD) => addMessages(thread, [message]),
  );
}

export function cacheReadReceipt(receipt: ReadReceipt): void {
  queryClient.setQueryData(
    createThreadOptions(receipt.orderId).queryKey,
    thread => thread && applyReadReceipt(thread, receipt),
  );
}

export async function loadEarlierMessages(
  orderId: string,
  cursor: string,
): Promise<void> {
  const page = await fetchMessages(orderId, cursor);
  queryClient.setQueryData(createThreadOptions(orderId).queryKey, thread =>
    thread?.earlierCursor === cursor
      ? { ...addMessages(thread, page.items), earlierCursor: page.nextCursor }
      : thread,
  );
}

/** Writes chat events and acknowledgements to the cache until stopped. */
export function startChatSync(): Unsubscribe {
  const subscriptions = [
    subscribeToSocketEvent('chat:message', cacheMessage),
    subscribeToSocketEvent('chat:read', cacheReadReceipt),
    subscribeToActionResults(({ message }) => message && cacheMessage(message)),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
