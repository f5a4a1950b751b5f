import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Order } from '@api/endpoints/orders';
import { spacing, useTheme } from '@app/theme';
import { Button } from '@components/ui';
import type { ChatRow } from '../chatRows';
import { hasEarlierMessages } from '../thread';
import type { Thread } from '../thread';
import { loadEarlierMessages } from '../threadCache';
import { MessageRow } from './MessageRow';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  order: Order;
  query: UseQueryResult<Thread>;
  rows: ChatRow[];
  isClosed: boolean;
}

export function MessageList({
  order,
  query,
  rows,
  isClosed,
}: MessageListProps) {
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const earlierPage = useMutation({
    mutationFn: (cursor: string) => loadEarlierMessages(order.id, cursor),
  });
  const thread = query.data;
  const cursor = thread?.earlierCursor;
  const isLoading = cursor ? earlierPage.isPending : query.isFetching;
  const lastEntry = rows[rows.length - 1].entry;
  const lastPendingId = lastEntry.status === 'pending' ? lastEntry.id : null;

  // Sending returns to the end from anywhere. Receiving does so only near it.
  useEffect(() => {
    if (lastPendingId) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [lastPendingId]);

  function loadEarlierPage(): void {
    if (isLoading) {
      return;
    }
    if (cursor) {
      earlierPage.mutate(cursor);
    } else {
      query.refetch();
    }
  }

  const header = (!thread || hasEarlierMessages(thread)) && (
    <View style={styles.header}>
      {isLoading ? (
        <ActivityIndicator
          aria-label="Loading earlier messages"
          color={colors.textSecondary}
        />
      ) : (
        <Button
          label="Load earlier messages"
          variant="text"
          size="small"
          onPress={loadEarlierPage}
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ entry }) => entry.id}
      renderItem={({ item }) => (
        <MessageRow {...item} order={order} isClosed={isClosed} />
      )}
      ListHeaderComponent={header || null}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={cursor ? loadEarlierPage : undefined}
      onStartReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: { minHeight: 52, alignItems: 'center', justifyContent: 'center' },
});
