import { submitCredentials } from './support/accounts';
import { openSettings, openTab } from './support/controls';
import { expect, test } from './support/fixtures';

test('signs in with an email as pasted', async ({ phone, vendor }) => {
  const page = await phone.open();
  await page.getByRole('button', { name: 'Sign in' }).click();

  await submitCredentials(
    page,
    ` ${vendor.email.toUpperCase()} `,
    vendor.password,
  );

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('opens signed in after a restart with no network', async ({
  signedInPage: page,
  phone,
  vendor,
}) => {
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await phone.goOffline();

  await phone.restart();
  await openTab(page, 'More');

  await expect(page.getByText(vendor.businessName).last()).toBeVisible();
  await expect(page.getByText('Offline.').last()).toBeVisible();
});

test('removes the Offline bar when the network returns', async ({
  signedInPage: page,
  phone,
}) => {
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await phone.goOffline();
  await expect(page.getByText('Offline.')).toBeVisible();

  await phone.goOnline();

  await expect(page.getByText('Offline.')).toBeHidden();
});

test('signing out revokes the token', async ({
  signedInPage: page,
  vendor,
}) => {
  await openSettings(page, 'Account', 'Sign out');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect
    .poll(async () => (await vendor.api.request('GET', '/me')).status)
    .toBe(401);
});
