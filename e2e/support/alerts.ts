import type { Locator, Page } from '@playwright/test';

import type { TestVendor } from './api';
import type { Phone } from './phone';

export function getAlertBanner(page: Page): Locator {
  return page.getByRole('group', { name: 'Alert', exact: true });
}

export async function getNotificationTitles(phone: Phone): Promise<string[]> {
  const { notifications } = await phone.getRecords();
  return notifications.map(({ title }) => title);
}

/** Clears the alerts of every order so far, as another phone would. */
export async function markOrdersSeen(vendor: TestVendor): Promise<void> {
  const { items } = await vendor.api.get('/orders');
  await vendor.api.post('/orders/seen', {
    items: items.map(({ id, arrivedAt }: Record<string, string>) => ({
      id,
      arrivedAt,
    })),
  });
}
