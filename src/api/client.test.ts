import { completeSignIn } from '@features/auth/hooks/useSignIn';
import { createVendor } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { startTestApi } from '@testing/testApi';
import { callApi } from './client';
import { getConnectionStatus } from './connectionStatus';
import { isRefusal, isTransientError } from './errors';
import { endSession, getSession, replaceToken } from './session';

const captureError = () => callApi('get', '/me').catch(error => error);

beforeEach(() => startTestApi());

it('sends the bearer token', async () => {
  await callApi('get', '/me');

  expect(fakeApi.getRequests('get', '/me')[0].headers.Authorization).toBe(
    'Bearer test-token',
  );
});

it("rejects with the server's code, message and fields", async () => {
  const body = {
    code: 'invalid_input',
    message: 'Check the form.',
    fields: { name: ['Too short.'] },
  };
  fakeApi.reject('get', '/me', 422, body);

  expect(await captureError()).toMatchObject({ status: 422, ...body });
});

it("replaces a proxy's error page with a readable message", async () => {
  fakeApi.respondRaw('get', '/me', () => ({
    status: 502,
    data: '<h1>Bad Gateway</h1>',
  }));

  expect((await captureError()).message).toBe(
    'Something went wrong at our end. Please try again.',
  );
});

it.each([
  [409, { isTransient: false, isRefused: true, connectionStatus: 'connected' }],
  [429, { isTransient: true, isRefused: false, connectionStatus: 'connected' }],
  [503, { isTransient: true, isRefused: false, connectionStatus: 'offline' }],
  [
    401,
    { isTransient: false, isRefused: false, connectionStatus: 'connected' },
  ],
])('classifies status %i', async (status, expected) => {
  fakeApi.reject('get', '/me', status);

  const error = await captureError();

  expect({
    isTransient: isTransientError(error),
    isRefused: isRefusal(error),
    connectionStatus: getConnectionStatus(),
  }).toEqual(expected);
});

it('signs out on 401', async () => {
  fakeApi.reject('get', '/me', 401);

  await captureError();

  expect(getSession()).toBeNull();
});

it('ignores a 401 for a token that was replaced during the request', async () => {
  fakeApi.respondRaw('get', '/me', async () => {
    await replaceToken('renewed-token', 'vendor-1');
    return { status: 401 };
  });

  await captureError();

  expect(getSession().token).toBe('renewed-token');
});

it('stays signed in on a network failure', async () => {
  fakeApi.setReachable(false);

  expect(isTransientError(await captureError())).toBe(true);
  expect(getSession()).not.toBeNull();
});

it('discards a response that arrives after another vendor signed in', async () => {
  fakeApi.respond('get', '/me', async () => {
    await endSession();
    await completeSignIn({
      token: 'other-token',
      vendor: createVendor({ id: 'vendor-2' }),
    });
    return createVendor();
  });

  await expect(callApi('get', '/me')).rejects.toMatchObject({ status: null });
});

it('returns the previous body when a conditional request gets 304', async () => {
  fakeApi.respondRaw('get', '/me', ({ headers }) =>
    headers['If-None-Match'] === '"a"'
      ? { status: 304, data: '' }
      : { status: 200, data: { id: 'vendor-1' }, headers: { etag: '"a"' } },
  );
  const firstBody = await callApi('get', '/me', { isConditional: true });

  expect(await callApi('get', '/me', { isConditional: true })).toBe(firstBody);
});
