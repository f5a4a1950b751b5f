import type { Page } from '@playwright/test';

import { markOrdersSeen } from '../support/alerts';
import {
  getBubble,
  getComposer,
  openChat,
  postMessage,
  sendMessage,
} from '../support/chat';
import { getButton } from '../support/controls';
import { createListing, placeOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';

const MESSAGES_PATH = /\/messages$/;

async function sendDeliveredMessage(page: Page, body: string): Promise<void> {
  await sendMessage(page, body);
  await expect(getBubble(page, body)).toContainText('Delivered');
}

test('a conversation', async ({
  phone,
  vendor,
  devApi,
  platformApi,
  capture,
  listing,
}) => {
  const order = await placeOrder(platformApi, listing, { quantity: 2 });
  await markOrdersSeen(vendor);
  const page = await phone.open(vendor);
  await openChat(page, order);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await capture('chat-empty');

  await postMessage(
    platformApi,
    order,
    'Hi, my bus is running late. Is ten to nine still OK?',
  );
  await sendDeliveredMessage(page, "No problem, we'll keep it for you.");
  await platformApi.post(`/platform/orders/${order.id}/messages/read`, {
    readerRole: 'customer',
  });
  await postMessage(platformApi, order, 'Thank you! Which door should I use?');
  await sendDeliveredMessage(page, 'Side door, by the market entrance.');
  await capture('chat');

  await getComposer(page).fill('Turn left at the fishmonger. '.repeat(35));
  await capture('chat-too-long');

  await phone.goOffline();
  await sendMessage(page, 'Sorry, we have just run out.');
  await capture('chat-offline');

  await vendor.api.post(`/orders/${order.id}/cancel`, { reason: 'Ran out' });
  await devApi.setClock('2027-06-10T21:00:00+01:00');
  await phone.goOnline();
  await expect(getButton(page, 'Delete')).toBeVisible();
  await capture('chat-closed');
});

test('a delivery, loading and failing', async ({
  phone,
  vendor,
  platformApi,
  capture,
}) => {
  const order = await placeOrder(platformApi, await createListing(vendor), {
    customerInitial: 'M',
    fulfilment: 'delivery',
  });
  await postMessage(platformApi, order, 'Could you add a fork, please?');
  await postMessage(platformApi, order, 'Two minutes away', 'rider');
  await postMessage(platformApi, order, 'Where do I park?', 'rider');
  const page = await phone.open(vendor);
  const releaseRequests = await phone.holdRequests('GET', MESSAGES_PATH);
  await openChat(page, order);
  await capture('chat-loading');
  await releaseRequests();
  await expect(getBubble(page, 'Where do I park?')).toBeVisible();
  await capture('chat-delivery');
});

test('an error', async ({ phone, vendor, capture, order }) => {
  const page = await phone.open(vendor);
  await phone.failRequests('GET', MESSAGES_PATH);
  await openChat(page, order);
  await expect(page.getByText("We couldn't load this chat")).toBeVisible();
  await capture('chat-error');
});
