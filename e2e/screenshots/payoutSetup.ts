import { getButton, openSettings } from '../support/controls';
import { test } from '../support/fixtures';
import { setPayoutOutcome, submitBankDetails } from '../support/money';

test('first setup', async ({ phone, devApi, capture }) => {
  const vendor = await devApi.createVendor({ payoutStatus: 'none' });
  const page = await phone.open(vendor);
  const hostedPage = page.frameLocator('iframe');
  await openSettings(page, 'Account', 'Bank details');
  await capture('payout-setup');

  await setPayoutOutcome(devApi, vendor, 'outage');
  await getButton(page, 'Add bank details').click();
  await getButton(page, 'Try again').waitFor();
  await capture('payout-setup-outage');

  await setPayoutOutcome(devApi, vendor, 'paid');
  await getButton(page, 'Try again').click();
  await hostedPage.getByLabel('Sort code').waitFor();
  await capture('payout-setup-page');

  await getButton(page, 'Close').click();
  await getButton(page, 'Continue setup').waitFor();
  await capture('payout-setup-incomplete');

  await getButton(page, 'Continue setup').click();
  await hostedPage.getByLabel('Sort code').waitFor();
  await devApi.setClock('2027-06-09T21:00:00+01:00');
  await submitBankDetails(hostedPage);
  await hostedPage.getByRole('link', { name: 'Back to Nowtleft' }).click();
  await getButton(page, 'Open a new page').waitFor();
  await capture('payout-setup-expired');

  await getButton(page, 'Open a new page').click();
  await submitBankDetails(hostedPage);
  await page.getByText('Payouts are set up').waitFor();
  await capture('payout-setup-done');
});

test('changing bank details', async ({ signedInPage: page, capture }) => {
  await openSettings(page, 'Account', 'Bank details');
  await capture('bank-details');

  await getButton(page, 'Change bank details').click();
  await getButton(page, 'Email me a code instead').click();
  await page.getByLabel('Six-digit code').waitFor();
  await capture('bank-details-code');
});
