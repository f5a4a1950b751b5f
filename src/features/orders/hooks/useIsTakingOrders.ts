import { isOrderOpen } from '../orderStatus';
import { useOrders } from './useOrders';

export function useIsTakingOrders(): boolean {
  return useOrders()?.some(isOrderOpen) ?? false;
}
