import type { Order } from '@api/endpoints/orders';

export function isOrderOpen({ status }: Order): boolean {
  return status === 'placed' || status === 'ready';
}
