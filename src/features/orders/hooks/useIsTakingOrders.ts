import { useLiveListings } from '@features/listings/hooks/useListings';
import { isOrderOpen } from '../orderStatus';
import { useOrders } from './useOrders';

/** True while there is a live listing or an open order. */
export function useIsTakingOrders(): boolean {
  const hasLiveListing = useLiveListings().length > 0;
  const hasOpenOrder = useOrders()?.some(isOrderOpen) ?? false;
  return hasLiveListing || hasOpenOrder;
}
