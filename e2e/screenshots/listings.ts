import { markOrdersSeen } from '../support/alerts';
import { getButton } from '../support/controls';
import { createDish, createListing, placeOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';
import {
  createYesterdayListings,
  getListingCard,
  openListings,
  startListing,
} from '../support/listings';

const LONG_NAME =
  'Slow-roasted Yorkshire lamb shoulder with all the trimmings!';

test('listings', async ({ vendor, devApi, platformApi, phone, capture }) => {
  await createYesterdayListings(vendor, devApi);
  const dishes = [
    [{ name: LONG_NAME, category: 'catering', menuPricePence: 50_000 }, 12, 0],
    [{ name: 'Pastry box', category: 'pastry', menuPricePence: 800 }, 6, 6],
    [
      { name: 'Salmon sushi tray', category: 'sushi', menuPricePence: 1200 },
      6,
      4,
    ],
    [{ name: 'Katsu curry' }, 8, 5],
  ];
  for (const [values, quantity, soldCount] of dishes) {
    const dish = await createDish(vendor, values);
    const listing = await createListing(vendor, { dishId: dish.id, quantity });
    if (soldCount === 0) {
      await vendor.api.delete(`/listings/${listing.id}`);
    } else {
      await placeOrder(platformApi, listing, { quantity: soldCount });
    }
  }
  await markOrdersSeen(vendor);
  const page = await phone.open(vendor);
  await openListings(page);
  await expect(page.getByText('Same as yesterday?')).toBeVisible();
  await capture('listings');
  await capture('listings-full', { height: 1400 });

  const card = getListingCard(page, 'Katsu curry');
  await getButton(card, 'Change price').click();
  await capture('listings-price');
  await getButton(page, 'Close').click();
  await getButton(card, 'End early').click();
  await capture('listings-end');
  await getButton(page, 'Keep selling').click();

  await phone.goOffline();
  await expect(page.getByText('Offline.').last()).toBeVisible();
  await capture('listings-offline');
});

test('listings error', async ({ vendor, phone, capture }) => {
  await phone.failRequests('GET', '/listings');
  const page = await phone.open(vendor);
  await openListings(page);
  await expect(page.getByText("We couldn't load your listings")).toBeVisible();
  await capture('listings-error');
});

test('listings loading and empty', async ({ vendor, phone, capture }) => {
  const release = await phone.holdRequests('GET', '/listings');
  const page = await phone.open(vendor);
  await openListings(page);
  await capture('listings-loading');
  await release();
  await expect(page.getByText('Nothing listed today')).toBeVisible();
  await capture('listings-empty');
  await getButton(page, /^Past listings/).click();
  await expect(page.getByText('No past listings yet')).toBeVisible();
  await capture('past-listings-empty');
});

test('yesterday', async ({ vendor, devApi, phone, capture }) => {
  await createYesterdayListings(vendor, devApi);
  const page = await phone.open(vendor);
  await openListings(page);
  await getButton(page, /^Past listings/).click();
  await expect(getListingCard(page, 'Leek soup')).toBeVisible();
  await capture('past-listings');
  await getButton(page, 'Back').click();
  await getButton(page, 'Review').click();
  await capture('same-as-yesterday');
  await page.getByRole('checkbox', { name: 'Leek soup' }).click();
  await getButton(page, 'Edit price and times').click();
  await capture('same-as-yesterday-editing', { height: 1100 });
});

test('new listing', async ({ vendor, devApi, phone, capture }) => {
  await createYesterdayListings(vendor, devApi);
  await devApi.setClock('2027-06-07T20:00:00+01:00');
  const curry = await createDish(vendor, {
    defaultDescription: 'Panko chicken, sticky rice and pickles',
  });
  await createListing(vendor, { dishId: curry.id, quantity: 6 });
  await createListing(vendor, { dishId: curry.id, quantity: 6 });
  await devApi.setClock('2027-06-09T20:42:00+01:00');
  for (const [name, category, menuPricePence] of [
    ['Sushi tray', 'sushi', 1200],
    ['Pastry box', 'pastry', 800],
    ['Pork gyoza', 'small_plate', 650],
    ['Sourdough loaf', 'bakery', 480],
    ['Greek salad', 'salad', 750],
    [LONG_NAME, 'catering', 50_000],
  ]) {
    await createDish(vendor, { name, category, menuPricePence });
  }
  const page = await phone.open(vendor);
  await getButton(page, 'New listing').click();
  await expect(page.getByText('What have you got left?')).toBeVisible();
  await capture('new-listing-dishes');
  const searchField = page.getByRole('textbox', { name: 'Search dishes' });
  await searchField.fill('Parkin');
  await capture('new-listing-no-match');
  await searchField.clear();
  await getButton(page, 'Katsu curry, £9.00').click();
  await capture('new-listing');

  await getButton(page, /^Edit portions/).click();
  await capture('new-listing-portions');
  await getButton(page, '6').click();
  await getButton(page, /^Edit description/).click();
  await capture('new-listing-description');
  await getButton(page, 'Done').click();
  await getButton(page, /^Edit price/).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('8');
  await getButton(page, 'Save price').click();
  await capture('new-listing-price-error');
  await getButton(page.getByRole('dialog'), 'Close').click();

  await getButton(page, /^Deli box/).click();
  await getButton(page, /^Until/).click();
  await phone.selectTime('19:30');
  await capture('new-listing-time');
  await getButton(page, 'End at 19:30').click();
  await phone.goOffline();
  await capture('new-listing-window-error-offline');
});

test('posting', async ({ vendor, phone, capture }) => {
  await createListing(vendor);
  const releaseRequests = await phone.holdRequests('POST', '/listings');
  const page = await phone.open(vendor);
  await startListing(page, 'Katsu curry');
  await expect(page.getByText('Already live.')).toBeVisible();
  await capture('new-listing-already-live');

  await getButton(page, 'Increase portions').click();
  await getButton(page, 'Close').click();
  await capture('new-listing-discard');
  await getButton(page, 'Keep editing').click();

  await getButton(page, 'Post 6 portions').click();
  await capture('new-listing-posting');
  await releaseRequests();
  await expect(getListingCard(page, 'Katsu curry')).toHaveCount(2);
  await capture('listings-posted');
});

test('restored draft', async ({ vendor, phone, capture }) => {
  await createDish(vendor);
  const page = await phone.open(vendor);
  await startListing(page, 'Katsu curry');
  await getButton(page, 'Increase portions').click();
  await phone.restart();
  await getButton(page, 'New listing').click();
  await expect(page.getByText('We kept your draft.')).toBeVisible();
  await capture('new-listing-restored');
});

test('end of day', async ({ vendor, devApi, phone, capture }) => {
  await createDish(vendor, { name: LONG_NAME, menuPricePence: 50_000 });
  await devApi.setClock('2027-06-09T23:50:00+01:00');
  await startListing(await phone.open(vendor), LONG_NAME);
  await capture('new-listing-end-of-day');
  await capture('new-listing-long-name', { height: 1300 });
});

for (const [name, status] of Object.entries({
  payout: { payoutStatus: 'incomplete' },
  unsubmitted: { verificationStatus: 'unsubmitted', payoutStatus: 'none' },
  pending: { verificationStatus: 'pending', payoutStatus: 'none' },
  rejected: { verificationStatus: 'rejected', payoutStatus: 'none' },
})) {
  test(`blocked by ${name}`, async ({ devApi, phone, capture }) => {
    const page = await phone.open(await devApi.createVendor(status));
    if (name !== 'payout') {
      await getButton(page, 'Close').click();
    }
    await getButton(page, 'New listing').click();
    await expect(page.getByText('Payout setup').last()).toBeVisible();
    await capture(`new-listing-blocked-${name}`);
  });
}
