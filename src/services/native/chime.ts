/** The file in the iOS bundle and in Android's `res/raw`. */
export const CHIME_FILE_NAME = 'chime.wav';
