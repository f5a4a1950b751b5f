import { Image, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const ASSET = { uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpg' };
const PHOTO = {
  uri: 'file:///a.jpg',
  fileName: 'a.jpg',
  mimeType: 'image/jpeg',
};

function pickWithResponse(response, selectionLimit = 3) {
  launchImageLibrary.mockReset().mockResolvedValue(response);
  return photos.pickFromLibrary(selectionLimit);
}

it('returns a picked photo with a standard MIME type', async () => {
  expect(await pickWithResponse({ assets: [ASSET] })).toEqual([PHOTO]);
});

it.each([
  ['ios', 500],
  ['android', 0],
])('on %s, allows the picker %i ms to close', async (platform, expectedMs) => {
  jest.useFakeTimers({ now: 0 });
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

  const resolvedAt = pickWithResponse({ assets: [ASSET] }).then(Date.now);
  await jest.advanceTimersByTimeAsync(1000);
  replacedPlatform.restore();
  jest.useRealTimers();

  expect(await resolvedAt).toBe(expectedMs);
});

it('asks for downscaled photos', async () => {
  await pickWithResponse({ assets: [] });

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1600, maxHeight: 1600, quality: 0.7 }),
  );
});

it('returns no photos when the user cancels', async () => {
  expect(await pickWithResponse({ didCancel: true })).toEqual([]);
});

it('drops photos beyond the limit', async () => {
  expect(await pickWithResponse({ assets: [ASSET, ASSET] }, 1)).toHaveLength(1);
});

it('does not open the picker when the limit is 0', async () => {
  await pickWithResponse({ assets: [ASSET] }, 0);

  expect(launchImageLibrary).not.toHaveBeenCalled();
});

it('rejects when the picker fails', async () => {
  await expect(pickWithResponse({ errorCode: 'others' })).rejects.toThrow(
    'errorCode=others',
  );
});

it('appends a file part to the form', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValueOnce({ width: 4, height: 3 });
  const form = { append: jest.fn() };

  await photos.appendToForm(form, 'photos', PHOTO);

  expect(form.append).toHaveBeenCalledWith('photos', {
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('rejects a photo whose file no longer exists', async () => {
  jest.spyOn(Image, 'getSize').mockRejectedValueOnce(new Error('ENOENT'));

  await expect(
    photos.appendToForm(new FormData(), 'photos', PHOTO),
  ).rejects.toThrow('ENOENT');
});
