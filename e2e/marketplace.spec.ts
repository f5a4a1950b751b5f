import { createDish, createListing } from './support/factories';
import { expect, test } from './support/fixtures';
import { getListingItem, openCustomerPanel } from './support/simulator';

test.use({ apiWorkerCount: 2 });

test('a posted listing appears without a refresh, in its own city only', async ({
  context,
  devApi,
  vendor,
}) => {
  const hullVendor = await devApi.createVendor({
    city: 'Hull',
    lat: 53.7429,
    lng: -0.3349,
  });
  const leedsPanel = await openCustomerPanel(
    await context.newPage(),
    devApi.url,
    'Headingley',
  );
  const hullPanel = await openCustomerPanel(
    await context.newPage(),
    devApi.url,
    'Hull city centre',
  );

  const leedsDish = await createDish(vendor, { name: 'Parkin' });
  await createListing(vendor, { dishId: leedsDish.id });
  const hullDish = await createDish(hullVendor, { name: 'Pattie butty' });
  await createListing(hullVendor, { dishId: hullDish.id });

  await expect(getListingItem(leedsPanel, 'Parkin')).toBeVisible();
  await expect(getListingItem(hullPanel, 'Pattie butty')).toBeVisible();
  await expect(getListingItem(hullPanel, 'Parkin')).toBeHidden();
  await expect(getListingItem(leedsPanel, 'Pattie butty')).toBeHidden();
});

test('a nearby customer orders the last portion and gets its pickup code', async ({
  page,
  devApi,
  vendor,
}) => {
  const dish = await createDish(vendor, { name: 'Curd tart' });
  await createListing(vendor, { dishId: dish.id, quantity: 1 });
  const panel = await openCustomerPanel(page, devApi.url, 'Leeds city centre');
  const item = getListingItem(panel, 'Curd tart');

  await item.getByRole('button', { name: 'Order' }).click();
  await panel.getByRole('button', { name: 'Place order' }).click();

  await expect(item).toBeHidden();
  const [order] = (await vendor.api.get('/orders')).items;
  await expect(panel.getByTestId('pickup-code')).toHaveText(order.pickupCode);
});

test('the simulator moves the clock and runs the job that ends a listing', async ({
  page,
  devApi,
  vendor,
  listing,
}) => {
  await page.goto(`${devApi.url}/dev`);
  const clockPanel = page.getByRole('region', { name: 'Clock' });
  await expect(clockPanel).toContainText('9 June 2027');

  await clockPanel.getByRole('button', { name: '+1 day' }).click();
  await expect(clockPanel).toContainText('10 June 2027');
  await page.getByRole('button', { name: 'Run jobs' }).click();

  await expect(page.getByText('Every job has run.')).toBeVisible();
  expect((await vendor.api.get(`/listings/${listing.id}`)).status).toBe(
    'ended',
  );
});
