import { act } from '@testing-library/react-native';
import { signOut } from '@features/auth/signOut';
import { advanceTime, setAppState } from '@testing/device';
import { createListing } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { fakeSocket } from '@testing/fakeSocket';
import { createEndedOrder, createOrder } from '@testing/orderFactories';
import { publishOrder, renderKitchen, saveOrder } from '@testing/renderKitchen';
import { stopTestApi } from '@testing/testApi';

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('active');
});
afterEach(() => jest.useRealTimers());

describe('taking orders', () => {
  it.each([
    ['a live listing', { listings: [createListing()] }, 1],
    ['an open order', { orders: [createOrder()] }, 1],
    ['only an ended order', { orders: [createEndedOrder()] }, 0],
  ])('is decided by %s', async (_, options, startCount) => {
    const { keepAwake, foregroundService } = await renderKitchen(options);

    expect(keepAwake.activate).toHaveBeenCalledTimes(startCount);
    expect(foregroundService.start).toHaveBeenCalledTimes(startCount);
  });

  it.each([
    ['the last order ends', () => publishOrder(createEndedOrder())],
    ['the vendor signs out', () => act(async () => signOut())],
  ])('stops when %s', async (_, endTrading) => {
    const { keepAwake, foregroundService } = await renderKitchen({
      orders: [createOrder()],
    });

    await endTrading();

    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
    expect(foregroundService.stop).toHaveBeenCalledTimes(1);
  });

  it('stops when the last listing expires without an event', async () => {
    const { foregroundService } = await renderKitchen({
      listings: [createListing({ windowEnd: '2027-01-10T20:00:20Z' })],
    });

    await advanceTime(30_000);

    expect(foregroundService.stop).toHaveBeenCalledTimes(1);
  });

  it('keeps the background service until the order that sold a listing out is found', async () => {
    const { foregroundService } = await renderKitchen({
      listings: [createListing()],
    });
    setAppState('background');

    saveOrder(createOrder());
    act(() =>
      fakeSocket.emitFromServer(
        'listing:update',
        createListing({ status: 'sold_out', version: 9 }),
      ),
    );
    await advanceTime(90_000);

    expect(foregroundService.stop).not.toHaveBeenCalled();
  });
});

it('registers the same device token on every launch', async () => {
  const services = await renderKitchen();

  stopTestApi();
  await renderKitchen({ services, vendor: null });

  const [[token]] = services.push.register.mock.calls;
  expect(
    fakeApi.getRequests('put', '/device-tokens').map(({ body }) => body),
  ).toEqual([
    { token, platform: 'ios' },
    { token, platform: 'ios' },
  ]);
});
