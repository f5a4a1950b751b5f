import { QueryObserver } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { startTestApi } from '@testing/testApi';
import { callApi } from './client';
import { getConnectionStatus, useConnectionStore } from './connectionStatus';
import { queryClient } from './queryClient';

/** Returns the function that stops observing. */
function observeCities() {
  return new QueryObserver(queryClient, {
    queryKey: ['cities'],
    queryFn: () => callApi('get', '/cities'),
  }).subscribe(() => {});
}

let stopObserving;

beforeEach(async () => {
  jest.useFakeTimers();
  await startTestApi();
  fakeApi.reject('get', '/cities', 503);
});

afterEach(() => {
  stopObserving();
  jest.useRealTimers();
});

it.each([
  ['returns 503', () => ({ status: 503 })],
  ['times out', () => Promise.reject(new AxiosError('timeout', 'ETIMEDOUT'))],
])('stays connected while only one endpoint %s', async (_, resolve) => {
  fakeApi.respondRaw('get', '/cities', resolve);
  const statuses = new Set();
  const unsubscribe = useConnectionStore.subscribe(() =>
    statuses.add(getConnectionStatus()),
  );

  stopObserving = observeCities();
  await jest.advanceTimersByTimeAsync(20_000);
  unsubscribe();

  expect([...statuses]).toEqual(['connected']);
});

it('goes offline when no endpoint responds', async () => {
  fakeApi.setReachable(false);

  stopObserving = observeCities();
  await jest.advanceTimersByTimeAsync(0);

  expect(getConnectionStatus()).toBe('offline');
});

describe('while every endpoint that needs the database returns 503', () => {
  beforeEach(async () => {
    fakeApi.reject('get', '/me', 503);
    stopObserving = observeCities();
    await jest.advanceTimersByTimeAsync(6000);
  });

  it('stays offline', () => {
    expect(getConnectionStatus()).toBe('offline');
  });

  it('reconnects within 5 seconds of the end of the outage', async () => {
    fakeApi.respond('get', '/me', createVendor());

    await jest.advanceTimersByTimeAsync(5000);

    expect(getConnectionStatus()).toBe('connected');
  });

  it('refetches a failed query when another request is answered', async () => {
    fakeApi.respond('get', '/cities', { items: [] });

    await callApi('get', '/clock');
    await jest.advanceTimersByTimeAsync(0);

    expect(queryClient.getQueryData(['cities'])).toEqual({ items: [] });
  });
});
