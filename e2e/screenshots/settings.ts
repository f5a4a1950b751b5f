import { markOrdersSeen } from '../support/alerts';
import { getButton, openSettings } from '../support/controls';
import { placeOrder } from '../support/factories';
import { test } from '../support/fixtures';
import { collectOrder } from '../support/orders';
import { rejectReview } from '../support/reviews';

const LONG_NAME =
  "Grön Kafé, O'Neill’s Delicatessen & Neighbourhood Sourdough Bakery of Headingley";

test('more', async ({ phone, vendor, capture }) => {
  await phone.updateSettings({ appVersion: '0.9.0' });
  const page = await phone.open(vendor);
  await openSettings(page);
  await page.getByText('A new version is ready.').last().waitFor();
  await capture('more');

  await getButton(page, /^Appearance/).click();
  await capture('appearance');

  await getButton(page, 'Close').click();
  await getButton(page, /^About/).click();
  await capture('about');

  await getButton(page, 'Back').click();
  await getButton(page, 'Notifications').click();
  await capture('notifications', { height: 1100 });
});

test('a pending vendor with a long name and no map', async ({
  phone,
  devApi,
  capture,
}) => {
  await phone.updateSettings({ hasMap: false });
  const page = await phone.open(
    await devApi.createVendor({
      businessName: LONG_NAME,
      verificationStatus: 'pending',
    }),
  );
  await getButton(page, 'Close').click();
  await openSettings(page);
  await phone.goOffline();
  await capture('more-pending-offline');

  await getButton(page, 'Business profile').click();
  await capture('profile-no-map');
});

test('profile', async ({
  signedInPage: page,
  vendor,
  platformApi,
  capture,
}) => {
  await openSettings(page, 'Business profile');
  await capture('profile');

  await getButton(page, 'Edit profile').click();
  await page.getByLabel('Trading address').fill('3 Call Lane');
  await capture('profile-edit', { height: 1200 });

  await getButton(page, 'Save and send for review').click();
  await page.getByText("We're reviewing your change").waitFor();
  await capture('profile-change-pending');

  await rejectReview(
    platformApi,
    vendor.email,
    'The register still shows your old address.',
  );
  await getButton(page, 'Resubmit').waitFor();
  await capture('profile-change-rejected');
});

test('account', async ({ signedInPage: page, capture }) => {
  await openSettings(page, 'Account');
  await capture('account');

  await getButton(page, 'Sign out').click();
  await capture('account-sign-out');

  await getButton(page, 'Stay signed in').click();
  await getButton(page, 'Change password').click();
  await capture('change-password');

  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').waitFor();
  await capture('delete-account');

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await capture('delete-account-confirm');
});

test('blocked deletion', async ({
  phone,
  vendor,
  platformApi,
  capture,
  listing,
}) => {
  const openOrder = await placeOrder(platformApi, listing);
  await vendor.api.post(`/orders/${openOrder.id}/ready`);
  await collectOrder(vendor, await placeOrder(platformApi, listing));
  await markOrdersSeen(vendor);
  const page = await phone.open(vendor);
  await openSettings(page, 'Account', 'Delete account');
  await page.getByText('Not just yet').waitFor();
  await capture('delete-account-blocked');
});
