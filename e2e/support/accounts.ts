import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import type { DevApi } from './api';
import { getButton } from './controls';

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

export async function submitCredentials(
  page: Page,
  email: string,
  password: string,
): Promise<void> {
  await page.getByLabel('Business email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}
