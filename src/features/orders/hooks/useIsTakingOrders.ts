import { useSyncExternalStore } from 'react';
import { isTakingOrders, subscribeToTakingOrders } from '../takingOrders';

export function useIsTakingOrders(): boolean {
  return useSyncExternalStore(subscribeToTakingOrders, isTakingOrders);
}
