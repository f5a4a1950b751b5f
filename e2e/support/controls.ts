import type { Locator, Page } from '@playwright/test';

export function getButton(
  parent: Page | Locator,
  name: string | RegExp,
): Locator {
  return parent.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Opens More, then presses the row that starts with each of `titles` in turn. */
export async function openSettings(
  page: Page,
  ...titles: string[]
): Promise<void> {
  await openTab(page, 'More');
  for (const title of titles) {
    await getButton(page, new RegExp(`^${title}`)).click();
  }
}
