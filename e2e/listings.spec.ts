import { getButton } from './support/controls';
import { createListing } from './support/factories';
import { expect, test } from './support/fixtures';
import {
  fetchListings,
  getListingCard,
  openListings,
} from './support/listings';

test('quick taps on two phones all change the quantity', async ({
  vendor,
  phone,
  secondPhone,
}) => {
  await createListing(vendor, { quantity: 5 });
  const pages = [await phone.open(vendor), await secondPhone.open(vendor)];
  await Promise.all(pages.map(openListings));

  await Promise.all(
    pages.map(page =>
      getButton(page, 'Increase portions').click({ clickCount: 6 }),
    ),
  );

  for (const page of pages) {
    await expect(getListingCard(page, 'Katsu curry')).toContainText(
      '0 of 17 sold',
    );
  }
  expect(await fetchListings(vendor)).toMatchObject([{ quantity: 17 }]);
});

test('a listing sells out live, and more portions bring it back', async ({
  vendor,
  platformApi,
  phone,
}) => {
  const listing = await createListing(vendor, { quantity: 2 });
  const page = await phone.open(vendor);
  await openListings(page);
  const card = getListingCard(page, 'Katsu curry');
  await expect(card).toContainText('0 of 2 sold');

  await platformApi.post('/platform/orders', {
    listingId: listing.id,
    quantity: 2,
    fulfilment: 'collect',
    customerInitial: 'S',
  });
  await expect(card).toContainText('Sold out');
  await getButton(card, 'Increase portions').click();

  await expect(page.getByText('Live now')).toBeVisible();
  await expect(card).toContainText('2 of 3 sold');
});

test('the price of a live listing can be changed', async ({
  vendor,
  phone,
}) => {
  await createListing(vendor);
  const page = await phone.open(vendor);
  await openListings(page);

  await getButton(page, 'Change price').click();
  await page.getByRole('radio', { name: '£2.70' }).click();
  await getButton(page, 'Save price').click();

  await expect(getListingCard(page, 'Katsu curry')).toContainText(
    '£2.70 £9.00',
  );
});

test('a listing can be ended early', async ({ vendor, phone }) => {
  await createListing(vendor);
  const page = await phone.open(vendor);
  await openListings(page);

  await getButton(page, 'End early').click();
  await getButton(page, 'End listing').click();

  await expect(getButton(page, 'List again')).toBeVisible();
  expect(await fetchListings(vendor)).toMatchObject([{ status: 'ended' }]);
});

test('the expiry job moves a listing to Ended', async ({
  vendor,
  devApi,
  phone,
}) => {
  await createListing(vendor);
  const page = await phone.open(vendor);
  await openListings(page);
  await expect(page.getByText('Live now')).toBeVisible();

  await devApi.setClock('2027-06-09T21:35:00+01:00');
  await devApi.runJobs();

  await expect(page.getByRole('heading', { name: 'Ended' })).toBeVisible();
});
