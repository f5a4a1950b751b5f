import { fireEventAsync, screen } from '@testing-library/react-native';
import { getSession } from '@api/session';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { AccountScreen } from './AccountScreen';

async function confirmSignOut() {
  await fireEventAsync.press(screen.getByText('Sign out'));
  await fireEventAsync.press(screen.getByLabelText('Sign out'));
}

it('revokes the token on sign-out', async () => {
  await renderWithProviders(AccountScreen);

  await confirmSignOut();

  expect(
    fakeApi.getRequests('post', '/auth/logout')[0].headers.Authorization,
  ).toBe('Bearer test-token');
});

it('signs out without a connection', async () => {
  await renderWithProviders(AccountScreen);
  fakeApi.setReachable(false);

  await confirmSignOut();

  expect(getSession()).toBeNull();
});
