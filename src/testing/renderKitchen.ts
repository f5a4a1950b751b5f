import { act } from '@testing-library/react-native';
import type { Listing } from '@api/endpoints/listings';
import type { Order } from '@api/endpoints/orders';
import { advanceTime } from './device';
import { fakeApi } from './fakeApi';
import type { FakeServices } from './fakeServices';
import { fakeSocket } from './fakeSocket';
import { renderApp } from './renderApp';
import type { TestApiOptions } from './testApi';

interface KitchenOptions extends TestApiOptions {
  orders?: Order[];
  listings?: Listing[];
}

let serverOrders: Order[] = [];

/** Changes what the server returns for `order`, without an event. */
export function saveOrder(order: Order): void {
  serverOrders = [...serverOrders.filter(({ id }) => id !== order.id), order];
}

export async function publishOrder(order: Order): Promise<void> {
  saveOrder(order);
  act(() => fakeSocket.emitFromServer('order:update', order));
  await advanceTime(10);
}

/** Renders the whole app against a server that holds `orders` and `listings`. */
export async function renderKitchen({
  orders = [],
  listings = [],
  ...options
}: KitchenOptions = {}): Promise<FakeServices> {
  serverOrders = orders;
  fakeApi.respond('get', '/orders', () => ({
    items: serverOrders,
    nextCursor: null,
  }));
  fakeApi.respondRaw('get', '/orders/{order_id}', ({ url }) => ({
    status: 200,
    data: serverOrders.find(({ id }) => url.endsWith(id)),
  }));
  fakeApi.respond('get', '/listings', { items: listings, nextCursor: null });
  fakeApi.respond('post', '/orders/seen');
  const services = await renderApp(options);
  await advanceTime(10);
  return services;
}
