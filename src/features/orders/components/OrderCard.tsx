import { memo } from 'react';
import type { Order } from '@api/endpoints/orders';
import { Card, Row } from '@components/ui';
import { formatPence } from '@utils/money';
import { formatTime } from '@utils/time';
import type { MainActionHandler } from '../hooks/useMainAction';
import { getMainAction, getUrgency } from '../orderStatus';
import { formatCustomer, formatOrderLabel } from '../orderText';
import { ChatButton } from './ChatButton';
import { MainActionButton } from './MainActionButton';
import {
  ArrivalBadge,
  FulfilmentBadge,
  LiveBadge,
  UrgencyBadge,
  WaitingToSendBadge,
} from './OrderBadges';
import { OrderSummary } from './OrderSummary';

const TIME_TONES = {
  normal: 'primary',
  dueSoon: 'warning',
  overdue: 'danger',
  expired: 'danger',
} as const;

interface OrderCardProps {
  order: Order;
  now: Date;
  isWaitingToSend: boolean;
  onAction: MainActionHandler;
}

/** An open order. It never shows the pickup code, which the customer must give. */
export const OrderCard = memo(function OrderCardContent({
  order,
  now,
  isWaitingToSend,
  onAction,
}: OrderCardProps) {
  const action = getMainAction(order, now);
  const earnings = formatPence(order.vendorNetPence);

  return (
    <Card
      role="group"
      aria-label={formatOrderLabel(order)}
      highlight={order.arrivedAt ? 'accent' : undefined}
    >
      <OrderSummary
        order={order}
        subtitle={`${formatCustomer(order)} · ${earnings}`}
        figure={{
          label: 'Collect by',
          value: formatTime(order.collectBy),
          tone: TIME_TONES[getUrgency(order, now)],
        }}
      >
        <Row wrap gap="sm">
          <ArrivalBadge order={order} now={now} />
          {isWaitingToSend && <WaitingToSendBadge />}
          <UrgencyBadge order={order} now={now} />
          <FulfilmentBadge order={order} />
          <LiveBadge order={order} />
        </Row>
      </OrderSummary>
      <Row gap="sm">
        {action && (
          <MainActionButton
            order={order}
            action={action}
            size="medium"
            onAction={onAction}
          />
        )}
        <ChatButton order={order} />
      </Row>
    </Card>
  );
});
