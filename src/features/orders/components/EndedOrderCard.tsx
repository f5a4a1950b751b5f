import { memo } from 'react';
import type { Order } from '@api/endpoints/orders';
import { Card, Row } from '@components/ui';
import { formatPence } from '@utils/money';
import { formatTime } from '@utils/time';
import { formatCustomer, formatOrderLabel, formatStatus } from '../orderText';
import { ChatButton } from './ChatButton';
import { WaitingToSendBadge } from './OrderBadges';
import { OrderSummary } from './OrderSummary';

interface EndedOrderCardProps {
  order: Order;
  isWaitingToSend: boolean;
}

export const EndedOrderCard = memo(function EndedOrderCardContent({
  order,
  isWaitingToSend,
}: EndedOrderCardProps) {
  const isPaid = order.payableAt !== null;
  const endTime = formatTime(order.endedAt ?? order.collectBy);

  return (
    <Card role="group" aria-label={formatOrderLabel(order)}>
      <OrderSummary
        order={order}
        imageSize={48}
        subtitle={`${formatCustomer(order)} · ${endTime}`}
        figure={{
          label: formatStatus(order),
          value: isPaid ? formatPence(order.vendorNetPence) : 'Not paid',
          tone: isPaid ? 'brand' : 'secondary',
        }}
      >
        {isWaitingToSend && (
          <Row>
            <WaitingToSendBadge />
          </Row>
        )}
      </OrderSummary>
      {order.unreadMessageCount > 0 && <ChatButton order={order} hasLabel />}
    </Card>
  );
});
