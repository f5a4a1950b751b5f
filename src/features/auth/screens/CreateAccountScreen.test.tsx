import { screen, waitFor } from '@testing-library/react-native';
import { getSession } from '@api/session';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { fillInput, pressButton } from '@testing/userActions';
import { CreateAccountScreen } from './CreateAccountScreen';

const params = { email: 'chef@example.com', code: '123456' };

async function submitPassword(password) {
  await renderWithProviders(CreateAccountScreen, { vendor: null, params });
  await fillInput('Password (optional)', password);
  await pressButton(/^Create/);
}

it.each([
  ['', params],
  [' long enough ', { ...params, password: ' long enough ' }],
])('signs up with password="%s"', async (password, expectedBody) => {
  fakeApi.respond('post', '/auth/signup', {
    token: 'new-token',
    vendor: createVendor(),
  });

  await submitPassword(password);

  await waitFor(() => expect(getSession()).not.toBeNull());
  expect(fakeApi.getRequests('post', '/auth/signup')[0].body).toEqual(
    expectedBody,
  );
});

it('refuses a short password', async () => {
  await submitPassword('short');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('signs in when the address was registered in the meantime', async () => {
  fakeApi.reject('post', '/auth/signup', 409, { code: 'account_exists' });
  fakeApi.respond('post', '/auth/login', {
    token: 'login-token',
    vendor: createVendor(),
  });

  await submitPassword('');

  await waitFor(() => expect(getSession()?.token).toBe('login-token'));
});

it('returns to the code when it has expired', async () => {
  fakeApi.reject('post', '/auth/signup', 422, {
    fields: { code: ['That code has expired.'] },
  });

  await submitPassword('');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
  expect(screen.getByText('That code has expired.')).toBeOnTheScreen();
});
