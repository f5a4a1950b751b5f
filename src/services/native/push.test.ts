import {
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native/jest-mock';
import { createFakeStorage } from '@testing/fakeServices';
import { flushPromises, loadNotifee, setAppState } from './__fixtures__/device';

const ALERT = {
  id: 'order-1',
  kind: 'order',
  title: 'New order',
  body: '2 × <b>Pie</b> & peas',
  orderId: '1',
};
const NOTIFICATION = { id: 'order-1', data: { kind: 'order', orderId: '1' } };

function setUpPush(platform, apiLevel?) {
  const { notifee, nativeModule } = loadNotifee(platform, apiLevel);
  const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const push = require('./push').createPushService(createFakeStorage());
  const createEmitter =
    spy =>
    (type, notification = NOTIFICATION) =>
      spy.mock.calls[0][0]({ type, detail: { notification } });
  return {
    push,
    nativeModule,
    handler: jest.fn(),
    emitInForeground: createEmitter(onForegroundEvent),
    emitInBackground: createEmitter(onBackgroundEvent),
    setAuthorization: authorizationStatus =>
      nativeModule.getNotificationSettings.mockResolvedValue({
        authorizationStatus,
      }),
  };
}

async function showAlert(platform, appState, overrides = {}) {
  const { push, nativeModule } = setUpPush(platform);
  setAppState(appState);
  await push.showLocal({ ...ALERT, ...overrides });
  const [notification] = nativeModule.displayNotification.mock.calls[0];
  const channel = nativeModule.createChannels.mock.calls[0]?.[0].find(
    ({ id }) => id === notification.android.channelId,
  );
  return { notification, channel };
}

describe('showLocal on Android', () => {
  it.each([
    ['order', 'orders'],
    ['arrival', 'orders'],
    ['message', 'messages'],
  ])('chimes for a background %s on channel %s', async (kind, id) => {
    const { channel } = await showAlert('android', 'background', { kind });

    expect(channel).toMatchObject({ id, sound: 'chime', importance: 4 });
  });

  it('is silent in the background with isSilent', async () => {
    const { channel } = await showAlert('android', 'background', {
      isSilent: true,
    });

    expect(channel).not.toHaveProperty('sound');
  });

  it('is silent in the foreground', async () => {
    const { channel } = await showAlert('android', 'active');

    expect(channel).not.toHaveProperty('sound');
  });

  it('opens the app when pressed', async () => {
    const { notification } = await showAlert('android', 'background');

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  it('escapes markup', async () => {
    const { notification } = await showAlert('android', 'background');

    expect(notification.body).toBe('2 × &lt;b&gt;Pie&lt;/b&gt; &amp; peas');
  });
});

describe('showLocal on iOS', () => {
  it('chimes only outside the foreground', async () => {
    const { notification } = await showAlert('ios', 'background');

    expect(notification.ios).toMatchObject({
      sound: 'chime.wav',
      foregroundPresentationOptions: { sound: false, banner: false },
    });
  });

  it('leaves the text unchanged', async () => {
    const { notification } = await showAlert('ios', 'background');

    expect(notification.body).toBe('2 × <b>Pie</b> & peas');
  });
});

describe.each(['android', 'ios'])('events on %s', platform => {
  it.each(['emitInForeground', 'emitInBackground'])(
    'reports a press from %s',
    emitterName => {
      const { push, handler, ...emitters } = setUpPush(platform);
      push.onPress(handler);

      emitters[emitterName](EventType.PRESS);

      expect(handler.mock.calls).toEqual([[{ kind: 'order', orderId: '1' }]]);
    },
  );

  it('gives a press made before subscription to the first handler only', () => {
    const { push, handler, emitInBackground } = setUpPush(platform);
    emitInBackground(EventType.PRESS);

    push.onPress(handler)();
    push.onPress(handler);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('reports a second press after the alert is shown again', async () => {
    const { push, handler, emitInForeground } = setUpPush(platform);
    push.onPress(handler);
    emitInForeground(EventType.PRESS);
    await push.showLocal(ALERT);

    emitInForeground(EventType.PRESS);

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('ignores a press of a notification without an order', () => {
    const { push, handler, emitInForeground } = setUpPush(platform);
    push.onPress(handler);

    emitInForeground(EventType.PRESS, { id: 'taking-orders' });

    expect(handler).not.toHaveBeenCalled();
  });

  it('reports delivered arrivals and no other kind', () => {
    const { push, handler, emitInForeground } = setUpPush(platform);
    push.onArrival(handler);

    emitInForeground(EventType.DELIVERED);
    emitInForeground(EventType.DELIVERED, {
      data: { kind: 'arrival', orderId: '2' },
    });

    expect(handler.mock.calls).toEqual([['2']]);
  });
});

describe('a cold start on Android', () => {
  function launchFromNotification() {
    const context = setUpPush('android');
    context.nativeModule.getInitialNotification.mockResolvedValue({
      notification: NOTIFICATION,
    });
    context.push.onPress(context.handler);
    return context;
  }

  it('reports the initial notification', async () => {
    const { handler } = launchFromNotification();

    await flushPromises();

    expect(handler.mock.calls).toEqual([[{ kind: 'order', orderId: '1' }]]);
  });

  it('reports the press once when it also arrives as an event', async () => {
    const { handler, emitInBackground } = launchFromNotification();

    emitInBackground(EventType.PRESS);
    await flushPromises();

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  it.each([
    ['ios', 0, 'NOT_DETERMINED', 'undetermined'],
    ['ios', 0, 'DENIED', 'denied'],
    ['ios', 0, 'AUTHORIZED', 'granted'],
    ['android', 33, 'DENIED', 'undetermined'],
    ['android', 32, 'DENIED', 'denied'],
    ['android', 33, 'AUTHORIZED', 'granted'],
  ])('on %s %i maps %s to %s', async (platform, apiLevel, name, expected) => {
    const { push, setAuthorization } = setUpPush(platform, apiLevel);
    setAuthorization(AuthorizationStatus[name]);

    expect(await push.getPermissionStatus()).toBe(expected);
  });

  it('is denied on Android after a refused prompt', async () => {
    const { push, setAuthorization } = setUpPush('android');
    setAuthorization(AuthorizationStatus.DENIED);

    expect(await push.requestPermission()).toBe('denied');
  });

  it('is denied on Android when the orders channel is blocked', async () => {
    const { push, nativeModule, setAuthorization } = setUpPush('android');
    setAuthorization(AuthorizationStatus.AUTHORIZED);
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await push.getPermissionStatus()).toBe('denied');
  });
});

describe('openSettings', () => {
  it('opens the notification settings on Android', async () => {
    const { push, nativeModule } = setUpPush('android');

    await push.openSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
  });

  it("opens the app's settings on iOS", async () => {
    const { push } = setUpPush('ios');

    await push.openSettings();

    expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  });
});
