import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Order } from '@api/endpoints/orders';
import { useNow } from '@api/serverClock';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { OfflineBanner } from '@app/OfflineBanner';
import { spacing } from '@app/theme';
import {
  AppBar,
  EmptyState,
  QueryBoundary,
  Screen,
  ScrollScreen,
} from '@components/ui';
import {
  usePendingActions,
  useRefusedActions,
} from '@features/actionQueue/hooks/useActionQueue';
import { useOrder } from '@features/orders/hooks/useOrders';
import { formatCustomer } from '@features/orders/orderText';
import { SECOND_MS } from '@utils/time';
import { createChatRows } from '../chatRows';
import { formatOrderProgress, formatParticipants } from '../chatText';
import { ChatSkeleton } from '../components/ChatSkeleton';
import { ClosedNotice } from '../components/ClosedNotice';
import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { useThread } from '../hooks/useThread';

const CLOSING_CHECK_INTERVAL_MS = 10 * SECOND_MS;
const ERROR_TITLE = "We couldn't load this chat";

interface ChatProps {
  order: Order;
}

function Chat({ order }: ChatProps) {
  const now = useNow(CLOSING_CHECK_INTERVAL_MS);
  const query = useThread(order);
  const messages = query.data?.messages;
  const pendingActions = usePendingActions();
  const refusedActions = useRefusedActions();
  const rows = useMemo(
    () =>
      createChatRows(order.id, messages ?? [], pendingActions, refusedActions),
    [messages, order.id, pendingActions, refusedActions],
  );
  const isClosed =
    order.chatClosesAt !== null &&
    Date.parse(order.chatClosesAt) <= now.getTime();

  return (
    <Screen
      header={
        <AppBar
          title={formatParticipants(order)}
          subtitle={formatOrderProgress(order)}
        />
      }
      footer={
        isClosed ? (
          <ClosedNotice orderId={order.id} />
        ) : (
          <Composer order={order} />
        )
      }
    >
      <OfflineBanner style={styles.banner} />
      {rows.length > 0 ? (
        <MessageList
          order={order}
          query={query}
          rows={rows}
          isClosed={isClosed}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          <QueryBoundary
            query={query}
            skeleton={<ChatSkeleton />}
            errorTitle={ERROR_TITLE}
          >
            {() => (
              <EmptyState
                art="chat"
                title={isClosed ? 'No messages' : 'No messages yet'}
                message={
                  isClosed
                    ? 'Nobody wrote about this order.'
                    : `Tap a quick reply, or write to ${formatCustomer(order)}.`
                }
              />
            )}
          </QueryBoundary>
        </ScrollView>
      )}
    </Screen>
  );
}

export function ChatScreen({ route }: PrivateScreenProps<'Chat'>) {
  const query = useOrder(route.params.orderId);
  if (query.data) {
    return <Chat key={query.data.id} order={query.data} />;
  }
  return (
    <ScrollScreen header={<AppBar title="Chat" />}>
      <QueryBoundary
        query={query}
        skeleton={<ChatSkeleton />}
        errorTitle={ERROR_TITLE}
      >
        {() => null}
      </QueryBoundary>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
