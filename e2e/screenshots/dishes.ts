import { getButton } from '../support/controls';
import { createDish, createListing } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { createYesterdayListings, openDishes } from '../support/listings';

test('dishes loading and empty', async ({ vendor, phone, capture }) => {
  const release = await phone.holdRequests('GET', '/dishes');
  const page = await phone.open(vendor);
  await openDishes(page);
  await capture('dishes-loading');
  await release();
  await expect(page.getByText('Add your first dish')).toBeVisible();
  await capture('dishes-empty');
});

test('dishes error', async ({ vendor, phone, capture }) => {
  await phone.failRequests('GET', '/dishes');
  const page = await phone.open(vendor);
  await openDishes(page);
  await expect(page.getByText("We couldn't load your dishes")).toBeVisible();
  await capture('dishes-error');
});

test('add a dish', async ({ signedInPage: page, phone, capture }) => {
  await openDishes(page);
  await getButton(page, 'Add a dish').click();
  await getButton(page, 'Save dish').click();
  await capture('dish-form-errors', { height: 1350 });

  await getButton(page, 'Add a photo').click();
  await capture('dish-photo');
  await getButton(page, 'Take a photo').click();
  await capture('dish-photo-camera');
  await getButton(page, 'Capture').click();

  await phone.updateSettings({ cameraPermission: 'denied' });
  await getButton(page, 'Change photo').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Take a photo').click();
  await chooser;
  await capture('dish-photo-denied');
});

test('dishes', async ({ vendor, devApi, phone, capture }) => {
  await createYesterdayListings(vendor, devApi);
  await createListing(vendor);
  await createDish(vendor, {
    name: 'Slow-roasted Yorkshire lamb shoulder with all the trimmings!',
    category: 'catering',
    menuPricePence: 50_000,
  });
  const page = await phone.open(vendor);
  await openDishes(page);
  await capture('dishes');
  await getButton(page, /^Katsu curry/).click();
  await capture('dish-form');
  await getButton(page, 'Delete dish').click();
  await getButton(page, 'Yes, delete it').click();
  await expect(page.getByText('This dish is listed right now.')).toBeVisible();
  await capture('dish-delete-refused');
});
