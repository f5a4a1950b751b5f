import { createStorage } from './storage';

// Under Jest, MMKV substitutes its own in-memory implementation.
jest.mock('react-native-nitro-modules', () => ({}));

it('returns a stored value', () => {
  const storage = createStorage();

  storage.setItem('queue', '[]');

  expect(storage.getItem('queue')).toBe('[]');
});

it('returns null for a removed key', () => {
  const storage = createStorage();
  storage.setItem('queue', '[]');

  storage.removeItem('queue');

  expect(storage.getItem('queue')).toBeNull();
});
