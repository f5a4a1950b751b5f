import { getButton } from '../support/controls';
import { createDish, createListing } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { getListingItem, openCustomerPanel } from '../support/simulator';

test.use({
  viewport: { width: 1360, height: 900 },
  isMobile: false,
  deviceScaleFactor: 1,
});

test('simulator', async ({ page, devApi, vendor }) => {
  const dish = await createDish(vendor, {
    name: 'Fat rascal',
    category: 'bakery',
  });
  await createListing(vendor);
  await createListing(vendor, { dishId: dish.id });
  const panel = await openCustomerPanel(page, devApi.url, 'Leeds city centre');

  await getButton(getListingItem(panel, dish.name), 'Order').click();
  await panel.getByRole('button', { name: 'Place order' }).click();
  await expect(panel.getByTestId('pickup-code')).toBeVisible();
  await page.screenshot({ path: 'screenshots/simulator-checkout.png' });

  await panel.getByRole('button', { name: 'Close' }).click();
  await page.screenshot({ path: 'screenshots/simulator.png', fullPage: true });
});
