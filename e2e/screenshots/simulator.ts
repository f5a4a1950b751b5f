import { createDish, createListing } from '../support/factories';
import { expect, test } from '../support/fixtures';

test.use({
  viewport: { width: 1360, height: 900 },
  isMobile: false,
  deviceScaleFactor: 1,
});

test('simulator', async ({ page, devApi, vendor }) => {
  const dish = await createDish(vendor, { name: 'Parkin', category: 'bakery' });
  await createListing(vendor);
  await createListing(vendor, { dishId: dish.id });
  await page.goto(`${devApi.url}/dev`);
  const panel = page.getByRole('region', { name: 'Nearby customer' });

  await panel.getByRole('button', { name: 'Order' }).first().click();
  await panel.getByRole('button', { name: 'Place order' }).click();
  await expect(panel.getByTestId('pickup-code')).toBeVisible();
  await page.screenshot({ path: 'screenshots/simulator-checkout.png' });

  await panel.getByRole('button', { name: 'Close' }).click();
  await page.screenshot({ path: 'screenshots/simulator.png', fullPage: true });
});
