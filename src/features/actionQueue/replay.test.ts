import { queryClient } from '@api/queryClient';
import { getSession } from '@api/session';
import { completeSignIn } from '@features/auth/hooks/useSignIn';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { fakeSocket } from '@testing/fakeSocket';
import { createReadyOrder } from '@testing/orderFactories';
import { startTestApi, stopTestApi } from '@testing/testApi';
import { enqueueAction, useQueueStore } from './queueStore';
import { startReplay, subscribeToActionResults } from './replay';

const READY_PATH = '/orders/{order_id}/ready';
const COLLECTED_PATH = '/orders/{order_id}/collected';
const MESSAGES_PATH = '/orders/{order_id}/messages';
const TARGET = { orderId: 'order-1', orderLabel: '1 × Pie for Customer S' };

let services;
let stopReplay;

function getPendingTypes() {
  return useQueueStore.getState().pendingActions.map(({ type }) => type);
}

function countReadyRequests() {
  return fakeApi.getRequests('post', READY_PATH).length;
}

async function signIn(vendorId) {
  stopReplay();
  await completeSignIn({
    token: 'new',
    vendor: createVendor({ id: vendorId }),
  });
  stopReplay = startReplay();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  services = await startTestApi();
  jest.useFakeTimers();
  fakeApi.respond('post', READY_PATH, createReadyOrder());
  fakeApi.respond('post', COLLECTED_PATH, createReadyOrder());
  fakeSocket.acceptHandshake();
  stopReplay = startReplay();
});

afterEach(() => {
  stopReplay();
  jest.useRealTimers();
});

it('sends actions of every type in the order in which they were queued', async () => {
  const sentTypes = [];
  fakeApi.respond('post', READY_PATH, () => sentTypes.push('ready'));
  fakeApi.respond('post', COLLECTED_PATH, () => sentTypes.push('collected'));
  fakeSocket.emitWithAck.mockImplementation(async name => {
    sentTypes.push(name);
    return { ok: true };
  });

  enqueueAction({ type: 'ready', ...TARGET });
  enqueueAction({ type: 'chat', body: 'Side door', ...TARGET });
  enqueueAction({ type: 'collected', pickupCode: '4821', ...TARGET });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sentTypes).toEqual(['ready', 'chat:send', 'collected']);
  expect(getPendingTypes()).toEqual([]);
});

it('holds later actions until the first has been answered', async () => {
  fakeApi.respond('post', READY_PATH, () => new Promise(() => {}));

  enqueueAction({ type: 'ready', ...TARGET });
  enqueueAction({ type: 'collected', ...TARGET });
  await jest.advanceTimersByTimeAsync(5000);

  expect(countReadyRequests()).toBe(1);
  expect(fakeApi.getRequests('post', COLLECTED_PATH)).toEqual([]);
});

it("sends the server's time of the tap, not the time of the replay", async () => {
  fakeApi.setReachable(false);
  enqueueAction({ type: 'ready', ...TARGET });
  await jest.advanceTimersByTimeAsync(120_000);

  fakeApi.setReachable(true);
  await jest.advanceTimersByTimeAsync(30_000);

  const [{ body }] = fakeApi.getRequests('post', READY_PATH);
  expect(body.occurredAt).toMatch(/^2027-01-10T20:00:0/);
});

it.each([429, 500, 503])('retries status %i with backoff', async status => {
  fakeApi.reject('post', READY_PATH, status);

  enqueueAction({ type: 'ready', ...TARGET });
  await jest.advanceTimersByTimeAsync(3500);

  // At 0, 1 and 3 seconds.
  expect(countReadyRequests()).toBe(3);
  expect(getPendingTypes()).toEqual(['ready']);
});

it('retries without waiting when the connection returns', async () => {
  services.network.setOnline(false);
  fakeApi.setReachable(false);
  enqueueAction({ type: 'ready', ...TARGET });
  await jest.advanceTimersByTimeAsync(31_000);

  fakeApi.setReachable(true);
  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getPendingTypes()).toEqual([]);
});

it('resends a message with the same clientId after a lost acknowledgement', async () => {
  fakeSocket.emitWithAck
    .mockRejectedValueOnce(new Error('timeout'))
    .mockResolvedValue({ ok: true });

  enqueueAction({ type: 'chat', body: 'Side door', ...TARGET });
  await jest.advanceTimersByTimeAsync(1000);

  const [[, first], [, second]] = fakeSocket.emitWithAck.mock.calls;
  expect(first.clientId).toHaveLength(21);
  expect(second).toEqual(first);
});

it('sends a message over HTTP while the socket is disconnected', async () => {
  fakeSocket.failHandshake();
  fakeApi.respond('post', MESSAGES_PATH);

  enqueueAction({ type: 'chat', body: 'Side door', ...TARGET });
  const [{ id }] = useQueueStore.getState().pendingActions;
  await jest.advanceTimersByTimeAsync(0);

  expect(fakeApi.getRequests('post', MESSAGES_PATH)).toMatchObject([
    { body: { clientId: id, body: 'Side door' } },
  ]);
  expect(getPendingTypes()).toEqual([]);
});

it('records a refusal and continues with the next action', async () => {
  fakeSocket.emitWithAck.mockResolvedValue({
    ok: false,
    status: 409,
    error: { code: 'chat_closed', message: 'This chat closed.', fields: {} },
  });

  enqueueAction({ type: 'chat', body: 'Side door', ...TARGET });
  enqueueAction({ type: 'ready', ...TARGET });
  await jest.advanceTimersByTimeAsync(0);

  expect(useQueueStore.getState()).toMatchObject({
    pendingActions: [],
    refusedActions: [
      { action: { body: 'Side door' }, reason: 'This chat closed.' },
    ],
  });
  expect(countReadyRequests()).toBe(1);
});

it('publishes a result while its action is still pending', async () => {
  const listener = jest.fn(getPendingTypes);
  const unsubscribe = subscribeToActionResults(listener);

  enqueueAction({ type: 'ready', ...TARGET });
  await jest.advanceTimersByTimeAsync(0);
  unsubscribe();

  expect(listener).toHaveBeenCalledWith({ order: createReadyOrder() });
  expect(listener).toHaveReturnedWith(['ready']);
});

it('stores a result before its action leaves the queue', async () => {
  const unsubscribe = subscribeToActionResults(({ order }) =>
    queryClient.setQueryData(['order'], order),
  );
  enqueueAction({ type: 'ready', ...TARGET });
  await jest.advanceTimersByTimeAsync(0);
  unsubscribe();

  stopTestApi();
  await startTestApi({ services, vendor: null });

  expect(queryClient.getQueryData(['order'])).toEqual(createReadyOrder());
});

it('replays after a restart', async () => {
  fakeApi.setReachable(false);
  enqueueAction({ type: 'ready', ...TARGET });
  await jest.advanceTimersByTimeAsync(0);
  stopReplay();
  stopTestApi();
  fakeApi.setReachable(true);

  await startTestApi({ services, vendor: null });
  stopReplay = startReplay();
  await jest.advanceTimersByTimeAsync(0);

  expect(countReadyRequests()).toBe(1);
});

it('opens a queue stored in format version 1', async () => {
  services.storage.setItem(
    'action-queue:vendor-2',
    '{"version":1,"state":{"refusedActions":[],"pendingActions":[{"id":"a","type":"collected","pickupCode":"4821","orderId":"order-9","orderLabel":"Pie","occurredAt":"2027-01-09T21:10:00.000Z"}]}}',
  );

  await signIn('vendor-2');

  expect(fakeApi.getRequests('post', COLLECTED_PATH)).toMatchObject([
    {
      url: '/orders/order-9/collected',
      body: { pickupCode: '4821', occurredAt: '2027-01-09T21:10:00.000Z' },
    },
  ]);
});

describe('after a 401', () => {
  beforeEach(async () => {
    fakeApi.reject('post', READY_PATH, 401);
    enqueueAction({ type: 'ready', ...TARGET });
    await jest.advanceTimersByTimeAsync(0);
    fakeApi.respond('post', READY_PATH, createReadyOrder());
  });

  it('sends nothing while signed out', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getSession()).toBeNull();
    expect(countReadyRequests()).toBe(1);
  });

  it('replays once the same vendor signs in', async () => {
    await signIn('vendor-1');

    expect(countReadyRequests()).toBe(2);
  });

  it('does not replay for another vendor', async () => {
    await signIn('vendor-2');

    expect(countReadyRequests()).toBe(1);
  });
});
