import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useListingSync } from '@features/listings/hooks/useListings';
import { createListing } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { fakeSocket } from '@testing/fakeSocket';
import { createOrder, createReadyOrder } from '@testing/orderFactories';
import { renderWithProviders } from '@testing/renderWithProviders';
import { markOrderReady } from '../orderActions';
import { refetchOrders } from '../orderCache';
import { useOrders } from './useOrders';
import { useOrderSync } from './useOrderSync';

function OrderStatuses() {
  useListingSync();
  useOrderSync();
  const statuses = useOrders()?.map(({ id, status }) => `${id} ${status}`);
  return <Text testID="statuses">{statuses?.join(', ')}</Text>;
}

function respondWithOrders(items) {
  fakeApi.respond('get', '/orders', { items, nextCursor: null });
}

/** Returns the function that answers the next request. */
function holdOrdersResponse() {
  let resolvePage;
  const page = new Promise(resolve => (resolvePage = resolve));
  fakeApi.respond('get', '/orders', () => page);
  return items => resolvePage({ items, nextCursor: null });
}

function advanceTime(durationMs = 10) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderStatuses() {
  await renderWithProviders(OrderStatuses);
  await advanceTime();
}

async function emitEvent(name, order) {
  fakeSocket.emitFromServer(name, order);
  await advanceTime();
}

function getStatuses() {
  return screen.getByTestId('statuses').props.children;
}

beforeEach(() => {
  jest.useFakeTimers();
  fakeApi.respond('get', '/listings', { items: [], nextCursor: null });
  respondWithOrders([]);
});

afterEach(() => jest.useRealTimers());

it('adds an order from an event', async () => {
  await renderStatuses();

  await emitEvent('order:new', createOrder());

  expect(getStatuses()).toBe('order-1 placed');
});

it('ignores an event with an older version', async () => {
  respondWithOrders([createReadyOrder()]);
  await renderStatuses();

  await emitEvent('order:update', createOrder());

  expect(getStatuses()).toBe('order-1 ready');
});

it('keeps an event that arrives during the first load', async () => {
  const respond = holdOrdersResponse();
  await renderStatuses();
  await emitEvent('order:new', createOrder({ id: 'order-2' }));

  respond([createOrder()]);
  await advanceTime();

  expect(getStatuses()).toBe('order-1 placed, order-2 placed');
});

it('keeps an event that arrives during a slow refetch', async () => {
  respondWithOrders([createOrder()]);
  await renderStatuses();
  const respond = holdOrdersResponse();
  refetchOrders();
  await emitEvent('order:update', createReadyOrder());

  respond([createOrder()]);
  await advanceTime();

  expect(getStatuses()).toBe('order-1 ready');
});

it('keeps a pending tap applied over a refetch', async () => {
  respondWithOrders([createOrder()]);
  await renderStatuses();
  act(() => markOrderReady(createOrder()));

  respondWithOrders([createOrder({ version: 2 })]);
  await act(refetchOrders);
  await advanceTime();

  expect(getStatuses()).toBe('order-1 ready');
});

it('refetches when the socket connects', async () => {
  await renderStatuses();
  respondWithOrders([createOrder()]);

  fakeSocket.acceptHandshake();
  await advanceTime();

  expect(getStatuses()).toBe('order-1 placed');
});

it.each(['live', 'sold_out'])(
  'finds a lost order within 10 seconds while a listing is %s',
  async status => {
    const items = [createListing({ status })];
    fakeApi.respond('get', '/listings', { items, nextCursor: null });
    await renderStatuses();
    respondWithOrders([createOrder()]);

    await advanceTime(10_100);

    expect(getStatuses()).toBe('order-1 placed');
  },
);

it('polls on time while other events keep arriving', async () => {
  respondWithOrders([createOrder()]);
  await renderStatuses();
  respondWithOrders([createOrder(), createOrder({ id: 'order-2' })]);

  await advanceTime(6000);
  await emitEvent('order:update', createReadyOrder());
  await advanceTime(4100);

  expect(getStatuses()).toBe('order-1 ready, order-2 placed');
});

it('polls once a minute while not taking orders', async () => {
  await renderStatuses();

  await advanceTime(60_100);

  expect(fakeApi.getRequests('get', '/orders')).toHaveLength(2);
});
