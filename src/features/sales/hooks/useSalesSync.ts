import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Order } from '@api/endpoints/orders';
import { restartQueries } from '@api/queryClient';
import { useSocketEvent } from '@api/socket';
import { currentOrdersOptions } from '@features/orders/orderCache';
import { DISH_SALES_QUERY_KEY, refreshSales } from './useSales';

function createPayableFingerprint(orders: Order[]): string {
  return orders
    .filter(order => order.payableAt !== null)
    .map(order => `${order.id}:${order.status}`)
    .sort()
    .join();
}

/**
 * Refetches the sales when the set of payable orders changes, whether by an
 * event, a response or a poll. Call it once while signed in.
 */
export function useSalesSync(): void {
  const { data: fingerprint } = useQuery({
    ...currentOrdersOptions,
    select: createPayableFingerprint,
  });
  const previousFingerprint = useRef(fingerprint);

  useEffect(() => {
    if (![undefined, fingerprint].includes(previousFingerprint.current)) {
      refreshSales();
    }
    previousFingerprint.current = fingerprint;
  }, [fingerprint]);

  useSocketEvent('listing:update', listing => {
    if (listing.status === 'ended') {
      restartQueries(DISH_SALES_QUERY_KEY);
    }
  });
}
