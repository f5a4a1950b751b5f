import { flushPromises, loadNotifee, setAppState } from './__fixtures__/device';

function setUpService(platform = 'android') {
  const { nativeModule } = loadNotifee(platform);
  const service = require('./foregroundService').createForegroundService();
  return { service, ...nativeModule };
}

it('starts one special-use service however often start is called', async () => {
  const { service, displayNotification } = setUpService();

  await Promise.all([service.start(), service.start()]);

  expect(displayNotification.mock.calls).toMatchObject([
    [
      {
        android: {
          asForegroundService: true,
          foregroundServiceTypes: [0x40000000],
        },
      },
    ],
  ]);
});

it('does not start from the background', async () => {
  const { service, displayNotification } = setUpService();
  setAppState('background');

  await service.start();

  expect(displayNotification).not.toHaveBeenCalled();
});

it('applies a deferred start on return to the foreground', async () => {
  const { service, displayNotification } = setUpService();
  setAppState('background');
  await service.start();

  setAppState('active');
  await flushPromises();

  expect(displayNotification).toHaveBeenCalledTimes(1);
});

it('stops a service whose start is still in progress', async () => {
  const { service, displayNotification, stopForegroundService } =
    setUpService();
  displayNotification.mockImplementation(async () => {
    void service.stop();
  });

  await service.start();
  await flushPromises();

  expect(stopForegroundService).toHaveBeenCalledTimes(1);
});

it('starts after an earlier start failed', async () => {
  const { service, displayNotification } = setUpService();
  displayNotification.mockRejectedValueOnce(new Error('refused'));
  await expect(service.start()).rejects.toThrow('refused');

  await service.start();

  expect(displayNotification).toHaveBeenCalledTimes(2);
});

it('has no effect on iOS', async () => {
  const { service, displayNotification } = setUpService('ios');

  await service.start();

  expect(displayNotification).not.toHaveBeenCalled();
});
