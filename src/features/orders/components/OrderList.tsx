import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ReorderingList, SectionHeader } from '@components/ui';
import { isGroupHeader } from '../orderRows';
import type { OrderRow } from '../orderRows';
import { isOrderOpen } from '../orderStatus';
import type { LocalOrder } from '../pendingOrders';

function getRowType(row: OrderRow): string {
  if (isGroupHeader(row)) {
    return 'header';
  }
  return isOrderOpen(row) ? 'open' : 'ended';
}

interface OrderListProps
  extends Omit<FlashListProps<OrderRow>, 'data' | 'renderItem'> {
  rows: OrderRow[];
  renderOrder(order: LocalOrder): ReactElement;
}

export function OrderList({ renderOrder, ...listProps }: OrderListProps) {
  return (
    <ReorderingList
      getItemType={getRowType}
      renderItem={({ item }) =>
        isGroupHeader(item) ? (
          <SectionHeader title={item.title} count={item.count} />
        ) : (
          renderOrder(item)
        )
      }
      {...listProps}
    />
  );
}
