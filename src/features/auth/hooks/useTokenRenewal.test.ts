import { renderHook } from '@testing-library/react-native';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { startTestApi } from '@testing/testApi';
import { HOUR_MS } from '@utils/time';
import { useTokenRenewal } from './useTokenRenewal';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [23, 'test-token'],
  [25, 'renewed-token'],
])('after %i hours the keychain holds %s', async (hours, expected) => {
  const { keychain } = await startTestApi();
  fakeApi.respond('post', '/auth/refresh', {
    token: 'renewed-token',
    vendor: createVendor(),
  });
  jest.setSystemTime(Date.now() + hours * HOUR_MS);

  renderHook(useTokenRenewal);
  await jest.advanceTimersByTimeAsync(0);

  expect(JSON.parse(await keychain.getSecret()).token).toBe(expected);
});
