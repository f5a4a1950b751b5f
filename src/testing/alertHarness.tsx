import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { NativeEventSubscription } from 'react-native';
import type { Listing } from '@api/endpoints/listings';
import type { Order } from '@api/endpoints/orders';
import { fakeApi } from './fakeApi';
import type { FakeServices } from './fakeServices';
import { fakeSocket } from './fakeSocket';
import { createOrder } from './orderFactories';
import { renderApp } from './renderApp';
import type { TestApiOptions } from './testApi';

interface KitchenOptions extends TestApiOptions {
  orders?: Order[];
  listings?: Listing[];
}

let serverOrders: Order[] = [];

export function createUnseenOrder(overrides: Partial<Order> = {}): Order {
  return createOrder({ isPlacementUnseen: true, ...overrides });
}

export function createArrivedOrder(overrides: Partial<Order> = {}): Order {
  return createOrder({
    arrivedAt: '2027-01-10T19:59:00Z',
    isArrivalUnseen: true,
    version: 2,
    ...overrides,
  });
}

/** Requires Jest's fake timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Also notifies the listeners that have not been removed. */
export function setAppState(appState: 'active' | 'background'): void {
  AppState.currentState = appState;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([, listener], index) => {
    const { remove } = results[index].value as NativeEventSubscription;
    if (jest.mocked(remove).mock.calls.length === 0) {
      act(() => listener(appState));
    }
  });
}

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
