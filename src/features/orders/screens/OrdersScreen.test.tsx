import {
  act,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { TAP_GUARD_MS } from '@components/ui/useTapGuard';
import { useActionReplay } from '@features/actionQueue/hooks/useActionQueue';
import { useQueueStore } from '@features/actionQueue/queueStore';
import { createClock, createListing, createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { fakeSocket } from '@testing/fakeSocket';
import {
  createEndedOrder,
  createOrder,
  createReadyOrder,
} from '@testing/orderFactories';
import { renderWithProviders } from '@testing/renderWithProviders';
import * as orderSummary from '../components/OrderSummary';
import { useOrderSync } from '../hooks/useOrderSync';
import { OrdersScreen } from './OrdersScreen';

function SyncedOrdersScreen() {
  useOrderSync();
  useActionReplay();
  return <OrdersScreen />;
}

function advanceTime(durationMs = 10) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderOrders(items, options) {
  fakeApi.respond('get', '/orders', { items, nextCursor: null });
  const result = await renderWithProviders(SyncedOrdersScreen, options);
  await advanceTime();
  await advanceTime(1000);
  return result;
}

function pressButton(label) {
  return fireEventAsync.press(screen.getAllByText(label)[0]);
}

async function enterCode(code) {
  for (const digit of code) {
    // The keypad comes after the entered digits and the list's counts.
    await fireEventAsync.press(screen.getAllByText(digit).at(-1));
  }
}

function getPendingActions() {
  return useQueueStore.getState().pendingActions;
}

function createManyOrders() {
  return Array.from({ length: 200 }, (_, index) =>
    createOrder({ id: `order-${String(index).padStart(3, '0')}` }),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  const neverRespond = () => new Promise(() => {});
  fakeApi.respond('get', '/listings', { items: [], nextCursor: null });
  fakeApi.respond('post', '/orders/{order_id}/ready', neverRespond);
  fakeApi.respond('post', '/orders/{order_id}/collected', neverRespond);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('with 200 open orders', () => {
  it('renders one card again for one event', async () => {
    const renderSummary = jest.spyOn(orderSummary, 'OrderSummary');
    await renderOrders(createManyOrders());
    renderSummary.mockClear();

    fakeSocket.emitFromServer(
      'order:update',
      createOrder({ id: 'order-002', version: 2, allergens: ['milk'] }),
    );
    await advanceTime();

    const renderedIds = renderSummary.mock.calls.map(([{ order }]) => order.id);
    expect(renderedIds).toEqual(['order-002']);
  });

  it('shows the result of a tap while the request is unanswered', async () => {
    await renderOrders(createManyOrders());

    await pressButton('Mark ready');

    expect(screen.getByText('199')).toBeOnTheScreen();
  });
});

describe('Mark ready', () => {
  it('ignores the second tap of a double tap', async () => {
    await renderOrders([createOrder(), createOrder({ id: 'order-2' })]);

    await pressButton('Mark ready');
    await pressButton('Mark ready');

    expect(getPendingActions()).toHaveLength(1);
  });

  it('accepts the next tap after the guard interval', async () => {
    await renderOrders([createOrder(), createOrder({ id: 'order-2' })]);
    await pressButton('Mark ready');
    await advanceTime(TAP_GUARD_MS);

    await pressButton('Mark ready');

    expect(getPendingActions()).toHaveLength(2);
  });

  it('shows Waiting to send once an attempt has failed', async () => {
    await renderOrders([createOrder()]);
    fakeApi.setReachable(false);

    await pressButton('Mark ready');
    await advanceTime();

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });
});

describe('Mark collected', () => {
  it("raises today's totals with one tap for a delivery", async () => {
    await renderOrders([createReadyOrder({ fulfilment: 'delivery' })]);

    await pressButton('Mark collected');

    expect(screen.getByLabelText('Earned today: £8.10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Meals saved: 2')).toBeOnTheScreen();
  });

  it('submits the pickup code on its fourth digit', async () => {
    await renderOrders([createReadyOrder()]);
    await pressButton('Mark collected');

    await enterCode('4821');

    expect(getPendingActions()).toMatchObject([
      { type: 'collected', pickupCode: '4821' },
    ]);
  });

  it('refuses a wrong code without the server', async () => {
    await renderOrders([createReadyOrder()]);
    await pressButton('Mark collected');

    await enterCode('4822');

    expect(screen.getByText(/That code doesn't match/)).toBeOnTheScreen();
    expect(getPendingActions()).toEqual([]);
  });

  it('starts a new code with the digit after a wrong one', async () => {
    await renderOrders([createReadyOrder()]);
    await pressButton('Mark collected');

    await enterCode('00004821');

    expect(getPendingActions()).toHaveLength(1);
  });

  it('names the order that a wrong code belongs to', async () => {
    await renderOrders([
      createReadyOrder(),
      createOrder({ id: 'order-2', customerInitial: 'J', pickupCode: '7305' }),
    ]);
    await pressButton('Mark collected');

    await enterCode('7305');

    expect(
      screen.getByText(/another order: .* for Customer J/),
    ).toBeOnTheScreen();
  });

  it('closes the keypad when another phone collects the order', async () => {
    await renderOrders([createReadyOrder()]);
    await pressButton('Mark collected');
    await advanceTime(1000);

    fakeSocket.emitFromServer('order:update', createEndedOrder());
    await advanceTime();
    await advanceTime(1000);

    expect(screen.queryByText('Ask for their pickup code')).toBeNull();
  });
});

describe('a card', () => {
  it.each([
    ['Arrived 2 min ago', { arrivedAt: '2027-01-10T19:58:00Z' }],
    [
      'Rider arrived 2 min ago',
      { fulfilment: 'delivery', arrivedAt: '2027-01-10T19:58:00Z' },
    ],
    [
      'Delivery · rider on the way',
      { fulfilment: 'delivery', riderStatus: 'assigned' },
    ],
    ['From your live', { source: 'live_link' }],
    ['Due in 10 min', { collectBy: '2027-01-10T20:10:00Z' }],
    ['Overdue · no-show at 21:30', { collectBy: '2027-01-10T19:59:00Z' }],
  ])('shows the badge "%s"', async (label, overrides) => {
    await renderOrders([createOrder(overrides)]);

    const card = screen.getByLabelText('2 × Katsu curry for Customer S');
    expect(within(card).getByText(label)).toBeOnTheScreen();
  });

  it('does not show the pickup code', async () => {
    await renderOrders([createReadyOrder()]);

    expect(screen.queryByText(/4821/)).toBeNull();
  });

  it('offers no action after the no-show deadline', async () => {
    await renderOrders([
      createOrder({ noShowDeadline: '2027-01-10T19:59:00Z' }),
    ]);

    expect(screen.getByText('No-show since 19:59')).toBeOnTheScreen();
    expect(screen.queryByText('Mark ready')).toBeNull();
  });

  it('opens the order', async () => {
    const { onNavigate } = await renderOrders([createOrder()]);

    await pressButton(/Katsu curry/);

    expect(onNavigate).toHaveBeenCalledWith('OrderDetail', {
      orderId: 'order-1',
    });
  });
});

describe('with no orders', () => {
  it('offers a new listing', async () => {
    const { onNavigate } = await renderOrders([]);

    await pressButton('List a dish');

    expect(onNavigate).toHaveBeenCalledWith('NewListing', undefined);
  });

  it('says that it is waiting while a listing is live', async () => {
    const items = [createListing({ availableCount: 4 })];
    fakeApi.respond('get', '/listings', { items, nextCursor: null });

    await renderOrders([]);

    expect(screen.getByText('Waiting for orders')).toBeOnTheScreen();
    expect(screen.getByLabelText('Still for sale: 4')).toBeOnTheScreen();
  });

  it('explains that the account is not ready', async () => {
    const vendor = createVendor({
      verificationStatus: 'pending',
      listingBlocker: 'verification_required',
    });

    await renderOrders([], { vendor });

    expect(screen.getByText('Your kitchen is in review')).toBeOnTheScreen();
  });
});

it('keeps the orders on screen when a refetch fails', async () => {
  await renderOrders([createOrder()]);
  fakeApi.reject('get', '/orders', 503);
  fakeApi.reject('get', '/me', 503);

  await advanceTime(10_000);

  expect(screen.getByText('Offline.')).toBeOnTheScreen();
  expect(screen.getByText('2 × Katsu curry')).toBeOnTheScreen();
});

it("drops yesterday's earnings when the day ends offline", async () => {
  const clock = createClock({ now: '2027-01-10T23:59:50Z' });
  await renderOrders([createEndedOrder()], { clock });
  fakeApi.setReachable(false);

  await advanceTime(20_000);

  expect(screen.getByLabelText('Earned today: £0.00')).toBeOnTheScreen();
});
