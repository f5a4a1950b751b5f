import { markOrdersSeen } from '../support/alerts';
import type { ApiClient, TestVendor } from '../support/api';
import { openSettings, openTab } from '../support/controls';
import { createDish, createListing, placeOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { createLiveSession } from '../support/liveMode';
import {
  collectOrder,
  enterPickupCode,
  getOrderCard,
  markCollected,
  markReady,
  openOrder,
} from '../support/orders';

const LONG_DISH_NAME =
  'Slow-braised Yorkshire beef and ale pie with buttered greens';

async function listDish(
  vendor: TestVendor,
  dish: Parameters<typeof createDish>[1],
  windowEnd: string,
) {
  const { id: dishId } = await createDish(vendor, dish);
  return createListing(vendor, {
    dishId,
    windowEnd: `2027-06-09T${windowEnd}:00+01:00`,
  });
}

/** Places an order in each state that an evening's service has. */
async function arrangeOrders(vendor: TestVendor, platformApi: ApiClient) {
  const curry = await listDish(vendor, {}, '21:00');
  const sushi = await listDish(
    vendor,
    {
      name: 'Salmon sushi tray',
      category: 'sushi',
      menuPricePence: 1200,
      allergens: ['fish', 'soya', 'sesame'],
    },
    '21:30',
  );
  const pastry = await listDish(
    vendor,
    { name: 'Pastry box', category: 'pastry', menuPricePence: 800 },
    '21:00',
  );
  const { token } = await createLiveSession(vendor, [sushi]);
  const orders = {
    arrived: await placeOrder(platformApi, curry, { quantity: 2 }),
    delivery: await placeOrder(platformApi, sushi, {
      customerInitial: 'M',
      fulfilment: 'delivery',
      deliveryFeePence: 300,
      liveToken: token,
    }),
    ready: await placeOrder(platformApi, pastry, { customerInitial: 'J' }),
    collected: await placeOrder(platformApi, sushi, {
      customerInitial: 'A',
      quantity: 3,
    }),
    cancelled: await placeOrder(platformApi, pastry, { customerInitial: 'R' }),
  };
  await platformApi.post(`/platform/orders/${orders.arrived.id}/arrival`);
  await vendor.api.post(`/orders/${orders.ready.id}/ready`);
  await collectOrder(vendor, orders.collected);
  await vendor.api.post(`/orders/${orders.cancelled.id}/cancel`, {
    reason: 'Customer asked',
  });
  await markOrdersSeen(vendor);
  return orders;
}

test('orders and the keypad', async ({
  phone,
  vendor,
  platformApi,
  capture,
}) => {
  const orders = await arrangeOrders(vendor, platformApi);
  const page = await phone.open(vendor);
  await expect(getOrderCard(page, orders.arrived)).toBeVisible();
  await capture('orders');
  await capture('orders-full', { height: 1400 });

  await getOrderCard(page, orders.ready).getByText('Mark collected').click();
  await enterPickupCode(page, orders.arrived.pickupCode.slice(0, 3));
  await capture('orders-pickup-code');
  await enterPickupCode(page, orders.arrived.pickupCode.slice(3));
  await capture('orders-pickup-code-wrong');
  await enterPickupCode(page, orders.ready.pickupCode);
  await capture('orders-collected');
});

test('order detail', async ({ phone, vendor, platformApi, capture }) => {
  const orders = await arrangeOrders(vendor, platformApi);
  await vendor.api.post(`/orders/${orders.delivery.id}/ready`);
  await platformApi.post(`/platform/orders/${orders.delivery.id}/rider`, {
    riderId: 'rider-1',
    status: 'assigned',
  });
  const page = await phone.open(vendor);
  await openOrder(page, orders.delivery);
  await capture('order-detail');

  await page.getByRole('button', { name: 'Back' }).click();
  await openOrder(page, orders.arrived);
  await capture('order-detail-new');
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Cancel and refund' }).click();
  await capture('order-cancel-invalid');
  await page.getByRole('radio', { name: 'Something else' }).click();
  await capture('order-cancel-other');
  await page.getByRole('radio', { name: 'Ran out' }).click();
  await capture('order-cancel');
  await phone.goOffline();
  await capture('order-cancel-offline');
  await phone.goOnline();
  await page.getByRole('button', { name: 'Cancel and refund' }).click();
  await expect(page.getByText('Order cancelled')).toBeVisible();
  await expect(page.getByText('Order cancelled')).not.toBeInViewport();
  await capture('order-detail-cancelled');
});

test('offline orders', async ({ phone, vendor, platformApi, capture }) => {
  const orders = await arrangeOrders(vendor, platformApi);
  const page = await phone.open(vendor);
  await expect(getOrderCard(page, orders.arrived)).toBeVisible();
  await phone.goOffline();
  await markReady(page, orders.arrived);
  await markReady(page, orders.delivery);
  await markCollected(page, orders.ready);
  await phone.restart();
  await capture('orders-offline');

  await openSettings(page, 'Account', 'Sign out');
  await capture('orders-sign-out-pending');
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Orders');

  await vendor.api.post(`/orders/${orders.arrived.id}/cancel`, {
    reason: 'Ran out',
  });
  await phone.goOnline();
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
  await expect(page.getByText('Offline.')).toHaveCount(0);
  await capture('orders-refused');
});

test('late orders and history', async ({
  phone,
  vendor,
  devApi,
  platformApi,
  capture,
}) => {
  const orders = await arrangeOrders(vendor, platformApi);
  await devApi.setClock('2027-06-09T21:23:00+01:00');
  const page = await phone.open(vendor);
  await expect(page.getByText('Due in 7 min')).toBeVisible();
  await capture('orders-late');

  await devApi.setClock('2027-06-09T22:30:00+01:00');
  await devApi.runJobs();
  await phone.restart();
  await expect(page.getByText('All caught up')).toBeVisible();
  await capture('orders-done');
  await openOrder(page, orders.ready);
  await capture('order-detail-no-show-paid');
  await page.getByRole('button', { name: 'Back' }).click();
  await openOrder(page, orders.arrived);
  await capture('order-detail-no-show-unpaid');

  await devApi.setClock('2027-06-10T09:00:00+01:00');
  await phone.restart();
  await page.getByRole('button', { name: 'Earlier orders' }).click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await capture('order-history');
});

test('long names', async ({ phone, devApi, platformApi, capture }) => {
  const vendor = await devApi.createVendor({
    businessName: 'The Very Old Kirkgate Market Pie, Pastry & Catering Company',
  });
  const listing = await listDish(
    vendor,
    { name: LONG_DISH_NAME, menuPricePence: 50_000 },
    '21:30',
  );
  await vendor.api.patch(`/listings/${listing.id}`, { quantity: 50 });
  const order = await placeOrder(platformApi, listing, { quantity: 12 });
  await collectOrder(
    vendor,
    await placeOrder(platformApi, listing, { quantity: 7 }),
  );
  await markOrdersSeen(vendor);
  const page = await phone.open(vendor);
  await expect(getOrderCard(page, order)).toBeVisible();
  await capture('orders-long-names');
  await openOrder(page, order);
  await capture('order-detail-long-names');
});

test('no orders', async ({ phone, vendor, devApi, capture }) => {
  const stopFailing = await phone.failRequests('GET', '/orders');
  const releaseRequests = await phone.holdRequests('GET', '/orders');
  const page = await phone.open(vendor);
  await expect(page.getByText('Earned today')).toBeVisible();
  await capture('orders-loading');
  await releaseRequests();
  await expect(page.getByText("We couldn't load your orders")).toBeVisible();
  await capture('orders-error');

  await stopFailing();
  await phone.restart();
  await expect(page.getByText('Anything left today?')).toBeVisible();
  await capture('orders-empty');
  await createListing(vendor);
  await expect(page.getByText('Waiting for orders')).toBeVisible();
  await capture('orders-waiting');
  await page.getByRole('button', { name: 'Earlier orders' }).click();
  await expect(page.getByText('No earlier orders')).toBeVisible();
  await capture('order-history-empty');

  await phone.open(await devApi.createVendor({ payoutStatus: 'incomplete' }));
  await expect(page.getByText('Nearly there')).toBeVisible();
  await capture('orders-blocked');
  await page.getByRole('button', { name: "See what's left to do" }).click();
  await expect(page.getByText('One step to go')).toBeVisible();
});
