import { fetchMessageBodies, sendMessage } from './support/chat';
import { getButton } from './support/controls';
import { createListing, placeOrder } from './support/factories';
import { expect, test as base } from './support/fixtures';
import { getListingCard, openDishes, openListings } from './support/listings';
import {
  fetchTimeline,
  getOrderCard,
  getOrderGroup,
  markCollected,
  markReady,
  openOrder,
} from './support/orders';

const COLLECTED_TIMELINE = ['placed', 'ready', 'collected'];

const test = base.extend({
  /** The order, once `phone` has loaded it together with the listings and dishes. */
  order: async ({ order, vendor, page, phone }, use) => {
    // Orders shows nothing that depends on the dishes.
    const dishesRequest = page.waitForEvent(
      'requestfinished',
      request =>
        request.method() === 'GET' && request.url().includes('/dishes'),
    );
    await phone.open(vendor);
    await dishesRequest;
    await expect(getOrderCard(page, order)).toBeVisible();
    await expect(page.getByLabel('Still for sale: 4')).toBeVisible();
    await use(order);
  },
});

test('orders, listings and dishes open on a cold start with no network', async ({
  page,
  phone,
  order,
}) => {
  await phone.goOffline();

  await phone.restart();

  await expect(page.getByText('Offline.')).toBeVisible();
  await openOrder(page, order);
  await expect(page.getByText(order.pickupCode, { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await openListings(page);
  await expect(getListingCard(page, 'Katsu curry')).toBeVisible();
  await openDishes(page);
  await expect(getButton(page, /^Katsu curry/)).toBeVisible();
});

test.describe('an order that was handed over offline', () => {
  test.beforeEach(async ({ page, phone, order }) => {
    await phone.goOffline();
    await markReady(page, order);
    await markCollected(page, order);
  });

  test('offline actions survive a restart and arrive once, in order', async ({
    page,
    phone,
    vendor,
    platformApi,
    order,
  }) => {
    await openOrder(page, order);
    await getButton(page, 'Chat').click();
    await sendMessage(page, 'Enjoy!');
    await sendMessage(page, 'Best eaten tonight');
    await phone.restart();
    await expect(
      page.getByText('2 taps and 2 messages will send'),
    ).toBeVisible();
    await expect(getOrderCard(page, order)).toContainText('Waiting to send');
    await expect(page.getByLabel('Earned today: £4.05')).toBeVisible();
    const answeredActions: string[] = [];
    page.on('response', response => {
      const action = response.url().match(/\/(ready|collected)$/)?.[1];
      if (action && response.request().method() === 'POST') {
        answeredActions.push(action);
      }
    });

    await phone.goOnline();

    await expect(page.getByText('Offline.')).toBeHidden();
    await expect.poll(() => answeredActions).toEqual(['ready', 'collected']);
    expect(await fetchTimeline(vendor, order)).toEqual(COLLECTED_TIMELINE);
    await expect
      .poll(() => fetchMessageBodies(platformApi, order))
      .toEqual(['Enjoy!', 'Best eaten tonight']);
    await expect(page.getByText('Waiting to send')).toBeHidden();
  });

  test('a late replay corrects a no-show, and the vendor is paid', async ({
    page,
    phone,
    vendor,
    devApi,
    order,
  }) => {
    await devApi.setClock('2027-06-09T22:30:00+01:00');
    await devApi.runJobs();
    expect(await fetchTimeline(vendor, order)).toEqual(['placed', 'no_show']);

    await phone.goOnline();

    await expect
      .poll(() => vendor.api.get(`/orders/${order.id}`))
      .toMatchObject({ status: 'collected', payableAt: expect.any(String) });
    await expect(page.getByLabel('Earned today: £4.05')).toBeVisible();
    await openOrder(page, order);
    await expect(page.getByText('No-show corrected')).toBeVisible();
  });
});

test('a refused replay is explained, and the next action still arrives', async ({
  page,
  phone,
  vendor,
  platformApi,
  order,
}) => {
  const nextOrder = await placeOrder(platformApi, await createListing(vendor), {
    customerInitial: 'M',
  });
  await expect(getOrderGroup(page, 'New', 2)).toBeVisible();
  await phone.goOffline();
  await markReady(page, order);
  await markReady(page, nextOrder);
  await vendor.api.post(`/orders/${order.id}/cancel`, { reason: 'Ran out' });

  await phone.goOnline();

  await expect
    .poll(() => fetchTimeline(vendor, nextOrder))
    .toEqual(['placed', 'ready']);
  await expect(getOrderCard(page, order)).toContainText('Cancelled');
  await phone.restart();
  await expect(
    page.getByRole('alert').filter({ hasText: 'Katsu curry' }),
  ).toHaveText(
    "1 × Katsu curry for Customer S wasn't marked ready. This order was cancelled.",
  );
});

test('a tap during a server outage is sent when it ends', async ({
  page,
  phone,
  vendor,
  order,
}) => {
  const endOutage = await phone.failRequests('POST', /\/ready$/);
  await markReady(page, order);
  await expect(getOrderCard(page, order)).toContainText('Waiting to send');

  await endOutage();

  await expect
    .poll(() => fetchTimeline(vendor, order))
    .toEqual(['placed', 'ready']);
});

test('two phones that act on one order converge', async ({
  page,
  phone,
  secondPhone,
  vendor,
  order,
}) => {
  const secondPage = await secondPhone.open(vendor);
  await phone.goOffline();
  await markReady(page, order);
  await markReady(secondPage, order);
  await markCollected(page, order);
  await expect.poll(() => fetchTimeline(vendor, order)).toContain('ready');

  await phone.goOnline();

  for (const eachPage of [page, secondPage]) {
    await expect(getOrderCard(eachPage, order)).toContainText('Collected');
    await expect(eachPage.getByLabel('Earned today: £4.05')).toBeVisible();
    await expect(eachPage.getByText('Waiting to send')).toBeHidden();
  }
  expect((await fetchTimeline(vendor, order)).sort()).toEqual(
    [...COLLECTED_TIMELINE].sort(),
  );
});
