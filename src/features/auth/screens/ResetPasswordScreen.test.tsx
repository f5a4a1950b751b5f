import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { fillInput, pressButton } from '@testing/userActions';
import { ResetPasswordScreen } from './ResetPasswordScreen';

const email = 'chef@example.com';

async function submitReset() {
  const result = await renderWithProviders(ResetPasswordScreen, {
    vendor: null,
    params: { email },
  });
  await fillInput('Six-digit code', '123456');
  await fillInput('New password', 'a new password');
  await pressButton('Save password');
  return result;
}

it('keeps the new password when the code is refused', async () => {
  fakeApi.reject('post', '/auth/password', 422, {
    fields: { code: ['Wrong code.'] },
  });

  await submitReset();

  expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'a new password',
  );
});

it('offers sign-up for an unregistered address', async () => {
  fakeApi.reject('post', '/auth/password', 409, { code: 'signup_required' });

  const { onNavigate } = await submitReset();

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('CreateAccount', {
      email,
      code: '123456',
    }),
  );
});
