import type { Order } from '@api/endpoints/orders';

/** "2 × Katsu curry" */
export function formatOrderItems(
  order: Pick<Order, 'quantity' | 'dishName'>,
): string {
  return `${order.quantity} × ${order.dishName}`;
}

/** "Customer S" */
export function formatCustomer(order: Order): string {
  return `Customer ${order.customerInitial}`;
}

/** "2 × Katsu curry for Customer S" */
export function formatOrderLabel(order: Order): string {
  return `${formatOrderItems(order)} for ${formatCustomer(order)}`;
}

export function formatFulfilment(order: Pick<Order, 'fulfilment'>): string {
  return order.fulfilment === 'delivery' ? 'Delivery' : 'Collect';
}

export function formatHandover(order: Order): string {
  return order.fulfilment === 'delivery' ? 'Picked up' : 'Collected';
}

export function formatStatus(order: Order): string {
  return {
    placed: 'New',
    ready: 'Ready',
    collected: formatHandover(order),
    cancelled: 'Cancelled',
    no_show: 'No-show',
  }[order.status];
}
