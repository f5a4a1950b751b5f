import { getAlertBanner, markOrdersSeen } from './support/alerts';
import {
  fetchMessageBodies,
  getBubble,
  getComposer,
  openChat,
  postMessage,
  sendMessage,
} from './support/chat';
import { getButton } from './support/controls';
import { expect, test as base } from './support/fixtures';
import { getOrderCard } from './support/orders';

const test = base.extend({
  order: async ({ order, vendor }, use) => {
    await markOrdersSeen(vendor);
    await use(order);
  },
});

test('acceptance check 8: messages sent offline are delivered once, in order', async ({
  phone,
  vendor,
  platformApi,
  order,
}) => {
  const page = await phone.open(vendor);
  await openChat(page, order);
  await phone.goOffline();
  await sendMessage(page, 'Side door');
  await getButton(page, "It's ready").click();
  await expect(getBubble(page, 'Side door')).toContainText('Waiting to send');

  await phone.goOnline();

  await expect(getBubble(page, "It's ready")).toContainText('Delivered');
  await expect(page.getByRole('article')).toHaveCount(2);
  expect(await fetchMessageBodies(platformApi, order)).toEqual([
    'Side door',
    "It's ready",
  ]);
});

test('a message alerts and counts as unread until its chat is opened', async ({
  phone,
  vendor,
  platformApi,
  order,
}) => {
  const page = await phone.open(vendor);
  const card = getOrderCard(page, order);
  await expect(card).toBeVisible();

  await postMessage(platformApi, order, '<b>Late</b> bus');

  await expect(getButton(card, 'Chat, 1 unread')).toBeVisible();
  await getAlertBanner(page).getByText('<b>Late</b> bus').click();
  await expect(getBubble(page, '<b>Late</b> bus')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(card, 'Chat')).toBeVisible();
});

test('a reply shows as read once the customer has read it', async ({
  phone,
  vendor,
  platformApi,
  order,
}) => {
  const page = await phone.open(vendor);
  await openChat(page, order);
  await sendMessage(page, 'Side door');
  await expect(getBubble(page, 'Side door')).toContainText('Delivered');

  await platformApi.post(`/platform/orders/${order.id}/messages/read`, {
    readerRole: 'customer',
  });

  await expect(getBubble(page, 'Side door')).toContainText('Read');
});

test('a message that the closed chat refuses keeps its text', async ({
  phone,
  vendor,
  devApi,
  order,
}) => {
  const page = await phone.open(vendor);
  await openChat(page, order);
  await phone.goOffline();
  await sendMessage(page, 'Sorry about that');
  await vendor.api.post(`/orders/${order.id}/cancel`, { reason: 'Ran out' });
  await devApi.setClock('2027-06-10T21:00:00+01:00');

  await phone.goOnline();

  await expect(getBubble(page, 'Sorry about that')).toContainText(
    'Not sent. This chat closed 24 hours after the order ended.',
  );
  await expect(page.getByText('This chat has closed.')).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
});

test('1,000 messages open at the latest and page back to the first', async ({
  phone,
  vendor,
  platformApi,
  order,
}) => {
  test.slow();
  for (let sequence = 1; sequence <= 1000; sequence += 1) {
    await postMessage(platformApi, order, `Message ${sequence}`);
  }
  const page = await phone.open(vendor);
  await openChat(page, order);
  await expect(getBubble(page, 'Message 1000')).toBeInViewport();

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -10_000);
    await expect(getBubble(page, 'Message 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  expect(await page.getByRole('article').count()).toBeLessThan(60);
  await sendMessage(page, 'Still here');
  await expect(getBubble(page, 'Still here')).toBeInViewport();
});
