import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '@testing/fakeServices';
import { renderWithProviders } from '@testing/renderWithProviders';
import { pressButton } from '@testing/userActions';
import { NotificationBanner } from './NotificationBanner';

async function renderBanner(status) {
  const services = createFakeServices();
  services.push.getPermissionStatus.mockResolvedValue(status);
  await renderWithProviders(<NotificationBanner />, { services });
  return services.push;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('explains before it requests permission', async () => {
  const push = await renderBanner('undetermined');

  await pressButton('Set up');

  expect(screen.getByText('Keep Nowtleft open')).toBeOnTheScreen();
  expect(push.requestPermission).not.toHaveBeenCalled();
});

it('warns when the request is denied', async () => {
  const push = await renderBanner('undetermined');
  push.requestPermission.mockResolvedValue('denied');
  await pressButton('Set up');

  await pressButton('Turn on notifications');

  expect(await screen.findByText('Notifications are off.')).toBeOnTheScreen();
});

it('opens the system settings when denied', async () => {
  const push = await renderBanner('denied');

  await pressButton('Settings');

  expect(push.openSettings).toHaveBeenCalledTimes(1);
});

it('reads the permission again on returning to the foreground', async () => {
  const push = await renderBanner('denied');
  await screen.findByText('Notifications are off.');
  push.getPermissionStatus.mockResolvedValue('granted');

  await act(async () => focusManager.setFocused(true));

  await waitFor(() =>
    expect(screen.queryByText('Notifications are off.')).not.toBeOnTheScreen(),
  );
});
