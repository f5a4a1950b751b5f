import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createListing } from '@testing/factories';
import { fakeApi } from '@testing/fakeApi';
import { renderWithProviders } from '@testing/renderWithProviders';
import { ListingsScreen } from './ListingsScreen';

const LISTING_PATH = '/listings/{listing_id}';

async function renderListing(overrides) {
  const items = [createListing(overrides)];
  fakeApi.respond('get', '/listings', { items, nextCursor: null });
  await renderWithProviders(ListingsScreen);
  await screen.findByText('Katsu curry');
}

function pressStepper(direction) {
  return fireEventAsync.press(
    screen.getByRole('button', { name: `${direction} portions` }),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows a listing as ended from windowEnd, before the server ends it', async () => {
  await renderListing({ windowEnd: '2027-01-10T19:59:00Z' });

  expect(screen.getByRole('heading', { name: 'Ended' })).toBeOnTheScreen();
});

it('mounts only the cards near the screen', async () => {
  const items = Array.from({ length: 100 }, (_, index) =>
    createListing({ id: `listing-${index}` }),
  );
  fakeApi.respond('get', '/listings', { items, nextCursor: null });

  await renderWithProviders(ListingsScreen);

  expect((await screen.findAllByText('Katsu curry')).length).toBeLessThan(30);
});

it('explains why the quantity cannot go below the sold count', async () => {
  await renderListing({ quantity: 4, soldCount: 4, status: 'sold_out' });

  await pressStepper('Decrease');

  expect(await screen.findByText(/You've already sold 4/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('patch', LISTING_PATH)).toEqual([]);
});

it('shows a quantity change before the server responds', async () => {
  await renderListing();
  fakeApi.respond('patch', LISTING_PATH, () => new Promise(() => {}));

  await pressStepper('Increase');

  expect(await screen.findByText('0 of 6 sold')).toBeOnTheScreen();
});

it('restores the quantity when the server refuses the change', async () => {
  await renderListing();
  fakeApi.reject('patch', LISTING_PATH, 409, {
    message: 'This listing has ended.',
  });

  await pressStepper('Increase');

  expect(await screen.findByText('This listing has ended.')).toBeOnTheScreen();
  expect(await screen.findByText('0 of 5 sold')).toBeOnTheScreen();
});

it('retries a quantity change with the same idempotency key', async () => {
  await renderListing();
  const responses = [
    { status: 503 },
    { status: 200, data: createListing({ quantity: 6, version: 2 }) },
  ];
  fakeApi.respondRaw('patch', LISTING_PATH, () => responses.shift());

  await pressStepper('Increase');
  await waitFor(() => expect(responses).toEqual([]), { timeout: 10_000 });

  const [attempt, retry] = fakeApi.getRequests('patch', LISTING_PATH);
  expect(attempt.headers['Idempotency-Key']).toEqual(expect.any(String));
  expect(retry).toEqual(attempt);
});
