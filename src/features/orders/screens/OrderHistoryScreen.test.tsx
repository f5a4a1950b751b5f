import { screen } from '@testing-library/react-native';
import { fakeApi } from '@testing/fakeApi';
import { createEndedOrder } from '@testing/orderFactories';
import { renderWithProviders } from '@testing/renderWithProviders';
import { OrderHistoryScreen } from './OrderHistoryScreen';

const FIRST_PAGE = {
  items: [createEndedOrder({ endedAt: '2027-01-09T20:00:00Z' })],
  nextCursor: 'second-page',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('loads the next page at the end of the list', async () => {
  const secondPage = {
    items: [
      createEndedOrder({ id: 'order-2', endedAt: '2027-01-05T20:00:00Z' }),
    ],
    nextCursor: null,
  };
  fakeApi.respond('get', '/orders/history', ({ query }) =>
    query.cursor === 'second-page' ? secondPage : FIRST_PAGE,
  );

  await renderWithProviders(OrderHistoryScreen);

  expect(await screen.findByText('Tue 5 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

it('keeps the loaded orders when the next page fails', async () => {
  fakeApi.respondRaw('get', '/orders/history', ({ query }) =>
    query.cursor ? { status: 503 } : { status: 200, data: FIRST_PAGE },
  );

  await renderWithProviders(OrderHistoryScreen);

  expect(
    await screen.findByText("Couldn't load more. Try again"),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 × Katsu curry')).toBeOnTheScreen();
});
