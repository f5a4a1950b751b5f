import type { Page } from '@playwright/test';

import type { components } from '@api/schema';

import type { TestVendor } from './api';
import { openTab } from './controls';

export function createLiveSession(
  vendor: TestVendor,
  listings: { id: string }[],
): Promise<components['schemas']['LiveSession']> {
  return vendor.api.post('/live', { listingIds: listings.map(({ id }) => id) });
}

export async function openLiveModeScreen(page: Page): Promise<void> {
  await openTab(page, 'Listings');
  await page.getByRole('button', { name: 'Live mode' }).click();
}
