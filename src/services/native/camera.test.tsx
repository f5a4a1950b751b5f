import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { setAppState } from './__fixtures__/device';
import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'CameraPreview',
  CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
  VisionCamera: { requestCameraPermission: jest.fn() },
  usePhotoOutput: jest.fn(() => ({
    capturePhotoToFile: async () => ({ filePath: '/cache/a.jpg' }),
  })),
}));

function renderCamera() {
  const ref = createRef();
  setAppState('active');
  render(<camera.CameraView ref={ref} onError={jest.fn()} />);
  return ref;
}

it('returns a captured photo with a file URI', async () => {
  const ref = renderCamera();

  expect(await ref.current.capturePhoto()).toEqual({
    uri: 'file:///cache/a.jpg',
    fileName: 'a.jpg',
    mimeType: 'image/jpeg',
  });
});

it.each([
  ['inactive', true],
  ['background', false],
])('in app state %s has isActive=%s', (appState, expected) => {
  renderCamera();

  act(() => setAppState(appState));

  expect(screen.root.props.isActive).toBe(expected);
});

it('keeps the same resolution object across renders', () => {
  renderCamera();

  act(() => setAppState('background'));

  const [[previous], [latest]] = usePhotoOutput.mock.calls.slice(-2);
  expect(latest.targetResolution).toBe(previous.targetResolution);
});

it.each([
  ['not-determined', true, 'granted'],
  ['not-determined', false, 'denied'],
  ['authorized', false, 'granted'],
  ['denied', true, 'denied'],
  ['restricted', true, 'denied'],
])(
  'maps status=%s and prompt result=%s to %s',
  async (status, result, expected) => {
    VisionCamera.cameraPermissionStatus = status;
    VisionCamera.requestCameraPermission.mockResolvedValue(result);

    expect(await camera.requestPermission()).toBe(expected);
  },
);
