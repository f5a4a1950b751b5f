import type {
  ForegroundService,
  KeepAwake,
  Keychain,
  KeyValueStorage,
  NetworkStatus,
  Sound,
} from '@services/types';

import { records } from './state';
import { KEYCHAIN_KEY, STORAGE_KEY_PREFIX } from './storageKeys';

export const storage: KeyValueStorage = {
  getItem: key => localStorage.getItem(STORAGE_KEY_PREFIX + key),
  setItem: (key, value) =>
    localStorage.setItem(STORAGE_KEY_PREFIX + key, value),
  removeItem: key => localStorage.removeItem(STORAGE_KEY_PREFIX + key),
};

export const keychain: Keychain = {
  getSecret: async () => localStorage.getItem(KEYCHAIN_KEY),
  setSecret: async secret => localStorage.setItem(KEYCHAIN_KEY, secret),
  clearSecret: async () => localStorage.removeItem(KEYCHAIN_KEY),
};

export const network: NetworkStatus = {
  subscribe(listener) {
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};

export const sound: Sound = {
  playChime() {
    // A phone plays the chime only in the foreground.
    if (document.visibilityState === 'visible') {
      records.chimeCount += 1;
    }
  },
};

export const keepAwake: KeepAwake = {
  activate() {
    records.isScreenKeptAwake = true;
  },
  deactivate() {
    records.isScreenKeptAwake = false;
  },
};

export const foregroundService: ForegroundService = {
  async start() {
    records.isForegroundServiceRunning = true;
  },
  async stop() {
    records.isForegroundServiceRunning = false;
  },
};
