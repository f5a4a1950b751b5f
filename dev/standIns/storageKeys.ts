export const KEYCHAIN_KEY = 'keychain';
export const STORAGE_KEY_PREFIX = 'storage:';
