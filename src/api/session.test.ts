import { completeSignIn } from '@features/auth/hooks/useSignIn';
import { setAppState } from '@testing/device';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { startTestApi, stopTestApi } from '@testing/testApi';
import { createConnectionError } from './errors';
import { queryClient } from './queryClient';
import { QUERY_CACHE_KEY } from './queryPersistence';
import { getServerNow } from './serverClock';
import { endSession, getSession, replaceToken } from './session';

const PERSIST_DELAY_MS = 1000;

let services;

async function restartOffline(nextServices = services) {
  stopTestApi();
  fakeApi.setReachable(false);
  await startTestApi({ services: nextServices, vendor: null });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2020-05-01T08:00:00Z') });
  services = await startTestApi();
  queryClient.setQueryData(['dishes'], ['Katsu curry']);
  await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);
});

afterEach(() => jest.useRealTimers());

it('restores the session and cache without a network', async () => {
  await restartOffline();

  expect(getSession().vendorId).toBe('vendor-1');
  expect(queryClient.getQueryData(['dishes'])).toEqual(['Katsu curry']);
});

it('restores a change made just before the app went to the background', async () => {
  queryClient.setQueryData(['dishes'], ['Pastry box']);
  setAppState('background');

  await restartOffline();

  expect(queryClient.getQueryData(['dishes'])).toEqual(['Pastry box']);
});

it('restores the server clock offset without a network', async () => {
  await restartOffline();

  expect(getServerNow()).toEqual(new Date('2027-01-10T20:00:01Z'));
});

it('restores data whose last refetch failed', async () => {
  await queryClient
    .query({
      queryKey: ['dishes'],
      queryFn: () => Promise.reject(createConnectionError()),
      staleTime: 0,
    })
    .catch(() => {});
  await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);

  await restartOffline();

  expect(queryClient.getQueryState(['dishes'])).toMatchObject({
    status: 'success',
    data: ['Katsu curry'],
  });
});

it('opens signed in when the stored cache is corrupt', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  services.storage.setItem(QUERY_CACHE_KEY, '{"clientState');

  await restartOffline();

  expect(getSession().vendorId).toBe('vendor-1');
});

it('restores the cache after an app update', async () => {
  await restartOffline({
    ...services,
    config: { ...services.config, appVersion: '1.1.0' },
  });

  expect(queryClient.getQueryData(['dishes'])).toEqual(['Katsu curry']);
});

it('discards a cache that was written for other API schemas', async () => {
  await restartOffline({
    ...services,
    config: { ...services.config, apiSchemaHash: 'changed' },
  });

  expect(queryClient.getQueryData(['dishes'])).toBeUndefined();
});

it("discards another vendor's cache", async () => {
  await services.keychain.clearSecret();
  await restartOffline();

  await completeSignIn({
    token: 'other-token',
    vendor: createVendor({ id: 'vendor-2' }),
  });

  expect(queryClient.getQueryData(['dishes'])).toBeUndefined();
});

it('opens signed out when the keychain entry is corrupt', async () => {
  await services.keychain.setSecret('not JSON');

  await restartOffline();

  expect(getSession()).toBeNull();
});

it('deletes the token and the stored cache on sign-out', async () => {
  queryClient.setQueryData(['dishes'], ['Pastry box']);

  await endSession();
  await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);

  expect(await services.keychain.getSecret()).toBeNull();
  expect(services.storage.getItem(QUERY_CACHE_KEY)).toBeNull();
});

it('ignores a renewed token that arrives after sign-out', async () => {
  await endSession();

  await replaceToken('renewed-token', 'vendor-1');

  expect(await services.keychain.getSecret()).toBeNull();
});
