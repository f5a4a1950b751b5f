import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from '@playwright/test';

import type { TestVendor } from '../support/api';
import { createListing } from '../support/factories';
import { test } from './support/faultStack';
import type { FaultStack } from './support/faultStack';
import { FAULTS } from './support/faults';
import type { Fault } from './support/faults';
import {
  formatMedianDuration,
  formatSeconds,
  placeOrderWithRetries,
  requestCode,
} from './support/requests';
import type { Placement } from './support/requests';
import { POLL_INTERVAL_MS, VendorClient } from './support/vendorClient';

const ORDER_COUNT = 1000;
const VENDOR_COUNT = 5;
const LISTING_QUANTITY = ORDER_COUNT / FAULTS.length / VENDOR_COUNT;
/** It does not divide LISTING_QUANTITY, so a listing's last burst races for its last portion. */
const BURST_SIZE = 4;
const BURST_COUNT = VENDOR_COUNT * Math.ceil(LISTING_QUANTITY / BURST_SIZE);
const BURST_INTERVAL_MS = 550;
const FAULT_BURST_INDEX = 3;
const BURSTS_PER_CODE_REQUEST = 3;
const DELIVERY_LIMIT_MS = 12_000;

/** Sells out one listing of each vendor, and starts `fault` while a burst is in flight. */
async function placeOrdersDuringFault(
  stack: FaultStack,
  vendors: TestVendor[],
  fault: Fault,
) {
  const listings = await Promise.all(
    vendors.map(vendor =>
      createListing(vendor, { quantity: LISTING_QUANTITY }),
    ),
  );
  const placements: Promise<Placement>[] = [];
  const recipients: Promise<string | null>[] = [];
  let faultEndTime = Promise.resolve(0);
  for (let index = 0; index < BURST_COUNT; index++) {
    const listingId = listings[index % VENDOR_COUNT].id;
    for (let count = 0; count < BURST_SIZE; count++) {
      placements.push(placeOrderWithRetries(stack.apiProxy.url, listingId));
    }
    if (index % BURSTS_PER_CODE_REQUEST === 0) {
      recipients.push(requestCode(stack.apiProxy.url));
    }
    if (index === FAULT_BURST_INDEX) {
      faultEndTime = sleep(10)
        .then(() => fault.inject(stack))
        .then(Date.now);
    }
    await sleep(BURST_INTERVAL_MS);
  }
  return {
    placements: await Promise.all(placements),
    recipients: (await Promise.all(recipients)).filter(email => email !== null),
    faultEndTime: await faultEndTime,
  };
}

async function runFault(
  stack: FaultStack,
  vendors: TestVendor[],
  clients: VendorClient[],
  fault: Fault,
) {
  await expect
    .poll(() => clients.every(client => client.isConnected))
    .toBe(true);
  const { placements, recipients, faultEndTime } = await placeOrdersDuringFault(
    stack,
    vendors,
    fault,
  );
  const orders = placements
    .filter(({ status }) => status === 201)
    .map(({ body }) => body);
  const refusals = placements.filter(({ status }) => status !== 201);
  const findDelivery = (orderId: string) =>
    clients.map(client => client.deliveries.get(orderId)).find(Boolean);
  await expect
    .poll(() => orders.every(order => findDelivery(order.id)))
    .toBe(true);
  await expect
    .poll(() => clients.flatMap(client => client.pendingTaps).length)
    .toBe(0);

  const reachableTime = fault.isApiUnreachable ? faultEndTime : 0;
  const deliveryDelaysMs = orders.map(
    order =>
      findDelivery(order.id)!.time -
      Math.max(Date.parse(order.createdAt), reachableTime),
  );
  const slowestDeliveryMs = Math.max(...deliveryDelaysMs);
  expect
    .soft(slowestDeliveryMs, fault.name)
    .toBeLessThanOrEqual(DELIVERY_LIMIT_MS);
  expect
    .soft(new Set(refusals.map(({ body }) => body.code)), fault.name)
    .toEqual(new Set(['sold_out']));
  return {
    orderIds: orders.map(order => order.id),
    recipients,
    row: {
      Orders: orders.length,
      'Sold out': refusals.length,
      Retried: placements.filter(({ retryCount }) => retryCount > 0).length,
      'Median placement': formatMedianDuration(placements),
      'Found by refetch': orders.filter(
        order => findDelivery(order.id)!.source === 'refetch',
      ).length,
      'Slowest delivery': formatSeconds(slowestDeliveryMs),
    },
  };
}

async function countViolations(stack: FaultStack, acknowledgedIds: string[]) {
  const orders = await stack.selectRows<{ id: string; taps: string }>(`
    SELECT id, concat_ws(' ', status,
      (SELECT string_agg(type, ',' ORDER BY sequence) FROM order_events WHERE order_id = orders.id),
      (SELECT count(*) FROM chat_messages WHERE order_id = orders.id)) AS taps
    FROM orders`);
  const miscountedListings = await stack.selectRows(`
    SELECT id FROM listings WHERE sold_count <> quantity
      OR quantity <> (SELECT sum(quantity) FROM orders WHERE listing_id = listings.id)`);
  const storedIds = orders.map(order => order.id);
  return {
    'Lost orders': acknowledgedIds.filter(id => !storedIds.includes(id)).length,
    'Duplicated orders': storedIds.filter(id => !acknowledgedIds.includes(id))
      .length,
    'Orders with a lost or duplicated tap': orders.filter(
      order => order.taps !== 'collected ready,collected 1',
    ).length,
    'Oversold or miscounted listings': miscountedListings.length,
    'Responses with status 500': stack.logEntries.filter(
      entry => entry.status === 500,
    ).length,
  };
}

test('orders, taps and emails survive every fault', async ({ stack }) => {
  await stack.setArrangementDay(1);
  const vendors = await Promise.all(
    Array.from({ length: VENDOR_COUNT }, () => stack.createArrangementVendor()),
  );
  const clients: VendorClient[] = [];
  for (const vendor of vendors) {
    clients.push(new VendorClient(stack.apiProxy.url, vendor.token));
    // Phones start at different times, so their polls do not coincide.
    await sleep(POLL_INTERVAL_MS / VENDOR_COUNT);
  }
  const results = [];
  try {
    for (const fault of FAULTS) {
      results.push(await runFault(stack, vendors, clients, fault));
    }
  } finally {
    console.table(
      Object.fromEntries(
        results.map(({ row }, index) => [FAULTS[index].name, row]),
      ),
    );
    clients.forEach(client => client.stop());
  }

  const orderIds = results.flatMap(result => result.orderIds);
  const recipients = results.flatMap(result => result.recipients);
  const countMissingEmails = () =>
    recipients.filter(email => stack.countEmails(email) === 0).length;
  await expect.configure({ soft: true }).poll(countMissingEmails).toBe(0);
  const privateValues = [
    ...recipients,
    ...vendors.flatMap(({ email, token }) => [email, token]),
  ];
  const log = stack.logLines.join('\n');
  const violations = {
    ...(await countViolations(stack, orderIds)),
    'Refused taps': clients.flatMap(client => client.refusedTaps).length,
    [`Undelivered emails, of ${recipients.length}`]: countMissingEmails(),
    'Tokens or addresses in the logs': privateValues.filter(value =>
      log.includes(value),
    ).length,
  };
  console.table(violations);

  expect(new Set(orderIds).size).toBe(ORDER_COUNT);
  expect(Object.entries(violations).filter(([, count]) => count > 0)).toEqual(
    [],
  );
});
