import fs from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import type { components } from '@api/schema';

import { ApiClient, DevApi } from './api';
import type { TestVendor } from './api';
import { captureScreen } from './capture';
import type { CaptureOptions } from './capture';
import { createListing, placeOrder } from './factories';
import type { TestOrder } from './orders';
import { collectPageErrors } from './pageErrors';
import { Phone } from './phone';
import { Stack } from './stack';

/** The business clock at the start of every test: Wednesday, 20:30 in London. */
export const START_TIME = '2027-06-09T20:30:00+01:00';

interface TestFixtures {
  devApi: DevApi;
  platformApi: ApiClient;
  publicApi: ApiClient;
  /** A new approved Leeds vendor with active payouts and no dishes. */
  vendor: TestVendor;
  /** 5 portions of a £9.00 katsu curry that `vendor` sells until 21:30. */
  listing: components['schemas']['Listing'];
  /** A new order of 1 portion of `listing`, for collection by Customer S. */
  order: TestOrder;
  /** The phone that owns `page`. The app starts on `phone.open()`. */
  phone: Phone;
  secondPhone: Phone;
  /** `page`, with the app open and signed in as `vendor`. */
  signedInPage: Page;
  capture(name: string, options?: CaptureOptions): Promise<void>;
  /** The test fails unless this is empty when it ends. */
  pageErrors: string[];
}

interface WorkerFixtures {
  /** The number of API processes. Set it for a file with `test.use`. */
  apiWorkerCount: number;
  stack: Stack;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  apiWorkerCount: [1, { scope: 'worker', option: true }],

  stack: [
    async ({ apiWorkerCount }, use) => {
      const stack = new Stack(apiWorkerCount);
      try {
        await stack.start();
        await use(stack);
      } finally {
        await stack.stop();
      }
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  devApi: [
    async ({ stack }, use, testInfo) => {
      const devApi = new DevApi(stack.apiUrl);
      await devApi.setClock(START_TIME);
      await use(devApi);
      const log = stack.drainLog();
      if (testInfo.status !== testInfo.expectedStatus) {
        const logPath = testInfo.outputPath('server.log');
        await fs.writeFile(logPath, log);
        await testInfo.attach('server.log', { path: logPath });
      }
    },
    { auto: true },
  ],

  platformApi: ({ stack }, use) =>
    use(new ApiClient(stack.apiUrl, { 'X-API-Key': 'dev-platform-key' })),

  publicApi: ({ stack }, use) => use(new ApiClient(stack.apiUrl)),

  vendor: async ({ devApi }, use) => use(await devApi.createVendor()),

  listing: async ({ vendor }, use) => use(await createListing(vendor)),

  order: async ({ platformApi, listing }, use) =>
    use(await placeOrder(platformApi, listing)),

  pageErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'Errors in the page').toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    context.on('page', page => collectPageErrors(page, pageErrors));
    await use(context);
  },

  phone: async ({ page, stack }, use) =>
    use(await Phone.create(page, stack.apiUrl)),

  secondPhone: async ({ browser, stack, pageErrors }, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    collectPageErrors(page, pageErrors);
    await use(await Phone.create(page, stack.apiUrl));
    await context.close();
  },

  signedInPage: async ({ phone, vendor }, use) => use(await phone.open(vendor)),

  capture: ({ page }, use) =>
    use((name, options) => captureScreen(page, name, options)),
});

export { expect };
