import type { Page } from '@playwright/test';

import type { ApiClient, TestVendor } from './support/api';
import { createDish, createListing, placeOrder } from './support/factories';
import { expect, test } from './support/fixtures';

/** Opens the simulator and places an order whose dish name no other test uses. */
async function openWithOrder(
  page: Page,
  platformApi: ApiClient,
  vendor: TestVendor,
  fulfilment: 'collect' | 'delivery',
) {
  const dish = await createDish(vendor, { name: `Pie ${vendor.id}` });
  const listing = await createListing(vendor, { dishId: dish.id });
  await page.goto(`${platformApi.url}/dev`);
  const order = await placeOrder(platformApi, listing, { fulfilment });
  const panelName = fulfilment === 'collect' ? 'Customer orders' : 'Rider';
  const item = page
    .getByRole('region', { name: panelName })
    .getByRole('listitem')
    .filter({ hasText: dish.name });
  return { order, item };
}

test('a simulated customer sees their code and arrives', async ({
  page,
  platformApi,
  vendor,
}) => {
  const { order, item } = await openWithOrder(
    page,
    platformApi,
    vendor,
    'collect',
  );

  await item.getByRole('button', { name: "I've arrived" }).click();

  await expect(item).toContainText(`Code ${order.pickupCode} · arrived`);
});

test('a simulated rider collects a delivery', async ({
  page,
  platformApi,
  vendor,
}) => {
  const { item } = await openWithOrder(page, platformApi, vendor, 'delivery');

  for (const name of ['Accept', "I've arrived", 'Pick up']) {
    await item.getByRole('button', { name }).click();
  }

  await expect(item).toContainText('Collected');
});

test('a simulated rider chats with the kitchen', async ({
  page,
  platformApi,
  vendor,
}) => {
  const { order, item } = await openWithOrder(
    page,
    platformApi,
    vendor,
    'delivery',
  );
  const chat = page.getByRole('region', { name: 'Chat' });

  await item.getByRole('button', { name: 'Chat' }).click();
  await chat.getByRole('textbox', { name: 'Message' }).fill('Which door?');
  await chat.getByRole('button', { name: 'Send' }).click();
  await expect(chat.getByRole('listitem')).toHaveCount(1);
  await vendor.api.post(`/orders/${order.id}/messages`, {
    clientId: 'reply',
    body: 'Side door',
  });

  await expect(chat.getByRole('listitem')).toHaveText([
    /Which door\?\s+Rider · .* · Delivered/,
    /Side door\s+Kitchen · .* · Read/,
  ]);
});
