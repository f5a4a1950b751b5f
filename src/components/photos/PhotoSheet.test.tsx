import { screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { createFakeServices } from '@testing/fakeServices';
import { renderWithProviders } from '@testing/renderWithProviders';
import { pressButton } from '@testing/userActions';
import { PhotoSheet } from './PhotoSheet';

const photo = {
  uri: 'file:///a.jpg',
  fileName: 'a.jpg',
  mimeType: 'image/jpeg',
};

function WorkingCamera({ ref }) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => photo }));
  return null;
}

function FailingCamera({ onError }) {
  useEffect(() => onError(new Error('No camera device')), [onError]);
  return null;
}

async function openCamera({
  permission = 'granted',
  CameraView = WorkingCamera,
  limit = 3,
}) {
  const handlers = { onAdd: jest.fn(), onClose: jest.fn() };
  const services = createFakeServices({
    camera: {
      requestPermission: async () => permission,
      openSettings: jest.fn(),
      CameraView,
    },
  });
  await renderWithProviders(
    <PhotoSheet
      isVisible
      title="Photos"
      subtitle=""
      limit={limit}
      {...handlers}
    />,
    { services },
  );
  await pressButton('Take a photo');
  return { services, ...handlers };
}

it.each([
  [1, 1],
  [3, 0],
])(
  'with limit=%i, a capture closes the sheet %i times',
  async (limit, closeCount) => {
    const { onAdd, onClose } = await openCamera({ limit });

    await pressButton('Capture');

    expect(onAdd).toHaveBeenCalledWith([photo]);
    expect(onClose).toHaveBeenCalledTimes(closeCount);
  },
);

it('opens the library when the camera is denied', async () => {
  const { services } = await openCamera({ permission: 'denied' });

  expect(services.photos.pickFromLibrary).toHaveBeenCalledWith(3);
});

it('links to the system settings when the camera is denied', async () => {
  const { services } = await openCamera({ permission: 'denied' });

  await pressButton('Settings');

  expect(services.camera.openSettings).toHaveBeenCalledTimes(1);
});

it('offers the library when the camera fails', async () => {
  await openCamera({ CameraView: FailingCamera });

  expect(screen.getByText(/camera isn't available/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose from library' }),
  ).toBeEnabled();
});
