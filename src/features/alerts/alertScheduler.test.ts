import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Vibration } from 'react-native';
import { signOut } from '@features/auth/signOut';
import { markOrderReady } from '@features/orders/orderActions';
import { createMessage, createUnreadFields } from '@testing/chatFactories';
import { advanceTime, setAppState } from '@testing/device';
import { createListing, createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import {
  createArrivedOrder,
  createOrder,
  createUnseenOrder,
} from '@testing/orderFactories';
import { publishOrder, renderKitchen, saveOrder } from '@testing/renderKitchen';
import { stopTestApi } from '@testing/testApi';

function getNotifications({ push }) {
  return push.showLocal.mock.calls.map(([notification]) => notification);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setAppState('active');
});
afterEach(() => jest.useRealTimers());

describe('a new event', () => {
  it('chimes, vibrates, announces and shows a notification', async () => {
    const services = await renderKitchen();

    await publishOrder(createUnseenOrder());

    expect(services.sound.playChime).toHaveBeenCalledTimes(1);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'New order. 2 × Katsu curry · collect by 21:00',
    );
    expect(getNotifications(services)).toMatchObject([
      { kind: 'order', orderId: 'order-1', isSilent: false },
    ]);
  });

  it.each([
    ['Customer S has arrived', createArrivedOrder()],
    ['A rider has arrived', createArrivedOrder({ fulfilment: 'delivery' })],
    ['Message from Customer S', createOrder(createUnreadFields())],
    [
      'Message from Rider',
      createOrder(createUnreadFields(createMessage({ senderRole: 'rider' }))),
    ],
  ])('has the title "%s"', async (title, order) => {
    const services = await renderKitchen({ orders: [order] });

    expect(getNotifications(services)).toMatchObject([{ title }]);
  });

  it('alerts once when a later event and a poll carry it again', async () => {
    const services = await renderKitchen();
    await publishOrder(createUnseenOrder());

    await publishOrder(createUnseenOrder({ version: 2 }));
    await advanceTime(25_000);

    expect(services.sound.playChime).toHaveBeenCalledTimes(1);
  });

  it('alerts when only a poll finds it', async () => {
    const services = await renderKitchen({ listings: [createListing()] });
    saveOrder(createUnseenOrder());

    await advanceTime(10_000);

    expect(services.sound.playChime).toHaveBeenCalledTimes(1);
  });

  it('alerts when only a push reports it', async () => {
    const services = await renderKitchen({ orders: [createOrder()] });
    saveOrder(createArrivedOrder());

    services.push.onArrival.mock.calls[0][0]('order-1');
    await advanceTime(10);

    expect(getNotifications(services)).toMatchObject([{ kind: 'arrival' }]);
  });

  it('does not alert again on restart', async () => {
    const orders = [createUnseenOrder()];
    const services = await renderKitchen({ orders });

    stopTestApi();
    await renderKitchen({ orders, services, vendor: null });

    expect(screen.getByText('New order')).toBeOnTheScreen();
    expect(services.sound.playChime).toHaveBeenCalledTimes(1);
  });

  it('alerts for a replacement rider', async () => {
    const services = await renderKitchen({ orders: [createArrivedOrder()] });
    await advanceTime(5000);

    await publishOrder(
      createArrivedOrder({ arrivedAt: '2027-01-10T20:00:04Z', version: 3 }),
    );

    expect(services.sound.playChime).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['has ended', { status: 'cancelled' }],
    ['is past its deadline', { noShowDeadline: '2027-01-10T19:59:00Z' }],
  ])('does not alert for an order that %s', async (_, overrides) => {
    const services = await renderKitchen({
      orders: [createUnseenOrder(overrides)],
    });

    expect(getNotifications(services)).toEqual([]);
  });
});

describe('several events', () => {
  const orders = Array.from({ length: 12 }, (_, index) =>
    createUnseenOrder({ id: `order-${index}` }),
  );

  it('share one notification when they arrive together', async () => {
    const services = await renderKitchen({ orders });

    await advanceTime(5000);

    expect(getNotifications(services)).toMatchObject([
      { body: '2 × Katsu curry · collect by 21:00\nAlso 11 new orders' },
    ]);
  });

  it('share a second chime when they arrive during the first', async () => {
    const services = await renderKitchen();

    for (const order of orders) {
      await publishOrder(order);
    }
    await advanceTime(5000);

    expect(services.sound.playChime).toHaveBeenCalledTimes(2);
  });
});

describe('repeats', () => {
  it.each([
    ['an order', createUnseenOrder(), 3],
    ['an arrival', createArrivedOrder(), 3],
    ['a message', createOrder(createUnreadFields()), 1],
  ])('chimes for %s the expected times in 65 s', async (_, order, count) => {
    const services = await renderKitchen({ orders: [order] });

    await advanceTime(65_000);

    expect(services.sound.playChime).toHaveBeenCalledTimes(count);
  });

  it('stop, and the notification goes, when another phone has seen it', async () => {
    const services = await renderKitchen({ orders: [createUnseenOrder()] });

    await publishOrder(createOrder({ version: 2 }));
    await advanceTime(35_000);

    expect(services.sound.playChime).toHaveBeenCalledTimes(1);
    expect(services.push.cancelLocal).toHaveBeenCalledWith('order:order-1');
  });

  it('stop when the order is marked ready offline', async () => {
    const services = await renderKitchen({ orders: [createUnseenOrder()] });
    fakeApi.setReachable(false);

    act(() => markOrderReady(createOrder()));
    await advanceTime(35_000);

    expect(services.sound.playChime).toHaveBeenCalledTimes(1);
  });

  it('stop on sign-out', async () => {
    const services = await renderKitchen({ orders: [createUnseenOrder()] });
    await advanceTime(5000);

    await act(async () => signOut());
    await advanceTime(35_000);

    expect(services.sound.playChime).toHaveBeenCalledTimes(1);
    expect(services.push.cancelLocal).toHaveBeenCalledWith('order:order-1');
  });
});

describe('the notification switches', () => {
  it.each([
    ['notifyNewOrders', createUnseenOrder()],
    ['notifyArrivals', createArrivedOrder()],
    ['notifyMessages', createOrder(createUnreadFields())],
  ])('suppress the alert when %s is off', async (name, order) => {
    const services = await renderKitchen({
      orders: [order],
      vendor: createVendor({ [name]: false }),
    });

    expect(getNotifications(services)).toEqual([]);
    expect(screen.queryByLabelText('Alert')).toBeNull();
  });

  it('keep the notification but not the chime when notifySound is off', async () => {
    const services = await renderKitchen({
      orders: [createUnseenOrder()],
      vendor: createVendor({ notifySound: false }),
    });

    expect(services.sound.playChime).not.toHaveBeenCalled();
    expect(getNotifications(services)).toMatchObject([{ isSilent: true }]);
  });
});

describe('in the background', () => {
  it('leaves the sound and vibration to the notification', async () => {
    const services = await renderKitchen();
    setAppState('background');

    await publishOrder(createUnseenOrder());

    expect(Vibration.vibrate).not.toHaveBeenCalled();
    expect(getNotifications(services)).toMatchObject([{ isSilent: false }]);
  });

  it('polls and alerts after Android has unmounted the app', async () => {
    const services = await renderKitchen({ listings: [createListing()] });
    await screen.unmountAsync();
    saveOrder(createUnseenOrder());

    await advanceTime(10_000);

    expect(getNotifications(services)).toMatchObject([{ kind: 'order' }]);
  });
});
