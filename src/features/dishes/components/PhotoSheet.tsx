import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useRef, useState } from 'react';
import { makeStyles } from '@app/theme';
import { Banner, Button, Sheet, showErrorToast } from '@components/ui';
import { useServices } from '@services/ServicesContext';
import type { CameraViewHandle, LocalPhoto } from '@services/types';

type CameraState = 'closed' | 'open' | 'denied' | 'unavailable';

const CAMERA_MESSAGES: Partial<Record<CameraState, string>> = {
  denied:
    "Nowtleft isn't allowed to use the camera. Choose a photo from your library, or allow it in Settings.",
  unavailable:
    "The camera isn't available. Choose a photo from your library instead.",
};

interface PhotoSheetProps {
  isVisible: boolean;
  hasPhoto: boolean;
  /** Receives null when the photo is removed. */
  onChange(photo: LocalPhoto | null): void;
  onClose(): void;
}

export function PhotoSheet({
  isVisible,
  hasPhoto,
  onChange,
  onClose,
}: PhotoSheetProps) {
  const styles = useStyles();
  const { camera, photos } = useServices();
  const cameraRef = useRef<CameraViewHandle>(null);
  const [cameraState, setCameraState] = useState<CameraState>('closed');
  const handleCameraError = useCallback(
    () => setCameraState('unavailable'),
    [],
  );
  const cameraMessage = CAMERA_MESSAGES[cameraState];

  function selectPhoto(photo: LocalPhoto | null): void {
    onChange(photo);
    onClose();
  }

  async function acquirePhoto(
    getPhoto: () => Promise<LocalPhoto | undefined>,
  ): Promise<void> {
    try {
      const photo = await getPhoto();
      if (photo) {
        selectPhoto(photo);
      }
    } catch {
      showErrorToast("We couldn't get that photo", 'Please try again.');
    }
  }

  function pickFromLibrary(): Promise<void> {
    return acquirePhoto(async () => (await photos.pickFromLibrary(1))[0]);
  }

  async function openCamera(): Promise<void> {
    if ((await camera.requestPermission()) === 'granted') {
      setCameraState('open');
    } else {
      setCameraState('denied');
      await pickFromLibrary();
    }
  }

  const footer = (
    <>
      {cameraState === 'closed' && (
        <Button label="Take a photo" icon={Camera} onPress={openCamera} />
      )}
      {cameraState === 'open' && (
        <Button
          label="Capture"
          icon={Camera}
          onPress={() =>
            acquirePhoto(async () => cameraRef.current?.capturePhoto())
          }
        />
      )}
      <Button
        label="Choose from library"
        icon={Images}
        variant={cameraMessage ? 'primary' : 'secondary'}
        onPress={pickFromLibrary}
      />
      {hasPhoto && cameraState !== 'open' && (
        <Button
          label="Remove photo"
          variant="dangerText"
          onPress={() => selectPhoto(null)}
        />
      )}
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title="Dish photo"
      subtitle="Customers see it beside your listing."
      footer={footer}
      onClose={onClose}
      onHidden={() => setCameraState('closed')}
    >
      {cameraState === 'open' && (
        <camera.CameraView
          ref={cameraRef}
          style={styles.viewfinder}
          onError={handleCameraError}
        />
      )}
      {cameraMessage && <Banner icon={CameraOff} message={cameraMessage} />}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  viewfinder: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInset,
  },
}));
