import { getButton } from './support/controls';
import { createDish, createListing } from './support/factories';
import { expect, START_TIME, test } from './support/fixtures';
import {
  createYesterdayListings,
  fetchListings,
  getListingCard,
  openListings,
  startCountingTaps,
  startListing,
} from './support/listings';

test('acceptance check 2: incomplete payout setup blocks New listing', async ({
  devApi,
  phone,
}) => {
  const page = await phone.open(
    await devApi.createVendor({ payoutStatus: 'incomplete' }),
  );

  await getButton(page, 'New listing').click();

  await expect(
    page.getByText('Finish payout setup so we can pay you'),
  ).toBeVisible();
  await expect(getButton(page, 'Finish payout setup')).toBeVisible();
});

test('the blocking card opens payout setup', async ({ devApi, phone }) => {
  const vendor = await devApi.createVendor({ payoutStatus: 'incomplete' });
  const page = await phone.open(vendor);
  await getButton(page, 'New listing').click();

  await getButton(page, 'Finish payout setup').last().click();

  await expect(
    page.getByRole('heading', { name: 'Payout setup' }),
  ).toBeVisible();
});

test('acceptance check 3: a £9.00 dish starts at £4.50 and earns £4.05', async ({
  vendor,
  phone,
}) => {
  await createDish(vendor);
  const page = await phone.open(vendor);

  await startListing(page, 'Katsu curry');

  await expect(getButton(page, 'Edit price, £4.50')).toBeVisible();
  await expect(page.getByText('You earn £4.05 each')).toBeVisible();
});

test('acceptance check 4: an end before the start posts nothing', async ({
  vendor,
  phone,
}) => {
  await createDish(vendor);
  const page = await phone.open(vendor);
  await startListing(page, 'Katsu curry');
  await getButton(page, 'From Now').click();
  await phone.selectTime('22:00');
  await getButton(page, 'Start at 22:00').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Until 23:00').click();
  await phone.selectTime('21:00');
  await getButton(page, 'End at 21:00').click();

  await getButton(page, 'Post 1 portion').click();

  await expect(page.getByText('Not posted')).toBeVisible();
  await expect(
    page.getByText('must end after it starts').first(),
  ).toBeVisible();
  expect(await fetchListings(vendor)).toEqual([]);
});

test('a listing takes three taps and uses the remembered values', async ({
  vendor,
  devApi,
  phone,
}) => {
  await createYesterdayListings(vendor, devApi);
  const page = await phone.open(vendor);
  const getTapCount = await startCountingTaps(page);

  await startListing(page, 'Deli box');
  await getButton(page, 'Post 3 portions').click();

  await expect(getListingCard(page, 'Deli box')).toContainText(
    /until 21:1[56]/,
  );
  expect(await getTapCount()).toBe(3);
  expect(await fetchListings(vendor)).toMatchObject([
    { quantity: 3, pricePence: 500, fulfilment: 'collect', status: 'live' },
  ]);
});

test('Same as yesterday takes three taps from opening the app', async ({
  vendor,
  devApi,
  phone,
}) => {
  await createYesterdayListings(vendor, devApi);
  const page = await phone.open(vendor);
  const getTapCount = await startCountingTaps(page);

  await openListings(page);
  await getButton(page, 'Review').click();
  await getButton(page, 'Post 2 listings').click();

  await expect(page.getByText('Live now')).toBeVisible();
  await expect(getListingCard(page, 'Leek soup')).toContainText(
    /until 21:3[01]/,
  );
  await expect(getListingCard(page, 'Deli box')).toContainText('21:00–21:45');
  await expect(page.getByText('Same as yesterday?')).toBeHidden();
  expect(await getTapCount()).toBe(3);
});

test("yesterday's drafts can be edited and unticked", async ({
  vendor,
  devApi,
  phone,
}) => {
  await createYesterdayListings(vendor, devApi);
  const page = await phone.open(vendor);
  await openListings(page);
  await getButton(page, 'Review').click();

  await page.getByRole('checkbox', { name: 'Leek soup' }).click();
  await getButton(page, 'Increase portions').click();
  await getButton(page, 'Edit price and times').click();
  await getButton(page, 'Decrease price').click();
  await getButton(page, 'Post 4 portions').click();

  await expect
    .poll(() => fetchListings(vendor))
    .toMatchObject([
      { dish: { name: 'Deli box' }, quantity: 4, pricePence: 390 },
    ]);
});

test('a past listing can be listed again', async ({
  vendor,
  devApi,
  phone,
}) => {
  await devApi.setClock('2027-05-20T12:00:00+01:00');
  await createListing(vendor, { quantity: 7, pricePence: 300 });
  await devApi.setClock(START_TIME);
  const page = await phone.open(vendor);
  await openListings(page);

  await getButton(page, /^Past listings/).click();
  await getButton(page, 'List again').click();
  await getButton(page, 'Post 7 portions').click();

  await expect(page.getByText('Live now')).toBeVisible();
  expect(await fetchListings(vendor)).toMatchObject([
    { quantity: 7, pricePence: 300 },
  ]);
});

test('a typed price is read as people write it', async ({ vendor, phone }) => {
  await createDish(vendor, { menuPricePence: 2000 });
  const page = await phone.open(vendor);
  await startListing(page, 'Katsu curry');

  for (const [text, expectedPrice] of [
    ['9.5', '£9.50'],
    ['9', '£9.00'],
    ['£9.50', '£9.50'],
    ['8,50', '£8.50'],
  ]) {
    await getButton(page, /^Edit price/).click();
    await page.getByRole('textbox', { name: 'Price' }).fill(text);
    await getButton(page, 'Save price').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getButton(page, `Edit price, ${expectedPrice}`)).toBeVisible();
  }
});

test.describe('a listing that was posted offline', () => {
  test.beforeEach(async ({ vendor, phone }) => {
    await createDish(vendor);
    const page = await phone.open(vendor);
    await startListing(page, 'Katsu curry');
    await getButton(page, 'Increase portions').click();
    await phone.goOffline();
    await getButton(page, 'Post 2 portions').click();
    await expect(page.getByText('Your draft is still here.')).toBeVisible();
    await phone.goOnline();
  });

  test('posting offline keeps the draft for when the connection returns', async ({
    page,
  }) => {
    await getButton(page, 'Post 2 portions').click();

    await expect(getListingCard(page, 'Katsu curry')).toContainText(
      '0 of 2 sold',
    );
  });

  test('a draft that could not be posted survives a restart', async ({
    page,
    phone,
  }) => {
    await phone.restart();
    await getButton(page, 'New listing').click();

    await expect(page.getByText('We kept your draft.')).toBeVisible();
    await getButton(page, 'Post 2 portions').click();
    await expect(getListingCard(page, 'Katsu curry')).toContainText(
      '0 of 2 sold',
    );
  });
});

test('posting again after a lost response creates one listing', async ({
  vendor,
  phone,
}) => {
  await createDish(vendor);
  const page = await phone.open(vendor);
  await startListing(page, 'Katsu curry');
  await page.route(
    `${vendor.api.url}/listings`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(page, 'Post 1 portion').click();
  await expect(page.getByText('Your draft is still here.')).toBeVisible();
  await getButton(page, 'Post 1 portion').click();

  await expect(page.getByText('Live now')).toBeVisible();
  expect(await fetchListings(vendor)).toHaveLength(1);
});

test('search finds a dish in a menu of 500', async ({ vendor, phone }) => {
  test.slow();
  await createDish(vendor, { name: 'Tarte au café' });
  for (let index = 1; index < 500; index++) {
    await createDish(vendor, { name: `Pie ${index}` });
  }
  const page = await phone.open(vendor);
  await getButton(page, 'New listing').click();

  await page.getByRole('textbox', { name: 'Search dishes' }).fill('CAFE tart');
  await getButton(page, 'Tarte au café, £9.00').click();

  await expect(getButton(page, 'Tarte au café, £9.00, selected')).toBeVisible();
});

test('a dish added from New listing is selected and can be posted', async ({
  signedInPage: page,
}) => {
  await getButton(page, 'New listing').click();

  await getButton(page, 'Add a dish').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Parkin');
  await page.getByRole('textbox', { name: 'Menu price' }).fill('8.50');
  await page.getByRole('checkbox', { name: 'Gluten', exact: true }).click();
  await getButton(page, 'Save dish').click();
  await getButton(page, 'Post 1 portion').click();

  await expect(getListingCard(page, 'Parkin')).toContainText('£4.30');
});

test('a double tap does not reach the step that it opens', async ({
  vendor,
  phone,
}) => {
  await createDish(vendor);
  const page = await phone.open(vendor);

  await getButton(page, 'New listing').dblclick();

  await expect(page.getByText('What have you got left?')).toBeVisible();
  await expect(getButton(page, 'Save dish')).toHaveCount(0);
});
