import { getButton, openTab } from './support/controls';
import { createDish, createListing, placeOrder } from './support/factories';
import { expect, test } from './support/fixtures';
import { getListingCard, openListings, startListing } from './support/listings';
import {
  enterPickupCode,
  fetchTimeline,
  getOrderCard,
  getOrderGroup,
  markCollected,
  markReady,
  openOrder,
} from './support/orders';
import { getListingItem, openCustomerPanel } from './support/simulator';

test('a listing is posted, ordered nearby, handed over and earns', async ({
  context,
  devApi,
  vendor,
  phone,
}) => {
  await createDish(vendor, { name: 'Steak pie' });
  const panel = await openCustomerPanel(
    await context.newPage(),
    devApi.url,
    'Leeds city centre',
  );
  const page = await phone.open(vendor);

  await startListing(page, 'Steak pie');
  await getButton(page, 'Post 1 portion').click();
  await expect(getListingCard(page, 'Steak pie')).toBeVisible();
  await openTab(page, 'Orders');
  await expect(page.getByText('Waiting for orders')).toBeVisible();

  await getButton(getListingItem(panel, 'Steak pie'), 'Order').click();
  await getButton(panel, 'Place order').click();
  const pickupCode = panel.getByTestId('pickup-code');
  await expect(pickupCode).toBeVisible();
  await expect(getOrderGroup(page, 'New', 1)).toBeVisible();

  await getButton(page, 'Mark ready').click();
  await getButton(page, 'Mark collected').click();
  await enterPickupCode(page, await pickupCode.innerText());

  await expect(page.getByLabel('Earned today: £4.05')).toBeVisible();
  await expect
    .poll(() => vendor.api.get('/orders'))
    .toMatchObject({ items: [{ status: 'collected' }] });
});

test('acceptance check 5: two orders sell a listing out and appear under New', async ({
  vendor,
  platformApi,
  phone,
}) => {
  const listing = await createListing(vendor, { quantity: 2 });
  const page = await phone.open(vendor);
  await expect(page.getByLabel('Still for sale: 2')).toBeVisible();

  const first = await placeOrder(platformApi, listing);
  const second = await placeOrder(platformApi, listing, {
    customerInitial: 'M',
  });

  await expect(getOrderGroup(page, 'New', 2)).toBeVisible({ timeout: 5000 });
  await expect(getOrderCard(page, first)).toBeVisible();
  await expect(getOrderCard(page, second)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Orders, 2 new' })).toBeVisible();
  await openListings(page);
  await expect(getListingCard(page, 'Katsu curry')).toContainText('Sold out');
});

test("acceptance check 6: collecting with the code raises the day's earnings", async ({
  vendor,
  platformApi,
  phone,
  listing,
}) => {
  const order = await placeOrder(platformApi, listing, { quantity: 2 });
  const page = await phone.open(vendor);
  await expect(page.getByLabel('Earned today: £0.00')).toBeVisible();

  await markReady(page, order);
  await openTab(page, 'Sales');
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(page.getByText('You earned today£0.00')).toBeVisible();
  await openTab(page, 'Orders');
  await markCollected(page, order);

  await expect(getOrderCard(page, order)).toContainText('Collected');
  await expect(page.getByLabel('Earned today: £8.10')).toBeVisible();
  await expect(page.getByLabel('Meals saved: 2')).toBeVisible();
  await openTab(page, 'Sales');
  await expect(page.getByText('You earned today£8.10')).toBeVisible();
});

test("acceptance check 11: the vendor's figures exclude the delivery fee", async ({
  vendor,
  platformApi,
  phone,
}) => {
  const order = await placeOrder(platformApi, await createListing(vendor), {
    fulfilment: 'delivery',
    deliveryFeePence: 300,
  });
  const page = await phone.open(vendor);

  await openOrder(page, order);

  const amounts = page.getByRole('group', { name: 'Amounts' });
  await expect(amounts.getByText('£')).toHaveText(['£4.50', '−£0.45', '£4.05']);
  await expect(page.getByText(/£3\.00|£7\.50/)).toHaveCount(0);
});

test('cancelling with Ran out ends the listing', async ({
  vendor,
  platformApi,
  phone,
  listing,
}) => {
  const page = await phone.open(vendor);
  await openOrder(page, await placeOrder(platformApi, listing));

  await getButton(page, 'Cancel order').click();
  await page.getByRole('radio', { name: 'Ran out' }).click();
  await getButton(page, 'Cancel and refund').click();

  await expect(page.getByText("Cancelled, so you aren't paid.")).toBeVisible();
  expect(await vendor.api.get(`/listings/${listing.id}`)).toMatchObject({
    status: 'ended',
    soldCount: 0,
  });
});

test('a double tap does not reach the card that takes its place', async ({
  vendor,
  platformApi,
  phone,
  listing,
  order: first,
}) => {
  const second = await placeOrder(platformApi, listing, {
    customerInitial: 'M',
  });
  const page = await phone.open(vendor);

  await getButton(getOrderCard(page, first), 'Mark ready').dblclick();

  await expect
    .poll(() => fetchTimeline(vendor, first))
    .toEqual(['placed', 'ready']);
  await expect(
    getButton(getOrderCard(page, second), 'Mark ready'),
  ).toBeVisible();
  await expect(page.getByText('Ask for their pickup code')).toBeHidden();
});

test('a card slides into its new group', async ({
  vendor,
  platformApi,
  phone,
  listing,
  order,
}) => {
  await placeOrder(platformApi, listing, { customerInitial: 'M' });
  const page = await phone.open(vendor);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect(getOrderGroup(page, 'New', 2)).toBeVisible();
  await page.evaluate(() => {
    window.animatedTexts = [];
    document.addEventListener('animationstart', event =>
      window.animatedTexts.push(event.target.textContent),
    );
  });

  await markReady(page, order);

  await expect
    .poll(() => page.evaluate(() => window.animatedTexts))
    .toContainEqual(expect.stringMatching(/Customer S.*Mark collected/));
});

test("a rider's pickup moves the order to Done", async ({
  vendor,
  platformApi,
  phone,
}) => {
  const order = await placeOrder(platformApi, await createListing(vendor), {
    fulfilment: 'delivery',
  });
  const page = await phone.open(vendor);
  await expect(getOrderGroup(page, 'New', 1)).toBeVisible();

  await platformApi.post(`/platform/orders/${order.id}/rider`, {
    riderId: 'rider-1',
    status: 'picked_up',
  });

  await expect(getOrderCard(page, order)).toContainText('Picked up');
  await expect(page.getByLabel('Earned today: £4.05')).toBeVisible();
});

test("yesterday's order opens from the history", async ({
  vendor,
  devApi,
  phone,
  order,
}) => {
  await vendor.api.post(`/orders/${order.id}/ready`);
  await devApi.setClock('2027-06-10T09:00:00+01:00');
  await devApi.runJobs();
  const page = await phone.open(vendor);

  await getButton(page, 'Earlier orders').click();
  await openOrder(page, order);

  await expect(page.getByText("You're still paid £4.05.")).toBeVisible();
});
