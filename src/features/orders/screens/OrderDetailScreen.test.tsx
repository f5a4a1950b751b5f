import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fakeApi } from '@testing/fakeApi';
import {
  createEndedOrder,
  createOrder,
  createReadyOrder,
} from '@testing/orderFactories';
import { renderWithProviders } from '@testing/renderWithProviders';
import { OrderDetailScreen } from './OrderDetailScreen';

const CANCEL_PATH = '/orders/{order_id}/cancel';

function renderDetail() {
  return renderWithProviders(OrderDetailScreen, {
    params: { orderId: 'order-1' },
  });
}

async function renderOrder(order) {
  fakeApi.respond('get', '/orders/{order_id}', order);
  const result = await renderDetail();
  await screen.findByText('2 × Katsu curry');
  return result;
}

function press(name, role = 'button') {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

beforeEach(() =>
  fakeApi.respond('get', '/orders', { items: [], nextCursor: null }),
);

it('loads an order that is not in the list by its id', async () => {
  await renderOrder(createOrder());

  expect(screen.getByText('4821')).toBeOnTheScreen();
  expect(screen.getByText('Contains gluten, soya')).toBeOnTheScreen();
});

it('shows a listed order when its own request fails', async () => {
  fakeApi.respond('get', '/orders', {
    items: [createOrder()],
    nextCursor: null,
  });
  fakeApi.reject('get', '/orders/{order_id}', 503);

  await renderDetail();

  expect(await screen.findByText('4821')).toBeOnTheScreen();
});

it('says when an order does not exist', async () => {
  fakeApi.reject('get', '/orders/{order_id}', 404);

  await renderDetail();

  expect(await screen.findByText("We can't find that order")).toBeOnTheScreen();
});

it('adds a tap to the timeline at once', async () => {
  await renderOrder(createOrder());

  await press('Mark ready');

  expect(screen.getByLabelText(/Marked ready, 20:0\d/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Collected, not yet')).toBeOnTheScreen();
});

it.each([
  ["You're still paid £8.10.", { status: 'no_show' }],
  ["You aren't paid for this one.", { status: 'no_show', payableAt: null }],
  [
    "Cancelled, so you aren't paid.",
    { status: 'cancelled', payableAt: null, cancelReason: 'Ran out' },
  ],
])('states the outcome "%s"', async (outcome, overrides) => {
  await renderOrder(createEndedOrder(overrides));

  expect(screen.getByText(outcome)).toBeOnTheScreen();
});

it('does not offer to cancel a ready order', async () => {
  await renderOrder(createReadyOrder());

  expect(screen.queryByText('Cancel order')).toBeNull();
});

describe('cancelling', () => {
  let services;

  async function submitCancellation() {
    await press('Cancel and refund');
    return fakeApi.getRequests('post', CANCEL_PATH).map(({ body }) => body);
  }

  beforeEach(async () => {
    fakeApi.respond(
      'post',
      CANCEL_PATH,
      createEndedOrder({ status: 'cancelled' }),
    );
    ({ services } = await renderOrder(createOrder()));
    await press('Cancel order');
  });

  it('needs a reason', async () => {
    expect(await submitCancellation()).toEqual([]);
    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('ends the listing by default for Ran out', async () => {
    await press('Ran out', 'radio');

    expect(await submitCancellation()).toEqual([
      { reason: 'Ran out', endListing: true },
    ]);
  });

  it('keeps the listing when that option is unticked', async () => {
    await press('Ran out', 'radio');
    await press(/End the listing too/, 'checkbox');

    expect(await submitCancellation()).toEqual([
      { reason: 'Ran out', endListing: false },
    ]);
  });

  it('sends a typed reason, and keeps the listing', async () => {
    await press('Something else', 'radio');
    await fireEventAsync.changeText(
      screen.getByLabelText('What happened?'),
      ' Power cut ',
    );

    expect(await submitCancellation()).toEqual([
      { reason: 'Power cut', endListing: false },
    ]);
  });

  it("shows the server's refusal", async () => {
    fakeApi.reject('post', CANCEL_PATH, 409, { message: 'Already ready.' });
    await press('Closing early', 'radio');

    await submitCancellation();

    expect(await screen.findByText('Already ready.')).toBeOnTheScreen();
  });

  it('needs a connection', () => {
    act(() => services.network.setOnline(false));

    expect(
      screen.getByText('Cancelling needs a connection.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Cancel and refund' }),
    ).toBeDisabled();
  });
});
