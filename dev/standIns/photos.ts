import type { LocalPhoto, Photos } from '@services/types';

// Photos are data URLs so that a draft survives a reload. This size keeps ten
// of them within the localStorage quota.
const MAX_EDGE_PIXELS = 1024;

export function encodePhoto(
  canvas: HTMLCanvasElement,
  fileName: string,
): LocalPhoto {
  const mimeType = 'image/jpeg';
  return { uri: canvas.toDataURL(mimeType, 0.8), fileName, mimeType };
}

function resizePhoto(bitmap: ImageBitmap, fileName: string): LocalPhoto {
  const longEdge = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MAX_EDGE_PIXELS / longEdge);
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width * scale;
  canvas.height = bitmap.height * scale;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return encodePhoto(canvas, fileName);
}

/** A file that the browser cannot decode is passed on for the server to judge. */
function readPhoto(file: File): Promise<LocalPhoto> {
  return createImageBitmap(file).then(
    bitmap => resizePhoto(bitmap, file.name),
    () => ({
      uri: URL.createObjectURL(file),
      fileName: file.name,
      mimeType: file.type,
    }),
  );
}

function chooseFiles(allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = allowsMultiple;
  input.hidden = true;
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

export const photos: Photos = {
  async pickFromLibrary(selectionLimit) {
    const files = await chooseFiles(selectionLimit > 1);
    return Promise.all(files.slice(0, selectionLimit).map(readPhoto));
  },
  async appendToForm(form, fieldName, photo) {
    const response = await fetch(photo.uri);
    form.append(fieldName, await response.blob(), photo.fileName);
  },
};
