import type { Page } from '@playwright/test';

import { openTab } from './support/controls';
import { createListing } from './support/factories';
import { expect, test } from './support/fixtures';
import {
  NEXT_MONDAY,
  openPayouts,
  openStatement,
  runJobsAt,
  sellOrder,
  setPayoutOutcome,
  submitBankDetails,
} from './support/money';

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test.describe('a week with three £5.00 orders', () => {
  test.beforeEach(async ({ vendor, platformApi }) => {
    const listing = await createListing(vendor, { pricePence: 500 });
    for (let index = 0; index < 3; index++) {
      await sellOrder(platformApi, listing);
    }
  });

  test.describe('its statement, once opened', () => {
    test.beforeEach(async ({ phone, vendor, devApi }) => {
      await runJobsAt(devApi, NEXT_MONDAY);
      await openStatement(await phone.open(vendor), '7–13 Jun');
    });

    test('acceptance check 9: the statement shows gross, fee and net', async ({
      page,
    }) => {
      await expect(getVisibleText(page, 'Gross sales£15.00')).toBeVisible();
      await expect(
        getVisibleText(page, 'Nowtleft fee (10%)−£1.50'),
      ).toBeVisible();
      await expect(getVisibleText(page, 'Net£13.50')).toBeVisible();
      await expect(getVisibleText(page, '1 × Katsu curry')).toHaveCount(3);
    });

    test('can be shared offline', async ({ page, phone }) => {
      await expect(getVisibleText(page, 'Net£13.50')).toBeVisible();
      await phone.goOffline();

      await page.getByRole('button', { name: 'Share as PDF' }).click();

      await expect
        .poll(async () => (await phone.getRecords()).shares)
        .toMatchObject([
          { kind: 'pdf', html: expect.stringContaining('£13.50') },
        ]);
    });
  });

  test('the balance becomes a statement while the screen is open', async ({
    phone,
    vendor,
    devApi,
  }) => {
    const page = await phone.open(vendor);
    await openPayouts(page);
    await expect(
      getVisibleText(page, 'Next payout so far£13.50'),
    ).toBeVisible();

    await runJobsAt(devApi, NEXT_MONDAY);

    await expect(getVisibleText(page, 'Next payout so far£0.00')).toBeVisible();
    await expect(page.getByRole('button', { name: '7–13 Jun' })).toContainText(
      'Paid 14 Jun£13.50',
    );
  });

  test('a failed payout is paid after new bank details', async ({
    phone,
    vendor,
    devApi,
  }) => {
    await setPayoutOutcome(devApi, vendor, 'failed');
    await runJobsAt(devApi, NEXT_MONDAY);
    await setPayoutOutcome(devApi, vendor, 'paid');
    const page = await phone.open(vendor);
    await openStatement(page, '7–13 Jun');
    await expect(getVisibleText(page, 'Payout failed')).toBeVisible();

    await page.getByRole('button', { name: 'Check bank details' }).click();
    await page.getByRole('button', { name: 'Change bank details' }).click();
    await page
      .getByLabel('Current password', { exact: true })
      .fill(vendor.password);
    await page.getByRole('button', { name: 'Continue' }).click();
    await submitBankDetails(page.frameLocator('iframe'));
    await page.getByRole('button', { name: 'Done' }).click();
    await devApi.runJobs();

    await expect(getVisibleText(page, 'Paid 14 Jun')).toBeVisible();
    const { items } = await devApi.get(`/dev/payouts?vendorId=${vendor.id}`);
    expect(items).toMatchObject([
      { status: 'paid', amountPence: 1350 },
      { status: 'failed', amountPence: 1350 },
    ]);
  });

  test('an earlier week shows its totals and unsold portions', async ({
    phone,
    vendor,
    devApi,
  }) => {
    await devApi.setClock(NEXT_MONDAY);
    const page = await phone.open(vendor);
    await openTab(page, 'Sales');

    await page.getByRole('button', { name: 'Earlier weeks' }).click();
    await page.getByRole('button', { name: '7–13 Jun' }).click();

    await expect(getVisibleText(page, 'Net£13.50')).toBeVisible();
    await expect(getVisibleText(page, '3 sold · 2 unsold')).toBeVisible();
  });
});

test('Sales updates when a rider picks up an order', async ({
  phone,
  vendor,
  platformApi,
  listing,
}) => {
  const page = await phone.open(vendor);
  await openTab(page, 'Sales');
  await expect(getVisibleText(page, 'Net£0.00')).toBeVisible();

  await sellOrder(platformApi, listing, 2);

  await expect(getVisibleText(page, 'Net£8.10')).toBeVisible();
  await expect(getVisibleText(page, '2.6 kg')).toBeVisible();
});
