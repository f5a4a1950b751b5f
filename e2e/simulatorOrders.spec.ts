import type { Locator, Page } from '@playwright/test';

import { getButton } from './support/controls';
import { createDish, createListing, placeOrder } from './support/factories';
import { expect, test as base } from './support/fixtures';
import type { TestOrder } from './support/orders';

const test = base.extend({
  /** The simulator lists every test's orders, so the dish name is unique. */
  listing: async ({ vendor }, use) => {
    const dish = await createDish(vendor, { name: `Pie ${vendor.id}` });
    await use(await createListing(vendor, { dishId: dish.id }));
  },
});

function getOrderItem(page: Page, order: TestOrder): Locator {
  const name = order.fulfilment === 'collect' ? 'Customer orders' : 'Rider';
  return page
    .getByRole('region', { name })
    .getByRole('listitem')
    .filter({ hasText: order.dishName });
}

test('a new order appears without a refresh', async ({
  page,
  platformApi,
  listing,
  order,
}) => {
  await page.goto(`${platformApi.url}/dev`);
  await expect(getOrderItem(page, order)).toBeVisible();

  const delivery = await placeOrder(platformApi, listing, {
    fulfilment: 'delivery',
  });

  await expect(getOrderItem(page, delivery)).toBeVisible();
});

test('a simulated customer sees their code and arrives', async ({
  page,
  platformApi,
  order,
}) => {
  await page.goto(`${platformApi.url}/dev`);
  const item = getOrderItem(page, order);

  await getButton(item, "I've arrived").click();

  await expect(item).toContainText(`Code ${order.pickupCode} · arrived`);
});

test.describe('a simulated rider', () => {
  test.use({
    order: async ({ platformApi, listing }, use) =>
      use(await placeOrder(platformApi, listing, { fulfilment: 'delivery' })),
  });

  test('collects a delivery', async ({ page, platformApi, order }) => {
    await page.goto(`${platformApi.url}/dev`);
    const item = getOrderItem(page, order);

    for (const name of ['Accept', "I've arrived", 'Pick up']) {
      await getButton(item, name).click();
    }

    await expect(item).toContainText('Collected');
  });

  test('chats with the kitchen', async ({
    page,
    platformApi,
    vendor,
    order,
  }) => {
    await page.goto(`${platformApi.url}/dev`);
    const chat = page.getByRole('region', { name: 'Chat' });

    await getButton(getOrderItem(page, order), 'Chat').click();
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
});
