import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Order } from '@api/endpoints/orders';
import { selectLatest } from '@api/versionedList';
import { usePendingActions } from '@features/actionQueue/hooks/useActionQueue';
import { createOrderOptions, currentOrdersOptions } from '../orderCache';
import { applyPendingActions } from '../pendingOrders';
import type { LocalOrder } from '../pendingOrders';

interface LocalQuery<Data>
  extends Pick<
    UseQueryResult,
    'error' | 'isError' | 'fetchStatus' | 'refetch'
  > {
  data: Data | undefined;
}

/** The current orders with pending actions applied, without the fetch state. */
export function useOrders(): LocalOrder[] | undefined {
  const { data } = useQuery(currentOrdersOptions);
  const pendingActions = usePendingActions();
  return useMemo(
    () => data?.map(order => applyPendingActions(order, pendingActions)),
    [data, pendingActions],
  );
}

/** Any order of the vendor, with its pending actions applied. */
export function useOrder(orderId: string): LocalQuery<LocalOrder> {
  const { data, error, isError, fetchStatus, refetch } = useQuery(
    createOrderOptions(orderId),
  );
  // Only the list is polled, so it is the later one after a lost event.
  const { data: listedOrder } = useQuery({
    ...currentOrdersOptions,
    select: (orders: Order[]) => orders.find(({ id }) => id === orderId),
  });
  const pendingActions = usePendingActions();

  const order = useMemo(() => {
    const latest = listedOrder ? selectLatest(data, listedOrder) : data;
    return latest && applyPendingActions(latest, pendingActions);
  }, [data, listedOrder, pendingActions]);
  return { data: order, error, isError, fetchStatus, refetch };
}
