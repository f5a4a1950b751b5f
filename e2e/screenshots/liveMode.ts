import { markOrdersSeen } from '../support/alerts';
import type { TestVendor } from '../support/api';
import { createDish, createListing, placeOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { createLiveSession, openLiveModeScreen } from '../support/liveMode';

async function createMenu(vendor: TestVendor) {
  const sushi = await createDish(vendor, {
    name: 'Salmon sushi tray',
    category: 'sushi',
    allergens: ['fish', 'soya', 'sesame'],
    menuPricePence: 1200,
  });
  const soup = await createDish(vendor, {
    name: 'Roasted butternut squash, coconut and lemongrass soup to go',
    category: 'soup',
    allergens: [],
    dietaryTags: ['vegan', 'gluten_free'],
    menuPricePence: 600,
  });
  return [
    await createListing(vendor, {
      quantity: 8,
      description: 'Panko chicken, sticky rice and pickles',
    }),
    await createListing(vendor, { dishId: sushi.id, quantity: 1 }),
    await createListing(vendor, { dishId: soup.id, fulfilment: 'collect' }),
  ];
}

test('Live mode before it is on', async ({ phone, vendor, capture }) => {
  const page = await phone.open(vendor);
  await openLiveModeScreen(page);
  await expect(page.getByText('List a dish first')).toBeVisible();
  await capture('live-mode-empty');

  await createMenu(vendor);
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await capture('live-mode-off');
});

test('Live mode while it is on', async ({
  phone,
  vendor,
  platformApi,
  capture,
}) => {
  const [curry, sushi] = await createMenu(vendor);
  const { token } = await createLiveSession(vendor, [curry, sushi]);
  for (const listing of [curry, curry, sushi]) {
    const order = await placeOrder(platformApi, listing, { liveToken: token });
    await vendor.api.post(`/orders/${order.id}/ready`);
  }
  await markOrdersSeen(vendor);
  const page = await phone.open(vendor);
  await openLiveModeScreen(page);
  await expect(page.getByText('3 orders from your live')).toBeVisible();
  await capture('live-mode-on');

  await page.getByRole('checkbox', { name: 'Katsu curry' }).click();
  await expect(page.getByText('Nowt left!')).toBeVisible();
  await capture('live-mode-sold-out');

  await phone.goOffline();
  await page.getByRole('switch', { name: 'Live mode' }).click();
  await page.getByRole('button', { name: 'Turn off' }).click();
  await expect(page.getByRole('dialog')).toContainText('connection');
  await capture('live-mode-turn-off-offline');
});

test('Live mode loading', async ({ phone, vendor, capture }) => {
  await phone.holdRequests('GET', '/live');
  await openLiveModeScreen(await phone.open(vendor));
  await capture('live-mode-loading');
});

test('Live mode error', async ({ phone, vendor, capture }) => {
  await phone.failRequests('GET', '/live');
  const page = await phone.open(vendor);
  await openLiveModeScreen(page);
  await expect(page.getByText("We couldn't load Live mode")).toBeVisible();
  await capture('live-mode-error');
});

test('live page', async ({ page, vendor, platformApi, capture }) => {
  const [curry, sushi, soup] = await createMenu(vendor);
  const { token, url } = await createLiveSession(vendor, [curry, sushi, soup]);
  for (const listing of [curry, curry, sushi]) {
    await placeOrder(platformApi, listing, { liveToken: token });
  }
  await page.goto(url);
  await capture('live-page', { height: 1200 });

  await page.getByRole('link', { name: 'Order Katsu curry' }).click();
  await expect(page.getByRole('button', { name: 'Place order' })).toBeVisible();
  await capture('live-page-checkout');

  await vendor.api.patch(`/live/${token}`, { listingIds: [sushi.id] });
  await page.goto(url);
  await capture('live-page-sold-out');

  await vendor.api.delete(`/live/${token}`);
  await page.reload();
  await capture('live-page-closed');
});
