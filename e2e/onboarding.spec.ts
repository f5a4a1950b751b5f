import { enterEmailCode, requestEmailCode, signUp } from './support/accounts';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { submitBankDetails } from './support/money';
import {
  completeBusinessStep,
  completeHygieneStep,
  openCamera,
  submitApplication,
  takePhotos,
} from './support/onboarding';
import { approveReview, findReview, rejectReview } from './support/reviews';

test('acceptance check 1: a new vendor is pending and cannot list', async ({
  phone,
  devApi,
}) => {
  const page = await phone.open();
  await signUp(page, devApi);

  await submitApplication(page);

  await expect(page.getByText('usually takes one working day')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'New listing').click();
  await expect(
    page.getByRole('heading', { name: 'Your kitchen is in review' }),
  ).toBeVisible();
  await expect(getButton(page, /^Post/)).toBeHidden();
});

test('a new address reaches a first listing after a rejection', async ({
  phone,
  devApi,
  platformApi,
  publicApi,
}) => {
  test.slow();
  const page = await phone.open();
  const email = await signUp(page, devApi);
  await submitApplication(page);

  await test.step('resubmit after a rejection', async () => {
    await rejectReview(platformApi, email, 'We need to see the fridge.');
    await expect(page.getByText('We need to see the fridge.')).toBeVisible();
    await getButton(page, 'Resubmit').click();
    await expect(page.getByLabel('Postcode')).toHaveValue('LS1 6DE');
    await getButton(page, 'Continue').click();
    await expect(page.getByLabel('Register ID')).toHaveValue('1234567');
    await getButton(page, 'Continue').click();
    await getButton(page, 'Remove photo 1').click();
    await takePhotos(page, 2);
    await getButton(page, 'Send for review').click();
    await expect(page.getByText('While you wait')).toBeVisible();
    expect((await findReview(platformApi, email)).photos).toHaveLength(4);
  });

  await test.step('set up payouts after approval', async () => {
    await approveReview(platformApi, email);
    await getButton(page, 'Set up payouts').click();
    await getButton(page, 'Add bank details').click();
    await submitBankDetails(page.frameLocator('iframe'));
    await expect(page.getByText('Payouts are set up')).toBeVisible();
    await getButton(page, 'Done').click();
  });

  await test.step('list a new dish', async () => {
    await getButton(page, 'List your first meal').click();
    await getButton(page, /Add a dish/).click();
    await page.getByLabel('Name', { exact: true }).fill('Cardamom bun');
    await page.getByLabel('Menu price').fill('4');
    await page.getByRole('radio', { name: 'Pastry' }).click();
    await page.getByRole('checkbox', { name: 'Gluten', exact: true }).click();
    await getButton(page, 'Save dish').click();
    await getButton(page, /^Post/).click();
  });

  await expect
    .poll(
      async () =>
        (
          await publicApi.get(
            '/marketplace/listings?lat=53.7967&lng=-1.5475&limit=100',
          )
        ).items,
    )
    .toContainEqual(
      expect.objectContaining({
        pricePence: 200,
        dish: expect.objectContaining({ name: 'Cardamom bun' }),
      }),
    );
});

test("shows the server's postcode rule on the first step", async ({
  phone,
  devApi,
}) => {
  const page = await phone.open();
  await signUp(page, devApi);

  await completeBusinessStep(page, { Postcode: 'M1 1AE' });

  await expect(page.getByText(/only in Leeds and Hull/)).toBeVisible();
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
});

test('submits a draft that was started before a restart', async ({
  phone,
  devApi,
  platformApi,
}) => {
  const page = await phone.open();
  const email = await signUp(page, devApi);
  await completeBusinessStep(page);
  await completeHygieneStep(page);
  await takePhotos(page, 3);

  await phone.restart();
  await getButton(page, 'Send for review').click();

  await expect(page.getByText('While you wait')).toBeVisible();
  expect(await findReview(platformApi, email)).toMatchObject({
    businessName: "Grön Kafé & O'Neill’s",
    phone: '+441134960000',
    postcode: 'LS1 6DE',
    hygieneRating: 5,
    photos: { length: 3 },
  });
});

test('opens the library when the camera is denied', async ({
  phone,
  devApi,
}) => {
  await phone.updateSettings({ permissionPromptAnswer: 'denied' });
  const page = await phone.open();
  await signUp(page, devApi);
  await completeBusinessStep(page);
  await completeHygieneStep(page);
  const photo = {
    name: 'kitchen.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  };
  const fileChooser = page.waitForEvent('filechooser');

  await openCamera(page);
  await (await fileChooser).setFiles([photo, photo, photo]);

  await getButton(page, 'Send for review').click();
  await expect(page.getByText('While you wait')).toBeVisible();
});

test('signs in with an emailed code', async ({ phone, devApi, vendor }) => {
  const page = await phone.open();
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Email me a code instead').click();
  await requestEmailCode(page, vendor.email);

  await enterEmailCode(page, devApi, vendor.email);

  await expect(
    page.getByRole('tab', { name: 'Orders', selected: true }),
  ).toBeVisible();
});

test('resets a forgotten password', async ({
  phone,
  devApi,
  publicApi,
  vendor,
}) => {
  const credentials = { email: vendor.email, password: 'a new password' };
  const page = await phone.open();
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgotten your password?').click();
  await requestEmailCode(page, vendor.email);
  await enterEmailCode(page, devApi, vendor.email);
  await page.getByLabel('New password').fill(credentials.password);

  await getButton(page, 'Save password').click();

  await expect(page.getByRole('tab', { name: 'Orders' })).toBeVisible();
  expect(
    (await publicApi.request('POST', '/auth/login', credentials)).status,
  ).toBe(200);
});
