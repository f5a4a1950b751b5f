import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { createDish, createListing } from './support/factories';
import { expect, test } from './support/fixtures';
import { createLiveSession, openLiveModeScreen } from './support/liveMode';

test('acceptance check 10: the old link is no longer available after Live mode is turned off', async ({
  phone,
  secondPhone,
  vendor,
}) => {
  await createListing(vendor);
  const page = await phone.open(vendor);
  await openLiveModeScreen(page);
  await page.getByRole('switch', { name: 'Live mode' }).click();
  await page.getByRole('button', { name: 'Share' }).click();
  const { session } = await vendor.api.get('/live');
  await expect
    .poll(async () => (await phone.getRecords()).shares)
    .toMatchObject([{ url: session.url }]);

  await page.getByRole('switch', { name: 'Live mode' }).click();
  await page.getByRole('button', { name: 'Turn off' }).click();
  await expect(page.getByRole('button', { name: 'Go live' })).toBeVisible();

  const response = await secondPhone.page.goto(session.url);
  expect(response?.status()).toBe(410);
  await expect(
    secondPhone.page.getByRole('heading', { name: 'No longer available' }),
  ).toBeVisible();
});

for (const fulfilment of ['collect', 'delivery']) {
  test(`a ${fulfilment} order through the live page comes from the link and raises the count`, async ({
    phone,
    secondPhone,
    vendor,
    listing,
  }) => {
    const session = await createLiveSession(vendor, [listing]);
    const page = await phone.open(vendor);
    await openLiveModeScreen(page);
    await expect(page.getByText('Ready for your first order')).toBeVisible();
    const viewerPage = secondPhone.page;

    await viewerPage.goto(session.url);
    await viewerPage.getByRole('link', { name: 'Order Katsu curry' }).click();
    await viewerPage
      .getByLabel('Collection or delivery')
      .selectOption(fulfilment);
    await viewerPage.getByRole('button', { name: 'Place order' }).click();

    await expect(page.getByText('1 order from your live')).toBeVisible();
    const [order] = (await vendor.api.get('/orders')).items;
    expect(order).toMatchObject({ source: 'live_link', fulfilment });
    await expect(viewerPage.getByTestId('pickup-code')).toHaveText(
      order.pickupCode,
    );
  });
}

test('a checkout left open places no order once the link is closed', async ({
  page,
  vendor,
}) => {
  const session = await createLiveSession(vendor, [
    await createListing(vendor),
  ]);
  await page.goto(session.url);
  await page.getByRole('link', { name: 'Order Katsu curry' }).click();
  const orderButton = page.getByRole('button', { name: 'Place order' });
  await expect(orderButton).toBeVisible();
  await vendor.api.delete(`/live/${session.token}`);

  await orderButton.click();

  await expect(page.getByRole('status')).toContainText('no longer available');
  expect((await vendor.api.get('/orders')).items).toEqual([]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the QR code in a ${colorScheme} screenshot decodes to the link`, async ({
    phone,
    vendor,
    listing,
  }) => {
    const session = await createLiveSession(vendor, [listing]);
    const page = await phone.open(vendor);
    await page.emulateMedia({ colorScheme });
    await openLiveModeScreen(page);
    await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();

    const { data, width, height } = PNG.sync.read(await page.screenshot());
    const code = decodeQrCode(new Uint8ClampedArray(data), width, height);

    expect(code?.data).toBe(session.url);
  });
}

test('the live page follows featured listings, portions and closing without a reload', async ({
  page,
  vendor,
}) => {
  const curry = await createListing(vendor);
  const dish = await createDish(vendor, { name: 'Leek soup' });
  const soup = await createListing(vendor, { dishId: dish.id });
  const session = await createLiveSession(vendor, [curry]);
  await page.clock.install();
  await page.goto(session.url);

  await createLiveSession(vendor, [curry, soup]);
  await vendor.api.patch(`/listings/${curry.id}`, { quantity: 2 });
  await page.clock.fastForward('05');
  await expect(page.getByRole('article')).toContainText(['2 left', '5 left']);

  await vendor.api.delete(`/live/${session.token}`);
  await page.clock.fastForward('05');
  await expect(
    page.getByRole('heading', { name: 'No longer available' }),
  ).toBeVisible();
});
