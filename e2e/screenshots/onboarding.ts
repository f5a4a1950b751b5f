import { signUp } from '../support/accounts';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  completeBusinessStep,
  completeHygieneStep,
  openCamera,
  submitApplication,
  takePhotos,
} from '../support/onboarding';
import { approveReview, rejectReview } from '../support/reviews';

test('details and hygiene', async ({ phone, devApi, capture }) => {
  const page = await phone.open();
  await signUp(page, devApi);
  await capture('onboarding-details');

  await completeBusinessStep(page, {
    Postcode: 'M1 1AE',
    'Phone number': '123',
  });
  await expect(page.getByText(/only in Leeds and Hull/)).toBeVisible();
  await capture('onboarding-details-invalid');

  await completeBusinessStep(page);
  await getButton(page, "We're not rated yet").click();
  await capture('onboarding-unrated');

  await getButton(page, 'Enter a rating').click();
  await completeHygieneStep(page, 'LS-88');
  await capture('onboarding-hygiene-invalid');
});

test('photos', async ({ phone, devApi, capture }) => {
  const page = await phone.open();
  await signUp(page, devApi);
  await completeBusinessStep(page);
  await completeHygieneStep(page);
  await capture('onboarding-photos-empty');

  await takePhotos(page, 3);
  await openCamera(page);
  await getButton(page, 'Capture').click();
  await capture('onboarding-camera');

  await getButton(page, 'Done').click();
  const stopFailing = await phone.failRequests('POST', '/verification');
  const releaseRequests = await phone.holdRequests('POST', '/verification');
  await getButton(page, 'Send for review').click();
  await capture('onboarding-photos-uploading');

  await releaseRequests();
  await expect(page.getByText('Not sent.')).toBeVisible();
  await capture('onboarding-photos-failed');

  await stopFailing();
  await phone.updateSettings({ cameraPermission: 'denied' });
  const fileChooser = page.waitForEvent('filechooser');
  await openCamera(page);
  await capture('onboarding-camera-denied');

  await (
    await fileChooser
  ).setFiles({
    name: 'menu.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await getButton(page, 'Try again').click();
  await expect(page.getByText("Can't use")).toBeVisible();
  await capture('onboarding-photos-invalid');
});

test('status', async ({ phone, devApi, platformApi, capture }) => {
  const page = await phone.open();
  const email = await signUp(page, devApi);
  await submitApplication(page);
  await capture('verification-pending');

  await rejectReview(
    platformApi,
    email,
    "The photos are too dark to see the worktops, and we can't see your fridge.",
  );
  await getButton(page, 'Resubmit').waitFor();
  await capture('verification-rejected');

  await getButton(page, 'Resubmit').click();
  await getButton(page, 'Continue').click();
  await page.getByText('Step 2 of 3').waitFor();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Remove photo 3').waitFor();
  await capture('onboarding-resubmit');

  await getButton(page, 'Send for review').click();
  await page.getByText('While you wait').waitFor();
  await approveReview(platformApi, email);
  await page.getByText("You're approved").waitFor();
  await capture('verification-approved');
});
