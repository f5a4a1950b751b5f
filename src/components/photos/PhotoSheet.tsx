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
    "Nowtleft isn't allowed to use the camera. Use your library, or allow it in Settings.",
  unavailable: "The camera isn't available. Choose from your library instead.",
};

interface PhotoSheetProps {
  isVisible: boolean;
  title: string;
  subtitle: string;
  /** How many more photos `onAdd` accepts. The camera stays open until then. */
  limit: number;
  onAdd(photos: LocalPhoto[]): void;
  /** Adds a "Remove photo" button. */
  onRemove?(): void;
  onClose(): void;
}

/** Takes photos with the camera, and falls back to the library without one. */
export function PhotoSheet({
  limit,
  onAdd,
  onRemove,
  onClose,
  ...sheetProps
}: PhotoSheetProps) {
  const styles = useStyles();
  const { camera, photos } = useServices();
  const cameraRef = useRef<CameraViewHandle>(null);
  const [cameraState, setCameraState] = useState<CameraState>('closed');
  const [isCapturing, setIsCapturing] = useState(false);
  const [hasCaptured, setHasCaptured] = useState(false);
  const handleCameraError = useCallback(
    () => setCameraState('unavailable'),
    [],
  );
  const cameraMessage = CAMERA_MESSAGES[cameraState];

  function showPhotoError(): void {
    showErrorToast("We couldn't get that photo", 'Please try again.');
  }

  async function pickFromLibrary(): Promise<void> {
    try {
      const pickedPhotos = await photos.pickFromLibrary(limit);
      if (pickedPhotos.length > 0) {
        onAdd(pickedPhotos);
        onClose();
      }
    } catch {
      showPhotoError();
    }
  }

  async function capturePhoto(): Promise<void> {
    setIsCapturing(true);
    const photo = await cameraRef.current?.capturePhoto().catch(showPhotoError);
    setIsCapturing(false);
    if (photo) {
      onAdd([photo]);
      if (limit > 1) {
        setHasCaptured(true);
      } else {
        onClose();
      }
    }
  }

  async function openCamera(): Promise<void> {
    if ((await camera.requestPermission()) === 'granted') {
      setCameraState('open');
    } else {
      setCameraState('denied');
      await pickFromLibrary();
    }
  }

  function resetState(): void {
    setCameraState('closed');
    setHasCaptured(false);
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
          loading={isCapturing || limit === 0}
          onPress={capturePhoto}
        />
      )}
      {cameraState === 'open' && hasCaptured ? (
        <Button label="Done" variant="secondary" onPress={onClose} />
      ) : (
        <Button
          label="Choose from library"
          icon={Images}
          variant={cameraMessage ? 'primary' : 'secondary'}
          onPress={pickFromLibrary}
        />
      )}
      {onRemove && cameraState !== 'open' && (
        <Button
          label="Remove photo"
          variant="dangerText"
          onPress={() => {
            onRemove();
            onClose();
          }}
        />
      )}
    </>
  );

  return (
    <Sheet
      {...sheetProps}
      footer={footer}
      onClose={onClose}
      onHidden={resetState}
    >
      {cameraState === 'open' && (
        <camera.CameraView
          ref={cameraRef}
          style={styles.viewfinder}
          onError={handleCameraError}
        />
      )}
      {cameraMessage && (
        <Banner
          icon={CameraOff}
          message={cameraMessage}
          action={
            cameraState === 'denied'
              ? { label: 'Settings', onPress: camera.openSettings }
              : undefined
          }
        />
      )}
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
