import { queryOptions } from '@tanstack/react-query';
import {
  fetchCurrentOrders,
  fetchOrder,
  fetchOrderHistory,
} from '@api/endpoints/orders';
import type { Order } from '@api/endpoints/orders';
import { createPagedListOptions, fetchAllPages } from '@api/pagination';
import { queryClient } from '@api/queryClient';
import { getSession, subscribeToVendorId } from '@api/session';
import {
  createVersionedListOptions,
  selectLatest,
  upsertByVersion,
} from '@api/versionedList';

/** Orders received while there is no cached list to write them to. */
const bufferedOrders: Order[] = [];
subscribeToVendorId(() => bufferedOrders.splice(0));

async function fetchAllCurrentOrders(): Promise<Order[]> {
  const orders = await fetchAllPages(fetchCurrentOrders);
  return bufferedOrders
    .splice(0)
    .reduce(
      (merged, order) => upsertByVersion(merged, order) ?? merged,
      orders,
    );
}

export const currentOrdersOptions = createVersionedListOptions(
  ['orders', 'current'],
  fetchAllCurrentOrders,
);

export const orderHistoryOptions = createPagedListOptions(
  ['orders', 'history'],
  fetchOrderHistory,
);

function findListedOrder(orderId: string): Order | undefined {
  const currentOrders = queryClient.getQueryData(currentOrdersOptions.queryKey);
  const history = queryClient.getQueryData(orderHistoryOptions.queryKey);
  return [
    ...(currentOrders ?? []),
    ...(history?.pages.flatMap(page => page.items) ?? []),
  ].find(order => order.id === orderId);
}

/** One order. It starts from a cached list, so that it opens offline, and then refetches. */
export function createOrderOptions(orderId: string) {
  return queryOptions({
    queryKey: ['orders', 'detail', orderId],
    queryFn: async ({ client, queryKey }): Promise<Order> => {
      const order = await fetchOrder(orderId);
      return selectLatest(client.getQueryData<Order>(queryKey), order);
    },
    initialData: () => findListedOrder(orderId),
    initialDataUpdatedAt: 0,
  });
}

/** Caches an order from an event or a response, unless a later version is cached. */
export function cacheOrder(order: Order): void {
  if (order.vendorId !== getSession()?.vendorId) {
    return;
  }
  const orders = queryClient.setQueryData(
    currentOrdersOptions.queryKey,
    items => upsertByVersion(items, order),
  );
  if (!orders) {
    bufferedOrders.push(order);
  }
  queryClient.setQueryData(
    createOrderOptions(order.id).queryKey,
    cached => cached && selectLatest(cached, order),
  );
}

export function refetchOrders(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['orders'] });
}
