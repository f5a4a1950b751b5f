import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ApiError } from '@api/errors';
import { useNow } from '@api/serverClock';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { OfflineBanner } from '@app/OfflineBanner';
import {
  AppBar,
  Button,
  EmptyState,
  QueryBoundary,
  ScrollScreen,
} from '@components/ui';
import { RefusedActionBanner } from '@features/actionQueue/components/RefusedActionBanner';
import { CancelOrderSheet } from '../components/CancelOrderSheet';
import { HandoverTiles } from '../components/HandoverTiles';
import { OrderAmounts } from '../components/OrderAmounts';
import { OrderAppBar } from '../components/OrderAppBar';
import { OrderFooter } from '../components/OrderFooter';
import { OrderItemsCard } from '../components/OrderItemsCard';
import { OrderOutcome } from '../components/OrderOutcome';
import { OrderTimeline } from '../components/OrderTimeline';
import { useMainAction } from '../hooks/useMainAction';
import { useOrder } from '../hooks/useOrders';
import {
  getAllowedActions,
  getMainAction,
  URGENCY_INTERVAL_MS,
} from '../orderStatus';
import type { LocalOrder } from '../pendingOrders';

interface OrderDetailProps {
  order: LocalOrder;
  onRefresh(): Promise<unknown>;
}

function OrderDetail({ order, onRefresh }: OrderDetailProps) {
  const now = useNow(URGENCY_INTERVAL_MS);
  const { performAction, isBlockingTaps, pickupCodeSheet } = useMainAction();
  const [isCancelVisible, setIsCancelVisible] = useState(false);
  const action = getMainAction(order, now);
  const canCancel = getAllowedActions(order, now).includes('cancel');

  return (
    <>
      <ScrollScreen
        header={<OrderAppBar order={order} />}
        footer={
          <OrderFooter
            order={order}
            action={action}
            isBlockingTaps={isBlockingTaps}
            onAction={performAction}
          />
        }
        onRefresh={onRefresh}
      >
        <OfflineBanner />
        <RefusedActionBanner orderId={order.id} />
        <OrderOutcome order={order} />
        <OrderItemsCard order={order} now={now} />
        <HandoverTiles order={order} />
        <OrderTimeline order={order} />
        <OrderAmounts order={order} />
        {canCancel && (
          <Button
            label="Cancel order"
            variant="dangerText"
            size="medium"
            onPress={() => setIsCancelVisible(true)}
          />
        )}
      </ScrollScreen>
      {pickupCodeSheet}
      <CancelOrderSheet
        order={order}
        isVisible={isCancelVisible && canCancel}
        onClose={() => setIsCancelVisible(false)}
      />
    </>
  );
}

export function OrderDetailScreen({
  navigation,
  route,
}: PrivateScreenProps<'OrderDetail'>) {
  const query = useOrder(route.params.orderId);
  if (query.data) {
    return (
      <OrderDetail
        key={query.data.id}
        order={query.data}
        onRefresh={query.refetch}
      />
    );
  }

  const isMissing =
    query.error instanceof ApiError && query.error.status === 404;
  return (
    <ScrollScreen header={<AppBar title="Order" />}>
      {isMissing ? (
        <EmptyState
          icon={SearchX}
          title="We can't find that order"
          message="It may belong to another account that used this phone."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryBoundary query={query} errorTitle="We couldn't load this order">
          {() => null}
        </QueryBoundary>
      )}
    </ScrollScreen>
  );
}
