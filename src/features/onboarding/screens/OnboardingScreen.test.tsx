import { act, screen, waitFor } from '@testing-library/react-native';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { createFakeServices } from '@testing/fakeServices';
import { fakeSocket } from '@testing/fakeSocket';
import { renderWithProviders } from '@testing/renderWithProviders';
import { stopTestApi } from '@testing/testApi';
import { fillInput, pressButton } from '@testing/userActions';
import { OnboardingScreen } from './OnboardingScreen';

const rejectedVendor = createVendor({
  verificationStatus: 'rejected',
  rejectionReason: 'The photos are too dark.',
});
const resubmittedVendor = createVendor({
  verificationStatus: 'pending',
  submittedAt: '2027-01-10T20:00:00Z',
});
const localPhoto = {
  uri: 'file:///new.jpg',
  fileName: 'new.jpg',
  mimeType: 'image/jpeg',
};

function renderOnboarding({
  vendor = rejectedVendor,
  services = createFakeServices(),
} = {}) {
  fakeApi.respond('get', '/cities', {
    items: [{ name: 'Leeds' }, { name: 'Hull' }],
    nextCursor: null,
  });
  fakeApi.respond('post', '/verification/check', ({ body }) => body);
  fakeApi.respond('get', '/verification/photos', {
    items: ['a', 'b', 'c'].map(id => ({
      id,
      url: `http://api.test/${id}.jpg`,
    })),
    nextCursor: null,
  });
  return renderWithProviders(OnboardingScreen, { vendor, services });
}

async function openPhotoStep() {
  const result = await renderOnboarding();
  await pressButton('Continue');
  await screen.findByText('Step 2 of 3');
  await pressButton('Continue');
  await screen.findByText('Step 3 of 3');
  return result;
}

async function addLocalPhoto(services) {
  services.photos.pickFromLibrary.mockResolvedValue([localPhoto]);
  await pressButton('Add photos');
  await pressButton('Choose from library');
}

it('names the empty fields of the first step only', async () => {
  await renderOnboarding({
    vendor: {
      ...rejectedVendor,
      city: null,
      postcode: null,
      hygieneRating: null,
    },
  });

  await pressButton('Continue');

  expect(screen.getByText('Choose your city.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your postcode.')).toBeOnTheScreen();
  expect(screen.queryByText('Choose your rating.')).toBeNull();
});

it('restores typed text after a restart', async () => {
  const { services } = await renderOnboarding();
  await fillInput('Cuisine', 'Thai');
  stopTestApi();

  await renderOnboarding({ services });

  expect(screen.getByLabelText('Cuisine')).toHaveDisplayValue('Thai');
});

it('discards a draft that predates a submission from another phone', async () => {
  const { services } = await renderOnboarding();
  await fillInput('Cuisine', 'Thai');
  stopTestApi();

  await renderOnboarding({ services, vendor: resubmittedVendor });

  expect(screen.getByLabelText('Cuisine')).toHaveDisplayValue('Japanese');
});

it('needs three photos', async () => {
  await openPhotoStep();
  await pressButton('Remove photo 1');

  await pressButton('Send for review');

  expect(screen.getByText('Add at least 3 photos.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/verification')).toEqual([]);
});

it('resubmits the kept and the added photos', async () => {
  fakeApi.respond('post', '/verification', resubmittedVendor);
  const { services, onNavigate } = await openPhotoStep();
  await pressButton('Remove photo 2');
  await addLocalPhoto(services);

  await pressButton('Send for review');

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  const { body } = fakeApi.getRequests('post', '/verification')[0];
  expect(body.getAll('keptPhotoIds')).toEqual(['a', 'c']);
  expect(body.getAll('photos')).toEqual(['file:///new.jpg']);
});

it('returns to the step whose field the server refused', async () => {
  fakeApi.reject('post', '/verification', 422, {
    fields: { hygieneRegisterId: ['Check this ID.'] },
  });
  await openPhotoStep();

  await pressButton('Send for review');

  expect(await screen.findByText('Check this ID.')).toBeOnTheScreen();
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

it('keeps the photos and offers a retry when the upload fails', async () => {
  const { services } = await openPhotoStep();
  await addLocalPhoto(services);
  fakeApi.setReachable(false);

  await pressButton('Send for review');

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeEnabled();
  expect(screen.getByText(/^4 photos added/)).toBeOnTheScreen();
});

it('marks a photo that the system has purged', async () => {
  const { services } = await openPhotoStep();
  await addLocalPhoto(services);
  jest
    .spyOn(services.photos, 'appendToForm')
    .mockRejectedValue(new Error('ENOENT'));

  await pressButton('Send for review');

  expect(await screen.findByText(/no longer on this phone/)).toBeOnTheScreen();
  expect(screen.getByText("Can't use")).toBeOnTheScreen();
});

it('opens the status when only the event confirms the submission', async () => {
  const { onNavigate } = await openPhotoStep();

  act(() => fakeSocket.emitFromServer('vendor:update', resubmittedVendor));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('VerificationStatus', undefined),
  );
});
