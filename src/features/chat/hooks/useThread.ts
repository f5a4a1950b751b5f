import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { postMessagesRead } from '@api/endpoints/chat';
import type { Order } from '@api/endpoints/orders';
import { getServerNow } from '@api/serverClock';
import { useIsAppInForeground } from '@utils/appState';
import { SECOND_MS } from '@utils/time';
import type { Thread } from '../thread';
import { cacheReadReceipt, createThreadOptions } from '../threadCache';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

async function markMessagesRead(
  orderId: string,
  upToSequence: number,
): Promise<void> {
  await postMessagesRead(orderId, upToSequence);
  const readAt = getServerNow().toISOString();
  cacheReadReceipt({ orderId, readerRole: 'vendor', upToSequence, readAt });
}

/** An order's messages. While they are on screen, it polls and marks them read. */
export function useThread(order: Order): UseQueryResult<Thread> {
  const isFocused = useIsFocused();
  const isVisible = useIsAppInForeground() && isFocused;
  const query = useQuery({
    ...createThreadOptions(order.id),
    refetchInterval: isVisible && POLL_INTERVAL_MS,
  });
  const { data, dataUpdatedAt, refetch } = query;
  const lastIncoming = data?.messages
    .filter(({ senderRole }) => senderRole !== 'vendor')
    .pop();
  const unreadSequence = lastIncoming?.readAt
    ? undefined
    : lastIncoming?.sequence;
  const latestId = order.lastIncomingMessage?.id;
  const isLatestMissing =
    latestId !== undefined &&
    data?.messages.every(({ id }) => id !== latestId) === true;

  useEffect(() => {
    if (isLatestMissing) {
      refetch({ cancelRefetch: false });
    }
  }, [isLatestMissing, latestId, refetch]);

  // Each successful poll changes `dataUpdatedAt`, which retries a failed request.
  useEffect(() => {
    if (isVisible && unreadSequence !== undefined) {
      markMessagesRead(order.id, unreadSequence).catch(() => {});
    }
  }, [dataUpdatedAt, isVisible, order.id, unreadSequence]);

  return query;
}
