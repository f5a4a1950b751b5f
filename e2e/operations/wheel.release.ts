import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from '@playwright/test';

import { SERVER_DIRECTORY } from '../../dev/scripts/environment';
import { ApiClient } from '../support/api';
import type { TestVendor } from '../support/api';
import { createListing, placeOrder } from '../support/factories';
import { approveReview } from '../support/reviews';
import { test } from './support/installation';
import type { Installation } from './support/installation';
import { VendorClient } from './support/vendorClient';

const EMAIL = 'chef@example.com';
const WINDOW_MS = 20 * 60_000;
const FLASK = 'flask --app nowtleft.wsgi';

async function signUp(installation: Installation): Promise<TestVendor> {
  const publicApi = new ApiClient(installation.apiUrl);
  const findCode = () =>
    installation.receivedMail.match(/Subject: (\d{6})/)?.[1];
  await publicApi.post('/auth/code', { email: EMAIL });
  await expect.poll(findCode).toBeDefined();
  const { token, vendor } = await publicApi.post('/auth/signup', {
    email: EMAIL,
    code: findCode(),
  });
  const headers = { Authorization: `Bearer ${token}` };
  return { ...vendor, token, api: new ApiClient(installation.apiUrl, headers) };
}

async function submitVerification(vendor: TestVendor): Promise<void> {
  const photo = await fs.readFile(
    path.join(SERVER_DIRECTORY, 'nowtleft/static/icon.png'),
  );
  const form = new FormData();
  Object.entries({
    businessName: 'Dill & Bay',
    address: '3 Call Lane',
    postcode: 'LS1 6DE',
    city: 'Leeds',
    phone: '0113 496 0000',
    cuisine: 'Nordic',
    hygieneRating: '5',
    hygieneRegisterId: '1234567',
  }).forEach(([name, value]) => form.append(name, value));
  for (let count = 0; count < 3; count++) {
    form.append('photos', new Blob([photo]), 'kitchen.png');
  }
  await vendor.api.post('/verification', form);
}

async function setUpPayouts(vendor: TestVendor): Promise<void> {
  const { url } = await vendor.api.post('/payouts/onboarding-link');
  const body = new URLSearchParams({
    accountHolder: 'Dill & Bay',
    sortCode: '123456',
    accountNumber: '12345678',
  });
  const returnPage = await fetch(url, { method: 'POST', body });
  expect(await returnPage.text()).toContain('Details sent');
  expect(await vendor.api.get('/me')).toMatchObject({ payoutStatus: 'active' });
}

/** A window cannot cross midnight, so late at night this waits for the next day. */
async function waitForWindowEnd(vendor: TestVendor): Promise<string> {
  const { latestWindowEnd, dayEnd } = await vendor.api.get('/clock');
  if (Date.now() + WINDOW_MS >= Date.parse(latestWindowEnd)) {
    test.setTimeout(test.info().timeout + 2 * WINDOW_MS);
    await sleep(Date.parse(dayEnd) - Date.now() + 1000);
  }
  return new Date(Date.now() + WINDOW_MS).toISOString();
}

async function downloadPhotos(vendor: TestVendor): Promise<Buffer[]> {
  const { items } = await vendor.api.get('/verification/photos');
  return Promise.all(
    items.map(async ({ url }: { url: string }) => {
      const response = await fetch(url);
      expect(response.headers.get('Content-Type')).toBe('image/jpeg');
      return Buffer.from(await response.arrayBuffer());
    }),
  );
}

test('the installed wheel runs the core job, and a backup restores it', async ({
  installation,
}) => {
  await test.step('the wheel holds no development code', async () => {
    const listing = await installation.run(
      `python -m zipfile -l ${installation.wheelPath}`,
    );
    const topDirectories = new Set(listing.match(/^[a-z_]+(?=\/)/gm));
    expect(topDirectories).toEqual(new Set(['nowtleft']));
  });

  await test.step('the installed versions are the locked ones', async () => {
    const lockFile = await fs.readFile(
      path.join(SERVER_DIRECTORY, 'poetry.lock'),
      'utf8',
    );
    const lockedPackages = [
      ...lockFile.matchAll(/^name = "(.+)"\nversion = "(.+)"$/gm),
    ].map(([, name, version]) => `${name}==${version}`);
    const output = await installation.run('pip freeze --exclude nowtleft');
    const installedPackages = output
      .trim()
      .toLowerCase()
      .replace(/[._](?=.*==)/g, '-')
      .split('\n');
    expect(lockedPackages).toEqual(expect.arrayContaining(installedPackages));
  });

  const platformApi =
    await test.step('migrate, create a key and start', async () => {
      await installation.useEmptyStorage('original');
      await installation.run(`${FLASK} db upgrade`);
      const output = await installation.run(
        `${FLASK} platform-keys create Release --scope customer --scope reviewer`,
      );
      await installation.start();
      expect((await fetch(`${installation.apiUrl}/static/theme.css`)).ok).toBe(
        true,
      );
      return new ApiClient(installation.apiUrl, {
        'X-API-Key': output.match(/secret: (.+)/)![1],
      });
    });

  const vendor = await test.step('sign up by emailed code', () =>
    signUp(installation));
  await test.step('verify and approve', async () => {
    await submitVerification(vendor);
    await approveReview(platformApi, EMAIL);
  });
  await test.step('set up payouts', () => setUpPayouts(vendor));

  const listing = await createListing(vendor, {
    windowEnd: await waitForWindowEnd(vendor),
  });
  const orderPath = await test.step('order and hand over', async () => {
    const client = new VendorClient(installation.apiUrl, vendor.token);
    try {
      const { id } = await placeOrder(platformApi, listing);
      await expect
        .poll(() => vendor.api.get(`/orders/${id}`))
        .toMatchObject({ status: 'collected', vendorNetPence: 405 });
      return `/orders/${id}`;
    } finally {
      client.stop();
    }
  });

  await test.step('back up, and restore into empty storage', async () => {
    const readState = () =>
      Promise.all([vendor.api.get(orderPath), downloadPhotos(vendor)]);
    const originalState = await readState();
    await installation.run(`
      pg_dump --format=custom --file=nowtleft.dump "$DATABASE_URL"
      tar -cf photos.tar -C "$PHOTO_STORAGE_URL" .`);
    await installation.stop();
    await installation.useEmptyStorage('restored');
    await installation.run(`
      pg_restore --no-owner --single-transaction --dbname="$DATABASE_URL" nowtleft.dump
      tar -xf photos.tar -C "$PHOTO_STORAGE_URL"
      ${FLASK} db upgrade`);
    await installation.start();

    expect(await readState()).toEqual(originalState);
    expect(await placeOrder(platformApi, listing)).toMatchObject({
      status: 'placed',
    });
  });
});
