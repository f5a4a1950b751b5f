import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useClock } from '@api/serverClock';
import { OfflineBanner } from '@app/OfflineBanner';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import {
  AppBar,
  createPagingProps,
  EmptyState,
  listContentStyle,
  PullToRefresh,
  QueryBoundary,
  Screen,
  SkeletonList,
} from '@components/ui';
import { EndedOrderCard } from '../components/EndedOrderCard';
import { OrderList } from '../components/OrderList';
import { orderHistoryOptions } from '../orderCache';
import { createHistoryRows } from '../orderRows';

export function OrderHistoryScreen({
  navigation,
}: PrivateScreenProps<'OrderHistory'>) {
  const { today } = useClock();
  const query = useInfiniteQuery(orderHistoryOptions);
  const rows = useMemo(
    () => createHistoryRows(query.data ?? [], today),
    [query.data, today],
  );

  return (
    <Screen header={<AppBar title="Earlier orders" />}>
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList count={6} style={listContentStyle} />}
        errorTitle="We couldn't load your earlier orders"
      >
        {orders =>
          orders.length === 0 ? (
            <EmptyState
              art="hourglass"
              style={listContentStyle}
              title="No earlier orders"
              message="Each day's finished orders move here at midnight, so you can look them up."
              action={{
                label: 'Go back',
                variant: 'secondary',
                onPress: () => navigation.goBack(),
              }}
            />
          ) : (
            <OrderList
              rows={rows}
              renderOrder={order => (
                <EndedOrderCard order={order} isWaitingToSend={false} />
              )}
              contentContainerStyle={listContentStyle}
              refreshControl={<PullToRefresh onRefresh={query.refetch} />}
              {...createPagingProps(query)}
              ListHeaderComponent={<OfflineBanner style={styles.banner} />}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.cardGap },
});
