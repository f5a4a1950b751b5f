import { QueryObserver } from '@tanstack/react-query';
import { createVendor } from '@testing/factories';
import { fakeSocket } from '@testing/fakeSocket';
import { startTestApi } from '@testing/testApi';
import { getConnectionStatus } from './connectionStatus';
import { queryClient } from './queryClient';
import { endSession, getSession, replaceToken } from './session';
import { emitSocketEvent, subscribeToSocketEvent } from './socket';

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await startTestApi();
});

afterEach(() => jest.useRealTimers());

describe('connection status', () => {
  it('is connected during the first handshake', () => {
    expect(getConnectionStatus()).toBe('connected');
  });

  it('is reconnecting after a failed handshake', () => {
    fakeSocket.failHandshake();

    expect(getConnectionStatus()).toBe('reconnecting');
  });

  it('is connected once a later handshake succeeds', () => {
    fakeSocket.failHandshake();

    fakeSocket.acceptHandshake();

    expect(getConnectionStatus()).toBe('connected');
  });

  it('is offline without a network', () => {
    services.network.setOnline(false);

    expect(getConnectionStatus()).toBe('offline');
  });
});

it('invalidates cached data on connect', () => {
  queryClient.setQueryData(['orders'], []);

  fakeSocket.acceptHandshake();

  expect(queryClient.getQueryState(['orders']).isInvalidated).toBe(true);
});

it('repeats a first request that was in flight on connect', async () => {
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce([])
    .mockResolvedValue(['order-1']);
  const stopObserving = new QueryObserver(queryClient, {
    queryKey: ['orders'],
    queryFn,
  }).subscribe(() => {});

  fakeSocket.acceptHandshake();
  await jest.advanceTimersByTimeAsync(0);
  stopObserving();

  expect(queryClient.getQueryData(['orders'])).toEqual(['order-1']);
});

it('signs out when the handshake is refused as unauthenticated', () => {
  fakeSocket.refuseHandshake('unauthenticated');

  expect(getSession()).toBeNull();
});

it('retries a handshake that is refused for another reason', () => {
  fakeSocket.refuseHandshake('unavailable');

  jest.advanceTimersByTime(500);

  expect(fakeSocket.handshakeTokens).toHaveLength(2);
});

it('reconnects with the renewed token after a server disconnect', async () => {
  await replaceToken('renewed-token', 'vendor-1');

  fakeSocket.disconnectFromServer();
  jest.advanceTimersByTime(500);

  expect(fakeSocket.handshakeTokens).toEqual(['test-token', 'renewed-token']);
});

it('reconnects at once when the network returns', () => {
  services.network.setOnline(false);

  services.network.setOnline(true);

  expect(fakeSocket.handshakeTokens).toHaveLength(2);
});

it('cancels a pending reconnection on sign-out', async () => {
  fakeSocket.disconnectFromServer();

  await endSession();
  jest.advanceTimersByTime(10_000);

  expect(fakeSocket.active).toBe(false);
});

it('delivers events until the handler unsubscribes', () => {
  const handler = jest.fn();
  const unsubscribe = subscribeToSocketEvent('vendor:update', handler);

  fakeSocket.emitFromServer('vendor:update', createVendor());
  unsubscribe();
  fakeSocket.emitFromServer('vendor:update', createVendor());

  expect(handler.mock.calls).toEqual([[createVendor()]]);
});

it('rejects an emit while disconnected instead of buffering it', async () => {
  await expect(emitSocketEvent('chat:send', {})).rejects.toMatchObject({
    code: 'no_connection',
  });
});
