import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { getButton } from './controls';

const BUSINESS_DETAILS = {
  'Business name': "Grön Kafé & O'Neill’s",
  Cuisine: 'Swedish',
  'Phone number': '+44 (0)113 496 0000',
  'Trading address': '12 Kirkgate',
  Postcode: 'ls16de',
};

export async function completeBusinessStep(
  page: Page,
  overrides: Partial<typeof BUSINESS_DETAILS> = {},
): Promise<void> {
  await page.getByRole('radio', { name: 'Leeds' }).click();
  for (const [label, value] of Object.entries({
    ...BUSINESS_DETAILS,
    ...overrides,
  })) {
    await page.getByLabel(label).fill(value);
  }
  await getButton(page, 'Continue').click();
}

export async function completeHygieneStep(
  page: Page,
  registerId = '1234567',
): Promise<void> {
  await page.getByRole('radio', { name: '5, Very good' }).click();
  await page.getByLabel('Register ID').fill(registerId);
  await getButton(page, 'Continue').click();
}

export async function openCamera(page: Page): Promise<void> {
  await getButton(page, 'Add photos').click();
  await getButton(page, 'Take a photo').click();
}

export async function takePhotos(
  page: Page,
  photoCount: number,
): Promise<void> {
  await openCamera(page);
  for (let index = 0; index < photoCount; index++) {
    await getButton(page, 'Capture').click();
  }
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function submitApplication(page: Page): Promise<void> {
  await completeBusinessStep(page);
  await completeHygieneStep(page);
  await takePhotos(page, 3);
  await getButton(page, 'Send for review').click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
}
