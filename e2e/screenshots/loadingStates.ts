import { randomUUID } from 'node:crypto';

import { getButton, openTab } from '../support/controls';
import { createListing } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { NEXT_MONDAY, runJobsAt, sellOrder } from '../support/money';

/** Each screen is opened from `tab` by pressing `buttons` in turn, and loads `path`. */
const SCREENS = {
  'order-history': {
    tab: 'Orders',
    buttons: [/^Earlier orders/],
    path: '/orders/history',
  },
  'past-listings': {
    tab: 'Listings',
    buttons: [/^Past listings/],
    path: '/listings/past',
  },
  'sales-past-weeks': {
    tab: 'Sales',
    buttons: [/^Earlier weeks/],
    path: '/sales/weeks',
  },
  'sales-past-week': {
    tab: 'Sales',
    buttons: [/^Earlier weeks/, /^7–13 Jun/],
    path: '/sales',
  },
  statement: {
    tab: 'Sales',
    buttons: [/^Payouts & statements/, /^7–13 Jun/],
    path: /^\/statements\/.+/,
  },
  'delete-account': {
    tab: 'More',
    buttons: [/^Account/, /^Delete account/],
    path: '/me/deletion',
  },
};

for (const [name, { tab, buttons, path }] of Object.entries(SCREENS)) {
  test(`${name} loading and error`, async ({
    phone,
    vendor,
    devApi,
    platformApi,
    capture,
  }) => {
    await sellOrder(platformApi, await createListing(vendor));
    await runJobsAt(devApi, NEXT_MONDAY);
    const page = await phone.open(vendor);
    await openTab(page, tab);
    for (const button of buttons.slice(0, -1)) {
      await getButton(page, button).click();
    }
    await phone.failRequests('GET', path);
    const releaseRequests = await phone.holdRequests('GET', path);
    await getButton(page, buttons.at(-1)).click();
    await capture(`${name}-loading`);

    await releaseRequests();
    await expect(
      page.getByRole('heading', { name: "We couldn't" }),
    ).toBeVisible();
    await capture(`${name}-error`);
  });
}

test('an order that is not cached', async ({
  signedInPage: page,
  phone,
  capture,
}) => {
  const orderId = randomUUID();
  await expect(page.getByText('Anything left today?')).toBeVisible();
  const stopFailing = await phone.failRequests('GET', `/orders/${orderId}`);
  const releaseRequests = await phone.holdRequests('GET', `/orders/${orderId}`);
  await phone.pressNotification({ kind: 'order', orderId });
  await capture('order-detail-loading');

  await releaseRequests();
  await expect(page.getByText("We couldn't load this order")).toBeVisible();
  await capture('order-detail-error');

  await phone.goOffline();
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture('order-detail-offline');

  await stopFailing();
  await phone.goOnline();
  await expect(page.getByText("We can't find that order")).toBeVisible();
  await capture('order-detail-missing');
});

test('recovery from a rendering error', async ({
  signedInPage: page,
  stack,
  pageErrors,
  capture,
}) => {
  await page.route(`${stack.apiUrl}/sales/dishes?*`, route =>
    route.fulfill({ json: { items: [{}] } }),
  );
  await openTab(page, 'Sales');
  await expect(page.getByText('Sorry, something broke')).toBeVisible();
  await capture('recovery');

  const expectedErrors = pageErrors.splice(0);
  expect(expectedErrors.join()).toContain('TypeError');
});
