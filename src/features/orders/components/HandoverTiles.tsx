import { StyleSheet } from 'react-native';
import type { Order } from '@api/endpoints/orders';
import { Card, Row, Text } from '@components/ui';
import { formatTime } from '@utils/time';
import { isOrderOpen } from '../orderStatus';

interface PartyStatus {
  status: string;
  since?: string | null;
}

function getPartyStatus(order: Order): PartyStatus {
  if (order.arrivedAt) {
    return { status: 'Here now', since: order.arrivedAt };
  }
  if (order.fulfilment === 'collect') {
    return { status: 'Not here yet' };
  }
  return order.riderStatus === 'assigned'
    ? { status: 'On the way', since: order.riderStatusAt }
    : { status: 'Finding a rider' };
}

interface HandoverTilesProps {
  order: Order;
}

/** The pickup code, and while the order is open, where the customer or rider is. */
export function HandoverTiles({ order }: HandoverTilesProps) {
  const { status, since } = getPartyStatus(order);

  return (
    <Row stackWhenCompact style={styles.tiles}>
      <Card
        accessible
        role="group"
        aria-label={`Pickup code ${[...order.pickupCode].join(' ')}`}
        style={styles.tile}
      >
        <Text variant="caption" tone="secondary">
          Pickup code
        </Text>
        <Text variant="h1" tabular style={styles.code}>
          {order.pickupCode}
        </Text>
      </Card>
      {isOrderOpen(order) && (
        <Card
          highlight={order.arrivedAt ? 'accent' : undefined}
          style={styles.tile}
        >
          <Text variant="caption" tone="secondary">
            {order.fulfilment === 'delivery' ? 'Rider' : 'Customer'}
          </Text>
          <Text variant="h4">{status}</Text>
          {since && <Text tone="secondary">Since {formatTime(since)}</Text>}
        </Card>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flex: 1, gap: 2 },
  code: { letterSpacing: 3 },
});
