import {
  createEmailAddress,
  enterEmailCode,
  readEmailCode,
  requestEmailCode,
  submitCredentials,
} from '../support/accounts';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('welcome and sign in', async ({ phone, vendor, capture }) => {
  const page = await phone.open();
  await expect(page.getByText('for kitchens in Leeds and Hull')).toBeVisible();
  await capture('welcome');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await capture('sign-in');

  await submitCredentials(page, 'chef@example', '');
  await expect(page.getByText('Enter your password.')).toBeVisible();
  await capture('sign-in-invalid');

  await submitCredentials(page, vendor.email, 'incorrect');
  await expect(page.getByText("don't match")).toBeVisible();
  await capture('sign-in-refused');
});

test('expired session', async ({ signedInPage: page, vendor, capture }) => {
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await vendor.api.post('/auth/logout');
  await expect(page.getByText("You've been signed out")).toBeVisible();
  await capture('welcome-signed-out');
});

test('start-up without a cache', async ({ phone, vendor, capture }) => {
  await phone.failRequests('GET', '/me');
  const releaseRequests = await phone.holdRequests('GET', '/me');
  const page = await phone.open(vendor);
  await capture('start-up-loading');

  await releaseRequests();
  await expect(page.getByText("We couldn't open your kitchen")).toBeVisible();
  await capture('start-up-error');
});

test('sign up', async ({ phone, devApi, capture }) => {
  const email = createEmailAddress();
  const page = await phone.open();
  await getButton(page, 'Create an account').click();
  await capture('sign-up-email');

  await requestEmailCode(page, email);
  const code = await readEmailCode(devApi, email);
  await page.getByLabel('Six-digit code').fill('12');
  await capture('sign-up-code');

  await page
    .getByLabel('Six-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await capture('sign-up-code-refused');

  await enterEmailCode(page, devApi, email);
  await page.getByLabel('Password (optional)').waitFor();
  await capture('sign-up-password');
});

test('password reset', async ({ phone, vendor, capture }) => {
  const page = await phone.open();
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgotten your password?').click();
  await requestEmailCode(page, vendor.email);
  await page.getByLabel('New password').waitFor();
  await capture('reset-password');
});
