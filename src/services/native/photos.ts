import { Image, Platform } from 'react-native';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import type { LocalPhoto, Photos } from '../types';

export const PHOTO_QUALITY = 0.7;
const MAX_EDGE_PIXELS = 1600;
const IOS_PICKER_DISMISSAL_MS = 500;

function convertAsset({ uri, fileName, type }: Asset): LocalPhoto {
  if (!uri) {
    throw new Error(`Picked asset fileName=${fileName} has no uri`);
  }
  // `type` is only a hint. The server detects the format from the content.
  return {
    uri,
    fileName: fileName ?? 'photo.jpg',
    mimeType: !type || type === 'image/jpg' ? 'image/jpeg' : type,
  };
}

async function pickFromLibrary(selectionLimit: number): Promise<LocalPhoto[]> {
  // The library treats a limit of 0 as unlimited.
  if (selectionLimit < 1) {
    return [];
  }
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit,
    maxWidth: MAX_EDGE_PIXELS,
    maxHeight: MAX_EDGE_PIXELS,
    quality: PHOTO_QUALITY,
    assetRepresentationMode: 'compatible',
  });
  if (response.errorCode) {
    throw new Error(
      `launchImageLibrary failed with errorCode=${response.errorCode}: ${response.errorMessage}`,
    );
  }
  // iOS returns the photos while the picker is still closing. A sheet that is
  // dismissed during that transition stays presented and blocks every touch.
  if (Platform.OS === 'ios' && response.assets?.length) {
    await new Promise<void>(resolve =>
      setTimeout(resolve, IOS_PICKER_DISMISSAL_MS),
    );
  }
  // Android's fallback document picker ignores the limit.
  return (response.assets ?? []).slice(0, selectionLimit).map(convertAsset);
}

async function appendToForm(
  form: FormData,
  fieldName: string,
  { uri, fileName, mimeType }: LocalPhoto,
): Promise<void> {
  // The system can purge a draft's photo from the cache directory. The upload
  // would then fail with an error indistinguishable from being offline.
  await Image.getSize(uri);
  form.append(fieldName, { uri, name: fileName, type: mimeType });
}

export const photos: Photos = { pickFromLibrary, appendToForm };
