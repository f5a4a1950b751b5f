import type { FrameLocator, Page } from '@playwright/test';

import type { components } from '@api/schema';

import type { ApiClient, DevApi, TestVendor } from './api';
import { openTab } from './controls';
import { placeOrder } from './factories';

type Schemas = components['schemas'];

/** The first Monday after the tests' start time, whose week is 7–13 June. */
export const NEXT_MONDAY = '2027-06-14T09:00:00+01:00';

/** Places a delivery order and has a rider pick it up. */
export async function sellOrder(
  platformApi: ApiClient,
  listing: Schemas['Listing'],
  quantity = 1,
): Promise<void> {
  const order = await placeOrder(platformApi, listing, {
    quantity,
    fulfilment: 'delivery',
    deliveryFeePence: 300,
  });
  await platformApi.post(`/platform/orders/${order.id}/rider`, {
    riderId: 'rider-1',
    status: 'picked_up',
  });
}

export async function setPayoutOutcome(
  devApi: DevApi,
  vendor: TestVendor,
  outcome: 'paid' | 'pending' | 'failed' | 'outage',
): Promise<void> {
  await devApi.post('/dev/payout-outcome', { vendorId: vendor.id, outcome });
}

export async function runJobsAt(devApi: DevApi, now: string): Promise<void> {
  await devApi.setClock(now);
  await devApi.runJobs();
}

export async function openPayouts(page: Page): Promise<void> {
  await openTab(page, 'Sales');
  await page.getByRole('button', { name: 'Payouts & statements' }).click();
}

export async function openStatement(page: Page, period: string): Promise<void> {
  await openPayouts(page);
  await page.getByRole('button', { name: period }).click();
}

/** Completes the payout stand-in's page. */
export async function submitBankDetails(
  hostedPage: Page | FrameLocator,
): Promise<void> {
  await hostedPage.getByLabel('Account holder').fill('Dill & Bay');
  await hostedPage.getByLabel('Sort code').fill('12-34-56');
  await hostedPage.getByLabel('Account number').fill('1234 5678');
  await hostedPage.getByRole('button', { name: 'Save bank details' }).click();
}
