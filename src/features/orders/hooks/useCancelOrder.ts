import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { cancelOrder } from '@api/endpoints/orders';
import type { CancelRequest, Order } from '@api/endpoints/orders';
import { refetchListings } from '@features/listings/listingCache';
import { cacheOrder, refetchOrders } from '../orderCache';

/** Cancelling is never queued, because it changes the listing's stock. */
export function useCancelOrder(
  orderId: string,
): UseMutationResult<Order, Error, CancelRequest> {
  return useMutation({
    mutationFn: (request: CancelRequest) => cancelOrder(orderId, request),
    onSuccess: order => {
      cacheOrder(order);
      refetchListings();
    },
    // A refusal means that the cached order is stale, and a timeout may have cancelled it.
    onError: () => {
      refetchOrders();
    },
  });
}
