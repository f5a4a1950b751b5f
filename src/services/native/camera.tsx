import { type ReactElement, useImperativeHandle } from 'react';
import { Linking } from 'react-native';
import {
  Camera as CameraPreview,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { Camera, CameraViewProps, PermissionStatus } from '../types';
import { useIsAppInForeground } from '@utils/appState';
import { PHOTO_QUALITY } from './photos';

function CameraView({ ref, style, onError }: CameraViewProps): ReactElement {
  const isActive = useIsAppInForeground();
  const photoOutput = usePhotoOutput({
    // A new object on each render would reconfigure the session in a loop.
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
    quality: PHOTO_QUALITY,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return {
          uri: `file://${filePath}`,
          fileName: filePath.slice(filePath.lastIndexOf('/') + 1),
          mimeType: 'image/jpeg',
        };
      },
    }),
    [photoOutput],
  );

  return (
    <CameraPreview
      style={style}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      // Android's default SurfaceView ignores rounded corners and transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onError={onError}
    />
  );
}

async function requestPermission(): Promise<PermissionStatus> {
  const status = VisionCamera.cameraPermissionStatus;
  const isGranted =
    status === 'not-determined'
      ? await VisionCamera.requestCameraPermission()
      : status === 'authorized';
  return isGranted ? 'granted' : 'denied';
}

export const camera: Camera = {
  requestPermission,
  openSettings: () => Linking.openSettings(),
  CameraView,
};
