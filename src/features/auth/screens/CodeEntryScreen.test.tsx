import { screen, waitFor } from '@testing-library/react-native';
import { getSession } from '@api/session';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { fillInput } from '@testing/userActions';
import { CodeEntryScreen } from './CodeEntryScreen';

const email = 'chef@example.com';

async function enterCode(code) {
  const result = await renderWithProviders(CodeEntryScreen, {
    vendor: null,
    params: { email },
  });
  await fillInput('Six-digit code', code);
  return result;
}

it('signs in as soon as a whole code is pasted', async () => {
  fakeApi.respond('post', '/auth/login', {
    token: 'new-token',
    vendor: createVendor(),
  });

  await enterCode('123 456');

  await waitFor(() => expect(getSession()?.token).toBe('new-token'));
  expect(fakeApi.getRequests('post', '/auth/login')[0].body).toEqual({
    email,
    code: '123456',
  });
});

it('continues to sign-up for a new address', async () => {
  fakeApi.reject('post', '/auth/login', 409, { code: 'signup_required' });

  const { onNavigate } = await enterCode('123456');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('CreateAccount', {
      email,
      code: '123456',
    }),
  );
});

it('shows no error while a refused code is corrected', async () => {
  fakeApi.reject('post', '/auth/login', 422, {
    fields: { code: ['Wrong code.'] },
  });
  await enterCode('123456');
  await screen.findByText('Wrong code.');

  await fillInput('Six-digit code', '12345');

  expect(screen.queryByRole('alert')).toBeNull();
});
