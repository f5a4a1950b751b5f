import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { navigationRef } from '@app/navigation/navigationRef';
import { createUnreadFields } from '@testing/chatFactories';
import { advanceTime } from '@testing/device';
import { fakeApi } from '@testing/fakeApi';
import { createFakeServices } from '@testing/fakeServices';
import {
  createArrivedOrder,
  createOrder,
  createUnseenOrder,
} from '@testing/orderFactories';
import { publishOrder, renderKitchen } from '@testing/renderKitchen';
import { stopTestApi } from '@testing/testApi';

const params = { orderId: 'order-1' };

function getSeenItems() {
  return fakeApi
    .getRequests('post', '/orders/seen')
    .flatMap(({ body }) => body.items);
}

async function pressButton(name) {
  await fireEventAsync.press(screen.getByRole('button', { name }));
  await advanceTime(10);
}

async function openScreen(name) {
  await act(async () => navigationRef.navigate(name, params));
  await advanceTime(10);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the most urgent alert and counts the others', async () => {
  await renderKitchen({
    orders: [
      createUnseenOrder({ id: 'order-2', ...createUnreadFields() }),
      createArrivedOrder({ isPlacementUnseen: true }),
    ],
  });

  expect(screen.getByText('Customer S has arrived')).toBeOnTheScreen();
  expect(screen.getByText('Also 1 new order, 1 message')).toBeOnTheScreen();
});

it.each([
  ['OrderDetail', /^New order/, createUnseenOrder()],
  ['Chat', /^Message from/, createOrder(createUnreadFields())],
])('opens %s when pressed', async (name, title, order) => {
  await renderKitchen({ orders: [order] });

  await pressButton(title);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
  expect(screen.queryByLabelText('Alert')).toBeNull();
});

it('opens the notification that launched the app', async () => {
  const services = createFakeServices();
  services.push.onPress.mockImplementationOnce(handlePress => {
    handlePress({ kind: 'arrival', orderId: 'order-1' });
    return () => {};
  });

  await renderKitchen({ orders: [createArrivedOrder()], services });

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'OrderDetail',
    params,
  });
});

it('hides a message whose chat is on screen', async () => {
  await renderKitchen({ orders: [createOrder()] });
  await openScreen('Chat');

  await publishOrder(createOrder({ ...createUnreadFields(), version: 2 }));

  expect(screen.queryByLabelText('Alert')).toBeNull();
});

describe('seen', () => {
  it('is not reported while the list is merely on screen', async () => {
    await renderKitchen({ orders: [createUnseenOrder()] });

    await advanceTime(60_000);

    expect(getSeenItems()).toEqual([]);
  });

  it('is not reported for an arrival while its order is merely open', async () => {
    await renderKitchen({ orders: [createOrder()] });
    await openScreen('OrderDetail');

    await publishOrder(createArrivedOrder());
    await advanceTime(15_000);

    expect(screen.getByText('Customer S has arrived')).toBeOnTheScreen();
    expect(getSeenItems()).toEqual([]);
  });

  it('is reported once on opening the order', async () => {
    await renderKitchen({ orders: [createUnseenOrder()] });

    await openScreen('OrderDetail');
    await advanceTime(25_000);

    expect(getSeenItems()).toEqual([{ id: 'order-1', arrivedAt: null }]);
  });

  it('is reported with arrivedAt on dismissing an arrival', async () => {
    await renderKitchen({
      orders: [createArrivedOrder({ isPlacementUnseen: true })],
    });

    await pressButton('Dismiss alert');

    expect(screen.queryByLabelText('Alert')).toBeNull();
    expect(getSeenItems().at(-1)).toEqual({
      id: 'order-1',
      arrivedAt: '2027-01-10T19:59:00Z',
    });
  });

  it('is reported after a restart when it was dismissed offline', async () => {
    const orders = [createUnseenOrder()];
    const services = await renderKitchen({ orders });
    await advanceTime(2000);
    fakeApi.setReachable(false);
    await pressButton('Dismiss alert');

    stopTestApi();
    fakeApi.setReachable(true);
    await renderKitchen({ orders, services, vendor: null });
    await advanceTime(10_000);

    expect(screen.queryByLabelText('Alert')).toBeNull();
    expect(getSeenItems()).toEqual([{ id: 'order-1', arrivedAt: null }]);
  });
});
