import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { getSession } from '@api/session';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { fakeSocket } from '@testing/fakeSocket';
import { renderWithProviders } from '@testing/renderWithProviders';
import { MoreScreen } from './MoreScreen';

async function confirmSignOut() {
  await fireEventAsync.press(screen.getByText('Sign out'));
  await fireEventAsync.press(screen.getByLabelText('Sign out'));
}

it('updates the profile on vendor:update', async () => {
  await renderWithProviders(MoreScreen, {
    vendor: createVendor({ verificationStatus: 'pending' }),
  });

  act(() => fakeSocket.emitFromServer('vendor:update', createVendor()));

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

it('shows the Offline bar without a network', async () => {
  const { services } = await renderWithProviders(MoreScreen);

  act(() => services.network.setOnline(false));

  expect(screen.getByText(/^Offline\.\s*$/)).toBeOnTheScreen();
});

it('revokes the token on sign-out', async () => {
  await renderWithProviders(MoreScreen);

  await confirmSignOut();

  expect(
    fakeApi.getRequests('post', '/auth/logout')[0].headers.Authorization,
  ).toBe('Bearer test-token');
});

it('signs out without a connection', async () => {
  await renderWithProviders(MoreScreen);
  fakeApi.setReachable(false);

  await confirmSignOut();

  expect(getSession()).toBeNull();
});
