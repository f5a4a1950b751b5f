import {
  getAlertBanner,
  getNotificationTitles,
  markOrdersSeen,
} from './support/alerts';
import { getBubble, postMessage } from './support/chat';
import { getButton } from './support/controls';
import { createListing, placeOrder } from './support/factories';
import { expect, test } from './support/fixtures';
import { openDishes } from './support/listings';
import { getOrderCard } from './support/orders';

const POLL_TIMEOUT_MS = 20_000;

test('acceptance check 7: an arrival is pushed and shows the Arrived badge', async ({
  phone,
  vendor,
  platformApi,
  order,
}) => {
  await markOrdersSeen(vendor);
  const page = await phone.open(vendor);
  await expect(getOrderCard(page, order)).toBeVisible();

  await platformApi.post(`/platform/orders/${order.id}/arrival`);
  await phone.fireArrival(order.id);

  await expect(getOrderCard(page, order)).toContainText('Arrived');
  await expect(getAlertBanner(page)).toContainText('Customer S has arrived');
  expect(await phone.getRecords()).toMatchObject({
    chimeCount: 1,
    notifications: [{ kind: 'arrival', orderId: order.id }],
  });
});

test('an order whose event is dropped still appears and alerts once', async ({
  phone,
  vendor,
  platformApi,
  listing,
}) => {
  const page = await phone.open(vendor);
  await expect(page.getByLabel('Still for sale: 5')).toBeVisible();
  phone.dropSocketEvents();

  const order = await placeOrder(platformApi, listing);

  await expect(getOrderCard(page, order)).toBeVisible({
    timeout: POLL_TIMEOUT_MS,
  });
  await page.waitForResponse(/\/orders(\?|$)/, { timeout: POLL_TIMEOUT_MS });
  expect(await getNotificationTitles(phone)).toEqual(['New order']);
  expect((await phone.getRecords()).chimeCount).toBe(1);
});

test('an order alerts on another screen, leaves Back usable and opens', async ({
  phone,
  vendor,
  platformApi,
  listing,
}) => {
  const page = await phone.open(vendor);
  await openDishes(page);

  const order = await placeOrder(platformApi, listing);

  await expect(getAlertBanner(page)).toContainText('1 × Katsu curry');
  await getButton(page, 'Back').click();
  await getAlertBanner(page).getByText('New order').click();
  await expect(page.getByText(order.pickupCode, { exact: true })).toBeVisible();
  await expect(getAlertBanner(page)).toBeHidden();
});

test('an order repeats until it is seen on any phone', async ({
  page,
  phone,
  secondPhone,
  vendor,
  platformApi,
}) => {
  await placeOrder(platformApi, await createListing(vendor));
  const secondPage = await secondPhone.open(vendor);
  await page.clock.install();
  await phone.open(vendor);
  await expect(getAlertBanner(page)).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect.poll(() => getNotificationTitles(phone)).toHaveLength(2);

  await getButton(secondPage, 'Dismiss alert').click();

  await expect(getAlertBanner(page)).toBeHidden();
  await page.clock.fastForward(60_000);
  expect((await phone.getRecords()).chimeCount).toBe(2);
});

test('a restart keeps the banner without alerting again', async ({
  phone,
  vendor,
  platformApi,
}) => {
  await placeOrder(platformApi, await createListing(vendor));
  const page = await phone.open(vendor);
  await expect(getAlertBanner(page)).toBeVisible();

  await phone.restart();

  await expect(getAlertBanner(page)).toBeVisible();
  expect(await getNotificationTitles(phone)).toEqual([]);
});

test('a notification opens its chat from a cold start', async ({
  phone,
  vendor,
  platformApi,
  order,
}) => {
  await postMessage(platformApi, order, 'Which door?');
  await phone.updateSettings({
    launchNotification: { kind: 'message', orderId: order.id },
  });

  const page = await phone.open(vendor);

  await expect(getBubble(page, 'Which door?')).toBeVisible();
});

test('an order notifies in the background while taking orders', async ({
  phone,
  vendor,
  platformApi,
  listing,
}) => {
  await phone.open(vendor);
  await expect
    .poll(() => phone.getRecords())
    .toMatchObject({
      isScreenKeptAwake: true,
      isForegroundServiceRunning: true,
    });
  await phone.setAppState('background');
  phone.dropSocketEvents();

  await placeOrder(platformApi, listing);

  await expect
    .poll(() => getNotificationTitles(phone), { timeout: POLL_TIMEOUT_MS })
    .toEqual(['New order']);
});

test('only the order that nobody has seen is emailed', async ({
  phone,
  vendor,
  devApi,
  platformApi,
  listing,
}) => {
  const seenOrder = await placeOrder(platformApi, listing);
  const page = await phone.open(vendor);
  await expect(getAlertBanner(page)).toBeVisible();
  await phone.goOffline();
  await getButton(page, 'Dismiss alert').click();
  await phone.goOnline();
  await expect
    .poll(() => vendor.api.get(`/orders/${seenOrder.id}`), {
      timeout: POLL_TIMEOUT_MS,
    })
    .toMatchObject({ isPlacementUnseen: false });
  await placeOrder(platformApi, listing, { quantity: 2 });
  await expect(getAlertBanner(page)).toBeVisible();

  await devApi.setClock('2027-06-09T20:35:00+01:00');
  await devApi.runJobs();

  await expect
    .poll(() => devApi.getMail(vendor.email))
    .toMatchObject([
      { subject: 'New order: 2 × Katsu curry, to be collected by 21:30' },
    ]);
});

test('denied notifications are warned about until they are allowed in Settings', async ({
  phone,
  vendor,
}) => {
  await phone.updateSettings({
    notificationPermission: 'undetermined',
    permissionPromptAnswer: 'denied',
  });
  const page = await phone.open(vendor);
  const warning = page
    .getByText('Notifications are off.')
    .filter({ visible: true });
  await getButton(page, 'Set up').click();
  await getButton(page, 'Turn on notifications').click();
  await expect(warning).toBeVisible();
  await getButton(page, 'Settings').click();
  expect((await phone.getRecords()).settingsOpenCount).toBe(1);

  await phone.setAppState('background');
  await phone.updateSettings({ notificationPermission: 'granted' });
  await phone.setAppState('active');

  await expect(warning).toBeHidden();
});

test('an iPhone is told to stay open once it is taking orders', async ({
  phone,
  vendor,
}) => {
  await phone.updateSettings({ platform: 'ios' });
  const page = await phone.open(vendor);
  const reminder = page.getByText('Keep Nowtleft open.');
  await expect(page.getByLabel('Still for sale: 0')).toBeVisible();
  await expect(reminder).toBeHidden();

  await createListing(vendor);

  await expect(reminder).toBeVisible({ timeout: POLL_TIMEOUT_MS });
  await getButton(page, 'Got it').click();
  await expect(reminder).toBeHidden();
});
