import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { advanceTime, setAppState } from '@testing/device';
import { createDish } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { createPlatformServices } from '@testing/fakeServices';
import { fakeSocket } from '@testing/fakeSocket';
import { createOrder, createUnseenOrder } from '@testing/orderFactories';
import { renderKitchen, saveOrder } from '@testing/renderKitchen';
import { fillInput, pressControl } from '@testing/userActions';
import { navigationRef } from './navigation/navigationRef';

const backListeners = new Set();

async function changeAppState(appState) {
  setAppState(appState);
  await advanceTime(100);
}

/** Returns false when Android would leave the app. */
async function pressHardwareBack() {
  let isHandled;
  await act(async () => {
    isHandled = [...backListeners].reverse().some(listener => listener());
  });
  await advanceTime(1000);
  return isHandled;
}

async function openRoute(name, params) {
  await act(async () => navigationRef.navigate(name, params));
  await advanceTime(100);
}

function renderOnPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return renderKitchen({
    orders: [createOrder()],
    services: createPlatformServices(platform),
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('active');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
});

afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('on %s', platform => {
  let services;

  beforeEach(async () => {
    services = await renderOnPlatform(platform);
  });

  it('alerts once on foreground for an order placed in the background', async () => {
    await changeAppState('background');
    saveOrder(createUnseenOrder({ id: 'order-2' }));

    await changeAppState('active');

    expect(services.sound.playChime).toHaveBeenCalledTimes(1);
  });

  it('reconnects a closed socket on foreground without the backoff delay', async () => {
    await changeAppState('background');
    act(() => fakeSocket.failHandshake());
    const handshakeCount = fakeSocket.handshakeTokens.length;

    await changeAppState('active');

    expect(fakeSocket.handshakeTokens).toHaveLength(handshakeCount + 1);
  });

  it('reads the notification permission again on foreground', async () => {
    await changeAppState('background');
    services.push.getPermissionStatus.mockResolvedValue('denied');

    await changeAppState('active');

    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  });

  it('prompts for no permission at launch', () => {
    expect(services.push.requestPermission).not.toHaveBeenCalled();
    expect(services.camera.requestPermission).not.toHaveBeenCalled();
  });

  it('announces a banner once although several tabs render it', async () => {
    await pressControl('tab', 'More');
    await advanceTime(100);
    AccessibilityInfo.announceForAccessibility.mockClear();

    act(() => services.network.setOnline(false));
    await advanceTime(100);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ["Offline. We'll catch up when you're back."],
    ]);
  });
});

describe("Android's back button", () => {
  beforeEach(async () => {
    fakeApi.respond('get', '/dishes', {
      items: [createDish()],
      nextCursor: null,
    });
    await renderOnPlatform('android');
  });

  it('leaves the app from Orders', async () => {
    expect(await pressHardwareBack()).toBe(false);
  });

  it('returns to Orders from another tab', async () => {
    await pressControl('tab', 'More');

    await pressHardwareBack();

    expect(navigationRef.getCurrentRoute().name).toBe('Orders');
  });

  it('closes a pushed screen', async () => {
    await openRoute('OrderDetail', { orderId: 'order-1' });

    await pressHardwareBack();

    expect(navigationRef.getCurrentRoute().name).toBe('Orders');
  });

  it('asks before leaving an edited form', async () => {
    await openRoute('DishForm', {});
    await fillInput('Name', 'Leek soup');

    await pressHardwareBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
