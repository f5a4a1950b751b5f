import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from '@playwright/test';

import { PROJECT_ROOT } from '../../dev/scripts/environment';
import { submitCredentials } from '../support/accounts';
import { getButton, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openListings, startListing } from '../support/listings';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');
const SUNDAY_EVENING = '2027-06-13T20:45:00+01:00';
const STRIP_PICTURES = [
  'seeded-orders.light',
  'seeded-new-listing.light',
  'seeded-listings.light',
  'seeded-sales.light',
  'seeded-order-detail.dark',
];
const STRIP_STYLE = `
  body { margin: 0 }
  main { display: flex; gap: 24px; width: max-content; padding: 28px; background: #dde6e1 }
  img { width: 360px; border-radius: 48px }`;

/** Writes `overview.png`, the README's picture. */
async function writeStrip(browser: Browser): Promise<void> {
  const images = await Promise.all(
    STRIP_PICTURES.map(async name => {
      const file = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      return `<img src="data:image/png;base64,${await readFile(
        file,
        'base64',
      )}">`;
    }),
  );
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(
    `<style>${STRIP_STYLE}</style><main>${images.join('')}</main>`,
  );
  await page
    .locator('main')
    .screenshot({ path: path.join(OUTPUT_DIRECTORY, 'overview.png') });
  await page.close();
}

test('the seeded kitchen', async ({
  stack,
  devApi,
  phone,
  browser,
  capture,
}) => {
  await devApi.setClock(SUNDAY_EVENING);
  await stack.runModule('dev.prepare_database', '--seed');
  const [login] = JSON.parse(
    await readFile(path.join(PROJECT_ROOT, 'dev', 'test-logins.json'), 'utf8'),
  );
  const page = await phone.open();
  await getButton(page, 'Sign in').click();
  await submitCredentials(page, login.email, login.password);
  await expect(getButton(page, 'Mark ready').first()).toBeVisible();
  await capture('seeded-orders');

  await page.getByText('Customer R').click();
  await expect(page.getByText('Pickup code')).toBeVisible();
  await capture('seeded-order-detail');

  await getButton(page, 'Back').click();
  await openListings(page);
  await expect(page.getByText('Live now')).toBeVisible();
  await capture('seeded-listings');

  await openTab(page, 'Sales');
  await expect(page.getByText('unsold').first()).toBeAttached();
  await capture('seeded-sales');

  await openTab(page, 'More');
  await capture('seeded-more');

  await startListing(page, 'Matcha custard buns');
  await getButton(page, /^Edit portions/).click();
  await getButton(page, '6').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('seeded-new-listing');

  await writeStrip(browser);
});
