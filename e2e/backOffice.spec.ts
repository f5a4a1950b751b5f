import type { TestVendor } from './support/api';
import { expect, test } from './support/fixtures';
import { setPayoutOutcome, submitBankDetails } from './support/money';

async function getOnboardingUrl(vendor: TestVendor): Promise<string> {
  return (await vendor.api.post('/payouts/onboarding-link')).url;
}

async function getPayoutStatus(vendor: TestVendor): Promise<string> {
  return (await vendor.api.get('/me')).payoutStatus;
}

test.describe('the payout stand-in', () => {
  test.use({
    vendor: async ({ devApi }, use) =>
      use(await devApi.createVendor({ payoutStatus: 'none' })),
  });

  test('activates the account when bank details are saved', async ({
    page,
    vendor,
  }) => {
    await page.goto(await getOnboardingUrl(vendor));

    await submitBankDetails(page);
    await page.waitForURL(/result=completed/);

    expect(await getPayoutStatus(vendor)).toBe('active');
  });

  test('leaves an abandoned account incomplete', async ({ page, vendor }) => {
    await page.goto(await getOnboardingUrl(vendor));

    await page.getByRole('link', { name: 'Finish later' }).click();

    await expect(page).toHaveURL(/result=cancelled/);
    expect(await getPayoutStatus(vendor)).toBe('incomplete');
  });

  test('returns from an old link with result=expired', async ({
    devApi,
    page,
    vendor,
  }) => {
    const url = await getOnboardingUrl(vendor);
    await devApi.setClock('2027-06-09T21:00:00+01:00');
    await page.goto(url);

    await page.getByRole('link', { name: 'Back to Nowtleft' }).click();

    await expect(page).toHaveURL(/result=expired/);
  });

  test('refuses a link during an outage', async ({ devApi, vendor }) => {
    await setPayoutOutcome(devApi, vendor, 'outage');

    await expect(getOnboardingUrl(vendor)).rejects.toThrow(
      'payout_provider_unavailable',
    );
  });
});

test.describe('the simulator', () => {
  test('approves a pending kitchen', async ({ devApi, page }) => {
    const vendor = await devApi.createVendor({ verificationStatus: 'pending' });
    await page.goto(`${devApi.url}/dev`);
    const panel = page.getByRole('region', { name: 'Reviewer' });
    const review = panel
      .getByRole('listitem')
      .filter({ hasText: vendor.email });

    await review.getByRole('button', { name: 'Approve' }).click();

    await expect(review).toBeHidden();
    expect((await vendor.api.get('/me')).verificationStatus).toBe('approved');
  });

  test('shows a code in the inbox', async ({ page, publicApi, vendor }) => {
    await page.goto(`${publicApi.url}/dev`);

    await publicApi.post('/auth/code', { email: vendor.email });

    const panel = page.getByRole('region', { name: 'Inbox' });
    await expect(
      panel.getByRole('listitem').filter({ hasText: vendor.email }),
    ).toContainText(/\d{6} is your Nowtleft code/);
  });
});
