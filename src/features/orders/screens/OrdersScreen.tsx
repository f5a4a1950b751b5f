import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useClock, useNow } from '@api/serverClock';
import { StatusBanners } from '@app/StatusBanners';
import { spacing } from '@app/theme';
import {
  Button,
  listContentStyle,
  PullToRefresh,
  QueryBoundary,
  Screen,
  SkeletonList,
} from '@components/ui';
import { useIsQueueDelayed } from '@features/actionQueue/hooks/useActionQueue';
import { useVendor } from '@features/auth/hooks/useVendor';
import { refetchListings } from '@features/listings/listingCache';
import { EndedOrderCard } from '../components/EndedOrderCard';
import { NoOpenOrders } from '../components/NoOpenOrders';
import { OrderCard } from '../components/OrderCard';
import { OrderList } from '../components/OrderList';
import { OrdersHeader } from '../components/OrdersHeader';
import { useMainAction } from '../hooks/useMainAction';
import { useOrders } from '../hooks/useOrders';
import { currentOrdersOptions, refetchOrders } from '../orderCache';
import { createCurrentRows } from '../orderRows';
import { isOrderOpen, URGENCY_INTERVAL_MS } from '../orderStatus';
import type { LocalOrder } from '../pendingOrders';

interface ListHeaderProps {
  hasRows: boolean;
}

/** The banners, and the loading, error or empty state when no order is open. */
function ListHeader({ hasRows }: ListHeaderProps) {
  const query = useQuery(currentOrdersOptions);
  const hasOpenOrders = useOrders()?.some(isOrderOpen);

  return (
    <>
      <StatusBanners bannerStyle={styles.banner} />
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList hasAction />}
        errorTitle="We couldn't load your orders"
      >
        {() => !hasOpenOrders && <NoOpenOrders hasEndedOrders={hasRows} />}
      </QueryBoundary>
    </>
  );
}

export function OrdersScreen() {
  const navigation = useNavigation();
  const orders = useOrders();
  const { verificationStatus } = useVendor();
  const clock = useClock();
  const now = useNow(URGENCY_INTERVAL_MS);
  // Offline, the cached clock can still describe a day that has ended.
  const dayStart = now < new Date(clock.dayEnd) ? clock.dayStart : clock.dayEnd;
  const isQueueDelayed = useIsQueueDelayed();
  const { performAction, isBlockingTaps, pickupCodeSheet } = useMainAction();
  const rows = useMemo(
    () => createCurrentRows(orders ?? [], dayStart),
    [orders, dayStart],
  );
  const hasHistoryLink = orders && verificationStatus === 'approved';

  function renderOrder(order: LocalOrder) {
    const isWaitingToSend = order.hasPendingAction === true && isQueueDelayed;
    return isOrderOpen(order) ? (
      <OrderCard
        order={order}
        now={now}
        isWaitingToSend={isWaitingToSend}
        onAction={performAction}
      />
    ) : (
      <EndedOrderCard order={order} isWaitingToSend={isWaitingToSend} />
    );
  }

  return (
    <Screen
      isUnderStatusBar
      header={<OrdersHeader orders={orders} dayStart={dayStart} />}
    >
      <OrderList
        rows={rows}
        renderOrder={renderOrder}
        contentContainerStyle={isBlockingTaps ? styles.blocked : styles.content}
        refreshControl={
          <PullToRefresh
            onRefresh={() => Promise.all([refetchOrders(), refetchListings()])}
          />
        }
        ListHeaderComponent={<ListHeader hasRows={rows.length > 0} />}
        ListFooterComponent={
          hasHistoryLink ? (
            <Button
              label="Earlier orders"
              icon={History}
              variant="text"
              size="medium"
              onPress={() => navigation.navigate('OrderHistory')}
              style={styles.historyLink}
            />
          ) : null
        }
      />
      {pickupCodeSheet}
    </Screen>
  );
}

const contentStyle = { ...listContentStyle, paddingTop: spacing.md };

const styles = StyleSheet.create({
  content: contentStyle,
  blocked: { ...contentStyle, pointerEvents: 'none' },
  banner: { marginBottom: spacing.cardGap },
  historyLink: { marginTop: spacing.md },
});
