import { act, screen, waitFor } from '@testing-library/react-native';
import { createListing } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { fakeSocket } from '@testing/fakeSocket';
import { renderWithProviders } from '@testing/renderWithProviders';
import { pressControl } from '@testing/userActions';
import { useLiveSessionSync } from '../hooks/useLiveSession';
import { LiveModeScreen } from './LiveModeScreen';

const CURRY = createListing({ id: 'curry' });
const SOUP = createListing({
  id: 'soup',
  dish: { ...CURRY.dish, name: 'Leek soup' },
});
const SOLD_OUT_CURRY = { ...CURRY, status: 'sold_out', availableCount: 0 };

function createSession(overrides = {}) {
  return {
    id: 'session-1',
    vendorId: 'vendor-1',
    token: 'abc',
    url: 'https://nowtleft.example/l/abc',
    startedAt: '2027-01-10T19:45:00Z',
    endedAt: null,
    orderCount: 0,
    listingIds: ['curry'],
    version: 1,
    ...overrides,
  };
}

function SyncedScreen() {
  useLiveSessionSync();
  return <LiveModeScreen />;
}

function renderScreen({ session = null, listings = [CURRY, SOUP] } = {}) {
  fakeApi.respond('get', '/live', { session });
  fakeApi.respond('get', '/listings', { items: listings, nextCursor: null });
  return renderWithProviders(SyncedScreen);
}

function emitSession(overrides) {
  return act(async () =>
    fakeSocket.emitFromServer('live:update', createSession(overrides)),
  );
}

function getRequestBodies(method, path) {
  return fakeApi.getRequests(method, path).map(({ body }) => body);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('while Live mode is off', () => {
  it.each([
    ['no listing', []],
    ['a sold-out listing', [SOLD_OUT_CURRY]],
    ['an expired listing', [{ ...CURRY, windowEnd: '2027-01-10T19:59:00Z' }]],
  ])('offers to post a listing when there is %s', async (_, listings) => {
    const { onNavigate } = await renderScreen({ listings });

    await pressControl('button', 'List a dish');

    expect(onNavigate).toHaveBeenCalledWith('NewListing', undefined);
  });

  it('features every live listing by default', async () => {
    fakeApi.respond('post', '/live', createSession());
    await renderScreen();

    await pressControl('switch', 'Live mode');

    expect(await screen.findByText('On since 19:45')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/live')).toEqual([
      { listingIds: ['curry', 'soup'] },
    ]);
  });

  it('leaves out an unticked listing', async () => {
    fakeApi.respond('post', '/live', createSession());
    await renderScreen();

    await pressControl('checkbox', /Leek soup/);
    await pressControl('button', 'Go live');

    await screen.findByText('On since 19:45');
    expect(getRequestBodies('post', '/live')).toEqual([
      { listingIds: ['curry'] },
    ]);
  });

  it('stays off and says why when the server refuses', async () => {
    fakeApi.reject('post', '/live', 409, { message: 'Nothing is on sale.' });
    await renderScreen();

    await pressControl('button', 'Go live');

    expect(await screen.findByText('Nothing is on sale.')).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { checked: false })).toBeEnabled();
  });

  it('turns on when another phone opens a session', async () => {
    await renderScreen();
    await screen.findByRole('button', { name: 'Go live' });

    await emitSession();

    expect(await screen.findByText('nowtleft.example/l/abc')).toBeOnTheScreen();
  });
});

describe('while Live mode is on', () => {
  async function renderOpenScreen(options) {
    const result = await renderScreen({ session: createSession(), ...options });
    await screen.findByText('On since 19:45');
    return result;
  }

  it('shows the highest version of the order count', async () => {
    await renderOpenScreen();

    await emitSession({ orderCount: 2, version: 3 });
    await emitSession({ orderCount: 1, version: 2 });

    expect(
      await screen.findByText('2 orders from your live'),
    ).toBeOnTheScreen();
  });

  it('ignores the end of an earlier session', async () => {
    await renderOpenScreen();

    await emitSession({ orderCount: 1, version: 2 });
    await emitSession({ id: 'session-0', endedAt: '2027-01-10T19:00:00Z' });

    expect(await screen.findByText('1 order from your live')).toBeOnTheScreen();
  });

  it('shares the link', async () => {
    const { services } = await renderOpenScreen();

    await pressControl('button', 'Share');

    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      url: 'https://nowtleft.example/l/abc',
      message: "Kirkgate Kitchen is live on Nowtleft. Order before it's gone!",
    });
  });

  it('disables Share while the share sheet is open', async () => {
    const { services } = await renderOpenScreen();
    services.sharing.shareLink.mockReturnValue(new Promise(() => {}));

    await pressControl('button', 'Share');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled(),
    );
  });

  it('sends quick changes to the featured listings in order', async () => {
    let releaseResponses;
    const responseGate = new Promise(resolve => (releaseResponses = resolve));
    fakeApi.respond('patch', '/live/{token}', async ({ body }) => {
      await responseGate;
      return createSession(body);
    });
    await renderOpenScreen();

    await pressControl('checkbox', /Leek soup/);
    await screen.findByRole('checkbox', { name: /Leek soup/, checked: true });
    await pressControl('checkbox', /Katsu curry/);
    releaseResponses();

    await waitFor(() =>
      expect(getRequestBodies('patch', '/live/{token}')).toEqual([
        { listingIds: ['curry', 'soup'] },
        { listingIds: ['soup'] },
      ]),
    );
  });

  it('unticks a listing that could not be featured', async () => {
    await renderOpenScreen();
    fakeApi.reject('patch', '/live/{token}', 409, { message: 'It has ended.' });

    await pressControl('checkbox', /Leek soup/);

    await screen.findByText('It has ended.');
    await waitFor(() =>
      expect(screen.getByRole('checkbox', { name: /Leek/ })).not.toBeChecked(),
    );
  });

  it('keeps the last featured listing', async () => {
    await renderOpenScreen();

    await pressControl('checkbox', /Katsu curry/);

    expect(await screen.findByText('Keep at least one dish')).toBeOnTheScreen();
    expect(getRequestBodies('patch', '/live/{token}')).toEqual([]);
  });

  it('warns when every featured listing has sold out', async () => {
    await renderOpenScreen({ listings: [SOLD_OUT_CURRY, SOUP] });

    expect(screen.getByText(/Add more portions/)).toBeOnTheScreen();
  });

  it('stays off when an event arrives after turning off', async () => {
    fakeApi.respond('delete', '/live/{token}');
    await renderOpenScreen();
    await pressControl('switch', 'Live mode');
    await pressControl('button', 'Turn off');
    await screen.findByText('Live mode is off');

    await emitSession({ orderCount: 1, version: 2 });

    expect(await screen.findByText('Go live')).toBeOnTheScreen();
  });

  it('stays on and says why when turning off fails', async () => {
    await renderOpenScreen();
    fakeApi.setReachable(false);

    await pressControl('switch', 'Live mode');
    await pressControl('button', 'Turn off');

    expect(await screen.findByText(/connection/)).toBeOnTheScreen();
    expect(screen.queryByText('Go live')).toBeNull();
  });
});
