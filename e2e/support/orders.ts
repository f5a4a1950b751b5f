import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import type { components } from '@api/schema';

import type { TestVendor } from './api';

type Schemas = components['schemas'];

export type TestOrder = Schemas['PlatformOrder'];

export function getOrderCard(page: Page, order: TestOrder): Locator {
  return page.getByRole('group', {
    name: `${order.quantity} × ${order.dishName} for Customer ${order.customerInitial}`,
    exact: true,
  });
}

export function openOrder(page: Page, order: TestOrder): Promise<void> {
  return getOrderCard(page, order).getByText(order.dishName).click();
}

export function markReady(page: Page, order: TestOrder): Promise<void> {
  return getOrderCard(page, order)
    .getByRole('button', { name: 'Mark ready' })
    .click();
}

export async function enterPickupCode(page: Page, code: string): Promise<void> {
  for (const digit of code) {
    await page.getByRole('button', { name: digit, exact: true }).click();
  }
}

/** Taps Mark collected, and enters the pickup code of a collection. */
export async function markCollected(
  page: Page,
  order: TestOrder,
): Promise<void> {
  await getOrderCard(page, order)
    .getByRole('button', { name: 'Mark collected' })
    .click();
  if (order.fulfilment === 'collect') {
    await enterPickupCode(page, order.pickupCode);
    await expect(page.getByText('Ask for their pickup code')).toBeHidden();
  }
}

/** Matches the header of an Orders group, such as New, while it counts `count` orders. */
export function getOrderGroup(
  page: Page,
  title: string,
  count: number,
): Locator {
  return page
    .getByRole('heading', { name: title, exact: true })
    .locator('..')
    .getByText(String(count), { exact: true });
}

export async function fetchTimeline(
  vendor: TestVendor,
  order: TestOrder,
): Promise<string[]> {
  const { timeline }: Schemas['Order'] = await vendor.api.get(
    `/orders/${order.id}`,
  );
  return timeline.map(entry => entry.type);
}

/** Hands `order` over through the API, as another phone would. */
export async function collectOrder(
  vendor: TestVendor,
  { id, pickupCode }: TestOrder,
): Promise<void> {
  await vendor.api.post(`/orders/${id}/ready`);
  await vendor.api.post(`/orders/${id}/collected`, { pickupCode });
}
