import { afterEach } from '@jest/globals';
import {
  focusManager,
  notifyManager,
  timeoutManager,
} from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';
import { httpClient } from '@api/client';
import { useConnectionStore } from '@api/connectionStatus';
import type { Clock } from '@api/endpoints/clock';
import type { Vendor } from '@api/endpoints/vendor';
import { startApi, stopApi } from '@api/lifecycle';
import { queryClient } from '@api/queryClient';
import { closeQueryCache } from '@api/queryPersistence';
import { clockQueryOptions } from '@api/serverClock';
import { useSessionStore } from '@api/session';
import { hideToast } from '@components/ui/toast';
import { completeSignIn } from '@features/auth/hooks/useSignIn';
import { createClock, createVendor } from './factories';
import { fakeApi, handleRequest } from './fakeApi';
import { createFakeServices } from './fakeServices';
import type { FakeServices } from './fakeServices';
import { fakeSocket } from './fakeSocket';

export interface TestApiOptions {
  services?: FakeServices;
  /** Null starts without signing in. */
  vendor?: Vendor | null;
  clock?: Clock;
}

httpClient.defaults.adapter = handleRequest;
// A pending throttled write of the cache must not keep the Jest worker running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) =>
    Object(setTimeout(callback, delayMs)).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});
// Queries notify their components from a timer, which can fire between a test's steps.
notifyManager.setNotifyFunction(notify => act(notify));
queryClient.setDefaultOptions({
  ...queryClient.getDefaultOptions(),
  queries: {
    ...queryClient.getDefaultOptions().queries,
    retry: false,
    gcTime: Infinity,
  },
});

/** Starts the real client, session and cache on fakes, without rendering. */
export async function startTestApi({
  services = createFakeServices(),
  vendor = createVendor(),
  clock = createClock(),
}: TestApiOptions = {}): Promise<FakeServices> {
  fakeApi.respond('get', '/clock', clock);
  await startApi(services);
  if (vendor) {
    fakeApi.respond('get', '/me', vendor);
    await completeSignIn({ token: 'test-token', vendor });
    await queryClient.query(clockQueryOptions);
  }
  return services;
}

/** Discards in-memory state as a process exit does. Services keep their data. */
export function stopTestApi(): void {
  cleanup();
  hideToast();
  stopApi();
  closeQueryCache();
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  focusManager.setFocused(undefined);
}

afterEach(() => {
  stopTestApi();
  fakeApi.reset();
  fakeSocket.reset();
});
