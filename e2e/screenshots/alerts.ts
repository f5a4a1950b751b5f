import { getAlertBanner, markOrdersSeen } from '../support/alerts';
import { postMessage } from '../support/chat';
import { getButton } from '../support/controls';
import { createListing, placeOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { openOrder } from '../support/orders';

test('alert banners', async ({
  phone,
  vendor,
  platformApi,
  capture,
  listing,
}) => {
  const order = await placeOrder(platformApi, listing, { quantity: 2 });
  const page = await phone.open(vendor);
  await expect(getAlertBanner(page)).toBeVisible();
  await capture('alert-order');

  await markOrdersSeen(vendor);
  await postMessage(
    platformApi,
    order,
    'Hi, my bus is running late. Is ten to nine still OK?',
  );
  await expect(getAlertBanner(page)).toContainText('Message from');
  await capture('alert-message');

  await openOrder(page, order);
  await placeOrder(platformApi, listing, { customerInitial: 'J' });
  await platformApi.post(`/platform/orders/${order.id}/arrival`);
  await expect(getAlertBanner(page)).toContainText('has arrived');
  await capture('alert-several');
});

for (const platform of ['android', 'ios'] as const) {
  test(`permission on ${platform}`, async ({ phone, vendor, capture }) => {
    await phone.updateSettings({
      platform,
      notificationPermission: 'undetermined',
      permissionPromptAnswer: 'denied',
    });
    await createListing(vendor);
    const page = await phone.open(vendor);
    await expect(page.getByLabel('Still for sale: 5')).toBeVisible();
    await capture(`alert-${platform}-undetermined`);

    await getButton(page, 'Set up').click();
    await capture(`alert-${platform}-explanation`);

    await getButton(page, 'Turn on notifications').click();
    await expect(page.getByText('Notifications are off.')).toBeVisible();
    await capture(`alert-${platform}-denied`);
  });
}
