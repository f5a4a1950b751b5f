import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import type { FrameLocator, Page } from '@playwright/test';

import type { ApiClient, DevApi } from './api';
import { getButton } from './listings';

const BUSINESS_DETAILS = {
  'Business name': "Grön Kafé & O'Neill’s",
  Cuisine: 'Swedish',
  'Phone number': '+44 (0)113 496 0000',
  'Trading address': '12 Kirkgate',
  Postcode: 'ls16de',
};

export function createEmailAddress(): string {
  return `chef-${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits for the newest email to `email` to be a code, and returns the code. */
export async function readEmailCode(
  devApi: DevApi,
  email: string,
): Promise<string> {
  const findCode = async () =>
    (await devApi.getMail(email))[0]?.subject.match(/\d{6}/)?.[0];
  await expect.poll(findCode).toBeDefined();
  return (await findCode())!;
}

/** Fills the code in as it is pasted, with a space in the middle. */
export async function enterEmailCode(
  page: Page,
  devApi: DevApi,
  email: string,
): Promise<void> {
  const code = await readEmailCode(devApi, email);
  await page
    .getByLabel('Six-digit code')
    .fill(`${code.slice(0, 3)} ${code.slice(3)}`);
}

export async function requestEmailCode(
  page: Page,
  email: string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Business email' }).fill(email);
  await getButton(page, 'Send my code').click();
}

/** Creates an account with no password from the Welcome screen, and returns its address. */
export async function signUp(
  page: Page,
  devApi: DevApi,
  email = createEmailAddress(),
): Promise<string> {
  await getButton(page, 'Create an account').click();
  await requestEmailCode(page, email);
  await enterEmailCode(page, devApi, email);
  await getButton(page, 'Create without a password').click();
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  return email;
}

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

/** Returns the reviewer's view of the application or change from `email`. */
export async function findReview(platformApi: ApiClient, email: string) {
  const { items } = await platformApi.get('/platform/verifications?limit=100');
  return items.find((review: { email: string }) => review.email === email);
}

export async function approveReview(
  platformApi: ApiClient,
  email: string,
): Promise<void> {
  const { vendorId } = await findReview(platformApi, email);
  await platformApi.post(`/platform/verifications/${vendorId}/approve`, {
    lat: 53.7967,
    lng: -1.5475,
  });
}

export async function rejectReview(
  platformApi: ApiClient,
  email: string,
  reason: string,
): Promise<void> {
  const { vendorId } = await findReview(platformApi, email);
  await platformApi.post(`/platform/verifications/${vendorId}/reject`, {
    reason,
  });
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

/** Opens More, then presses the row that starts with each of `titles` in turn. */
export async function openSettings(
  page: Page,
  ...titles: string[]
): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  for (const title of titles) {
    await getButton(page, new RegExp(`^${title}`)).click();
  }
}
