import { StyleSheet, View } from 'react-native';
import { Card, DishImage, Row, Text } from '@components/ui';
import { useIsQueueDelayed } from '@features/actionQueue/hooks/useActionQueue';
import { formatTime } from '@utils/time';
import { formatOrderItems } from '../orderText';
import type { LocalOrder } from '../pendingOrders';
import {
  AllergenBadge,
  ArrivalBadge,
  UrgencyBadge,
  WaitingToSendBadge,
} from './OrderBadges';

interface OrderItemsCardProps {
  order: LocalOrder;
  now: Date;
}

export function OrderItemsCard({ order, now }: OrderItemsCardProps) {
  const isQueueDelayed = useIsQueueDelayed();
  const collectBy = formatTime(order.collectBy);

  return (
    <Card>
      <Row stackWhenCompact>
        <DishImage
          category={order.dishCategory}
          photoUrl={order.dishPhotoUrl}
          size={64}
        />
        <View style={styles.titles}>
          <Text variant="h3">{formatOrderItems(order)}</Text>
          <Text tone="secondary">
            {order.fulfilment === 'delivery'
              ? `Delivery · collect by ${collectBy}`
              : `Collect by ${collectBy}`}
          </Text>
        </View>
      </Row>
      <Row wrap gap="sm">
        <AllergenBadge order={order} />
        <ArrivalBadge order={order} now={now} />
        <UrgencyBadge order={order} now={now} />
        {order.hasPendingAction && isQueueDelayed && <WaitingToSendBadge />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
