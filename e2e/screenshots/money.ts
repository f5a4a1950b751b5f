import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { PROJECT_ROOT } from '../../dev/scripts/environment';
import { openTab } from '../support/controls';
import { createDish, createListing, placeOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';
import {
  NEXT_MONDAY,
  openPayouts,
  openStatement,
  runJobsAt,
  sellOrder,
  setPayoutOutcome,
} from '../support/money';

const LONG_NAME = 'Slow-roasted Yorkshire lamb shoulder with minted new potato';

function tapButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

test('sales', async ({ phone, vendor, devApi, platformApi, capture }) => {
  test.slow();
  const dishes = [
    await createDish(vendor),
    await createDish(vendor, {
      name: LONG_NAME,
      category: 'catering',
      menuPricePence: 9000,
    }),
  ];
  const dailyQuantities = [4, 2, 5, 3, 6, 8, 7, 2, 5, 4, 9];
  for (const [index, quantity] of dailyQuantities.entries()) {
    await devApi.setClock(`2027-06-${index + 14}T20:00:00+01:00`);
    for (const { id: dishId } of dishes) {
      const listing = await createListing(vendor, { dishId, quantity: 9 });
      await sellOrder(platformApi, listing, quantity);
    }
  }
  const page = await phone.open(vendor);
  await openTab(page, 'Sales');
  await expect(page.getByText('20 sold · 16 unsold').first()).toBeVisible();
  await capture('sales');
  await capture('sales-full', { height: 1900 });

  await page.getByRole('radio', { name: 'Friday 18 Jun' }).click();
  await capture('sales-day');

  await tapButton(page, 'CO₂e saved');
  await capture('sales-carbon');
  await tapButton(page, 'Got it');

  await tapButton(page, 'Earlier weeks');
  await capture('sales-past-weeks');

  await tapButton(page, '14–20 Jun');
  await capture('sales-past-week');
});

test('no sales yet', async ({ signedInPage: page, phone, capture }) => {
  await openTab(page, 'Sales');
  await capture('sales-empty', { height: 1100 });

  await tapButton(page, 'Earlier weeks');
  await capture('sales-past-weeks-empty');

  await tapButton(page, 'Back to this week');
  await tapButton(page, 'Payouts & statements');
  await expect(page.getByText('No statements yet')).toBeVisible();
  await capture('payouts-empty');

  await phone.goOffline();
  await capture('payouts-offline');
});

test('sales that do not load', async ({ phone, vendor, capture }) => {
  await phone.failRequests('GET', '/sales');
  const releaseRequests = await phone.holdRequests('GET', '/sales');
  const page = await phone.open(vendor);
  await openTab(page, 'Sales');
  await capture('sales-loading');

  await releaseRequests();
  await expect(page.getByText("We couldn't load your sales")).toBeVisible();
  await capture('sales-error');
});

test('payouts that do not load', async ({ phone, vendor, capture }) => {
  await phone.failRequests('GET', '/statements');
  const releaseRequests = await phone.holdRequests('GET', '/statements');
  const page = await phone.open(vendor);
  await openPayouts(page);
  await capture('payouts-loading');

  await releaseRequests();
  await expect(page.getByText("We couldn't load your payouts")).toBeVisible();
  await capture('payouts-error');
});

test('statements', async ({ phone, vendor, devApi, platformApi, capture }) => {
  test.slow();
  const { id: dishId } = await createDish(vendor, {
    name: 'Deli box',
    category: 'deli',
    menuPricePence: 1000,
  });
  const weeks = [
    ['paid', NEXT_MONDAY],
    ['failed', '2027-06-21T09:00:00+01:00'],
    ['pending', '2027-06-28T09:00:00+01:00'],
  ] as const;
  for (const [outcome, nextMonday] of weeks) {
    const listing = await createListing(vendor, { dishId, quantity: 9 });
    await sellOrder(platformApi, listing);
    await sellOrder(platformApi, listing, 2);
    const noShow = await placeOrder(platformApi, listing);
    await vendor.api.post(`/orders/${noShow.id}/ready`);
    await setPayoutOutcome(devApi, vendor, outcome);
    await runJobsAt(devApi, nextMonday);
  }
  await runJobsAt(devApi, '2027-07-05T20:00:00+01:00');
  await sellOrder(platformApi, await createListing(vendor, { dishId }), 4);

  const page = await phone.open(vendor);
  await openPayouts(page);
  await expect(page.getByText('Next payout so far')).toBeVisible();
  await capture('payouts', { height: 1100 });

  for (const [name, period] of Object.entries({
    empty: '28 Jun – 4 Jul',
    pending: '21–27 Jun',
    failed: '14–20 Jun',
    paid: '7–13 Jun',
  })) {
    await tapButton(page, period);
    await expect(page.getByText('Net for the week')).toBeVisible();
    await capture(`statement-${name}`);
    await tapButton(page, 'Back');
  }
});

test('a long statement and its PDF', async ({
  phone,
  vendor,
  devApi,
  platformApi,
  browser,
  capture,
}) => {
  test.slow();
  const names = [
    LONG_NAME,
    '<b>Pie</b>',
    '=1+1',
    'Grön Kafé bun 🥐',
    'O\'Neill’s "special"',
    'Katsu curry',
  ];
  for (const [index, name] of names.entries()) {
    await devApi.setClock(`2027-06-${index + 13}T20:00:00+01:00`);
    const { id: dishId } = await createDish(vendor, { name });
    const listing = await createListing(vendor, { dishId, quantity: 50 });
    const noShow = await placeOrder(platformApi, listing);
    await vendor.api.post(`/orders/${noShow.id}/ready`);
    for (let count = 1; count < listing.quantity; count++) {
      await sellOrder(platformApi, listing);
    }
  }
  await runJobsAt(devApi, '2027-06-21T09:00:00+01:00');
  const page = await phone.open(vendor);
  await openStatement(page, '14–20 Jun');
  await expect(page.getByText('Net for the week')).toBeVisible();
  expect(await page.getByText('1 × ').count()).toBeLessThan(50);
  await capture('statement-long', { height: 1600 });

  await page.getByText('Net for the week').hover();
  await page.mouse.wheel(0, 12_000);
  await capture('statement-long-scrolled');

  const download = page.waitForEvent('download');
  await tapButton(page, 'Share as PDF');
  const printPage = await browser.newPage();
  await printPage.setContent(
    await readFile(await (await download).path(), 'utf8'),
  );
  await printPage.pdf({
    path: path.join(PROJECT_ROOT, 'screenshots', 'statement.pdf'),
    preferCSSPageSize: true,
  });
  await printPage.close();
});
