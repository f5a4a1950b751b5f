import { Platform } from 'react-native';
import SoundPlayer from 'react-native-sound';
import { flushPromises, setAppState } from './__fixtures__/device';
import { createSound } from './sound';

jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), { setCategory: jest.fn(), MAIN_BUNDLE: '/My App' }),
);

const play = jest.fn();

function createPlayerFactory(loadError) {
  return (_name, _directory, onLoad) => {
    setImmediate(() => onLoad(loadError));
    return { play };
  };
}

async function playChime(sound) {
  sound.playChime();
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  setAppState('active');
  SoundPlayer.mockImplementation(createPlayerFactory(null));
});

it('loads the chime once and plays it on every call', async () => {
  const sound = createSound();

  await playChime(sound);
  await playChime(sound);

  expect(SoundPlayer.mock.calls).toEqual([
    ['chime.wav', '/My%20App', expect.any(Function)],
  ]);
  expect(play).toHaveBeenCalledTimes(2);
});

it.each([
  ['android', 'Alarm'],
  ['ios', 'Playback'],
])('on %s mixes with other audio in category %s', async (platform, name) => {
  Platform.OS = platform;

  await playChime(createSound());

  expect(SoundPlayer.setCategory).toHaveBeenCalledWith(name, true);
});

it('is silent in the background', async () => {
  setAppState('background');

  await playChime(createSound());

  expect(play).not.toHaveBeenCalled();
});

it('loads again after a failed load', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  SoundPlayer.mockImplementationOnce(createPlayerFactory({ code: -1 }));
  const sound = createSound();
  await playChime(sound);

  await playChime(sound);

  expect(play).toHaveBeenCalledTimes(1);
});
