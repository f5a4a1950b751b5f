import { screen } from '@testing-library/react-native';
import { getSession } from '@api/session';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { fillInput, pressButton } from '@testing/userActions';
import { ChangePasswordScreen } from './ChangePasswordScreen';

async function enterFirstPassword() {
  await renderWithProviders(ChangePasswordScreen, {
    vendor: createVendor({ hasPassword: false }),
  });
  await fillInput('New password', 'a new password');
}

it('asks a vendor with no password for a code', async () => {
  await enterFirstPassword();

  await pressButton('Save password');

  expect(screen.getByText(/^Ask for a code first/)).toBeOnTheScreen();
});

it('sets a first password with a code and keeps the new token', async () => {
  fakeApi.respond('post', '/auth/code');
  fakeApi.respond('post', '/auth/password', {
    token: 'new-token',
    vendor: createVendor(),
  });
  await enterFirstPassword();
  await pressButton('Email me a code');
  await fillInput('Six-digit code', '123456');

  await pressButton('Save password');

  await screen.findByText('Previous screen');
  expect(fakeApi.getRequests('post', '/auth/password')[0].body).toEqual({
    code: '123456',
    password: 'a new password',
  });
  expect(getSession().token).toBe('new-token');
});
