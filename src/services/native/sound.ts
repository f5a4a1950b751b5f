import { Platform } from 'react-native';
import SoundPlayer from 'react-native-sound';
import type { Sound } from '../types';
import { isAppInForeground } from '@utils/appState';
import { CHIME_FILE_NAME } from './chime';

function loadChime(): Promise<SoundPlayer> {
  // Both categories play in silent mode, over any music.
  const category = Platform.OS === 'android' ? 'Alarm' : 'Playback';
  SoundPlayer.setCategory(category, true);

  return new Promise((resolve, reject) => {
    const player = new SoundPlayer(
      CHIME_FILE_NAME,
      // iOS parses the path as a URL, and a bundle path can contain spaces.
      encodeURI(SoundPlayer.MAIN_BUNDLE),
      error => (error ? reject(error) : resolve(player)),
    );
  });
}

export function createSound(): Sound {
  let chime: Promise<SoundPlayer> | null = null;

  return {
    playChime() {
      // In the background, the notification plays the chime.
      if (!isAppInForeground()) {
        return;
      }
      chime ??= loadChime();
      chime.then(
        player => player.play(),
        (error: unknown) => {
          chime = null;
          console.warn(`Failed to load ${CHIME_FILE_NAME}`, error);
        },
      );
    },
  };
}
