import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { ApiClient } from './api';
import { getOrderCard } from './orders';
import type { TestOrder } from './orders';

export function postMessage(
  platformApi: ApiClient,
  order: TestOrder,
  body: string,
  senderRole: 'customer' | 'rider' = 'customer',
): Promise<unknown> {
  return platformApi.post(`/platform/orders/${order.id}/messages`, {
    senderRole,
    clientId: randomUUID(),
    body,
  });
}

/** The latest page as the customer's backend receives it, oldest first. */
export async function fetchMessageBodies(
  platformApi: ApiClient,
  order: TestOrder,
): Promise<string[]> {
  const { items } = await platformApi.get(
    `/platform/orders/${order.id}/messages`,
  );
  return items.map(({ body }: { body: string }) => body);
}

export function openChat(page: Page, order: TestOrder): Promise<void> {
  return getOrderCard(page, order)
    .getByRole('button', { name: 'Chat' })
    .click();
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await getComposer(page).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export function getBubble(page: Page, body: string): Locator {
  return page
    .getByRole('article')
    .filter({ has: page.getByText(body, { exact: true }) });
}
