import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

/** Opens the simulator, and returns its customer panel once it has subscribed. */
export async function openCustomerPanel(
  page: Page,
  apiUrl: string,
  location: string,
): Promise<Locator> {
  await page.goto(`${apiUrl}/dev`);
  const panel = page.getByRole('region', { name: 'Nearby customer' });
  await expect(panel.getByRole('list')).toHaveAttribute('aria-busy', 'false');
  await panel.getByLabel('Location').selectOption({ label: location });
  await expect(panel.getByRole('list')).toHaveAttribute('aria-busy', 'false');
  return panel;
}

export function getListingItem(panel: Locator, dishName: string): Locator {
  return panel.getByRole('listitem').filter({ hasText: dishName });
}
