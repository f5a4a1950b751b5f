import { useOrders } from './useOrders';

export function useNewOrderCount(): number {
  return useOrders()?.filter(({ status }) => status === 'placed').length ?? 0;
}
