import { enterEmailCode, signUp } from './support/accounts';
import { getButton, openSettings } from './support/controls';
import { expect, test } from './support/fixtures';
import { submitBankDetails } from './support/money';
import { approveReview } from './support/reviews';

test.describe('the update banner', () => {
  test.afterEach(({ devApi }) =>
    devApi.post('/dev/version', { latestVersion: null }),
  );

  test('acceptance check 12: appears when the server reports a newer version', async ({
    phone,
    devApi,
    vendor,
  }) => {
    await phone.updateSettings({ appVersion: '1.9.0' });
    await devApi.post('/dev/version', { latestVersion: '1.10.0' });

    const page = await phone.open(vendor);

    await expect(page.getByText('A new version is ready.')).toBeVisible();
    await expect(getButton(page, 'Update')).toBeVisible();
  });
});

test('shows a new address only after its review', async ({
  signedInPage: page,
  vendor,
  platformApi,
}) => {
  await openSettings(page, 'Business profile', 'Edit profile');
  await page.getByLabel('Trading address').fill('3 Call Lane');
  await getButton(page, 'Save and send for review').click();
  await expect(page.getByText("We're reviewing your change")).toBeVisible();
  await expect(page.getByText(vendor.address, { exact: true })).toBeVisible();

  await approveReview(platformApi, vendor.email);

  await expect(page.getByText('3 Call Lane', { exact: true })).toBeVisible();
  await expect(page.getByText("We're reviewing your change")).toBeHidden();
});

test('a password change signs out only the other phone', async ({
  signedInPage: page,
  secondPhone,
  publicApi,
  vendor,
}) => {
  const { email, password } = vendor;
  const { token } = await publicApi.post('/auth/login', { email, password });
  const secondPage = await secondPhone.open({ ...vendor, token });
  await secondPage.getByRole('tab', { name: 'More' }).waitFor();
  await openSettings(page, 'Account', 'Change password');
  await page.getByLabel('New password').fill('a new password');
  await page.getByLabel('Current password').fill(password);

  await getButton(page, 'Save password').click();

  await expect(secondPage.getByText("You've been signed out")).toBeVisible();
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Delete my account')).toBeEnabled();
});

test('changes bank details with an emailed code', async ({
  signedInPage: page,
  devApi,
  vendor,
}) => {
  await openSettings(page, 'Account', 'Bank details', 'Change bank details');
  await getButton(page, 'Email me a code instead').click();
  await enterEmailCode(page, devApi, vendor.email);
  await getButton(page, 'Continue').click();

  await submitBankDetails(page.frameLocator('iframe'));

  await expect(page.getByText('Bank details updated')).toBeVisible();
});

test('an open order blocks deletion', async ({ phone, vendor, order }) => {
  await vendor.api.post(`/orders/${order.id}/ready`);
  const page = await phone.open(vendor);

  await openSettings(page, 'Account', 'Delete account');

  await expect(page.getByText('Open orders', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
});

test('deletion clears the phone and frees the address', async ({
  signedInPage: page,
  devApi,
  vendor,
}) => {
  await openSettings(page, 'Account', 'Delete account', 'Delete my account');
  await page.getByLabel('Current password').fill(vendor.password);

  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page.getByText("You've been signed out")).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    vendor.id,
  );
  await signUp(page, devApi, vendor.email);
});
