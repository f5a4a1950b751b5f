import type { Order } from '@api/endpoints/orders';
import { AmountRow, AmountSummary, Card, Divider, Text } from '@components/ui';
import { formatPence } from '@utils/money';
import { isOrderOpen } from '../orderStatus';

interface OrderAmountsProps {
  order: Order;
}

export function OrderAmounts({ order }: OrderAmountsProps) {
  if (!isOrderOpen(order) && order.payableAt === null) {
    return (
      <Card role="group" aria-label="Amounts">
        <AmountRow
          label="Order value"
          amount={formatPence(order.itemTotalPence)}
        />
        <Divider />
        <AmountRow label="You earn" amount={formatPence(0)} isTotal />
      </Card>
    );
  }

  return (
    <Card role="group" aria-label="Amounts">
      <AmountSummary
        grossLabel="Sale"
        netLabel="You earn"
        amounts={{
          grossPence: order.itemTotalPence,
          feePence: order.platformFeePence,
          netPence: order.vendorNetPence,
        }}
      />
      {order.fulfilment === 'delivery' && (
        <Text variant="caption" tone="secondary">
          The customer pays for delivery. It never comes out of this.
        </Text>
      )}
    </Card>
  );
}
